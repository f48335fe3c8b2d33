// The package's main functions. The app and the server import each module by its own path.
export { listOccurrences } from './calendar/recurrence';
export { parseDecimal } from './numbers/decimal';
export { parseSpreadsheetImport } from './spreadsheets/parse-import';
