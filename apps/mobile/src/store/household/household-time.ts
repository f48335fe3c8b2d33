import {
  type CalendarDate,
  type LocalDateTime,
  MS_PER_MINUTE,
} from '@pet-records/domain/calendar/calendar-date';
import { createLocalTime, type LocalTime } from '@pet-records/domain/calendar/local-time';
import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Writer } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import { selectTimeZone } from './household-settings';

function selectMinuteStartMs({ environment: { nowMs } }: RootState): number {
  return nowMs - (nowMs % MS_PER_MINUTE);
}

/** The household's time. It keeps its identity until the minute or the time zone changes. */
export const selectLocalTime = createSelector(
  [selectMinuteStartMs, selectTimeZone],
  createLocalTime,
  // The default memoizer would retain one result for every elapsed minute.
  { memoize: lruMemoize },
);

/** The household's zone while the device's clock shows another time, and otherwise `null`. */
export const selectForeignTimeZone = createSelector(
  [selectLocalTime, (state: RootState) => state.environment.timeZone],
  ({ nowMs, now, timeZone }, deviceZone) =>
    deviceZone === timeZone || toLocalDateTime(nowMs, deviceZone) === now ? null : timeZone,
  { memoize: lruMemoize },
);

export function selectNow(state: RootState): LocalDateTime {
  return selectLocalTime(state).now;
}

export function selectToday(state: RootState): CalendarDate {
  return selectLocalTime(state).today;
}

/** The household's time at the start of a write. */
export function getWriteTime({ getState, nowMs }: Writer): LocalTime {
  return createLocalTime(nowMs, selectTimeZone(getState()));
}
