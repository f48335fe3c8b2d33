import {
  addListener,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import pLimit, { type LimitFunction } from 'p-limit';

import type { Services } from '../services/services';
import { readEnvironment } from './environment/environment-slice';
import { createMediaRuntime, type MediaRuntime } from './media/media-runtime';
import { rootReducer, type RootState } from './root-reducer';
import { createSyncRuntime, type SyncRuntime } from './sync/sync-runtime';

/** The services, and the mutable state that cannot live in Redux. Each store has one. */
interface StoreContext {
  services: Services;
  writeQueue: LimitFunction;
  syncRuntime: SyncRuntime;
  mediaRuntime: MediaRuntime;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const addAppListener = addListener.withTypes<RootState, AppDispatch, StoreContext>();

export function createStore(services: Services): AppStore {
  const context: StoreContext = {
    services,
    writeQueue: pLimit(1),
    syncRuntime: createSyncRuntime(),
    mediaRuntime: createMediaRuntime(),
  };
  return configureStore({
    reducer: rootReducer,
    preloadedState: { environment: readEnvironment(services) },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse every row after each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra: context }).middleware),
  });
}
