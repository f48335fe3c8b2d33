import {
  addDays,
  addMonths,
  type CalendarDate,
  countMonthsBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getDatePart,
  getIsoWeekday,
  pickEarlier,
} from '../calendar/calendar-date';
import type { CountBucket } from '../charts/chart-model';
import type { Observation } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';

type CountPeriod = 'week' | 'month';

const MAX_WEEKLY_MONTH_COUNT = 3;

export function chooseCountPeriod({ startDate, endDate }: DateRange): CountPeriod {
  return countMonthsBetween(startDate, endDate) <= MAX_WEEKLY_MONTH_COUNT ? 'week' : 'month';
}

/**
 * Counts `observations`, which lie in `range`, per calendar week or month. Empty periods are
 * included, and the outermost are clipped to `range`. `firstWeekday` is 1 for Monday to 7 for Sunday.
 */
export function countByPeriod(
  observations: readonly Observation[],
  range: DateRange,
  period: CountPeriod,
  firstWeekday: number,
): CountBucket[] {
  function getNextPeriodStart(date: CalendarDate): CalendarDate {
    if (period === 'month') return addMonths(`${date.slice(0, 7)}-01`, 1);
    const elapsedDayCount = (getIsoWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return addDays(date, DAYS_PER_WEEK - elapsedDayCount);
  }

  const days = [...groupByKey(observations, ({ start }) => getDatePart(start))];
  const daysByNextStart = groupByKey(days, ([date]) => getNextPeriodStart(date));
  const buckets: CountBucket[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const nextStart = getNextPeriodStart(startDate);
    buckets.push({
      startDate,
      endDate: pickEarlier(addDays(nextStart, -1), range.endDate),
      count: daysByNextStart.get(nextStart)?.reduce((sum, [, rows]) => sum + rows.length, 0) ?? 0,
    });
    startDate = nextStart;
  }
  return buckets;
}

/** `null` if none of `observations` was timed. */
export function findLongestDurationSec(observations: readonly Observation[]): number | null {
  return observations.reduce<number | null>(
    (longest, { durationSec }) =>
      durationSec === null ? longest : Math.max(longest ?? 0, durationSec),
    null,
  );
}
