import * as v from 'valibot';

import type { MessageFormatter } from '../messages/message-formatter';
import { allowNull, idSchema, instantSchema } from '../schemas/fields';
import { type FieldIssue, formatIssue, getFirstIssue } from '../schemas/issues';
import { RECORD_TABLE_NAMES, TABLE_NAMES, type TableName } from '../tables/tables';
import { createRowCollector, MISSING_PET_ISSUE } from './collect-rows';
import { BackupError } from './errors';
import {
  BACKUP_SCOPES,
  type BackupTables,
  DOCUMENT_ENTRY_NAME,
  FORMAT_NAME,
  FORMAT_VERSION,
} from './format';
import { createDocumentSplitter, ROW_PLACEHOLDER } from './split-document';

const identitySchema = v.object({ format: v.literal(FORMAT_NAME) });
const newerVersionSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)),
});
const rowsSchema = v.custom(
  (rows) => Array.isArray(rows) && rows.every((row) => row === ROW_PLACEHOLDER),
);
const outlineSchema = v.object({
  formatVersion: v.picklist([1, FORMAT_VERSION]),
  scope: v.optional(v.picklist(BACKUP_SCOPES), 'household'),
  createdAt: allowNull(instantSchema),
  omittedFileIds: v.optional(v.array(idSchema), []),
  /** Format 1's name of `omittedFileIds`. */
  omittedPhotoIds: v.optional(v.array(idSchema), []),
  tables: v.pipe(
    v.custom((tables) => !Array.isArray(tables)),
    v.record(v.string(), rowsSchema),
  ),
});

export type BackupDocument = Omit<v.InferOutput<typeof outlineSchema>, 'tables'> & {
  tables: BackupTables;
};

export interface DocumentParser {
  appendText: (chunk: string) => void;
  finishDocument: () => BackupDocument;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    // Only a file that was edited by hand has a correct CRC-32 and invalid JSON.
    const parameters = { name: DOCUMENT_ENTRY_NAME, cause: String(error) };
    throw new BackupError('backup.errors.invalidJson', parameters);
  }
}

function assertSupportedFormat(outline: unknown): void {
  if (!v.is(identitySchema, outline)) throw new BackupError('backup.errors.otherApp');
  if (v.is(newerVersionSchema, outline)) throw new BackupError('backup.errors.newerVersion');
}

function assertTableName(table: string): asserts table is TableName {
  const tableNames: string[] = TABLE_NAMES;
  if (!tableNames.includes(table)) throw new BackupError('backup.errors.unknownTable', { table });
}

/** Validates `backup.json` as its text arrives, and throws a `BackupError` at the first fault. */
export function createDocumentParser(formatMessage: MessageFormatter): DocumentParser {
  const { tables, addRow } = createRowCollector();

  function createRowError(table: TableName, index: number, issue: FieldIssue): Error {
    const cause = formatIssue(issue, formatMessage);
    return new BackupError('backup.errors.invalidRow', { table, rowNumber: index + 1, cause });
  }

  const { appendText, getOutline } = createDocumentSplitter((table, rowText) => {
    try {
      assertTableName(table);
      const issue = addRow(table, parseJson(rowText));
      if (issue) throw createRowError(table, tables[table].length, issue);
    } catch (error) {
      // The rows of another app or a newer version are not damaged.
      assertSupportedFormat(parseJson(`${getOutline()}]}}`));
      throw error;
    }
  });

  function finishDocument(): BackupDocument {
    const outline = parseJson(getOutline());
    assertSupportedFormat(outline);
    const result = v.safeParse(outlineSchema, outline, { abortEarly: true });
    if (!result.success) {
      const cause = formatIssue(getFirstIssue(result.issues), formatMessage);
      throw new BackupError('backup.errors.invalidDocument', { cause });
    }
    Object.keys(result.output.tables).forEach(assertTableName);

    const petIds = new Set(tables.pets.map(({ id }) => id));
    for (const table of RECORD_TABLE_NAMES) {
      const index = tables[table].findIndex(({ petId }) => !petIds.has(petId));
      if (index !== -1) throw createRowError(table, index, MISSING_PET_ISSUE);
    }
    return { ...result.output, tables };
  }

  return { appendText, finishDocument };
}
