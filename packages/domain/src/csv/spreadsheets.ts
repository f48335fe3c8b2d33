// One entry point for `import()`: Metro moves a library that two chunks share into the first load.
export { suggestColumnMapping } from './column-mapping';
export { assertCsvSize, decodeCsv } from './decode';
export { exportCsvTable } from './export-table';
export { parseCsvRows } from './parse-rows';
export { planCsvImport } from './plan-import';
export { readCsvSheet } from './read-sheet';
export { suggestTable } from './suggest-table';
