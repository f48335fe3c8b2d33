import { formatCount, formatList } from '@pet-records/domain/formatting/text';
import {
  type PetRecords,
  RECORD_TABLE_NAMES,
  type RecordTableName,
} from '@pet-records/domain/schemas/tables';

const RECORD_NOUNS: Record<RecordTableName, [singular: string, plural?: string]> = {
  events: ['event'],
  appointments: ['appointment'],
  healthEntries: ['health entry', 'health entries'],
  healthLogs: ['logged dose'],
  trainingEntries: ['training entry', 'training entries'],
  weights: ['weight'],
  photos: ['photo'],
};

export function formatDeletionMessage(records: PetRecords): string {
  const counts = RECORD_TABLE_NAMES.filter((table) => records[table].length > 0).map((table) =>
    formatCount(records[table].length, ...RECORD_NOUNS[table]),
  );
  const message = `This deletes ${formatList(['the profile', ...counts])}. It can’t be undone.`;
  return records.pet.archivedOn === null
    ? `${message} To keep the history, archive instead.`
    : message;
}
