import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { createLocalTime } from '@pet-records/domain/care/local-time';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectTimeZone } from '../environment/environment-slice';
import type { RootState } from '../root-reducer';

function selectMinuteStartMs({ environment: { nowMs } }: RootState): number {
  return nowMs - (nowMs % MS_PER_MINUTE);
}

/** Keeps its identity until the minute or the time zone changes. */
export const selectLocalTime = createSelector(
  [selectMinuteStartMs, selectTimeZone],
  createLocalTime,
  // The default memoizer would retain one result for every elapsed minute.
  { memoize: lruMemoize },
);
