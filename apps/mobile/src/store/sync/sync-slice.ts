import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import type { FieldIssue } from '@pet-records/domain/schemas/issues';
import type { TableName } from '@pet-records/domain/tables/tables';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RowReference } from '../tables/partition';

/** Which side lacks tables or fields that the other has. */
export type VersionMismatch = 'appOutdated' | 'serverOutdated';

/** `denied` (402 or 403) switches automatic sync off. */
export type SyncFailure = 'unreachable' | 'server' | 'storage' | 'denied' | VersionMismatch;

export interface SyncProgress {
  phase: 'pull' | 'push' | 'upload';
  completedCount: number;
  /** `null` during a pull, whose size the server does not announce. */
  totalCount: number | null;
}

/** A row, or its file, that the server rejected. It is not sent again until it changes. */
export interface RejectedChange extends RowReference {
  table: TableName;
  updatedAt: Instant;
  reason: 'invalidRow' | 'invalidFile' | 'quotaExceeded';
  issue?: FieldIssue;
}

interface SyncState {
  isConnected: boolean;
  /** Whether the app may hold a waiting pull open. */
  isActive: boolean;
  /** Whether a pull has completed, and contact with the server has not been lost since. */
  isCurrent: boolean;
  isRunning: boolean;
  progress: SyncProgress | null;
  /** The outcome of the last attempt. */
  failure: SyncFailure | null;
  /** Files on this device that the last cycle had yet to upload. */
  pendingFileCount: number;
  /** By row id. */
  rejectedChanges: Record<string, RejectedChange>;
}

const initialState: SyncState = {
  isConnected: true,
  isActive: false,
  isCurrent: false,
  isRunning: false,
  progress: null,
  failure: null,
  pendingFileCount: 0,
  rejectedChanges: {},
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
      state.isCurrent &&= action.payload;
    },
    activityChanged(state, action: PayloadAction<boolean>) {
      // In either direction: nothing keeps the result of a background pull current.
      state.isCurrent &&= state.isActive === action.payload;
      state.isActive = action.payload;
    },
    pullCompleted(state) {
      state.isCurrent = true;
    },
    contactLost(state) {
      state.isCurrent = false;
    },
    cycleStarted(state) {
      state.isRunning = true;
    },
    cycleProgressed(state, action: PayloadAction<SyncProgress>) {
      // The pulls and pushes between batches of uploads would make the progress jump back.
      if (state.progress?.phase === 'upload' && action.payload.phase !== 'upload') return;
      if (state.isRunning) state.progress = action.payload;
    },
    cycleEnded(state) {
      state.isRunning = false;
      state.progress = null;
    },
    attemptEnded(state, action: PayloadAction<SyncFailure | null>) {
      state.failure = action.payload;
    },
    pendingFilesCounted(state, action: PayloadAction<number>) {
      state.pendingFileCount = action.payload;
    },
    changesRejected(state, action: PayloadAction<RejectedChange[]>) {
      for (const change of action.payload) state.rejectedChanges[change.id] = change;
    },
    rejectedChangesCleared(state) {
      state.rejectedChanges = initialState.rejectedChanges;
    },
    syncReset: ({ isConnected, isActive }) => ({ ...initialState, isConnected, isActive }),
  },
});

export const {
  activityChanged,
  attemptEnded,
  changesRejected,
  connectivityChanged,
  contactLost,
  cycleEnded,
  cycleProgressed,
  cycleStarted,
  pendingFilesCounted,
  pullCompleted,
  rejectedChangesCleared,
  syncReset,
} = syncSlice.actions;
