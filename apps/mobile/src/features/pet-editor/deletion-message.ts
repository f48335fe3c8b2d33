import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { countRecords } from '@pet-records/domain/records/count-records';
import { type PetRecords, RECORD_TABLE_NAMES } from '@pet-records/domain/tables/tables';

export function formatDeletionMessage(
  records: PetRecords,
  { formatList, formatMessage }: Formatter,
): string {
  const counts = RECORD_TABLE_NAMES.flatMap((table) => {
    const count = countRecords(records, table);
    return count > 0 ? formatMessage(`tables.${table}.count`, { count }) : [];
  });
  const items = formatList([formatMessage('pets.delete.profile'), ...counts]);
  const isArchived = records.pet.archivedOn !== null;
  return formatMessage(isArchived ? 'pets.delete.archivedMessage' : 'pets.delete.message', {
    items,
  });
}
