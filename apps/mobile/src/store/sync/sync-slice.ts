import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import type { TableName } from '@pet-records/domain/tables/tables';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RowReference } from '../tables/partition';

/** `denied` (402 or 403) switches automatic sync off. `outdated`: a pulled row failed validation. */
export type SyncFailure = 'unreachable' | 'server' | 'storage' | 'denied' | 'outdated';

export interface SyncProgress {
  phase: 'pull' | 'push' | 'upload';
  completedCount: number;
  /** `null` during a pull, whose size the server does not announce. */
  totalCount: number | null;
}

/** A row, or a photo's file, that the server refused. It is not sent again until it changes. */
export interface Refusal extends RowReference {
  table: TableName;
  updatedAt: Instant;
  reason: 'invalidRow' | 'invalidFile' | 'quotaExceeded';
  message: string;
}

interface SyncState {
  isConnected: boolean;
  isRunning: boolean;
  progress: SyncProgress | null;
  /** The outcome of the last cycle. */
  failure: SyncFailure | null;
  /** Files on this device that the last cycle had yet to upload. */
  pendingPhotoCount: number;
  /** By row id. */
  refusals: Record<string, Refusal>;
}

const initialState: SyncState = {
  isConnected: true,
  isRunning: false,
  progress: null,
  failure: null,
  pendingPhotoCount: 0,
  refusals: {},
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
    cycleStarted(state) {
      state.isRunning = true;
    },
    cycleProgressed(state, action: PayloadAction<SyncProgress>) {
      // The pulls and pushes between batches of uploads would make the progress jump back.
      if (state.progress?.phase === 'upload' && action.payload.phase !== 'upload') return;
      state.progress = action.payload;
    },
    cycleEnded(state, action: PayloadAction<SyncFailure | null>) {
      state.isRunning = false;
      state.progress = null;
      state.failure = action.payload;
    },
    pendingPhotosCounted(state, action: PayloadAction<number>) {
      state.pendingPhotoCount = action.payload;
    },
    changesRefused(state, action: PayloadAction<Refusal[]>) {
      for (const refusal of action.payload) state.refusals[refusal.id] = refusal;
    },
    refusalsCleared(state) {
      state.refusals = initialState.refusals;
    },
    syncReset: ({ isConnected }) => ({ ...initialState, isConnected }),
  },
});

export const {
  changesRefused,
  connectivityChanged,
  cycleEnded,
  cycleProgressed,
  cycleStarted,
  pendingPhotosCounted,
  refusalsCleared,
  syncReset,
} = syncSlice.actions;
