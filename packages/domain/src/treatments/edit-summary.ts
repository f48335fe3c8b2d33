import { MS_PER_MINUTE, pickEarlier } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { toEpochMs } from '../calendar/time-zone';
import { getLogEpochMs } from './dose-logs';
import { type Dose, iterateDoses } from './doses';
import type { Phase } from './phases';
import { applyRevision, type Revision } from './revision';
import { findLastGivenLog, type Treatment } from './treatment';
import { findCurrentPhase, findOverdueDose } from './treatment-status';

/** What the user should know about an edit before saving it. */
export interface EditSummary {
  /** An earlier dose that is still overdue after the edit. */
  overdueDose: Dose | null;
  nextDose: Dose | null;
  /** From the last dose given to `nextDose`. */
  gapMinutes: number | null;
  /** The planned step that ends the current phase. */
  nextStep: Phase | null;
  isSuspended: boolean;
}

function findUnmarkedDose(doses: Iterable<Dose>): Dose | null {
  for (const dose of doses) if (dose.logs.length === 0) return dose;
  return null;
}

export function summarizeEdit(
  treatment: Treatment,
  revision: Revision,
  time: LocalTime,
): EditSummary {
  const { now, timeZone } = time;
  const revised = applyRevision(treatment, revision);
  // The first dose of a new phase can be one whose time has just passed.
  const firstDose = revision.phaseWrites.find(({ id }) => !id)?.plan.firstDose ?? now;
  const nextDose = findUnmarkedDose(iterateDoses(revised, pickEarlier(now, firstDose), time));
  const lastLog = findLastGivenLog(treatment);
  const gapMs =
    nextDose && lastLog
      ? toEpochMs(nextDose.start, timeZone) - getLogEpochMs(lastLog, timeZone)
      : 0;
  const currentPhase = findCurrentPhase(revised, time);
  const overdueDose = findOverdueDose(revised, time);
  return {
    overdueDose: overdueDose?.start === nextDose?.start ? null : overdueDose,
    nextDose,
    gapMinutes: gapMs > 0 ? Math.ceil(gapMs / MS_PER_MINUTE) : null,
    nextStep: revised.phases[revised.phases.indexOf(currentPhase) + 1] ?? null,
    isSuspended: currentPhase.suspendedBy !== null,
  };
}
