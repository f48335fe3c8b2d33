import {
  addMonths,
  type CalendarDate,
  type DateRange,
  getDatePart,
  pickEarlier,
  pickLater,
} from '@pet-records/domain/calendar/calendar-date';
import type { ObservationHistory } from '@pet-records/domain/observations/observation-history';

export const PERIODS = ['day', 'month', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

/**
 * The range that ends today. Beyond a month it starts no earlier than the history, since the time
 * before the first record would read as one in which nothing occurred.
 */
export function getPeriodRange(
  period: Exclude<Period, 'day'>,
  { earliest, latest }: ObservationHistory,
  today: CalendarDate,
): DateRange {
  const month = addMonths(today, -1);
  const all = pickEarlier(getDatePart(earliest), month);
  const year = pickLater(all, addMonths(today, -12));
  return {
    startDate: { month, year, all }[period],
    endDate: pickLater(today, getDatePart(latest)),
  };
}

/** The shortest period that has the newest observation. Counts need more than a month to compare. */
export function chooseInitialPeriod(history: ObservationHistory, today: CalendarDate): Period {
  if (history.isMeasured && history.latest >= addMonths(today, -1)) return 'month';
  return history.latest >= addMonths(today, -12) ? 'year' : 'all';
}
