import { createLocalTime } from '../calendar/local-time';
import { listActiveRecords } from '../care/active-records';
import type { Formatter } from '../formatting/formatter';
import type { LookupIndex } from '../lookups/labels';
import type { PetRecords } from '../tables/tables';
import {
  createCapacityNotice,
  createReminderNotification,
  getReminderIdentifier,
  type PlannedNotification,
} from './notifications';
import { createReminderQuery } from './reminder-queue';

const PRIORITY_COUNT_PER_RECORD = 10;

interface ReminderPlanOptions {
  nowMs: number;
  timeZone: string;
  /** The number of pending notifications that the platform can hold. */
  capacity: number;
  lookupIndex: LookupIndex;
  formatter: Formatter;
}

/**
 * The notifications that should be pending, in ascending order of `triggerMs`. Up to half of
 * `capacity` goes to the next 10 reminders of each record, and the rest to the soonest others. If
 * any is omitted, one slot holds a notice at the first omitted trigger time.
 */
export function planReminders(
  pets: readonly PetRecords[],
  { nowMs, timeZone, capacity, lookupIndex, formatter }: ReminderPlanOptions,
): PlannedNotification[] {
  if (!Number.isInteger(capacity) || capacity < 1) {
    throw new RangeError(`capacity must be a positive integer, received ${capacity}`);
  }
  const time = createLocalTime(nowMs, timeZone);
  const listEarliestReminders = createReminderQuery(listActiveRecords(pets, time), nowMs, time);
  const priorityReminders = listEarliestReminders(
    Math.floor(capacity / 2),
    PRIORITY_COUNT_PER_RECORD,
  );
  const priorityIdentifiers = new Set(priorityReminders.map(getReminderIdentifier));
  const otherReminders = listEarliestReminders(capacity + 1, Infinity).filter(
    (reminder) => !priorityIdentifiers.has(getReminderIdentifier(reminder)),
  );

  const reminders = [...priorityReminders, ...otherReminders];
  const [firstOmittedReminder] = reminders.length > capacity ? reminders.splice(capacity - 1) : [];
  const notifications = reminders.map((reminder) =>
    createReminderNotification(reminder, lookupIndex, formatter),
  );
  if (firstOmittedReminder) {
    notifications.push(createCapacityNotice(firstOmittedReminder.triggerMs));
  }
  return notifications.sort((first, second) => first.triggerMs - second.triggerMs);
}
