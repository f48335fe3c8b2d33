import {
  addMinutes,
  type CalendarDate,
  getDatePart,
  MAX_DATE,
  MAX_DATE_TIME,
  MIN_DATE_TIME,
  pickEarlier,
  pickLater,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { getOriginDate } from '../calendar/recurrence';
import { findNextOccurrence } from './occurrences';
import { findPreviousPhaseDose, isSuspension, type Phase } from './phases';
import { findSuspension } from './plan-suspension';
import type { Treatment } from './treatment';
import { findCurrentPhase, findPrescribedPhase } from './treatment-status';

/** A phase with the dates that it covers. */
export interface PhaseSpan {
  phase: Phase;
  /**
   * A phase is `onHold` if it applies only once the treatment is resumed. A change is `replaced` if
   * the current one followed it before any dose, as when two devices make one each.
   */
  state: 'past' | 'current' | 'planned' | 'onHold' | 'replaced';
  startDate: CalendarDate;
  /** Inclusive. `null` if the phase has no end. */
  endDate: CalendarDate | null;
}

type SpanDates = Pick<PhaseSpan, 'startDate' | 'endDate'>;

/** The dates of the first and last dose. `null` if `phase` has none and never could have had one. */
function getDoseDates(phase: Phase): SpanDates | null {
  const { prescription, effectiveUntil, firstDose } = phase;
  const lastDate = pickEarlier(
    prescription.end ?? MAX_DATE,
    getDatePart(addMinutes(effectiveUntil, -1)),
  );
  // An entry that counts from a late dose has no occurrences before it, yet began at its start.
  const isRestarted =
    phase.kind === 'first' && getOriginDate(prescription) > getDatePart(firstDose);
  const start =
    isRestarted || (prescription.repeat === 'asNeeded' && !phase.suspendedBy)
      ? firstDose
      : findNextOccurrence([phase], MIN_DATE_TIME)?.start;
  if (start === undefined) return null;
  const startDate = getDatePart(start);
  if (lastDate === MAX_DATE && prescription.repeat !== 'none') return { startDate, endDate: null };
  const lastDose = findPreviousPhaseDose(phase, MAX_DATE_TIME);
  return { startDate, endDate: pickLater(startDate, getDatePart(lastDose ?? lastDate)) };
}

function getSuspensionDates({ phases }: Treatment, phase: Phase): SpanDates {
  const endingPhase = phases
    .slice(phases.indexOf(phase) + 1)
    .find((later) => !later.suspendedBy || isSuspension(later));
  return {
    startDate: getDatePart(phase.effectiveFrom),
    endDate: endingPhase ? getDatePart(endingPhase.effectiveFrom) : null,
  };
}

/** The plan of `treatment` in order, without the earlier phases that had no dose. */
export function listPhaseSpans(treatment: Treatment, time: LocalTime): PhaseSpan[] {
  const { phases } = treatment;
  const currentIndex = phases.indexOf(findCurrentPhase(treatment, time));
  const prescribedPhase = findPrescribedPhase(treatment, time);
  const suspendedPhases = findSuspension(treatment, time)?.suspendedPhases ?? [];
  return phases.flatMap((phase, index): PhaseSpan[] => {
    if (isSuspension(phase)) {
      const dates = getSuspensionDates(treatment, phase);
      return [{ phase, state: dates.endDate === null ? 'current' : 'past', ...dates }];
    }
    const startDate = getDatePart(phase.firstDose);
    const dates = getDoseDates(phase);
    const isHeldStep = phase.kind === 'step' && suspendedPhases.includes(phase);
    if (isHeldStep || (phase === prescribedPhase && suspendedPhases.length > 0 && !dates)) {
      return [{ phase, state: 'onHold', startDate, endDate: phase.prescription.end }];
    }
    if (index > currentIndex) {
      return [{ phase, state: 'planned', startDate, endDate: startDate, ...dates }];
    }
    if (!dates) {
      const isReplaced =
        index === currentIndex - 1 &&
        phase.kind === 'change' &&
        prescribedPhase.kind === 'change' &&
        suspendedPhases.length === 0;
      return isReplaced ? [{ phase, state: 'replaced', startDate, endDate: startDate }] : [];
    }
    if (dates.startDate > time.today && phase.kind === 'first') {
      return [{ phase, state: 'planned', ...dates }];
    }
    const isCurrent = index === currentIndex && (dates.endDate ?? MAX_DATE) >= time.today;
    return [{ phase, state: isCurrent ? 'current' : 'past', ...dates }];
  });
}
