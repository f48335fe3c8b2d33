import { addMinutes, MS_PER_MINUTE, toWallClockMs } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { groupByKey } from '../utilities/group-by-key';
import { getGroupKey, getSubjectStart, type Reminder, type ReminderGroup } from './reminder';
import { getTriggerMs, MAX_CLOCK_SHIFT_MINUTES } from './reminder-offsets';
import type { ReminderSeries } from './reminder-sources';

interface Cursor {
  offsetMin: number;
  subjects: ReturnType<ReminderSeries['iterateSubjects']>;
  remainingCount: number;
}

/** While it has a `cursor`, its `triggerMs` is only a lower bound. */
type QueueNode = Reminder & { cursor?: Cursor };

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
 * Yields `fixedReminders` and the future reminders of `seriesList`, by notification and in ascending
 * order. It merges them through a priority queue. A node is converted to an instant, which calls
 * `Intl`, only once its lower bound reaches the head of the queue.
 */
export function* iterateReminderGroups(
  seriesList: readonly ReminderSeries[],
  fixedReminders: readonly Reminder[],
  maxCountPerSeries: number,
  { now, nowMs, timeZone }: LocalTime,
): Generator<ReminderGroup, undefined> {
  const maxZoneOffsetMs = toWallClockMs(addMinutes(now, MAX_CLOCK_SHIFT_MINUTES)) - nowMs;
  const queue: QueueNode[] = [];

  function enqueueNextSubject(cursor: Cursor): void {
    const subject = cursor.subjects.next().value;
    if (subject === undefined) return;
    const { offsetMin } = cursor;
    const triggerMs =
      toWallClockMs(getSubjectStart(subject)) - offsetMin * MS_PER_MINUTE - maxZoneOffsetMs;
    insertNode(queue, { subject, kind: 'initial', offsetMin, triggerMs, cursor });
  }

  for (const reminder of fixedReminders) insertNode(queue, reminder);
  for (const { offsetMin, iterateSubjects } of seriesList) {
    const subjects = iterateSubjects(addMinutes(now, offsetMin - MAX_CLOCK_SHIFT_MINUTES));
    enqueueNextSubject({ offsetMin, subjects, remainingCount: maxCountPerSeries });
  }

  const simultaneousReminders: Reminder[] = [];
  for (let node = queue.pop(); node; node = queue.pop()) {
    const { subject, kind, offsetMin, cursor } = node;
    if (cursor) {
      const triggerMs = getTriggerMs(getSubjectStart(subject), offsetMin, timeZone);
      if (triggerMs > nowMs) {
        cursor.remainingCount -= 1;
        insertNode(queue, { subject, kind, offsetMin, triggerMs });
      }
      if (cursor.remainingCount > 0) enqueueNextSubject(cursor);
    } else simultaneousReminders.push(node);

    const [firstReminder] = simultaneousReminders;
    if (firstReminder && firstReminder.triggerMs < (queue.at(-1)?.triggerMs ?? Infinity)) {
      yield* groupByKey(simultaneousReminders.splice(0), getGroupKey).values();
    }
  }
}
