import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getDatePart,
  MAX_DATE,
  MAX_DATE_TIME,
  pickEarlier,
  pickLater,
} from '../calendar/calendar-date';
import {
  findPreviousOccurrence,
  listNextOccurrences,
  listWeekdays,
  type Schedule,
} from '../calendar/recurrence';
import type { Prescription } from '../schemas/schedule-fields';
import { anchorPrescription, isWeeklyOrRarer } from './prescriptions';

export const MAX_STEP_LENGTH = 999;

/** The prescriptions of a new treatment: its first phase, then the steps of a taper or series. */
export type Course = [Prescription, ...Prescription[]];

export interface CourseStep {
  prescription: Prescription;
  /** In days for a daily repeat, and otherwise in doses. `null` keeps the prescription's `end`. */
  length: number | null;
}

/** The `length` that the end date of `schedule` amounts to. */
export function getStepLength(schedule: Schedule): number | null {
  const { start, end, repeat } = schedule;
  if (!end) return null;
  return repeat === 'daily'
    ? countDaysBetween(getDatePart(start), end) + 1
    : listNextOccurrences(schedule, start, MAX_STEP_LENGTH + 1).length;
}

function applyLength({ prescription, length }: CourseStep): Prescription {
  if (length === null) return prescription;
  const { start, repeat } = prescription;
  const end =
    repeat === 'daily'
      ? pickEarlier(addDays(getDatePart(start), length - 1), MAX_DATE)
      : getDatePart(listNextOccurrences(prescription, start, length).at(-1) ?? start);
  return { ...prescription, end };
}

/** A step starts the day after `previous` ends, or, if it is rare, one interval after its last dose. */
export function findStepStartDate(previous: Schedule, step: Schedule): CalendarDate {
  const lastDose = findPreviousOccurrence(previous, MAX_DATE_TIME) ?? previous.start;
  const nextDate = pickEarlier(addDays(previous.end ?? getDatePart(lastDose), 1), MAX_DATE);
  if (!isWeeklyOrRarer(step) || listWeekdays(step).length > 0) return nextDate;
  const { repeat, repeatInterval } = step;
  const [, nextDose = nextDate] = listNextOccurrences(
    { start: lastDose, repeat, repeatInterval },
    lastDose,
    2,
  );
  return pickLater(nextDate, getDatePart(nextDose));
}

/** Dates the steps one after the other. Of a later step's `start`, only the time is read. */
export function buildCourse([firstStep, ...laterSteps]: readonly CourseStep[]): Course {
  if (!firstStep) throw new RangeError('steps must have at least 1 element, received 0');
  let previous = applyLength(firstStep);
  const course: Course = [previous];
  for (const { prescription, length } of laterSteps) {
    const startDate = findStepStartDate(previous, prescription);
    const dated = anchorPrescription({ ...prescription, end: null }, startDate);
    previous = applyLength({ prescription: dated, length });
    course.push(previous);
  }
  return course;
}
