import {
  getDatePart,
  type Instant,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../root-reducer';
import { selectFormatter } from './settings';

/** Formats an instant, or epoch milliseconds, in the device's time zone. */
export interface InstantFormatter {
  formatDate: (instant: Instant | number) => string;
  formatDateTime: (instant: Instant | number) => string;
}

export const selectInstantFormatter = createSelector(
  [selectFormatter, (state: RootState) => state.environment.timeZone],
  (formatter, timeZone): InstantFormatter => {
    const toDateTime = (instant: Instant | number): LocalDateTime =>
      toLocalDateTime(new Date(instant).getTime(), timeZone);
    return {
      formatDate: (instant) => formatter.formatDate(getDatePart(toDateTime(instant))),
      formatDateTime: (instant) => formatter.formatDateTime(toDateTime(instant)),
    };
  },
);
