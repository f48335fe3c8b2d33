import type { PushChange } from '@pet-records/domain/api/sync';

/** The details of the notification for a push of one row, with which a waiting pull needs no query. */
export interface ChangeNotification {
  supersededCheckpoint: string;
  checkpoint: string;
  cursorMs: number;
  change: unknown;
}

/** A notification's payload must be under 8,000 bytes. */
const MAX_CHANGE_BYTES = 7500;

/** The JSON of the notification's `change`, or `null` if a pull must read `changes`. */
export function encodeNotifiedChange(changes: readonly PushChange[]): string | null {
  const [change] = changes;
  if (!change || changes.length > 1) return null;
  const { table, id, row } = change;
  const json = JSON.stringify({ table, id, row });
  return Buffer.byteLength(json) <= MAX_CHANGE_BYTES ? json : null;
}
