import {
  addDays,
  countMinutesBetween,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
  MIN_DATE_TIME,
  pickEarlier,
  pickLater,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import {
  getOriginDate,
  listDailyTimes,
  listNextOccurrences,
  listWeekdays,
} from '../calendar/recurrence';
import { toLocalDateTime } from '../calendar/time-zone';
import type { Prescription } from '../schemas/schedule-fields';
import { getLogDateTime } from '../tables/definitions/health-logs';
import type { PhaseKind } from '../tables/definitions/schedule-phases';
import { findLatestLog, getLogDueTime, getLogEpochMs } from './dose-logs';
import { findLastOccurrence, findNextOccurrence } from './occurrences';
import { findPrescribedPhaseAt } from './phases';
import {
  anchorPrescription,
  getNominalGapMinutes,
  hasEqualTiming,
  isEveryDay,
  normalizePrescription,
} from './prescriptions';
import { findLastGivenLog, type Treatment } from './treatment';
import { getEditTime } from './treatment-status';

/** The fields of a `schedulePhases` row, without the ids of its pet and entry. */
export interface PhasePlan extends Prescription {
  kind: PhaseKind;
  effectiveFrom: LocalDateTime;
  firstDose: LocalDateTime;
}

/** The first dose is among the occurrences of this many dose days, counted from yesterday. */
const CANDIDATE_DAY_COUNT = 5;

/** A phase whose first dose is the first occurrence of `prescription` at or after `earliest`. */
export function createPhasePlan(
  kind: PhaseKind,
  prescription: Prescription,
  effectiveFrom: LocalDateTime,
  earliest = effectiveFrom,
): PhasePlan {
  const fields = normalizePrescription(prescription);
  const [firstDose = earliest] = listNextOccurrences(fields, earliest, 1);
  return { ...fields, kind, effectiveFrom, firstDose };
}

/** A rarer schedule counts from the last marked dose, or else keeps its start. */
function anchorChangedTiming(
  treatment: Treatment,
  next: Prescription,
  editTime: LocalDateTime,
): Prescription {
  const editDate = getDatePart(editTime);
  if (listWeekdays(next).length > 0) return anchorPrescription(next, editDate);
  if (isEveryDay(next)) return anchorPrescription(next, addDays(editDate, -1));
  const lastLog = findLatestLog(treatment.logGroups, (log) => getLogDueTime(log) <= editTime);
  const { prescription } = findPrescribedPhaseAt(treatment.phases, editTime);
  return anchorPrescription(
    next,
    lastLog ? getDatePart(getLogDateTime(lastLog)) : getOriginDate(prescription),
  );
}

/** The first occurrence of `next` that neither doubles the last dose nor drops the pending one. */
function findFirstDose(
  treatment: Treatment,
  next: Prescription,
  editTime: LocalDateTime,
  { timeZone }: LocalTime,
): LocalDateTime {
  const pendingDose = findNextOccurrence(treatment.phases, editTime)?.start;
  const lastLog = findLastGivenLog(treatment);
  const lastDose = pickLater(
    findLastOccurrence(treatment.phases, editTime)?.start ?? MIN_DATE_TIME,
    lastLog
      ? pickEarlier(editTime, toLocalDateTime(getLogEpochMs(lastLog, timeZone), timeZone))
      : MIN_DATE_TIME,
  );
  const times = listDailyTimes(next);

  function replacesPendingDose(candidate: LocalDateTime, gap: number): boolean {
    if (pendingDose === undefined || times.includes(getTimePart(pendingDose))) return false;
    return isEveryDay(next)
      ? countMinutesBetween(candidate, pendingDose) <= gap / 4
      : getDatePart(candidate) === getDatePart(pendingDose);
  }

  function isEligible(candidate: LocalDateTime): boolean {
    if (candidate === pendingDose) return true;
    const gap = getNominalGapMinutes(next, candidate);
    const isSpaced =
      countMinutesBetween(lastDose, candidate) >= gap / 2 ||
      (!isEveryDay(next) && getDatePart(candidate) > getDatePart(lastDose));
    return isSpaced && (candidate >= editTime || replacesPendingDose(candidate, gap));
  }

  const earliest = joinDateTime(addDays(getDatePart(editTime), -1), '00:00');
  const candidates = listNextOccurrences(
    { ...next, end: null },
    earliest,
    CANDIDATE_DAY_COUNT * times.length,
  );
  // Only the latest past time can replace the pending dose, since every later time follows it.
  const startIndex = Math.max(
    0,
    candidates.findLastIndex((candidate) => candidate < editTime),
  );
  return candidates.slice(startIndex).find(isEligible) ?? editTime;
}

/**
 * The phase that applies `changedPrescription` from now on. The date of its `start` is not read:
 * the first dose follows from the doses so far, and `moveFirstDose` overrides it.
 */
export function planChange(
  treatment: Treatment,
  changedPrescription: Prescription,
  time: LocalTime,
  editTime = getEditTime(treatment, time),
): PhasePlan {
  const next = normalizePrescription(changedPrescription);
  const { prescription: current, firstDose } = findPrescribedPhaseAt(treatment.phases, editTime);

  if (hasEqualTiming(current, next) && (next.end ?? current.start) >= getDatePart(current.start)) {
    const { start, additionalTimes, recurrenceStart } = current;
    const prescription = { ...next, start, additionalTimes, recurrenceStart };
    return createPhasePlan('change', prescription, editTime, pickLater(editTime, firstDose));
  }
  if (next.repeat === 'asNeeded') {
    return createPhasePlan('change', anchorPrescription(next, getDatePart(editTime)), editTime);
  }
  // One last dose is placed as the first of a daily schedule would be.
  const repeating: Prescription = next.repeat === 'none' ? { ...next, repeat: 'daily' } : next;
  const anchored = anchorChangedTiming(treatment, repeating, editTime);
  const earliest = findFirstDose(treatment, anchored, editTime, time);
  const prescription =
    next.repeat === 'none' ? anchorPrescription(next, getDatePart(earliest)) : anchored;
  return createPhasePlan('change', prescription, editTime, earliest);
}

/** The first dose of `plan`, or `null` if it has none, as when it ends before one is due. */
export function findFirstPlannedDose(plan: PhasePlan): LocalDateTime | null {
  return listNextOccurrences(plan, plan.firstDose, 1)[0] ?? null;
}

/** `plan` counted anew from the date of `firstDose`, which is at one of the plan's times. */
export function moveFirstDose(plan: PhasePlan, firstDose: LocalDateTime): PhasePlan {
  const prescription = anchorPrescription(plan, getDatePart(firstDose));
  return createPhasePlan(plan.kind, prescription, plan.effectiveFrom, firstDose);
}

/** A step of a taper or series. It replaces the previous phase from the start of its first day. */
export function planStep(prescription: Prescription, earliest = MIN_DATE_TIME): PhasePlan {
  const dayStart = joinDateTime(getDatePart(prescription.start), '00:00');
  return createPhasePlan(
    'step',
    { ...prescription, recurrenceStart: null },
    pickLater(dayStart, earliest),
  );
}
