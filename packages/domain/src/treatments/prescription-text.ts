import { addDays, type ClockTime } from '../calendar/calendar-date';
import { listDailyTimes, listWeekdays, type Schedule } from '../calendar/recurrence';
import type { Formatter } from '../formatting/formatter';
import { getFirstLine, joinParts } from '../formatting/text';
import { getLookupLabel, type LookupIndex } from '../lookups/labels';
import type { Prescription } from '../schemas/schedule-fields';
import { groupByKey } from '../utilities/group-by-key';
import { formatDoseAmount } from './dose-amounts';
import type { Phase } from './phases';
import { getScheduledAmount, isEveryDay, isRepeating, isWeeklyOrRarer } from './prescriptions';
import type { Treatment } from './treatment';

/** A Sunday, so that adding an ISO weekday gives a date on that weekday. */
const REFERENCE_SUNDAY = '2023-12-31';

/** The first line of the details of `phase`, or else the label of the entry's type. */
export function getTreatmentName(
  { entry }: Treatment,
  phase: Phase,
  lookupIndex: LookupIndex,
): string {
  return getFirstLine(phase.prescription.details) ?? getLookupLabel(lookupIndex, entry.typeId);
}

/** `weekday` is 1 for Monday to 7 for Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'shortWeekday' | 'narrowWeekday',
  formatter: Formatter,
): string {
  return formatter.formatDateAs(addDays(REFERENCE_SUNDAY, weekday), style);
}

/** "Once", "As needed", "Daily", "Every 12 weeks" or "Weekly on Mon, Wed and Fri". */
export function formatRepeat(
  schedule: Pick<Schedule, 'repeat' | 'repeatInterval' | 'weekdays'>,
  formatter: Formatter,
): string {
  const { formatMessage, formatList } = formatter;
  const { repeat } = schedule;
  const count = schedule.repeatInterval ?? 1;
  const text =
    count === 1 || repeat === 'none' || repeat === 'asNeeded'
      ? formatMessage(`schedule.repeat.${repeat}`)
      : formatMessage(`schedule.interval.${repeat}`, { count });
  const weekdays = listWeekdays(schedule).map((day) =>
    formatWeekday(day, 'shortWeekday', formatter),
  );
  if (weekdays.length === 0) return text;
  return formatMessage('schedule.onWeekdays', { repeat: text, weekdays: formatList(weekdays) });
}

/** "8:00 AM and 8:00 PM". */
function formatTimes(times: readonly ClockTime[], { formatList, formatTime }: Formatter): string {
  return formatList(times.map(formatTime));
}

/** "3 units at 8:00 AM and 8:00 PM" or "3.5 units at 10:00 AM and 3 units at 10:00 PM". */
function formatDailyDoses(prescription: Prescription, formatter: Formatter): string {
  const timesByAmount = groupByKey(listDailyTimes(prescription), (time) =>
    getScheduledAmount(prescription, time),
  );
  const parts = [...timesByAmount].map(([value, clockTimes]) => {
    const times = formatTimes(clockTimes, formatter);
    if (value === null) return times;
    const amount = formatDoseAmount({ value, unit: prescription.doseUnit }, formatter);
    return formatter.formatMessage('schedule.amountAtTimes', { amount, times });
  });
  // A list within a list would leave it unclear which amount a time has.
  const isFlat = [...timesByAmount].every(([value, times]) => value !== null && times.length === 1);
  return isFlat ? formatter.formatList(parts) : joinParts(...parts);
}

/**
 * How much, how often and when: "3 units at 8:00 AM and 8:00 PM", "Every 2 days · 10 mg at 8:00 AM",
 * "Monthly · 1 pipette" or "As needed · 16 mg · At least 24 hours apart".
 */
export function formatPrescription(prescription: Prescription, formatter: Formatter): string {
  const repeatText = formatRepeat(prescription, formatter);
  const hasTimes =
    listDailyTimes(prescription).length > 1 ||
    (isRepeating(prescription) && !isWeeklyOrRarer(prescription));
  if (hasTimes) {
    const isRepeatImplied =
      isEveryDay(prescription) &&
      prescription.doseAmounts !== null &&
      listDailyTimes(prescription).length > 1;
    return joinParts(!isRepeatImplied && repeatText, formatDailyDoses(prescription, formatter));
  }
  const value = getScheduledAmount(prescription);
  const count = prescription.minIntervalHours;
  return joinParts(
    repeatText,
    value !== null && formatDoseAmount({ value, unit: prescription.doseUnit }, formatter),
    count !== null && formatter.formatMessage('schedule.minInterval', { count }),
  );
}
