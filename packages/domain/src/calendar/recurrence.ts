import {
  addDays,
  addMonths,
  type CalendarDate,
  type ClockTime,
  countDaysBetween,
  countMonthsBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getDatePart,
  getIsoWeekday,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
  MAX_DATE,
} from './calendar-date';

export const REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly', 'asNeeded'] as const;
export type Repeat = (typeof REPEATS)[number];
export const MAX_REPEAT_INTERVAL = 999;

export interface Schedule {
  start: LocalDateTime;
  /** Inclusive. */
  end?: CalendarDate | null;
  repeat: Repeat;
  repeatInterval?: number | null;
  additionalTimes?: readonly ClockTime[] | null;
  /** Read if `repeat` is weekly: 1 is Monday and 7 is Sunday. The week of `start` is the first. */
  weekdays?: readonly number[] | null;
  /** If its date is later than that of `start`, the first occurrence is one interval after it. */
  recurrenceStart?: LocalDateTime | null;
}

const DAY_UNIT = { addUnits: addDays, countUnits: countDaysBetween };
const MONTH_UNIT = { addUnits: addMonths, countUnits: countMonthsBetween };
const PERIODS = {
  none: { ...DAY_UNIT, unitCount: 1 },
  asNeeded: { ...DAY_UNIT, unitCount: 1 },
  daily: { ...DAY_UNIT, unitCount: 1 },
  weekly: { ...DAY_UNIT, unitCount: 7 },
  monthly: { ...MONTH_UNIT, unitCount: 1 },
  yearly: { ...MONTH_UNIT, unitCount: 12 },
};

/** Random access to the occurrence dates of a schedule, so that no query iterates from `start`. */
interface DateSequence {
  getDate: (index: number) => CalendarDate;
  firstIndex: number;
  /** The index of the last date that is not after `date`; below `firstIndex` if there is none. */
  findLastIndex: (date: CalendarDate) => number;
}

const EMPTY_SEQUENCE: DateSequence = {
  getDate: () => MAX_DATE,
  firstIndex: 0,
  findLastIndex: () => -1,
};

/** The distinct weekdays of a weekly schedule in ascending order; empty if it lists none. */
export function listWeekdays({
  repeat,
  weekdays,
}: Pick<Schedule, 'repeat' | 'weekdays'>): number[] {
  if (repeat !== 'weekly' || !weekdays) return [];
  if (!weekdays.every((day) => Number.isInteger(day) && day >= 1 && day <= DAYS_PER_WEEK)) {
    throw new RangeError(`weekdays must be integers in [1, 7], received ${weekdays.join(', ')}`);
  }
  return [...new Set(weekdays)].sort();
}

/** Index 0 is the first of `weekdays` in the week of the origin, which starts on Monday. */
function createWeekdaySequence(
  schedule: Schedule,
  weekdays: readonly number[],
  stride: number,
): DateSequence {
  const originDate = getOriginDate(schedule);
  const sunday = addDays(originDate, -getIsoWeekday(originDate));
  const endDate = schedule.end ?? MAX_DATE;
  function countDatesThrough(date: CalendarDate): number {
    const dayCount = countDaysBetween(sunday, date);
    const cycleCount = Math.floor((dayCount - 1) / stride);
    const weekday = dayCount - cycleCount * stride;
    return cycleCount * weekdays.length + weekdays.filter((day) => day <= weekday).length;
  }
  const isRestarted = originDate !== getDatePart(schedule.start);
  return {
    getDate(index) {
      const cycleCount = Math.floor(index / weekdays.length);
      return addDays(sunday, cycleCount * stride + (weekdays[index % weekdays.length] ?? 0));
    },
    firstIndex: countDatesThrough(isRestarted ? originDate : addDays(originDate, -1)),
    findLastIndex: (date) => countDatesThrough(date < endDate ? date : endDate) - 1,
  };
}

