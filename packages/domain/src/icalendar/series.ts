import {
  addDays,
  addMonths,
  getDatePart,
  getDayOfMonth,
  getMonth,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
  MAX_DATE,
  MAX_DATE_TIME,
  MIN_DATE_TIME,
  pickEarlier,
} from '../calendar/calendar-date';
import { getOriginDate, listDailyTimes, listWeekdays, type Schedule } from '../calendar/recurrence';
import { toEpochMs, toInstant } from '../calendar/time-zone';
import { listPhaseOccurrences } from '../treatments/occurrences';
import type { Phase } from '../treatments/phases';
import { isRepeating } from '../treatments/prescriptions';

/** An RRULE value in jCal form (RFC 7265). */
export interface RecurrenceRule {
  freq: string;
  interval: number;
  byday?: string[];
  wkst?: string;
  bymonth?: number;
  bymonthday?: number;
  until?: string;
}

/** The part of a schedule that one VEVENT expresses. */
interface Series {
  /** The first occurrence. */
  start: LocalDateTime;
  rule: RecurrenceRule | null;
  /** Whether an occurrence of the same phase belongs to this series. */
  hasOccurrence: (occurrence: LocalDateTime) => boolean;
}

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const FEBRUARY = 2;
const MONTHS_PER_YEAR = 12;
const LAST_DAY_OF_MONTH = -1;

/** Rules for consecutive occurrence dates: together, `seriesCount` series cover the schedule. */
interface RulePlan {
  seriesCount: number;
  getRule: (start: LocalDateTime) => RecurrenceRule | null;
}

/** The distinct months of the year that steps of `monthCount` months reach from `originDate`. */
function listOccurrenceMonths(originDate: string, monthCount: number): number[] {
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    getMonth(addMonths(originDate, (index * monthCount) % MONTHS_PER_YEAR)),
  );
  return [...new Set(months)];
}

/**
 * The app clamps a day to the end of a shorter month, whereas RFC 5545 skips that month. The exact
 * equivalents (RSCALE with SKIP, or BYSETPOS over several BYMONTHDAY values) are not widely
 * implemented. So day 31 is "the last day", and day 29 or 30 is one yearly series per month.
 */
function planRules(schedule: Schedule): RulePlan {
  const { repeat } = schedule;
  if (!isRepeating(schedule)) return { seriesCount: 1, getRule: () => null };
  const rule = { freq: repeat.toUpperCase(), interval: schedule.repeatInterval ?? 1 };
  const weekdays = listWeekdays(schedule);
  if (weekdays.length > 0) {
    const byday = WEEKDAY_CODES.filter((_code, index) => weekdays.includes(index + 1));
    return { seriesCount: 1, getRule: () => ({ ...rule, byday, wkst: 'MO' }) };
  }

  const plainPlan = { seriesCount: 1, getRule: () => rule };
  const originDate = getOriginDate(schedule);
  const day = getDayOfMonth(originDate);
  if (repeat === 'daily' || repeat === 'weekly' || day <= 28) return plainPlan;
  if (repeat === 'monthly' && day === 31) {
    return { seriesCount: 1, getRule: () => ({ ...rule, bymonthday: LAST_DAY_OF_MONTH }) };
  }

  const monthCount = rule.interval * (repeat === 'yearly' ? MONTHS_PER_YEAR : 1);
  const months = listOccurrenceMonths(originDate, monthCount);
  if (!months.includes(FEBRUARY)) return plainPlan;
  const yearlyRule = { freq: 'YEARLY', interval: (monthCount * months.length) / MONTHS_PER_YEAR };
  return {
    seriesCount: months.length,
    getRule: (start) =>
      getMonth(start) === FEBRUARY
        ? { ...yearlyRule, bymonth: FEBRUARY, bymonthday: LAST_DAY_OF_MONTH }
        : yearlyRule,
  };
}

/** RFC 5545 requires UNTIL in UTC. `null` if the series that begins at `start` has no end. */
function formatUntil(
  { prescription, effectiveUntil }: Phase,
  start: LocalDateTime,
  timeZone: string,
): string | null {
  if (prescription.end === null && effectiveUntil === MAX_DATE_TIME) return null;
  const isDueOnLastDay = getTimePart(start) < getTimePart(effectiveUntil);
  const lastPhaseDate = addDays(getDatePart(effectiveUntil), isDueOnLastDay ? 0 : -1);
  const lastDate = pickEarlier(prescription.end ?? MAX_DATE, lastPhaseDate);
  return `${toInstant(toEpochMs(joinDateTime(lastDate, '23:59'), timeZone)).slice(0, 16)}:59Z`;
}

/** Splits the doses of `phase` into series. Each time of day has its own, as calendar apps ignore BYHOUR. */
export function listSeries(phase: Phase, timeZone: string): Series[] {
  const { seriesCount, getRule } = planRules(phase.prescription);
  // Occurrences cycle through the times and the months, so the first ones each start a series.
  const maxCount = seriesCount * listDailyTimes(phase.prescription).length;
  return listPhaseOccurrences([phase], MIN_DATE_TIME, MAX_DATE_TIME, maxCount).map(({ start }) => {
    const rule = getRule(start);
    const until = rule && formatUntil(phase, start, timeZone);
    return {
      start,
      rule: rule && until ? { ...rule, until } : rule,
      hasOccurrence: (occurrence) =>
        getTimePart(occurrence) === getTimePart(start) &&
        (seriesCount === 1 || getMonth(occurrence) === getMonth(start)),
    };
  });
}
