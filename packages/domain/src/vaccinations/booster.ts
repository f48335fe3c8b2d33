import {
  addDays,
  addMinutes,
  countMinutesBetween,
  getDatePart,
  joinDateTime,
  type LocalDateTime,
  pickLater,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { listNextOccurrences } from '../calendar/recurrence';
import { findDose, listDosePhases } from '../treatments/doses';
import {
  findLastOccurrence,
  findNextOccurrence,
  getGapMinutes,
  type Occurrence,
} from '../treatments/occurrences';
import type { Phase } from '../treatments/phases';
import { anchorPrescription, isRepeating } from '../treatments/prescriptions';
import type { Treatment } from '../treatments/treatment';
import { findOverdueDose } from '../treatments/treatment-status';
import type { GivenDose } from './given-doses';

export interface Booster {
  treatment: Treatment;
  due: LocalDateTime;
  /** Whether a schedule links it to the last dose. An unrelated date says nothing of that dose. */
  isLinked: boolean;
}

function getNextDayStart({ date }: GivenDose): LocalDateTime {
  return joinDateTime(addDays(date, 1), '00:00');
}

/** One interval of `phase` after `dose`, or `undefined` if the phase does not repeat. */
function addInterval(dose: GivenDose, { prescription }: Phase): LocalDateTime | undefined {
  if (!isRepeating(prescription)) return undefined;
  const schedule = anchorPrescription({ ...prescription, end: null, weekdays: null }, dose.date);
  return listNextOccurrences(schedule, getNextDayStart(dose), 1)[0];
}

/** Whether `booster` was skipped because `dose`, recorded apart from it, had just been given. */
function isReplacedBy(
  dose: GivenDose,
  treatment: Treatment,
  booster: Occurrence,
  time: LocalTime,
): boolean {
  const { phases } = treatment;
  return (
    (dose.treatment !== treatment || dose.occurrenceStart === null) &&
    findLastOccurrence(phases, booster.start) !== null &&
    countMinutesBetween(getNextDayStart(dose), booster.start) <
      getGapMinutes(phases, booster) / 2 &&
    findDose(treatment, booster.start, time)?.state === 'skipped'
  );
}

/**
 * When `treatment` asks for the dose after `lastDose`. Skipping, pausing, archiving or postponing
 * a booster does not make the last dose protect for longer, so none of them moves this date.
 */
export function findBooster(
  treatment: Treatment,
  lastDose: GivenDose,
  time: LocalTime,
): Booster | null {
  const isOwnDose = lastDose.treatment === treatment;
  // Another entry that was stopped has been replaced by the one that holds `lastDose`.
  const phases = listDosePhases(treatment, time).map((phase) =>
    isOwnDose || phase.suspendedBy !== 'stop' ? { ...phase, suspendedBy: null } : phase,
  );
  const markedStart = isOwnDose ? lastDose.occurrenceStart : null;
  const from = pickLater(getNextDayStart(lastDose), markedStart ? addMinutes(markedStart, 1) : '');
  // A dose of a series that is given late does not stand for the one that came due meanwhile.
  const overdueStart = markedStart && findOverdueDose(treatment, time)?.start;
  if (overdueStart && overdueStart > markedStart && overdueStart < from) {
    return { treatment, due: overdueStart, isLinked: true };
  }

  let next = findNextOccurrence(phases, from);
  if (next && isReplacedBy(lastDose, treatment, next, time)) {
    next = findNextOccurrence(phases, addMinutes(next.start, 1));
  }
  if (!next) return null;

  // The first dose of a step is planned for its date, whatever the intervals around it.
  const isStepStart = next.phase.kind === 'step' && !findLastOccurrence([next.phase], next.start);
  const limit = isOwnDose && isStepStart ? undefined : addInterval(lastDose, next.phase);
  return {
    treatment,
    due: limit !== undefined && getDatePart(limit) < getDatePart(next.start) ? limit : next.start,
    isLinked: isOwnDose || limit !== undefined,
  };
}
