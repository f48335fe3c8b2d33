import { combineReducers } from '@reduxjs/toolkit';

import { documentsSlice } from './documents-slice';
import { environmentSlice } from './environment/environment-slice';
import { catalogReducer, failedLanguageReducer } from './language/catalog-slice';
import { storageSlice } from './persistence/storage-slice';
import { remindersSlice } from './reminders/reminders-slice';
import { syncSlice } from './sync/sync-slice';
import { tablesReducer } from './tables/tables-reducer';

export const rootReducer = combineReducers({
  catalog: catalogReducer,
  documents: documentsSlice.reducer,
  environment: environmentSlice.reducer,
  failedLanguage: failedLanguageReducer,
  reminders: remindersSlice.reducer,
  storage: storageSlice.reducer,
  sync: syncSlice.reducer,
  tables: tablesReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
