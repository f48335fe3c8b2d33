import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { formatList } from '@pet-records/domain/formatting/text';
import { type PetRecords, RECORD_TABLE_NAMES } from '@pet-records/domain/schemas/tables';

import { formatRowCount } from '../../records/table-labels';

export function formatDeletionMessage(records: PetRecords, formatter: Formatter): string {
  const counts = RECORD_TABLE_NAMES.filter((table) => records[table].length > 0).map((table) =>
    formatRowCount(table, records[table].length, formatter),
  );
  const message = `This deletes ${formatList(['the profile', ...counts])}. It can’t be undone.`;
  return records.pet.archivedOn === null
    ? `${message} To keep the history, archive instead.`
    : message;
}
