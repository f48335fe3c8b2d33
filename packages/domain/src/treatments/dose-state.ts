import { addDays, addMinutes, getDatePart, type LocalDateTime } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { HealthLog } from '../tables/tables';
import { memoizeWeakly } from '../utilities/memoize';
import { findLastOccurrence, findNextOccurrence } from './occurrences';
import { findPhaseAt } from './phases';
import { isRepeating, isWeeklyOrRarer } from './prescriptions';
import { isBeforeTracking, isPastOneOff, type Treatment } from './treatment';

export type DoseState = 'done' | 'skipped' | 'upcoming' | 'untracked' | 'overdue' | 'unmarked';

function computeOverdueCandidate(
  { phases }: Treatment,
  { now, today }: LocalTime,
): LocalDateTime | null {
  const currentPhase = findPhaseAt(phases, now);
  const occurrence = currentPhase.suspendedBy ? null : findLastOccurrence(phases, now);
  if (!occurrence) return null;
  const { start, phase } = occurrence;
  if (!isRepeating(phase.prescription) || isWeeklyOrRarer(phase.prescription)) return start;

  // A frequent dose is not made up for after a pause, or once its course is over.
  const wasSuspended = phases.some(
    ({ suspendedBy, effectiveFrom }) =>
      suspendedBy && effectiveFrom > start && effectiveFrom <= now,
  );
  const isFinal = !findNextOccurrence(phases, addMinutes(start, 1));
  const { end } = (isFinal ? currentPhase : phase).prescription;
  return wasSuspended || today > addDays(end ?? (isFinal ? getDatePart(start) : today), 1)
    ? null
    : start;
}

const getCandidateLookup = memoizeWeakly((time: LocalTime) =>
  memoizeWeakly((treatment: Treatment) => computeOverdueCandidate(treatment, time)),
);

/** The one occurrence that is overdue unless it is marked or untracked. */
export function findOverdueCandidate(treatment: Treatment, time: LocalTime): LocalDateTime | null {
  return getCandidateLookup(time)(treatment);
}

/** The state of an occurrence, for every screen, notification, report and export. */
export function getDoseState(
  { entry }: Treatment,
  start: LocalDateTime,
  log: HealthLog | undefined,
  overdueCandidate: LocalDateTime | null,
  { now, timeZone }: LocalTime,
): DoseState {
  if (log) return log.status;
  if (start >= now) return 'upcoming';
  if (isBeforeTracking(entry, start, timeZone)) return 'untracked';
  if (start === entry.start && isPastOneOff(entry, timeZone)) return 'untracked';
  return start === overdueCandidate ? 'overdue' : 'unmarked';
}
