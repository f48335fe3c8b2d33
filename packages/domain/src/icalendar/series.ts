import { addMonths, getDayOfMonth, getMonth, type LocalDateTime } from '../calendar/calendar-date';
import {
  getOriginDate,
  listDailyTimes,
  listNextOccurrences,
  type Schedule,
} from '../calendar/recurrence';

/** An RRULE value in jCal form (RFC 7265). */
interface RecurrenceRule {
  freq: string;
  interval: number;
  bymonth?: number;
  bymonthday?: number;
  until?: string;
}

/** The part of a schedule that one VEVENT expresses. */
export interface Series {
  /** The first occurrence. */
  start: LocalDateTime;
  rule: RecurrenceRule | null;
}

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
  if (repeat === 'none') return { seriesCount: 1, getRule: () => null };
  const rule = { freq: repeat.toUpperCase(), interval: schedule.repeatInterval ?? 1 };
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

/** Splits `schedule` into series. Each time of day has its own, as calendar apps ignore BYHOUR. */
export function listSeries(schedule: Schedule): Series[] {
  const { seriesCount, getRule } = planRules(schedule);
  // Occurrences cycle through the times and the months, so the first ones each start a series.
  const starts = listNextOccurrences(
    schedule,
    schedule.start,
    seriesCount * listDailyTimes(schedule).length,
  );
  return starts.map((start) => {
    const rule = getRule(start);
    return {
      start,
      rule: rule && schedule.end ? { ...rule, until: `${schedule.end}T23:59:59` } : rule,
    };
  });
}
