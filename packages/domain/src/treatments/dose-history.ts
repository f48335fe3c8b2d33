import {
  addDays,
  addMinutes,
  countMinutesBetween,
  type DateRange,
  joinDateTime,
  type LocalDateTime,
  MAX_DATE_TIME,
  MINUTES_PER_DAY,
  pickEarlier,
  pickLater,
  UNBOUNDED_RANGE,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { toLocalDateTime } from '../calendar/time-zone';
import type { IncrementalTask } from '../utilities/incremental-task';
import { countDoses, type DoseCounts } from './dose-counts';
import { type Dose, iterateDosesBackward, listDosesBetween } from './doses';
import { findLastOccurrence, findNextOccurrence } from './occurrences';
import type { Treatment } from './treatment';

const MINUTES_PER_STEP = 60 * MINUTES_PER_DAY;

/** Exclusive. It is after any dose that was marked ahead of its time. */
function getHistoryEnd({ phases, logGroups }: Treatment, { now }: LocalTime): LocalDateTime {
  const latest = logGroups.reduce((bound, group) => pickLater(bound, group.latest), now);
  // After an edit, the last log can mark an occurrence after its own.
  const lastStart = findNextOccurrence(phases, latest)?.start ?? latest;
  return pickEarlier(addMinutes(lastStart, 1), MAX_DATE_TIME);
}

/** The latest `maxCount` doses that are past or marked, newest first. */
export function listDoseHistory(treatment: Treatment, time: LocalTime, maxCount: number): Dose[] {
  const doses: Dose[] = [];
  for (const dose of iterateDosesBackward(treatment, getHistoryEnd(treatment, time), time)) {
    if (dose.state !== 'upcoming' && doses.push(dose) >= maxCount) break;
  }
  return doses;
}

/** No dose before it is marked or tracked. */
function getHistoryStart({ entry, phases, logGroups }: Treatment, time: LocalTime): LocalDateTime {
  const start = logGroups.reduce(
    (bound, { earliest }) => pickEarlier(bound, earliest),
    entry.trackedFrom ?? toLocalDateTime(Date.parse(entry.createdAt), time.timeZone),
  );
  // After a correction, the first log can mark an occurrence before its own.
  return findLastOccurrence(phases, start)?.start ?? start;
}

/** No dose starts in [`from`, the result). */
function skipEmptyTime({ phases, logGroups }: Treatment, from: LocalDateTime): LocalDateTime {
  return logGroups.reduce(
    (bound, { earliest, latest }) =>
      latest < from ? bound : pickEarlier(bound, pickLater(from, earliest)),
    findNextOccurrence(phases, from)?.start ?? MAX_DATE_TIME,
  );
}

/** The doses on the dates of `range` that are marked, or tracked and past, in ascending order. */
export function* collectDoseHistory(
  treatment: Treatment,
  { startDate, endDate }: DateRange,
  time: LocalTime,
): IncrementalTask<Dose[]> {
  const start = pickLater(getHistoryStart(treatment, time), joinDateTime(startDate, '00:00'));
  const end = pickEarlier(
    getHistoryEnd(treatment, time),
    joinDateTime(addDays(endDate, 1), '00:00'),
  );
  const doses: Dose[] = [];
  let from = skipEmptyTime(treatment, start);
  while (from < end) {
    yield countMinutesBetween(start, from) / countMinutesBetween(start, end);
    const until = pickEarlier(addMinutes(from, MINUTES_PER_STEP), end);
    for (const dose of listDosesBetween(treatment, from, until, time)) {
      if (dose.state !== 'upcoming' && dose.state !== 'untracked') doses.push(dose);
    }
    from = skipEmptyTime(treatment, until);
  }
  return doses;
}

/** Counts every dose of `treatment` so far. */
export function* countAllDoses(treatment: Treatment, time: LocalTime): IncrementalTask<DoseCounts> {
  return countDoses(yield* collectDoseHistory(treatment, UNBOUNDED_RANGE, time), time.now);
}
