import * as v from 'valibot';

import { createMessage } from '../messages/message';
import { type FieldIssue, getFirstIssue } from '../schemas/issues';
import { rowSchemas } from '../tables/row-schemas';
import type { Row, TableName } from '../tables/tables';
import { type BackupTables, mapTables } from './format';

interface RowCollector {
  /** Adds `input`, with its defaults, if it is valid and its id is new. Otherwise returns why not. */
  addRow: (table: TableName, input: unknown) => FieldIssue | null;
  tables: BackupTables;
}

export const MISSING_PET_ISSUE: FieldIssue = {
  path: null,
  reason: createMessage('backup.rowFaults.missingPet'),
};

export function createRowCollector(): RowCollector {
  const tables = mapTables((): Row[] => []);
  const idsByTable = mapTables(() => new Set<string>());
  return {
    tables: tables as BackupTables,
    addRow(table, input) {
      const result = v.safeParse(rowSchemas[table], input);
      if (!result.success) return getFirstIssue(result.issues);
      const row = result.output;
      if (idsByTable[table].has(row.id)) {
        return { path: null, reason: createMessage('backup.rowFaults.duplicateId') };
      }
      idsByTable[table].add(row.id);
      tables[table].push(row);
      return null;
    },
  };
}
