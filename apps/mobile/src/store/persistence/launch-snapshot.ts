import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { createLocalTime } from '@pet-records/domain/calendar/local-time';
import {
  isRecordTable,
  RECORD_TABLE_NAMES,
  type Row,
  SCHEMA_VERSION,
  TABLE_NAMES,
  type TableName,
} from '@pet-records/domain/tables/tables';
import { pickPetCardRows } from '@pet-records/domain/upcoming/pet-card-rows';
import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/key-value-storage';
import type { AppStore } from '../create-store';
import { DOCUMENT_KEYS, documentsChanged, parseDocuments } from '../documents-slice';
import { selectTimeZone } from '../household/household-settings';
import { loadLanguage } from '../language/load-language';
import { selectAllPetRecords } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { SHARED_PARTITION_KEY } from '../tables/partition';
import { listLiveRows, selectPartition } from '../tables/row-selectors';
import { createEmptyTables, tablesLoaded, type TablesState } from '../tables/tables-reducer';
import { parseShardKey } from './shard-format';
import { selectIsStoreLoaded, snapshotLoaded } from './storage-slice';
import { enqueueWrite, type Writer } from './write-queue';

// The launch snapshot is a copy of the few rows that Pet List shows, so that it can open before the
// shards are read. It is removed before any shard changes, and so is either current or absent.

export const SNAPSHOT_KEY = 'launchSnapshot';
const WRITE_DELAY_MS = 500;
/** Android cannot read a value of over 2 MB, and a character takes up to 3 bytes. */
const MAX_SNAPSHOT_LENGTH = 600_000;

const snapshotSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    schemaVersion: v.literal(SCHEMA_VERSION),
    validFromMs: v.number(),
    tables: v.custom<TablesState>(Boolean),
  }),
);

function createSnapshot(state: RootState): v.InferOutput<typeof snapshotSchema> {
  // A day covers the end of daylight saving time, which sets the local time back.
  const validFromMs = state.environment.nowMs - MS_PER_DAY;
  const time = createLocalTime(validFromMs, selectTimeZone(state));
  const tables = createEmptyTables();
  function addPartition(table: TableName, partitionKey: string, rows: readonly Row[] = []): void {
    if (rows.length === 0) return;
    tables[table][partitionKey] = [{ index: 0, rows: rows.map((row) => ({ row })) }];
  }

  for (const table of TABLE_NAMES.filter((name) => !isRecordTable(name))) {
    addPartition(table, SHARED_PARTITION_KEY, listLiveRows(selectPartition(state, table)));
  }
  for (const records of selectAllPetRecords(state)) {
    const rowsByTable = pickPetCardRows(records, time);
    for (const table of RECORD_TABLE_NAMES) addPartition(table, records.pet.id, rowsByTable[table]);
  }
  return { schemaVersion: SCHEMA_VERSION, validFromMs, tables };
}

async function writeSnapshot({ getState, services }: Writer): Promise<void> {
  const value = JSON.stringify(createSnapshot(getState()));
  if (value.length <= MAX_SNAPSHOT_LENGTH) await services.storage.writeEntry(SNAPSHOT_KEY, value);
}

async function readLaunchEntries(storage: KeyValueStorage): Promise<Map<string, string | null>> {
  try {
    return await storage.readEntries([SNAPSHOT_KEY, ...DOCUMENT_KEYS]);
  } catch (error) {
    // In IndexedDB, one unreadable value would also fail the read of the shards.
    console.warn('Reading the launch snapshot failed', error);
    await storage.removeEntries([SNAPSHOT_KEY]);
    return new Map();
  }
}

/**
 * Puts the snapshot into `state.tables`, and resolves to whether there was a valid one. The caller
 * must replace those tables before its task ends, so that no write computes from them.
 */
export async function loadSnapshot({ dispatch, getState, services }: Writer): Promise<boolean> {
  const entries = await readLaunchEntries(services.storage);
  const { success, output: snapshot } = v.safeParse(snapshotSchema, entries.get(SNAPSHOT_KEY));
  if (!success || snapshot.validFromMs > getState().environment.nowMs) return false;
  dispatch(documentsChanged(parseDocuments(entries)));
  dispatch(tablesLoaded(snapshot.tables));
  await dispatch(loadLanguage());
  dispatch(snapshotLoaded());
  return true;
}

/** Wraps `storage` to remove the snapshot before a shard is written or removed. */
export function addSnapshotInvalidation(storage: KeyValueStorage): KeyValueStorage {
  let removal: Promise<void> | null = null;

  async function prepareChange(keys: readonly string[]): Promise<void> {
    if (keys.includes(SNAPSHOT_KEY)) removal = null;
    if (!keys.some(parseShardKey)) return;
    await (removal ??= storage.removeEntries([SNAPSHOT_KEY]).catch((error: unknown) => {
      removal = null;
      throw error;
    }));
  }

  return {
    ...storage,
    writeEntry: (key, value) => prepareChange([key]).then(() => storage.writeEntry(key, value)),
    removeEntries: (keys) => prepareChange(keys).then(() => storage.removeEntries(keys)),
  };
}

function isSnapshotDue(state: RootState, previousState: RootState): boolean {
  if (!selectIsStoreLoaded(state)) return false;
  return selectIsStoreLoaded(previousState)
    ? state.tables !== previousState.tables
    : !previousState.storage.isSnapshotLoaded;
}

/**
 * Stores the snapshot after a launch without one, and after writes. It requires the invalidation.
 * A listener's effect would create and abort an `AbortController` in every save.
 */
export function startSnapshotWrites(store: AppStore): void {
  let previousState = store.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function enqueueSnapshot(): void {
    store
      .dispatch(enqueueWrite(writeSnapshot))
      .catch((error: unknown) => console.warn('Writing the launch snapshot failed', error));
  }

  store.subscribe(() => {
    const state = store.getState();
    if (isSnapshotDue(state, previousState)) {
      clearTimeout(timer);
      timer = setTimeout(enqueueSnapshot, WRITE_DELAY_MS);
    }
    previousState = state;
  });
}
