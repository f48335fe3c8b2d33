// The package's main functions. The app imports each module by its own path instead, since Metro
// would bundle everything that this file reaches into the first load.
export { listOccurrences } from './calendar/recurrence';
export { parseCsvImport } from './csv/parse-import';
export { parseDecimal } from './formatting/decimal';
