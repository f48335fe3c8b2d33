import {
  fromWallClockMs,
  type LocalDateTime,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toWallClockMs,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { ActiveRecord } from '../care/active-records';
import { iterateUnmarkedOccurrences } from '../care/doses';
import { getTriggerMs } from './reminder-offsets';

/** Exceeds the largest daylight saving shift, 2 hours, plus the seconds that `LocalTime` omits. */
const OFFSET_MARGIN_MS = 2 * MS_PER_HOUR + MS_PER_MINUTE;

export interface Reminder {
  record: ActiveRecord;
  offsetMin: number;
  occurrenceStart: LocalDateTime;
  triggerMs: number;
}

interface Cursor {
  record: ActiveRecord;
  offsetMin: number;
  occurrences: Iterator<LocalDateTime, undefined>;
  remainingCount: number;
}

interface QueueNode {
  cursor: Cursor;
  occurrenceStart: LocalDateTime;
  /** A lower bound unless `isExact`. */
  triggerMs: number;
  isExact: boolean;
}

/** Keeps `queue` in descending order of `triggerMs`, such that equal nodes pop first in, first out. */
function insertNode(queue: QueueNode[], node: QueueNode): void {
  let lowIndex = 0;
  let highIndex = queue.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((queue[middleIndex]?.triggerMs ?? 0) > node.triggerMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  queue.splice(lowIndex, 0, node);
}

/**
 * Returns a function that lists the soonest future reminders of `records` in ascending order.
 * It merges the records' occurrences through a priority queue. A node is converted to an instant,
 * which calls `Intl`, only once its lower bound reaches the head of the queue.
 */
export function createReminderQuery(
  records: readonly ActiveRecord[],
  nowMs: number,
  time: LocalTime,
): (maxCount: number, maxCountPerRecord: number) => Reminder[] {
  const maxZoneOffsetMs = toWallClockMs(time.now) - nowMs + OFFSET_MARGIN_MS;
  const earliestTriggerWallClockMs = toWallClockMs(time.now) - OFFSET_MARGIN_MS;
  const triggerCache = new Map<string, number>();

  function resolveTriggerMs({ occurrenceStart, cursor: { offsetMin } }: QueueNode): number {
    const key = `${occurrenceStart}/${offsetMin}`;
    const triggerMs =
      triggerCache.get(key) ?? getTriggerMs(occurrenceStart, offsetMin, time.timeZone);
    triggerCache.set(key, triggerMs);
    return triggerMs;
  }

  function iterateOccurrences(record: ActiveRecord, offsetMin: number): Cursor['occurrences'] {
    const earliest = fromWallClockMs(earliestTriggerWallClockMs + offsetMin * MS_PER_MINUTE);
    return record.table === 'appointments'
      ? [record.row.start].values()
      : iterateUnmarkedOccurrences(record.records, record.row, earliest);
  }

  function enqueueNextOccurrence(queue: QueueNode[], cursor: Cursor): void {
    const occurrenceStart = cursor.occurrences.next().value;
    if (occurrenceStart === undefined) return;
    const triggerMs =
      toWallClockMs(occurrenceStart) - cursor.offsetMin * MS_PER_MINUTE - maxZoneOffsetMs;
    insertNode(queue, { cursor, occurrenceStart, triggerMs, isExact: false });
  }

  return (maxCount, maxCountPerRecord) => {
    const queue: QueueNode[] = [];
    for (const record of records) {
      const offsetMin = record.row.reminderOffsetMin;
      if (offsetMin === null) continue;
      const occurrences = iterateOccurrences(record, offsetMin);
      enqueueNextOccurrence(queue, {
        record,
        offsetMin,
        occurrences,
        remainingCount: maxCountPerRecord,
      });
    }

    const reminders: Reminder[] = [];
    for (let node = queue.pop(); node && reminders.length < maxCount; node = queue.pop()) {
      const { cursor, occurrenceStart } = node;
      if (node.isExact) {
        const { record, offsetMin } = cursor;
        reminders.push({ record, offsetMin, occurrenceStart, triggerMs: node.triggerMs });
        continue;
      }
      const triggerMs = resolveTriggerMs(node);
      if (triggerMs > nowMs) {
        cursor.remainingCount -= 1;
        insertNode(queue, { cursor, occurrenceStart, triggerMs, isExact: true });
      }
      if (cursor.remainingCount > 0) enqueueNextOccurrence(queue, cursor);
    }
    return reminders;
  };
}
