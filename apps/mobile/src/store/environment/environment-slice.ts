import { type Language, negotiateLanguage } from '@pet-records/domain/messages/languages';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Services } from '../../services/services';

/** A snapshot of the device's clock and locale, so that selectors stay pure. */
interface Environment {
  nowMs: number;
  /** The device's zone. Records are in the household's. */
  timeZone: string;
  locale: string;
  /** The first of the device's languages that the app has. */
  language: Language;
  firstWeekday: number;
}

export function readEnvironment({ clock, device }: Services): Environment {
  return {
    nowMs: clock.getEpochMs(),
    timeZone: clock.getTimeZone(),
    locale: device.getLocale(),
    language: negotiateLanguage(device.listPreferredLocales()),
    firstWeekday: device.getFirstWeekday(),
  };
}

const initialState: Environment = {
  nowMs: 0,
  timeZone: 'UTC',
  locale: 'en',
  language: 'en',
  firstWeekday: 1,
};

export const environmentSlice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    environmentRefreshed: (_state, action: PayloadAction<Environment>) => action.payload,
  },
});

export const { environmentRefreshed } = environmentSlice.actions;
