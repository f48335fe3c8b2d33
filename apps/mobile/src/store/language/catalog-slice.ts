import { ENGLISH_CATALOG } from '@pet-records/domain/messages/catalogs';
import type { Language } from '@pet-records/domain/messages/languages';
import type { Catalog } from '@pet-records/domain/messages/message-types';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

export const catalogLoaded = createAction<Catalog>('catalog/loaded');
export const catalogRequested = createAction('catalog/requested');
export const catalogFailed = createAction<Language>('catalog/failed');

/** A plain reducer: Immer would traverse and freeze every message. */
export function catalogReducer(state = ENGLISH_CATALOG, action: UnknownAction): Catalog {
  return catalogLoaded.match(action) ? action.payload : state;
}

export function failedLanguageReducer(
  state: Language | null = null,
  action: UnknownAction,
): Language | null {
  if (catalogFailed.match(action)) return action.payload;
  return catalogRequested.match(action) ? null : state;
}
