// The code that reads and writes CSV. The app loads it through this module, so that it forms one lazy chunk.
export { decodeText } from './decode-text';
export { readCsv } from './read-csv';
export { writeCsv } from './write-csv';
