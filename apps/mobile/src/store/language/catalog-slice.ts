import { ENGLISH_CATALOG } from '@pet-records/domain/messages/catalogs';
import type { Catalog } from '@pet-records/domain/messages/message-types';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

export const catalogLoaded = createAction<Catalog>('catalog/loaded');

/** A plain reducer: Immer would traverse and freeze every message. */
export function catalogReducer(state = ENGLISH_CATALOG, action: UnknownAction): Catalog {
  return catalogLoaded.match(action) ? action.payload : state;
}
