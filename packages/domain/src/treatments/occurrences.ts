import {
  countMinutesBetween,
  getDatePart,
  type LocalDateTime,
  MAX_DATE_TIME,
  pickEarlier,
  pickLater,
} from '../calendar/calendar-date';
import { collectOccurrences } from '../calendar/recurrence';
import { findPreviousPhaseDose, type Phase } from './phases';
import { getNominalGapMinutes } from './prescriptions';

/** A time at which a dose is due. */
export interface Occurrence {
  start: LocalDateTime;
  phase: Phase;
}

/** The first `maxCount` occurrences in [`from`, `until`), in ascending order. */
export function listPhaseOccurrences(
  phases: readonly Phase[],
  from: LocalDateTime,
  until: LocalDateTime,
  maxCount = Infinity,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const phase of phases) {
    const earliest = pickLater(from, phase.firstDose);
    const bound = pickEarlier(until, phase.effectiveUntil);
    if (phase.suspendedBy || earliest >= bound) continue;
    const remainingCount = maxCount - occurrences.length;
    collectOccurrences(phase.prescription, earliest, getDatePart(bound), remainingCount).forEach(
      (start) => {
        if (start < bound) occurrences.push({ start, phase });
      },
    );
  }
  return occurrences;
}

/** The first occurrence at or after `dateTime`. */
export function findNextOccurrence(
  phases: readonly Phase[],
  dateTime: LocalDateTime,
): Occurrence | null {
  return listPhaseOccurrences(phases, dateTime, MAX_DATE_TIME, 1)[0] ?? null;
}

/** The last occurrence strictly before `dateTime`. */
export function findLastOccurrence(
  phases: readonly Phase[],
  dateTime: LocalDateTime,
): Occurrence | null {
  for (const phase of [...phases].reverse()) {
    const start = findPreviousPhaseDose(phase, dateTime);
    if (start !== null) return { start, phase };
  }
  return null;
}

/** The scheduled minutes since the previous occurrence. A pause does not lengthen them. */
export function getGapMinutes(phases: readonly Phase[], { start, phase }: Occurrence): number {
  const previous = findLastOccurrence(phases, start);
  return Math.min(
    getNominalGapMinutes(phase.prescription, start),
    previous ? countMinutesBetween(previous.start, start) : Infinity,
  );
}
