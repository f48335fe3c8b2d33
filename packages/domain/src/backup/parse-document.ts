import * as v from 'valibot';

import type { Instant } from '../calendar/calendar-date';
import { allowNull, idSchema, instantSchema } from '../schemas/fields';
import { formatEnglishMessage } from '../messages/catalogs';
import { formatIssue, getFirstIssue } from '../schemas/issues';
import { RECORD_TABLE_NAMES, TABLE_NAMES } from '../tables/tables';
import { BackupError, createCorruptionError, createUnknownFormatError } from './errors';
import {
  type BackupTables,
  DOCUMENT_ENTRY_NAME,
  FORMAT_NAME,
  FORMAT_VERSION,
  type ProgressListener,
} from './format';
import { validateTables } from './validate-tables';

export interface BackupDocument {
  createdAt: Instant | null;
  /** The only tombstones are those of lookup items. */
  tables: BackupTables;
  omittedPhotoIds: string[];
}

const identitySchema = v.object({ format: v.literal(FORMAT_NAME) });
const newerVersionSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)),
});
const documentSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: allowNull(instantSchema),
  omittedPhotoIds: v.optional(v.array(idSchema), []),
  tables: v.pipe(
    v.custom((tables) => !Array.isArray(tables), 'Expected an object.'),
    v.record(v.picklist(TABLE_NAMES, 'There is no such table.'), v.array(v.unknown())),
  ),
});

/** A restore deletes no pet and no record, whatever the file holds. */
function omitDeletedRows(tables: BackupTables): BackupTables {
  const pets = tables.pets.filter((pet) => !pet.deleted);
  const petIds = new Set(pets.map((pet) => pet.id));
  const recordEntries = RECORD_TABLE_NAMES.map(
    (table) =>
      [table, tables[table].filter((row) => !row.deleted && petIds.has(row.petId))] as const,
  );
  return { ...tables, pets, ...Object.fromEntries(recordEntries) };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    // Only a file that was edited by hand has a correct CRC-32 and invalid JSON.
    throw createCorruptionError(`“${DOCUMENT_ENTRY_NAME}” isn’t valid JSON. ${String(error)}`);
  }
}

/** Validates the text of `backup.json`. Rejects with a `BackupError` that names the first fault. */
export async function parseDocument(
  text: string,
  onProgress: ProgressListener,
): Promise<BackupDocument> {
  const input = parseJson(text);
  if (!v.is(identitySchema, input)) throw createUnknownFormatError('Another app made it.');
  if (v.is(newerVersionSchema, input)) {
    throw new BackupError(
      'A newer version of the app made this backup. Update the app to restore it.',
    );
  }
  const document = v.safeParse(documentSchema, input);
  if (!document.success)
    throw createCorruptionError(formatIssue(getFirstIssue(document.issues), formatEnglishMessage));

  const { createdAt, omittedPhotoIds } = document.output;
  const tables = await validateTables(
    document.output.tables,
    ({ table, rowNumber, cause }) => {
      throw createCorruptionError(`Row ${rowNumber} of “${table}” is invalid. ${cause}`);
    },
    onProgress,
  );
  return { createdAt, omittedPhotoIds, tables: omitDeletedRows(tables) };
}
