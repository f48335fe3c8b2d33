import type { LocalDateTime } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { findPreviousOccurrence } from '../calendar/recurrence';
import type { HealthEntry, HealthLog, PetRecords } from '../tables/tables';
import { canBeOverdue } from './active-records';
import type { Dose } from './doses';
import { isScheduleAnchor } from './late-doses';

/** Everything that the user states about one dose. */
export interface ResolvedDoseMark extends Pick<
  HealthLog,
  'status' | 'completedLocalDateTime' | 'notes' | 'cost'
> {
  /** Whether the next dose counts from this one. Ignored unless this one is late. */
  restartsSchedule: boolean;
}

export type DoseMark = Pick<ResolvedDoseMark, 'status'> & Partial<ResolvedDoseMark>;

/** The current time; for a past occurrence that cannot be overdue, the time at which it was due. */
function getDefaultCompletionTime(
  entry: HealthEntry,
  occurrenceStart: LocalDateTime,
  time: LocalTime,
): LocalDateTime {
  if (occurrenceStart >= time.now) return time.now;
  const isLatest = occurrenceStart >= (findPreviousOccurrence(entry, time.now) ?? occurrenceStart);
  return isLatest && canBeOverdue(entry, occurrenceStart, time) ? time.now : occurrenceStart;
}

/** Completes `mark` from the log of `dose`, and then from defaults. */
export function resolveDoseMark(
  records: PetRecords,
  entry: HealthEntry,
  { occurrenceStart, log }: Dose,
  mark: DoseMark,
  time: LocalTime,
): ResolvedDoseMark {
  const {
    status,
    completedLocalDateTime,
    notes = null,
    cost = null,
    restartsSchedule = log !== null && isScheduleAnchor(records, entry, log),
  } = { ...log, ...mark };
  return {
    status,
    completedLocalDateTime:
      status === 'done'
        ? (completedLocalDateTime ?? getDefaultCompletionTime(entry, occurrenceStart, time))
        : null,
    notes,
    cost,
    restartsSchedule,
  };
}
