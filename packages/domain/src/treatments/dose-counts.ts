import { getDatePart, type LocalDateTime } from '../calendar/calendar-date';
import { getOriginDate } from '../calendar/recurrence';
import type { Dose } from './doses';

export interface DoseCounts {
  /** Scheduled doses that were due or given: the sum of the next three. */
  dueCount: number;
  givenCount: number;
  skippedCount: number;
  /** Includes the overdue dose. */
  unmarkedCount: number;
  /** As-needed and extra doses that were given. */
  unscheduledCount: number;
}

/** Also true of a dose whose occurrence is gone because the entry now counts from a later date. */
function wasScheduled({ isScheduled, start, phase, logs: [log] }: Dose): boolean {
  if (isScheduled) return true;
  if (phase.kind !== 'first' || !log?.occurrenceStart) return false;
  const originDate = getOriginDate(phase.prescription);
  return originDate > getDatePart(phase.firstDose) && getDatePart(start) <= originDate;
}

/** An untracked dose is not counted, nor is one that is skipped ahead of its time. */
export function countDoses(doses: Iterable<Dose>, now: LocalDateTime): DoseCounts {
  const counts = { givenCount: 0, skippedCount: 0, unmarkedCount: 0, unscheduledCount: 0 };
  for (const dose of doses) {
    const { state, start } = dose;
    const isScheduled = wasScheduled(dose);
    if (state === 'done') counts[isScheduled ? 'givenCount' : 'unscheduledCount'] += 1;
    else if (state === 'skipped' && isScheduled && start <= now) counts.skippedCount += 1;
    else if (state === 'overdue' || state === 'unmarked') counts.unmarkedCount += 1;
  }
  return { ...counts, dueCount: counts.givenCount + counts.skippedCount + counts.unmarkedCount };
}
