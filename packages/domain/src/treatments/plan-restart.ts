import {
  addDays,
  addMinutes,
  type CalendarDate,
  getDatePart,
  joinDateTime,
  type LocalDateTime,
  MAX_DATE_TIME,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { findPreviousOccurrence, listNextOccurrences } from '../calendar/recurrence';
import { deriveId } from '../tables/derive-id';
import { type Dose, iterateDoses } from './doses';
import { createPhasePlan, type PhasePlan } from './plan-change';
import { moveRun } from './postpone-doses';
import { anchorPrescription, isWeeklyOrRarer } from './prescriptions';
import { findCurrentPhase, getEditTime } from './treatment-status';

/** The effect of counting a treatment's next dose from an early or a late one. */
interface ScheduleRestart {
  plan: PhasePlan;
  /** The next dose without the restart. With it, the next dose is `plan.firstDose`. */
  plannedDose: LocalDateTime;
}

/** The id of the phase that restarts a schedule from a log, so that removing the log finds it. */
export function deriveRestartPhaseId(logId: string): string {
  return deriveId(logId, 'restart');
}

/** The restart to offer if `dose` is given on `givenDate`, or `null` if it would move nothing. */
export function planRestart(
  dose: Dose,
  givenDate: CalendarDate,
  time: LocalTime,
): ScheduleRestart | null {
  const { treatment, start, isScheduled } = dose;
  if (!isScheduled || givenDate === getDatePart(start)) return null;
  const phase = findCurrentPhase(treatment, time);
  if (!isWeeklyOrRarer(phase.prescription)) return null;
  // Once the following dose is marked or past, moving it would rewrite history.
  const nextDose = iterateDoses(treatment, addMinutes(start, 1), time).next().value;
  if (nextDose?.state !== 'upcoming' || nextDose.phase !== phase) return null;

  const moved = anchorPrescription({ ...phase.prescription, weekdays: null, end: null }, givenDate);
  const [firstDose] = listNextOccurrences(moved, joinDateTime(addDays(givenDate, 1), '00:00'), 1);
  if (firstDose === undefined || firstDose === nextDose.start) return null;
  // A dose that is a whole interval early would be followed by one that precedes its occurrence.
  if (firstDose <= start) return null;
  const { prescription } = moveRun({ ...phase, firstDose: nextDose.start }, moved, firstDose);
  // A later step keeps its date, and must not cut off a dose of the course.
  const lastDose = prescription.end && findPreviousOccurrence(prescription, MAX_DATE_TIME);
  if ((lastDose ?? firstDose) >= phase.effectiveUntil) return null;
  return {
    plan: createPhasePlan('change', prescription, getEditTime(treatment, time), firstDose),
    plannedDose: nextDose.start,
  };
}
