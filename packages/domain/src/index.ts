// The package's main functions. The app and the server import each module by its own path.
export { listOccurrences } from './calendar/recurrence';
export { parseCsvImport } from './csv/parse-import';
export { parseDecimal } from './numbers/decimal';
