import { compareChronologically, getDatePart, type LocalDateTime } from '../calendar/calendar-date';
import { toEpochMs } from '../calendar/time-zone';
import { getLogDateTime } from '../tables/definitions/health-logs';
import type { HealthLog, PetRecords } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';
import { type IncrementalTask, mapIncrementally } from '../utilities/incremental-task';
import { memoizeWeakly } from '../utilities/memoize';

// Logs are indexed per stored chunk, so that marking a dose reads one chunk again, not a lifetime.

/** The logs of one entry in one chunk. The bounds cover their due times and their given times. */
export interface LogGroup {
  entryId: string;
  logs: HealthLog[];
  earliest: LocalDateTime;
  latest: LocalDateTime;
}

/** The time at which the dose was due, or, if it had none, at which it was given. */
export function getLogDueTime(log: HealthLog): LocalDateTime {
  return log.occurrenceStart ?? getLogDateTime(log);
}

/** The instant of the dose. If its time is not recorded, this is the instant at which it was due. */
export function getLogEpochMs(log: HealthLog, timeZone: string): number {
  return log.completedAt ? Date.parse(log.completedAt) : toEpochMs(getLogDateTime(log), timeZone);
}

/** Ascending by the time given. Instants decide where both exist, as the zone can have changed. */
export function compareByTimeGiven(first: HealthLog, second: HealthLog): number {
  const order =
    first.completedAt && second.completedAt
      ? compareChronologically(first.completedAt, second.completedAt)
      : compareChronologically(getLogDateTime(first), getLogDateTime(second));
  return (
    order ||
    compareChronologically(getLogDueTime(first), getLogDueTime(second)) ||
    (first.id < second.id ? -1 : 1)
  );
}

const groupChunk = memoizeWeakly((chunk: readonly HealthLog[]): LogGroup[] =>
  [...groupByKey(chunk, (log) => log.healthEntryId)].map(([entryId, logs]) => {
    const times = [...logs.map(getLogDueTime), ...logs.map(getLogDateTime)].sort();
    return { entryId, logs, earliest: times[0] ?? '', latest: times.at(-1) ?? '' };
  }),
);

export function listLogChunks(records: PetRecords): readonly (readonly HealthLog[])[] {
  return records.listChunks?.('healthLogs') ?? [records.healthLogs];
}

const groupChunks = memoizeWeakly((chunks: readonly (readonly HealthLog[])[]) => {
  const groups = chunks
    .flatMap(groupChunk)
    .sort((first, second) => compareChronologically(first.latest, second.latest));
  return groupByKey(groups, (group) => group.entryId);
});

/** The groups of each entry by ascending `latest`, so that a query of recent logs reads few. */
export const indexLogGroups = memoizeWeakly(
  (records: PetRecords): ReadonlyMap<string, readonly LogGroup[]> =>
    groupChunks(listLogChunks(records)),
);

/** Does the work of a first `indexLogGroups` call in steps. */
export function* indexLogChunks(chunks: readonly (readonly HealthLog[])[]): IncrementalTask<void> {
  yield* mapIncrementally(chunks, groupChunk);
}

/** The logs for which `getTime` is in [`from`, `until`), in no particular order. */
export function listLogsBetween(
  groups: readonly LogGroup[],
  from: LocalDateTime,
  until: LocalDateTime,
  getTime: (log: HealthLog) => LocalDateTime,
): HealthLog[] {
  return groups
    .slice(groups.findLastIndex(({ latest }) => latest < from) + 1)
    .filter(({ earliest }) => earliest < until)
    .flatMap(({ logs }) => logs.filter((log) => getTime(log) >= from && getTime(log) < until));
}

/** The log that was given last, of those that satisfy `predicate`. */
export function findLatestLog(
  groups: readonly LogGroup[],
  predicate: (log: HealthLog) => boolean,
): HealthLog | null {
  let latestLog: HealthLog | null = null;
  for (const { logs, latest } of [...groups].reverse()) {
    if (latestLog && latest < getDatePart(getLogDateTime(latestLog))) break;
    for (const log of logs) {
      if ((!latestLog || compareByTimeGiven(log, latestLog) > 0) && predicate(log)) latestLog = log;
    }
  }
  return latestLog;
}