function createDateSequence(schedule: Schedule): DateSequence {
  const interval = schedule.repeatInterval ?? 1;
  if (!Number.isInteger(interval) || interval < 1 || interval > MAX_REPEAT_INTERVAL) {
    throw new RangeError(
      `repeatInterval must be an integer in [1, ${MAX_REPEAT_INTERVAL}], received ${interval}`,
    );
  }
  const { addUnits, countUnits, unitCount } = PERIODS[schedule.repeat];
  const stride = unitCount * interval;
  if (schedule.repeat === 'asNeeded') return EMPTY_SEQUENCE;
  const weekdays = listWeekdays(schedule);
  if (weekdays.length > 0) return createWeekdaySequence(schedule, weekdays, stride);

  const startDate = getDatePart(schedule.start);
  const originDate = getOriginDate(schedule);
  const endDate = schedule.repeat === 'none' ? startDate : (schedule.end ?? MAX_DATE);
  return {
    getDate: (index) => addUnits(originDate, index * stride),
    firstIndex: originDate === startDate ? 0 : 1,
    findLastIndex: (date) =>
      Math.floor(countUnits(originDate, date < endDate ? date : endDate) / stride),
  };
}

/** The date from which intervals are counted. */
export function getOriginDate({ start, recurrenceStart, repeat }: Schedule): CalendarDate {
  const isRestarted = repeat !== 'none' && recurrenceStart && recurrenceStart > start;
  return getDatePart(isRestarted ? recurrenceStart : start);
}

/** The distinct times of each occurrence day, in ascending order. */
export function listDailyTimes({ start, additionalTimes }: Schedule): ClockTime[] {
  const startTime = getTimePart(start);
  return additionalTimes?.length
    ? [...new Set([startTime, ...additionalTimes])].sort()
    : [startTime];
}

/** At most `maxCount` occurrences from `earliest` through `endDate`, in ascending order. */
export function collectOccurrences(
  schedule: Schedule,
  earliest: LocalDateTime,
  endDate: CalendarDate,
  maxCount: number,
): LocalDateTime[] {
  const { getDate, firstIndex, findLastIndex } = createDateSequence(schedule);
  const times = listDailyTimes(schedule);
  const lowerBound = earliest > schedule.start ? earliest : schedule.start;
  const startIndex = Math.max(firstIndex, findLastIndex(getDatePart(lowerBound)));
  const lastIndex = findLastIndex(endDate);
  const occurrences: LocalDateTime[] = [];
  for (let index = startIndex; index <= lastIndex && occurrences.length < maxCount; index += 1) {
    const date = getDate(index);
    for (let timeIndex = 0; timeIndex < times.length; timeIndex += 1) {
      const occurrence = joinDateTime(date, times[timeIndex] as ClockTime);
      if (index > startIndex || occurrence >= lowerBound) occurrences.push(occurrence);
    }
  }
  return occurrences.slice(0, maxCount);
}

/** All occurrences within `range`, in ascending order. */
export function listOccurrences(schedule: Schedule, range: DateRange): LocalDateTime[] {
  const earliest = joinDateTime(range.startDate, '00:00');
  return collectOccurrences(schedule, earliest, range.endDate, Infinity);
}

/** The first `maxCount` occurrences at or after `earliest`, in ascending order. */
export function listNextOccurrences(
  schedule: Schedule,
  earliest: LocalDateTime,
  maxCount: number,
): LocalDateTime[] {
  return collectOccurrences(schedule, earliest, MAX_DATE, maxCount);
}

/** The latest occurrence strictly before `dateTime`. */
export function findPreviousOccurrence(
  schedule: Schedule,
  dateTime: LocalDateTime,
): LocalDateTime | null {
  const { getDate, firstIndex, findLastIndex } = createDateSequence(schedule);
  const descendingTimes = listDailyTimes(schedule).reverse();
  for (let index = findLastIndex(getDatePart(dateTime)); index >= firstIndex; index -= 1) {
    const date = getDate(index);
    for (const time of descendingTimes) {
      const occurrence = joinDateTime(date, time);
      if (occurrence < dateTime && occurrence >= schedule.start) return occurrence;
    }
  }
  return null;
}
