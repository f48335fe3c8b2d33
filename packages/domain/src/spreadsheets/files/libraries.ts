// Everything that needs a file format's library. It is large, so it is only ever loaded by `import()`.
export { decodeText } from './decode-text';
export { readCsv } from './read-csv';
export { readWorkbook } from './read-workbook';
export { writeCsv } from './write-csv';
export { writeWorkbook } from './write-workbook';
