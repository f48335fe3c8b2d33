import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type UnavailableStorageStatus = 'loading' | 'blocked' | 'newerFormat' | 'failed';

interface StorageState {
  status: UnavailableStorageStatus | 'ready';
  /** Keys of shards that could not be read. They are never written. */
  unreadableKeys: string[];
}

const initialState: StorageState = { status: 'loading', unreadableKeys: [] };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageUnavailable(state, action: PayloadAction<UnavailableStorageStatus>) {
      state.status = action.payload;
    },
    unreadableShardsFound(state, action: PayloadAction<string[]>) {
      state.unreadableKeys = action.payload;
    },
    storeLoaded(state) {
      state.status = 'ready';
    },
  },
});

export const { storageUnavailable, unreadableShardsFound, storeLoaded } = storageSlice.actions;
