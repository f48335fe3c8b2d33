import { entitlementSchema } from '@pet-records/domain/billing/entitlement';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { accountSchema } from './account/account-schema';
import { calendarSchema } from './calendar/calendar-schema';
import { remindersSchema } from './reminders/reminders-schema';
import { settingsSchema } from './settings/settings-schema';

/** Device-only values, each stored whole under one key. Every field has a default. */
const documentSchemas = {
  settings: settingsSchema,
  entitlement: entitlementSchema,
  account: accountSchema,
  reminders: remindersSchema,
  calendar: calendarSchema,
};

export type Documents = {
  [Name in keyof typeof documentSchemas]: v.InferOutput<(typeof documentSchemas)[Name]>;
};

export function formatDocumentKey(name: string): string {
  return `documents/${name}`;
}

export const DOCUMENT_KEYS = Object.keys(documentSchemas).map(formatDocumentKey);

/** Omits documents that are absent or invalid. */
export function parseDocuments(entries: ReadonlyMap<string, string | null>): Partial<Documents> {
  const parsedEntries = Object.entries(documentSchemas).flatMap(([name, schema]) => {
    const jsonSchema = v.pipe(v.string(), v.parseJson(), schema as v.GenericSchema);
    const result = v.safeParse(jsonSchema, entries.get(formatDocumentKey(name)));
    return result.success ? [[name, result.output] as const] : [];
  });
  return Object.fromEntries(parsedEntries);
}

export const documentsSlice = createSlice({
  name: 'documents',
  initialState: (): Documents =>
    v.parse(v.object(documentSchemas), {
      settings: {},
      entitlement: {},
      account: {},
      reminders: {},
      calendar: {},
    }),
  reducers: {
    documentsChanged(state, action: PayloadAction<Partial<Documents>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { documentsChanged } = documentsSlice.actions;
