import { getTableDefinition, isRecordTable, TABLE_NAMES, type TableName } from './tables';

/**
 * The order in which to store the rows of several tables. A record follows the rows that are part of
 * it: after an interruption, a treatment without its logs would show given doses as missed.
 */
export const WRITE_ORDER: readonly TableName[] = [
  ...new Set([
    ...TABLE_NAMES.filter((table) => !isRecordTable(table) || getTableDefinition(table).parent),
    ...TABLE_NAMES,
  ]),
];
