import { getDatePart, joinDateTime, pickEarlier, pickLater } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { Prescription } from '../schemas/schedule-fields';
import type { PhaseKind } from '../tables/definitions/schedule-phases';
import { getLogDueTime } from './dose-logs';
import { type Phase, resolvePhases } from './phases';
import {
  createPhasePlan,
  moveFirstDose,
  type PhasePlan,
  planChange,
  planStep,
} from './plan-change';
import { hasEqualTiming, normalizePrescription } from './prescriptions';
import type { Revision } from './revision';
import type { Treatment } from './treatment';

/** Whether the user chose the start date of `phase`. That of any other follows from earlier doses. */
export function hasChosenStart({ kind }: Phase): boolean {
  return kind === 'first' || kind === 'step';
}

/** `treatment` with only the phases and logs that precede `phase`. */
function truncateTreatment(treatment: Treatment, phase: Phase): Treatment {
  const { entry, phases, logGroups } = treatment;
  const until = phase.effectiveFrom;
  return {
    ...treatment,
    phases: resolvePhases(entry, phases.slice(1, phases.indexOf(phase))),
    logGroups: logGroups
      .filter(({ earliest }) => earliest < until)
      .map((group) =>
        group.latest < until
          ? group
          : { ...group, logs: group.logs.filter((log) => getLogDueTime(log) < until) },
      ),
  };
}

/** The plan that the edit which made `phase` would have had with `corrected`. */
function repeatChange(
  treatment: Treatment,
  phase: Phase,
  corrected: Prescription,
  time: LocalTime,
): PhasePlan {
  const { effectiveFrom, firstDose, prescription } = phase;
  const earlierTreatment = truncateTreatment(treatment, phase);
  const plan = planChange(earlierTreatment, corrected, time, effectiveFrom);
  const wasMoved =
    planChange(earlierTreatment, prescription, time, effectiveFrom).firstDose !== firstDose;
  if (!wasMoved) return plan;
  const dayStart = joinDateTime(getDatePart(firstDose), '00:00');
  return moveFirstDose(plan, pickLater(dayStart, pickEarlier(effectiveFrom, firstDose)));
}

function correctLaterPhase(
  treatment: Treatment,
  phase: Phase,
  kind: PhaseKind,
  corrected: Prescription,
  time: LocalTime,
): PhasePlan {
  const { effectiveFrom, firstDose, prescription } = phase;
  const startDate = getDatePart(prescription.start);
  if (kind === 'step') {
    const isMoved = getDatePart(corrected.start) !== startDate;
    return isMoved ? planStep(corrected) : createPhasePlan(kind, corrected, effectiveFrom);
  }
  if (!hasEqualTiming(prescription, corrected) || (corrected.end ?? startDate) < startDate) {
    return { ...repeatChange(treatment, phase, corrected, time), kind };
  }
  const { start, additionalTimes, recurrenceStart } = prescription;
  const timing = { start, additionalTimes, recurrenceStart };
  return createPhasePlan(kind, { ...corrected, ...timing }, effectiveFrom, firstDose);
}

/** Edits `phase` in place, as if `prescription` had been entered when it was. */
export function planCorrection(
  treatment: Treatment,
  phase: Phase,
  prescription: Prescription,
  time: LocalTime,
): Revision {
  const { id, kind } = phase;
  const { start, recurrenceStart } = phase.prescription;
  // Intervals that count from a late dose do so until the start date changes.
  const keepsStartDate = getDatePart(prescription.start) === getDatePart(start);
  const corrected = normalizePrescription({
    ...prescription,
    recurrenceStart: keepsStartDate ? recurrenceStart : prescription.start,
  });
  if (kind === 'first' || kind === 'archive') return { entryChanges: corrected, phaseWrites: [] };
  const plan = correctLaterPhase(treatment, phase, kind, corrected, time);
  return { entryChanges: {}, phaseWrites: [{ id, plan }] };
}
