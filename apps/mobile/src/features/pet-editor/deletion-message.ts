import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { formatList } from '@pet-records/domain/formatting/text';
import { countRecords } from '@pet-records/domain/records/count-records';
import { type PetRecords, RECORD_TABLE_NAMES } from '@pet-records/domain/tables/tables';

export function formatDeletionMessage(records: PetRecords, formatter: Formatter): string {
  const counts = RECORD_TABLE_NAMES.filter((table) => countRecords(records, table) > 0).map(
    (table) =>
      formatter.formatMessage(`tables.${table}.count`, { count: countRecords(records, table) }),
  );
  const message = `This deletes ${formatList(['the profile', ...counts])}. It can’t be undone.`;
  return records.pet.archivedOn === null
    ? `${message} To keep the history, archive instead.`
    : message;
}
