import {
  type CalendarDate,
  getDatePart,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Services } from '../../services/services';

/** A snapshot of the device's clock and locale, so that selectors stay pure. */
interface Environment {
  nowMs: number;
  now: LocalDateTime;
  timeZone: string;
  locale: string;
}

export function readEnvironment({ clock, device }: Services): Environment {
  const nowMs = clock.getEpochMs();
  const timeZone = clock.getTimeZone();
  return { nowMs, now: toLocalDateTime(nowMs, timeZone), timeZone, locale: device.getLocale() };
}

const initialState: Environment = {
  nowMs: 0,
  now: '1970-01-01T00:00',
  timeZone: 'UTC',
  locale: 'en',
};

export const environmentSlice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    environmentRefreshed: (_state, action: PayloadAction<Environment>) => action.payload,
  },
  selectors: {
    selectNow: (state): LocalDateTime => state.now,
    selectToday: (state): CalendarDate => getDatePart(state.now),
    selectTimeZone: (state): string => state.timeZone,
  },
});

export const { environmentRefreshed } = environmentSlice.actions;
export const { selectNow, selectToday, selectTimeZone } = environmentSlice.selectors;
