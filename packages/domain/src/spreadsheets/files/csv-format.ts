// The code that needs Papa Parse. The app loads it through this module, so that it forms one lazy chunk.
export { readCsv } from './read-csv';
export { writeCsv } from './write-csv';
