import type { RecordTableName } from '@pet-records/domain/schemas/tables';
import { router } from 'expo-router';

/** In place of a record id, opens an editor for a new record. */
export const NEW_RECORD_ID = 'new';

/** A dose log has no route of its own: it opens through its health entry. */
export type RoutedTableName = Exclude<RecordTableName, 'healthLogs'>;

/** Each is both the path segment of a table's editor and the name of its Pet Detail tab. */
export const PATH_SEGMENTS: Record<RoutedTableName, string> = {
  events: 'events',
  appointments: 'appointments',
  healthEntries: 'health',
  trainingEntries: 'training',
  weights: 'weights',
  photos: 'photos',
};

// `navigate` ignores the second of two quick taps, which `push` would stack.

export function openPet(petId: string): void {
  router.navigate(`/pets/${petId}`);
}

export function getRecordPath(
  table: RoutedTableName,
  record: { id: string; petId: string },
): string {
  return `/pets/${record.petId}/${PATH_SEGMENTS[table]}/${record.id}`;
}

export function openRecord(table: RoutedTableName, record: { id: string; petId: string }): void {
  router.navigate(getRecordPath(table, record));
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
