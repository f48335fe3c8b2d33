import { compareChronologically } from '../calendar/calendar-date';
import { createLocalTime } from '../calendar/local-time';
import type { PetRecords } from '../tables/tables';
import type { Treatment } from '../treatments/treatment';
import { listActiveTreatments } from '../upcoming/active-treatments';
import { groupByKey } from '../utilities/group-by-key';
import {
  type IncrementalTask,
  mapIncrementally,
  runToCompletion,
} from '../utilities/incremental-task';
import {
  createCapacityNotice,
  createReminderNotification,
  type NotificationContext,
} from './notifications';
import { getGroupKey, type Reminder, type ReminderGroup } from './reminder';
import type { PlannedNotification, Snooze } from './reminder-data';
import { iterateReminderGroups } from './reminder-queue';
import {
  listAppointmentSeries,
  listFollowUps,
  listSnoozedReminders,
  listTreatmentSeries,
} from './reminder-sources';

const PRIORITY_COUNT_PER_RECORD = 10;
/** Bounds the planning time and the stored payloads where many doses share each notification. */
const MAX_REMINDER_COUNT = 600;

export interface ReminderPlanOptions extends NotificationContext {
  nowMs: number;
  /** The number of pending notifications that the platform can hold. */
  capacity: number;
  snoozes: readonly Snooze[];
}

function compareByTrigger(first: { triggerMs: number }, second: { triggerMs: number }): number {
  return first.triggerMs - second.triggerMs;
}

function compareByCreation({ entry: first }: Treatment, { entry: second }: Treatment): number {
  return compareChronologically(first.createdAt + first.id, second.createdAt + second.id);
}

/** The first `maxGroupCount` groups, and the one that follows them, if any. */
function takeGroups(
  allGroups: Iterable<ReminderGroup>,
  maxGroupCount: number,
): { groups: ReminderGroup[]; nextGroup?: ReminderGroup } {
  const groups: ReminderGroup[] = [];
  let reminderCount = 0;
  for (const nextGroup of allGroups) {
    if (groups.length === maxGroupCount || reminderCount >= MAX_REMINDER_COUNT) {
      return { groups, nextGroup };
    }
    groups.push(nextGroup);
    reminderCount += nextGroup.length;
  }
  return { groups };
}

function takeSoonestReminders(reminders: Reminder[], maxGroupCount: number): Reminder[] {
  const allGroups = groupByKey(reminders.sort(compareByTrigger), getGroupKey).values();
  return takeGroups(allGroups, maxGroupCount).groups.flat();
}

function excludeGroups(groups: ReminderGroup[], excludedGroups: ReminderGroup[]): ReminderGroup[] {
  const excludedKeys = new Set(excludedGroups.map(([reminder]) => getGroupKey(reminder)));
  return groups.filter(([reminder]) => !excludedKeys.has(getGroupKey(reminder)));
}

/**
 * The notifications that should be pending, in ascending order of `triggerMs`. Up to half of
 * `capacity` goes to the next 10 reminders of each record, and the rest to the soonest others.
 * Follow-ups take a quarter at most. If a reminder is omitted, one slot holds a notice at its time.
 */
export function* planRemindersIncrementally(
  allPets: readonly PetRecords[],
  options: ReminderPlanOptions,
): IncrementalTask<PlannedNotification[]> {
  const { nowMs, timeZone, capacity, snoozes, formatter } = options;
  if (!Number.isInteger(capacity) || capacity < 1) {
    throw new RangeError(`capacity must be a positive integer, received ${capacity}`);
  }
  yield 0;
  const time = createLocalTime(nowMs, timeZone);
  const pets = allPets.filter(({ pet }) => pet.archivedOn === null);
  const treatments = pets
    .flatMap((records) => listActiveTreatments(records, time))
    .sort(compareByCreation);
  yield 0;
  const seriesList = [
    ...pets.flatMap((records) => listAppointmentSeries(records, time)),
    ...treatments.flatMap((treatment) => listTreatmentSeries(treatment, time)),
  ];
  const followUps = treatments.flatMap((treatment) => listFollowUps(treatment, snoozes, time));
  const fixedReminders = [
    ...takeSoonestReminders(followUps, Math.floor(capacity / 4)),
    ...listSnoozedReminders(pets, snoozes, time),
  ];

  yield 0;
  const priorityGroups = takeGroups(
    iterateReminderGroups(seriesList, fixedReminders, PRIORITY_COUNT_PER_RECORD, time),
    Math.floor(capacity / 2),
  ).groups;
  const { groups: soonestGroups, nextGroup } = takeGroups(
    iterateReminderGroups(seriesList, fixedReminders, Infinity, time),
    capacity,
  );
  const groups = [...soonestGroups, ...excludeGroups(priorityGroups, soonestGroups)];
  const excessCount = nextGroup ? groups.length + 1 - capacity : 0;
  const evictedGroups =
    excessCount > 0 ? excludeGroups(soonestGroups, priorityGroups).slice(-excessCount) : [];
  const [firstOmittedGroup = nextGroup] = evictedGroups;

  const plan = yield* mapIncrementally(
    excludeGroups(groups, evictedGroups),
    (group) => createReminderNotification(group, group[0].triggerMs, options),
    1,
  );
  if (firstOmittedGroup) plan.push(createCapacityNotice(firstOmittedGroup[0].triggerMs, formatter));
  return plan.sort(compareByTrigger);
}

export function planReminders(
  allPets: readonly PetRecords[],
  options: ReminderPlanOptions,
): PlannedNotification[] {
  return runToCompletion(planRemindersIncrementally(allPets, options));
}
