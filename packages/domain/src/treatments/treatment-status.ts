import { addMinutes, getDatePart, type LocalDateTime } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { findOverdueCandidate } from './dose-state';
import { type Dose, findDose, iterateDoses, iterateDosesBackward, listDosePhases } from './doses';
import { findLastOccurrence, findNextOccurrence } from './occurrences';
import { findPhaseAt, findPrescribedPhaseAt, type Phase } from './phases';
import { isRepeating, isWeeklyOrRarer } from './prescriptions';
import { findLastGivenLog, isHistoryOnly, isSymptom, type Treatment } from './treatment';

export type TreatmentStatus = 'current' | 'planned' | 'paused' | 'stopped' | 'finished' | 'history';

/** The most by which a change of time zone can set the wall clock back. */
const MAX_ZONE_SHIFT_MINUTES = 26 * 60;

/**
 * The first time that an edit "from now on" may affect. It is after any dose that was given early,
 * and after earlier edits even if the household has since moved west.
 */
export function getEditTime(treatment: Treatment, time: LocalTime): LocalDateTime {
  const limit = addMinutes(time.now, MAX_ZONE_SHIFT_MINUTES);
  const laterEdit = treatment.phases.findLast(
    ({ kind, effectiveFrom }) =>
      kind !== 'step' && effectiveFrom > time.now && effectiveFrom <= limit,
  );
  let editTime = laterEdit?.effectiveFrom ?? time.now;
  for (const { start, state, isScheduled } of iterateDoses(treatment, editTime, time)) {
    if (state !== 'done') break;
    if (isScheduled) editTime = addMinutes(start, 1);
  }
  return editTime;
}

/** The phase that an edit would change or follow. */
export function findCurrentPhase(treatment: Treatment, time: LocalTime): Phase {
  const { phases } = treatment;
  return phases.length === 1 ? phases[0] : findPhaseAt(phases, getEditTime(treatment, time));
}

/** The current phase, or while the treatment is suspended, the one that it would resume with. */
export function findPrescribedPhase(treatment: Treatment, time: LocalTime): Phase {
  return findPrescribedPhaseAt(treatment.phases, findCurrentPhase(treatment, time).effectiveFrom);
}

/** @param knownDoses Doses of `treatment` that are already listed, which saves listing one again. */
export function findOverdueDose(
  treatment: Treatment,
  time: LocalTime,
  knownDoses: readonly Dose[] = [],
): Dose | null {
  const start = findOverdueCandidate(treatment, time);
  if (start === null) return null;
  const dose =
    knownDoses.findLast((known) => known.isScheduled && known.start === start) ??
    findDose(treatment, start, time);
  return dose?.state === 'overdue' ? dose : null;
}

/** The first of the unbroken run of unmarked doses that ends with `overdueDose`. */
export function findOverdueSince(overdueDose: Dose, time: LocalTime): LocalDateTime {
  let since = overdueDose.start;
  for (const dose of iterateDosesBackward(overdueDose.treatment, since, time)) {
    if (dose.state !== 'unmarked') break;
    since = dose.start;
  }
  return since;
}

/** The first unmarked dose from the current minute on. */
export function findNextDose(treatment: Treatment, time: LocalTime): Dose | null {
  for (const dose of iterateDoses(treatment, time.now, time)) {
    if (dose.state === 'upcoming') return dose;
  }
  return null;
}

/** Whether an edit of the prescription in place would change a past or marked dose. */
export function hasDoseHistory(treatment: Treatment, time: LocalTime): boolean {
  if (isHistoryOnly(treatment, time.timeZone)) return false;
  if (treatment.logGroups.length > 0) return true;
  // The past dates of such an entry are a guess, not a record.
  if (treatment.phases.length === 1 && isLastDoseUnknown(treatment, time)) return false;
  return findLastOccurrence(treatment.phases, time.now) !== null;
}

/** Whether a rare treatment was entered late without its last dose, so that its next date is a guess. */
export function isLastDoseUnknown(treatment: Treatment, time: LocalTime): boolean {
  const occurrence = findLastOccurrence(listDosePhases(treatment, time), time.now);
  return (
    occurrence !== null &&
    isWeeklyOrRarer(occurrence.phase.prescription) &&
    findLastGivenLog(treatment) === null &&
    findDose(treatment, occurrence.start, time)?.state === 'untracked'
  );
}

export function getTreatmentStatus(treatment: Treatment, time: LocalTime): TreatmentStatus {
  const { entry, phases } = treatment;
  if (isSymptom(entry)) return 'history';
  const { prescription, suspendedBy } = findCurrentPhase(treatment, time);
  const { repeat, end } = prescription;
  const isHistory = isHistoryOnly(treatment, time.timeZone);
  if (suspendedBy === 'pause') return 'paused';
  if (suspendedBy) return isHistory ? 'history' : 'stopped';

  // An as-needed medicine, or a course with an end date and no repeat, runs without occurrences.
  const isOpen =
    end === null ? repeat === 'asNeeded' : !isRepeating(prescription) && end >= time.today;
  const hasDoseAhead = !isHistory && findNextOccurrence(phases, time.now) !== null;
  if (isOpen || (hasDoseAhead && findNextDose(treatment, time))) {
    const hasBegun = getDatePart(entry.start) <= time.today || findLastGivenLog(treatment) !== null;
    return hasBegun ? 'current' : 'planned';
  }
  if (isHistory) return 'history';
  // The last dose of a frequent course can be overdue for a day after the course has ended.
  const isCourseOver = end !== null && end < time.today && !isWeeklyOrRarer(prescription);
  return !isCourseOver && findOverdueDose(treatment, time) ? 'current' : 'finished';
}
