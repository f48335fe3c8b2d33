import {
  addMinutes,
  type LocalDateTime,
  MAX_DATE_TIME,
  MINUTES_PER_DAY,
  pickEarlier,
  pickLater,
  countMinutesBetween,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { toLocalDateTime } from '../calendar/time-zone';
import type { IncrementalTask } from '../utilities/incremental-task';
import { countDoses, type DoseCounts } from './dose-counts';
import { type Dose, iterateDosesBackward, listDosesBetween } from './doses';
import { findLastOccurrence } from './occurrences';
import type { Treatment } from './treatment';

const MINUTES_PER_STEP = 60 * MINUTES_PER_DAY;

/** Exclusive. It is after any dose that was marked ahead of its time. */
function getHistoryEnd({ logGroups }: Treatment, { now }: LocalTime): LocalDateTime {
  const latest = logGroups.reduce((bound, group) => pickLater(bound, group.latest), now);
  return pickEarlier(addMinutes(latest, 1), MAX_DATE_TIME);
}

/** The latest `maxCount` doses that are past or marked, newest first. */
export function listDoseHistory(treatment: Treatment, time: LocalTime, maxCount: number): Dose[] {
  const doses: Dose[] = [];
  for (const dose of iterateDosesBackward(treatment, getHistoryEnd(treatment, time), time)) {
    if (dose.state !== 'upcoming' && doses.push(dose) >= maxCount) break;
  }
  return doses;
}

/** Counts every dose of `treatment` so far. */
export function* countAllDoses(treatment: Treatment, time: LocalTime): IncrementalTask<DoseCounts> {
  const { trackedFrom, createdAt } = treatment.entry;
  const start = treatment.logGroups.reduce(
    (bound, { earliest }) => pickEarlier(bound, earliest),
    trackedFrom ?? toLocalDateTime(Date.parse(createdAt), time.timeZone),
  );
  const end = getHistoryEnd(treatment, time);
  const doses: Dose[] = [];
  // After a correction, the first log can mark an occurrence before its own.
  let from = findLastOccurrence(treatment.phases, start)?.start ?? start;
  while (from < end) {
    const until = addMinutes(from, MINUTES_PER_STEP);
    doses.push(...listDosesBetween(treatment, from, until, time));
    from = until;
    yield Math.min(
      1,
      Math.max(0, countMinutesBetween(start, from) / countMinutesBetween(start, end)),
    );
  }
  return countDoses(doses, time.now);
}
