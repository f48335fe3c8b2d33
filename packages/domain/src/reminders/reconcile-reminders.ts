import { getDatePart, MS_PER_HOUR } from '../calendar/calendar-date';
import { createLocalTime } from '../calendar/local-time';
import { listDoses } from '../care/doses';
import type { PetRecords } from '../tables/tables';
import { prepareLateDelivery } from './late-delivery';
import type { PlannedNotification, ReminderData } from './notifications';
import { getTriggerMs } from './reminder-offsets';

/** Android can deliver an inexact alarm this long after its trigger time. */
const MAX_DELIVERY_DELAY_MS = MS_PER_HOUR;

interface ReconcileOptions {
  pets: readonly PetRecords[];
  nowMs: number;
  timeZone: string;
  /** Schedules unchanged notifications too: Android can list one whose alarm no longer exists. */
  reschedulesAll: boolean;
}

/** Cancel first, so that the pending count stays within the platform's limit. */
export interface ReminderChanges {
  identifiersToCancel: string[];
  /** Reminders whose time has passed without a delivery. */
  notificationsToDisplay: PlannedNotification[];
  notificationsToSchedule: PlannedNotification[];
}

/** False once the occurrence is marked, moved or deleted, or its pet is archived. */
export function isOccurrencePending(pets: readonly PetRecords[], data: ReminderData): boolean {
  const { table, petId, recordId, occurrenceStart } = data;
  const records = pets.find(({ pet }) => pet.id === petId && pet.archivedOn === null);
  if (!records) return false;
  if (table === 'appointments') {
    return records.appointments.some(
      ({ id, start }) => id === recordId && start === occurrenceStart,
    );
  }
  const entry = records.healthEntries.find(({ id }) => id === recordId);
  if (!entry) return false;
  const date = getDatePart(occurrenceStart);
  return listDoses(records, entry, { startDate: date, endDate: date }).some(
    (dose) => dose.occurrenceStart === occurrenceStart && !dose.log,
  );
}

/** The changes that turn the platform's `scheduledNotifications` list into `plan`. */
export function reconcileReminders(
  plan: readonly PlannedNotification[],
  scheduledNotifications: readonly PlannedNotification[],
  { pets, nowMs, timeZone, reschedulesAll }: ReconcileOptions,
): ReminderChanges {
  const plannedIdentifiers = new Set(plan.map(({ identifier }) => identifier));
  const scheduledByIdentifier = new Map(
    scheduledNotifications.map((item) => [item.identifier, item]),
  );

  function isAwaitingDelivery({ triggerMs, data }: PlannedNotification): boolean {
    const isRecentlyDue = triggerMs <= nowMs && nowMs - triggerMs <= MAX_DELIVERY_DELAY_MS;
    return isRecentlyDue && data !== null && isOccurrencePending(pets, data);
  }

  /** The platform has lost or deferred the alarm, or a change to a later time zone has skipped its time. */
  function isMissed({ data }: PlannedNotification): boolean {
    return (
      data !== null &&
      isOccurrencePending(pets, data) &&
      getTriggerMs(data.occurrenceStart, data.offsetMin, timeZone) <= nowMs
    );
  }

  function isScheduled({ identifier, triggerMs, title, body }: PlannedNotification): boolean {
    const scheduledItem = scheduledByIdentifier.get(identifier);
    return (
      scheduledItem?.triggerMs === triggerMs &&
      scheduledItem.title === title &&
      scheduledItem.body === body
    );
  }

  const obsoleteNotifications = scheduledNotifications.filter(
    (item) => !plannedIdentifiers.has(item.identifier) && !isAwaitingDelivery(item),
  );
  const { today } = createLocalTime(nowMs, timeZone);
  return {
    identifiersToCancel: obsoleteNotifications.map(({ identifier }) => identifier),
    notificationsToDisplay: prepareLateDelivery(obsoleteNotifications.filter(isMissed), today),
    notificationsToSchedule: plan.filter((item) => reschedulesAll || !isScheduled(item)),
  };
}
