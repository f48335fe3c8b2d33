import {
  addDays,
  addMinutes,
  countMinutesBetween,
  getDatePart,
  type LocalDateTime,
  MAX_DATE_TIME,
  MINUTES_PER_DAY,
  pickEarlier,
  pickLater,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { listNextOccurrences } from '../calendar/recurrence';
import { findPhaseAt, type Phase } from './phases';
import { createPhasePlan, type PhasePlan } from './plan-change';
import { type DoseRun, type PostponedRun, postponeRun, shiftDateTime } from './postpone-doses';
import type { Treatment } from './treatment';
import { getEditTime } from './treatment-status';

/** The phases that a treatment's current pause, stop or archiving holds back. */
export interface Suspension {
  /** The phase that was in effect when the suspension began. */
  interruptedPhase: Phase;
  since: LocalDateTime;
  resumeTime: LocalDateTime;
  /** The fewest whole days that postpone the first dose that was held back until `resumeTime`. */
  dayCount: number;
  suspendedPhases: Phase[];
}

export interface ResumePlan {
  resumePhase: PhasePlan;
  /** Replacements for the stored steps with these ids. */
  shiftedSteps: { id: string; plan: PhasePlan }[];
}

export function planSuspension(
  treatment: Treatment,
  kind: 'pause' | 'stop',
  time: LocalTime,
): PhasePlan {
  const editTime = getEditTime(treatment, time);
  return createPhasePlan(kind, findPhaseAt(treatment.phases, editTime).prescription, editTime);
}

/** `null` unless the treatment is suspended now. */
export function findSuspension(treatment: Treatment, time: LocalTime): Suspension | null {
  const { phases } = treatment;
  const resumeTime = getEditTime(treatment, time);
  const index = phases.findLastIndex(
    (phase) => phase.effectiveFrom <= resumeTime && !phase.suspendedBy,
  );
  const interruptedPhase = phases[index] ?? phases[0];
  const since = interruptedPhase.effectiveUntil;
  if (since > resumeTime) return null;
  const { prescription, firstDose } = interruptedPhase;
  const suspendedPhases = phases.slice(index + 1);
  const nextStep = suspendedPhases.find(({ kind }) => kind === 'step');
  // A step takes effect a minute after the resumption at the earliest.
  const stepDose = nextStep && addMinutes(nextStep.firstDose, -1);
  const [pendingDose = stepDose ?? since] = listNextOccurrences(
    prescription,
    pickLater(since, firstDose),
    1,
  );
  const delayMinutes = countMinutesBetween(
    pickEarlier(pendingDose, stepDose ?? pendingDose),
    resumeTime,
  );
  return {
    interruptedPhase,
    since,
    resumeTime,
    dayCount: Math.max(0, Math.ceil(delayMinutes / MINUTES_PER_DAY)),
    suspendedPhases,
  };
}

/** Whether the course has a later step or an end, so that the user must choose whether they move. */
export function canShiftCourse({
  interruptedPhase,
  since,
  dayCount,
  suspendedPhases,
}: Suspension): boolean {
  const { end } = interruptedPhase.prescription;
  const hasEndAhead = end !== null && end >= getDatePart(since);
  return dayCount > 0 && (hasEndAhead || suspendedPhases.some(({ kind }) => kind === 'step'));
}

/** Postpones exactly the doses that were held back, so that none is due twice or left out. */
function continueRun(
  run: DoseRun,
  { interruptedPhase, since }: Suspension,
  dayCount: number,
): PostponedRun {
  const { prescription, firstDose } = run;
  if (dayCount > 0 && prescription.start === interruptedPhase.prescription.start) {
    return postponeRun(
      { ...run, firstDose: pickLater(interruptedPhase.firstDose, since) },
      dayCount,
    );
  }
  // A schedule that was timed anew during the suspension already counts from then.
  const end = prescription.end && addDays(prescription.end, dayCount);
  return { prescription: { ...prescription, end }, firstDose, dayCount };
}

function planRun(
  kind: PhasePlan['kind'],
  { prescription, firstDose }: PostponedRun,
  effectiveFrom: LocalDateTime,
): PhasePlan {
  return createPhasePlan(kind, prescription, effectiveFrom, pickLater(effectiveFrom, firstDose));
}

/**
 * With `shiftsCourse`, the course continues where it was interrupted, and its end and its steps are
 * postponed. Without, it continues with whichever step the calendar has reached.
 */
export function planResume(suspension: Suspension, shiftsCourse: boolean): ResumePlan {
  const { interruptedPhase, resumeTime, suspendedPhases } = suspension;
  const dayCount = shiftsCourse && canShiftCourse(suspension) ? suspension.dayCount : 0;
  const startedPhases = suspendedPhases.filter(
    ({ kind, effectiveFrom }) =>
      effectiveFrom <= resumeTime && (kind === 'change' || (kind === 'step' && dayCount === 0)),
  );
  // A change during the suspension is one of the interrupted phase, and ends when that does.
  const isRunning = ({ prescription: { end } }: Phase): boolean =>
    dayCount > 0 || end === null || end >= getDatePart(resumeTime);
  const resumedPhase =
    startedPhases.findLast(isRunning) ?? startedPhases.at(-1) ?? interruptedPhase;
  const steps = dayCount === 0 ? [] : suspendedPhases.filter(({ kind }) => kind === 'step');
  // A pause or a change among the steps ends a phase, but not the run of its doses.
  const getRun = (phase: Phase, nextStepIndex: number): DoseRun => ({
    ...phase,
    effectiveUntil: steps[nextStepIndex]?.effectiveFrom ?? MAX_DATE_TIME,
  });
  let run = continueRun(getRun(resumedPhase, 0), suspension, dayCount);
  const resumePhase = planRun('resume', run, resumeTime);
  const shiftedSteps: ResumePlan['shiftedSteps'] = [];
  for (const [index, step] of steps.entries()) {
    const shiftedTime = shiftDateTime(step.effectiveFrom, run.dayCount);
    const effectiveFrom = pickLater(shiftedTime, addMinutes(resumeTime, 1));
    run = postponeRun(getRun(step, index + 1), run.dayCount);
    shiftedSteps.push({ id: step.id, plan: planRun('step', run, effectiveFrom) });
  }
  return { resumePhase, shiftedSteps };
}
