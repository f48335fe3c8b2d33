import type { RecordTableName } from '@pet-records/domain/tables/tables';
import { type Href, router } from 'expo-router';

import { TABLE_PRESENTATIONS } from './table-presentations';

type RecordSegment = (typeof TABLE_PRESENTATIONS)[RecordTableName]['segment'];

/** In place of a record id, opens an editor for a new record. */
export const NEW_RECORD_ID = 'new';

// `navigate` ignores the second of two quick taps, which `push` would stack.

export function openPet(petId: string): void {
  router.navigate(`/pets/${petId}`);
}

export function getGroupWeightsPath(groupId: string): Href {
  return `/groups/${groupId}/weights`;
}

function getRecordPath(
  table: RecordTableName,
  record: { id: string; petId: string },
): `/pets/${string}/${RecordSegment}/${string}` {
  return `/pets/${record.petId}/${TABLE_PRESENTATIONS[table].segment}/${record.id}`;
}

export function openRecord(table: RecordTableName, record: { id: string; petId: string }): void {
  router.navigate(getRecordPath(table, record));
}

/** `typeId` presets the type, and `copyOf` is the id of a record to copy. */
type NewRecordParameters = { typeId: string } | { copyOf: string };

export function getNewRecordPath(
  table: RecordTableName,
  petId: string,
  parameters?: NewRecordParameters,
): Href {
  const query = parameters ? `?${new URLSearchParams(parameters).toString()}` : '';
  return getRecordPath(table, { id: NEW_RECORD_ID + query, petId });
}

export function openNewRecord(
  table: RecordTableName,
  petId: string,
  parameters?: NewRecordParameters,
): void {
  router.navigate(getNewRecordPath(table, petId, parameters));
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
