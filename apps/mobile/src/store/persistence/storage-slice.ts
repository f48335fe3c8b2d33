import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type UnavailableStorageStatus = 'loading' | 'blocked' | 'newerFormat' | 'failed';

interface StorageState {
  status: UnavailableStorageStatus | 'ready';
  /** While it is true, Pet List can render, and `tables` can lack every row that it does not show. */
  isSnapshotLoaded: boolean;
  /** Keys of shards that could not be read, and whose rows no pull has replaced. */
  unreadableKeys: string[];
  /** In [0, 1] while loading upgrades the format or completes a deletion, and otherwise `null`. */
  loadingFraction: number | null;
  /** In [0, 1] while a deletion erases many child rows, and otherwise `null`. */
  deletionFraction: number | null;
}

const initialState: StorageState = {
  status: 'loading',
  isSnapshotLoaded: false,
  unreadableKeys: [],
  loadingFraction: null,
  deletionFraction: null,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageUnavailable(state, action: PayloadAction<UnavailableStorageStatus>) {
      state.status = action.payload;
      state.isSnapshotLoaded = false;
    },
    snapshotLoaded(state) {
      state.isSnapshotLoaded = true;
    },
    unreadableShardsFound(state, action: PayloadAction<string[]>) {
      state.unreadableKeys = action.payload;
    },
    loadingProgressed(state, action: PayloadAction<number>) {
      state.loadingFraction = action.payload;
    },
    deletionProgressed(state, action: PayloadAction<number | null>) {
      state.deletionFraction = action.payload;
    },
    storeLoaded(state) {
      state.loadingFraction = null;
      state.status = 'ready';
      state.isSnapshotLoaded = false;
    },
  },
});

export const {
  deletionProgressed,
  loadingProgressed,
  snapshotLoaded,
  storageUnavailable,
  unreadableShardsFound,
  storeLoaded,
} = storageSlice.actions;

export function selectIsStoreLoaded({ storage }: { storage: StorageState }): boolean {
  return storage.status === 'ready';
}
