import {
  addDays,
  addMinutes,
  type CalendarDate,
  getDatePart,
  joinDateTime,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { deriveId } from '../tables/derive-id';
import { type Dose, iterateDoses } from './doses';
import { createPhasePlan, findFirstPlannedDose, type PhasePlan } from './plan-change';
import { anchorPrescription, isWeeklyOrRarer } from './prescriptions';
import { findCurrentPhase, getEditTime } from './treatment-status';

/** The effect of counting a treatment's next dose from a late one. */
export interface ScheduleRestart {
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
  if (!isScheduled || givenDate <= getDatePart(start)) return null;
  const phase = findCurrentPhase(treatment, time);
  if (!isWeeklyOrRarer(phase.prescription)) return null;
  // Once the following dose is marked or past, moving it would rewrite history.
  const nextDose = iterateDoses(treatment, addMinutes(start, 1), time).next().value;
  if (nextDose?.state !== 'upcoming' || nextDose.phase !== phase) return null;

  const plan = createPhasePlan(
    'change',
    anchorPrescription({ ...phase.prescription, weekdays: null }, givenDate),
    getEditTime(treatment, time),
    joinDateTime(addDays(givenDate, 1), '00:00'),
  );
  const firstDose = findFirstPlannedDose(plan);
  return firstDose !== null && firstDose !== nextDose.start
    ? { plan, plannedDose: nextDose.start }
    : null;
}
