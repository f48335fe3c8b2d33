import { createLocalTime, type LocalTime } from '../calendar/local-time';
import type { PetRecords } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';
import { createReminderNotification, type NotificationContext } from './notifications';
import {
  findPendingSubject,
  getGroupKey,
  getSubjectRecord,
  getSubjectStart,
  type Reminder,
  toReminderData,
} from './reminder';
import { getReminderKey, getSubjectKey, type PlannedNotification } from './reminder-data';
import { getTriggerMs } from './reminder-offsets';

/** Android drops an app's notifications while 50 are displayed. This leaves room for 25 more. */
const MAX_DISPLAYED_COUNT = 25;

interface ReconcileOptions extends NotificationContext {
  pets: readonly PetRecords[];
  nowMs: number;
  /** How long after its trigger time the platform can still deliver a notification. */
  maxDeliveryDelayMs: number;
  /** Schedules unchanged notifications too: Android can list one whose alarm no longer exists. */
  reschedulesAll: boolean;
}

/** Cancel first, so that the pending count stays within the platform's limit. */
export interface ScheduleChanges {
  identifiersToCancel: string[];
  /** Reminders whose time has passed without a delivery. */
  notificationsToDisplay: PlannedNotification[];
  notificationsToSchedule: PlannedNotification[];
}

export interface DisplayChanges {
  identifiersToDismiss: string[];
  /** Each replaces the displayed notification that has its identifier. */
  notificationsToUpdate: PlannedNotification[];
}

function listPendingReminders(
  { reminders, triggerMs }: Pick<PlannedNotification, 'reminders' | 'triggerMs'>,
  pets: readonly PetRecords[],
  time: LocalTime,
): Reminder[] {
  return reminders.flatMap((data) => {
    const subject = findPendingSubject(pets, data, time);
    return subject ? { subject, kind: data.kind, offsetMin: data.offsetMin, triggerMs } : [];
  });
}

/** Whether the notification names exactly `pendingReminders`, with their current amounts. */
function isAccurate({ reminders }: PlannedNotification, pendingReminders: Reminder[]): boolean {
  return (
    pendingReminders.length === reminders.length &&
    pendingReminders.every(
      (reminder, index) =>
        toReminderData(reminder).doseSignature === reminders[index]?.doseSignature,
    )
  );
}

function serializeContent({ triggerMs, title, body, reminders }: PlannedNotification): string {
  const keys = reminders.map((data) => [getReminderKey(data), data.doseSignature]);
  return JSON.stringify([triggerMs, title, body, keys]);
}

/**
 * The changes that turn the platform's `scheduledNotifications` list into `plan`.
 *
 * @param discardedNotifications Were due, and are neither scheduled nor displayed.
 */
export function reconcileSchedule(
  plan: readonly PlannedNotification[],
  scheduledNotifications: readonly PlannedNotification[],
  options: ReconcileOptions,
  discardedNotifications: readonly PlannedNotification[] = [],
): ScheduleChanges {
  const { pets, nowMs, timeZone, maxDeliveryDelayMs, reschedulesAll } = options;
  const time = createLocalTime(nowMs, timeZone);
  const plannedIdentifiers = new Set(plan.map(({ identifier }) => identifier));
  const plannedKeys = new Set(plan.flatMap(({ reminders }) => reminders.map(getReminderKey)));
  const scheduledContents = new Set(
    reschedulesAll ? [] : scheduledNotifications.map(serializeContent),
  );

  function isAwaitingDelivery(item: PlannedNotification): boolean {
    const delayMs = nowMs - item.triggerMs;
    if (delayMs < 0 || delayMs > maxDeliveryDelayMs || item.reminders.length === 0) return false;
    return isAccurate(item, listPendingReminders(item, pets, time));
  }

  /** The platform has lost the alarm, or a later zone or an earlier run-out has skipped its time. */
  function hasPassed({ subject, kind, offsetMin, triggerMs }: Reminder): boolean {
    if (kind === 'snooze') return triggerMs <= nowMs;
    return getTriggerMs(getSubjectStart(subject), offsetMin, timeZone) <= nowMs;
  }

  const replaceableNotifications = scheduledNotifications.filter(
    (item) => !isAwaitingDelivery(item),
  );
  const missedReminders = [...replaceableNotifications, ...discardedNotifications]
    .sort((first, second) => first.triggerMs - second.triggerMs)
    .flatMap(({ triggerMs, ...item }) => {
      const reminders = item.reminders.filter((data) => !plannedKeys.has(getReminderKey(data)));
      return listPendingReminders({ reminders, triggerMs }, pets, time);
    })
    .filter(hasPassed);
  const latestReminderByRecord = new Map(
    missedReminders.map((item) => [item.subject.type + getSubjectRecord(item.subject).id, item]),
  );
  const missedGroups = groupByKey([...latestReminderByRecord.values()], getGroupKey).values();
  return {
    identifiersToCancel: replaceableNotifications
      .map(({ identifier }) => identifier)
      .filter((identifier) => !plannedIdentifiers.has(identifier)),
    notificationsToDisplay: [...missedGroups].map((group) =>
      createReminderNotification(group, nowMs, options),
    ),
    notificationsToSchedule: plan.filter((item) => !scheduledContents.has(serializeContent(item))),
  };
}

/**
 * The changes after which `displayedNotifications` name each pending subject once, as it is now.
 * One that still names a given dose, or an earlier amount, invites a wrong dose.
 */
export function reconcileDisplay(
  plan: readonly PlannedNotification[],
  displayedNotifications: readonly PlannedNotification[],
  options: ReconcileOptions,
): DisplayChanges {
  const { pets, nowMs, timeZone } = options;
  const time = createLocalTime(nowMs, timeZone);
  const changes: DisplayChanges = { identifiersToDismiss: [], notificationsToUpdate: [] };
  const snoozes = plan.flatMap(({ reminders }) =>
    reminders.filter(({ kind }) => kind === 'snooze'),
  );
  const coveredKeys = new Set(snoozes.map(getSubjectKey));
  let displayedCount = 0;

  const newestFirst = displayedNotifications
    .filter(({ reminders }) => reminders.length > 0)
    .sort((first, second) => second.triggerMs - first.triggerMs);
  for (const item of newestFirst) {
    const { identifier, triggerMs } = item;
    const reminders = item.reminders.filter((data) => !coveredKeys.has(getSubjectKey(data)));
    for (const data of reminders) coveredKeys.add(getSubjectKey(data));
    const [first, ...others] = listPendingReminders({ reminders, triggerMs }, pets, time);
    if (!first || displayedCount === MAX_DISPLAYED_COUNT) {
      changes.identifiersToDismiss.push(identifier);
      continue;
    }
    displayedCount += 1;
    if (isAccurate(item, [first, ...others])) continue;
    const notification = createReminderNotification([first, ...others], nowMs, options);
    changes.notificationsToUpdate.push({ ...notification, identifier });
  }
  return changes;
}
