import {
  addDays,
  addMonths,
  type CalendarDate,
  type ClockTime,
  countMinutesBetween,
  DAYS_PER_WEEK,
  getDatePart,
  getIsoWeekday,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
  pickEarlier,
} from '../calendar/calendar-date';
import { listDailyTimes, listWeekdays, type Schedule } from '../calendar/recurrence';
import { type Prescription, PRESCRIPTION_FIELD_NAMES } from '../schemas/schedule-fields';

export function isRepeating({ repeat }: Pick<Schedule, 'repeat'>): boolean {
  return repeat !== 'none' && repeat !== 'asNeeded';
}

export function isEveryDay({ repeat, repeatInterval }: Schedule): boolean {
  return repeat === 'daily' && (repeatInterval ?? 1) === 1;
}

export function isWeeklyOrRarer(schedule: Schedule): boolean {
  if (schedule.repeat === 'daily') return (schedule.repeatInterval ?? 1) >= DAYS_PER_WEEK;
  return isRepeating(schedule) && listWeekdays(schedule).length <= 1;
}

/** The amount at `time`. Without a time, the amount that all doses share, if they share one. */
export function getScheduledAmount(prescription: Prescription, time?: ClockTime): number | null {
  const { doseAmounts } = prescription;
  if (!doseAmounts) return null;
  if (time !== undefined) return doseAmounts[time] ?? null;
  const [amount, ...others] = listDailyTimes(prescription).map((key) => doseAmounts[key]);
  return others.every((other) => other === amount) ? (amount ?? null) : null;
}

/** The prescription fields of `source` alone, without the values that its `repeat` does not read. */
export function normalizePrescription(source: Prescription): Prescription {
  const entries = PRESCRIPTION_FIELD_NAMES.map((name) => [name, source[name]] as const);
  const startTime = getTimePart(source.start);
  const times = isRepeating(source) ? listDailyTimes(source) : [startTime];
  const amounts = Object.entries(source.doseAmounts ?? {}).filter(([time]) => times.includes(time));
  const weekdays = listWeekdays(source);
  return {
    ...(Object.fromEntries(entries) as Prescription),
    repeatInterval: isRepeating(source) ? source.repeatInterval : 1,
    additionalTimes: times.filter((time) => time !== startTime),
    weekdays: weekdays.length > 0 ? weekdays : null,
    minIntervalHours: source.repeat === 'asNeeded' ? source.minIntervalHours : null,
    doseAmounts: amounts.length > 0 ? Object.fromEntries(amounts.sort()) : null,
  };
}

/** Whether the two have the same times and cadence. Their starts and ends may differ. */
export function hasEqualTiming(first: Schedule, second: Schedule): boolean {
  const serializeTiming = (schedule: Schedule): string =>
    JSON.stringify([
      schedule.repeat,
      schedule.repeatInterval,
      listWeekdays(schedule),
      listDailyTimes(schedule),
    ]);
  return serializeTiming(first) === serializeTiming(second);
}

/** Whether the two have the same timing, amounts and end. Their starts and details may differ. */
export function hasEqualDosing(first: Prescription, second: Prescription): boolean {
  function serializeDosing(prescription: Prescription): string {
    const { end, minIntervalHours, doseUnit, doseAmounts } = normalizePrescription(prescription);
    return JSON.stringify([end, minIntervalHours, doseUnit, doseAmounts]);
  }
  return (
    hasEqualTiming(normalizePrescription(first), normalizePrescription(second)) &&
    serializeDosing(first) === serializeDosing(second)
  );
}

/** `prescription` with its intervals counted from `date`, on which all of its times occur. */
export function anchorPrescription(prescription: Prescription, date: CalendarDate): Prescription {
  const [firstTime = '00:00', ...additionalTimes] = listDailyTimes(prescription);
  // A valid row never ends before it starts.
  const start = joinDateTime(pickEarlier(date, prescription.end ?? date), firstTime);
  return { ...prescription, start, additionalTimes, recurrenceStart: null };
}

function getPrecedingDate(schedule: Schedule, date: CalendarDate): CalendarDate {
  const interval = schedule.repeatInterval ?? 1;
  if (schedule.repeat === 'monthly') return addMonths(date, -interval);
  if (schedule.repeat === 'yearly') return addMonths(date, -12 * interval);
  if (schedule.repeat !== 'weekly') return addDays(date, -interval);

  const weekday = getIsoWeekday(date);
  const weekdays = listWeekdays(schedule);
  const precedingWeekday =
    weekdays.findLast((day) => day < weekday) ??
    (weekdays.at(-1) ?? weekday) - DAYS_PER_WEEK * interval;
  return addDays(date, precedingWeekday - weekday);
}

/** The minutes since the dose that would precede `occurrence` if `schedule` had no start. */
export function getNominalGapMinutes(schedule: Schedule, occurrence: LocalDateTime): number {
  const date = getDatePart(occurrence);
  const times = listDailyTimes(schedule);
  const earlierTime = times.findLast((time) => time < getTimePart(occurrence));
  const precedingDose = earlierTime
    ? joinDateTime(date, earlierTime)
    : joinDateTime(getPrecedingDate(schedule, date), times.at(-1) ?? '00:00');
  return countMinutesBetween(precedingDose, occurrence);
}
