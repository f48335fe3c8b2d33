import {
  addDays,
  addMinutes,
  countDaysBetween,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
  MAX_DATE_TIME,
  MINUTES_PER_DAY,
  pickEarlier,
  pickLater,
} from '../calendar/calendar-date';
import { collectOccurrences, listNextOccurrences } from '../calendar/recurrence';
import type { Prescription } from '../schemas/schedule-fields';
import type { Phase } from './phases';
import { anchorPrescription, isRepeating } from './prescriptions';

/** The occurrences of `prescription` in [`firstDose`, `effectiveUntil`). */
export type DoseRun = Pick<Phase, 'prescription' | 'firstDose' | 'effectiveUntil'>;

export interface PostponedRun extends Pick<DoseRun, 'prescription' | 'firstDose'> {
  /** How many days later the last dose is. Weekdays and months make it differ from the first's. */
  dayCount: number;
}

export function shiftDateTime(dateTime: LocalDateTime, dayCount: number): LocalDateTime {
  return addMinutes(dateTime, dayCount * MINUTES_PER_DAY);
}

/** `run` on the dates of `moved` from `firstDose`, with the end that keeps its number of doses. */
export function moveRun(run: DoseRun, moved: Prescription, firstDose: LocalDateTime): PostponedRun {
  const { prescription, effectiveUntil } = run;
  const { end } = prescription;
  const maxCount = end === null && effectiveUntil === MAX_DATE_TIME ? 1 : Infinity;
  const lastDate = getDatePart(addMinutes(effectiveUntil, -1));
  const dates = collectOccurrences(prescription, run.firstDose, lastDate, maxCount).map(
    getDatePart,
  );
  const [movedDate, surplusDate] = listNextOccurrences(
    { ...moved, end: null },
    firstDose,
    dates.length + 1,
  )
    .slice(-2)
    .map(getDatePart);
  const date = dates.at(-1);
  if (!date || !movedDate || !surplusDate) return { prescription: moved, firstDose, dayCount: 0 };

  const dayCount = countDaysBetween(date, movedDate);
  const latestEnd = pickLater(movedDate, addDays(surplusDate, -1));
  const movedEnd = end && pickEarlier(addDays(end, dayCount), latestEnd);
  return { prescription: { ...moved, end: movedEnd }, firstDose, dayCount };
}

/** `run` with its first dose `dayCount` days later, or on the next of its weekdays after that. */
export function postponeRun(run: DoseRun, dayCount: number): PostponedRun {
  const { prescription, firstDose, effectiveUntil } = run;
  const [pendingDose = MAX_DATE_TIME] = listNextOccurrences(prescription, firstDose, 1);
  if (!isRepeating(prescription) || pendingDose >= effectiveUntil) {
    const { start, recurrenceStart, end } = prescription;
    return {
      prescription: {
        ...prescription,
        start: shiftDateTime(start, dayCount),
        recurrenceStart: recurrenceStart && shiftDateTime(recurrenceStart, dayCount),
        end: end && addDays(end, dayCount),
      },
      firstDose: shiftDateTime(firstDose, dayCount),
      dayCount,
    };
  }
  const earliestDate = addDays(getDatePart(pendingDose), dayCount);
  const moved = anchorPrescription({ ...prescription, end: null }, earliestDate);
  const [start = moved.start] = listNextOccurrences(moved, moved.start, 1);
  return moveRun(run, moved, joinDateTime(getDatePart(start), getTimePart(pendingDose)));
}
