import * as v from 'valibot';

import { type CalendarDate, getDatePart, getTimePart } from '../calendar/calendar-date';
import { formatDayHeading, formatRelativeDay, getAdjacentDayName } from '../care/day-text';
import type { Formatter } from '../formatting/formatter';
import { getFirstLine, joinParts } from '../formatting/text';
import { getLookupLabel, type LookupIndex } from '../lookups/labels';
import { idSchema, localDateTimeSchema } from '../schemas/fields';
import { subtractOffset } from './reminder-offsets';
import type { Reminder } from './reminder-queue';

const reminderDataSchema = v.object({
  table: v.picklist(['appointments', 'healthEntries']),
  petId: idSchema,
  recordId: idSchema,
  occurrenceStart: localDateTimeSchema,
});

/** Identifies the occurrence that a notification is for. */
export type ReminderData = v.InferOutput<typeof reminderDataSchema>;

export interface PlannedNotification {
  identifier: string;
  triggerMs: number;
  title: string;
  body: string;
  /** `null` for the notice that asks the user to open the app. */
  data: ReminderData | null;
}

/** Validates the payload that the platform returns with a notification. */
export function parseReminderData(payload: unknown): ReminderData | null {
  const result = v.safeParse(reminderDataSchema, payload);
  return result.success ? result.output : null;
}

export function getReminderIdentifier({ record, occurrenceStart }: Reminder): string {
  return `${record.row.id}@${occurrenceStart}`;
}

export function createReminderNotification(
  reminder: Reminder,
  lookupIndex: LookupIndex,
  formatter: Formatter,
): PlannedNotification {
  const { record, offsetMin, occurrenceStart, triggerMs } = reminder;
  const { table, row, records } = record;
  // The day is worded relative to the date of delivery, so the text is the same in every plan.
  const triggerDate = getDatePart(subtractOffset(occurrenceStart, offsetMin));
  const day = formatDayHeading(getDatePart(occurrenceStart), triggerDate, formatter);
  return {
    identifier: getReminderIdentifier(reminder),
    triggerMs,
    title: `${records.pet.name}: ${getLookupLabel(lookupIndex, row.typeId)}`,
    body: joinParts(
      `${day} at ${formatter.formatTime(getTimePart(occurrenceStart))}`,
      getFirstLine(row.details),
      table === 'appointments' && row.location,
    ),
    data: { table, petId: row.petId, recordId: row.id, occurrenceStart },
  };
}

/** Corrects a leading "Today" or "Tomorrow" for a delivery that is later than planned. */
export function rewordForDeliveryDate(
  notification: PlannedNotification,
  deliveryDate: CalendarDate,
): PlannedNotification {
  if (!notification.data) return notification;
  const date = getDatePart(notification.data.occurrenceStart);
  const day = getAdjacentDayName(date, deliveryDate) ?? formatRelativeDay(date, deliveryDate);
  return { ...notification, body: notification.body.replace(/^(Today|Tomorrow)/, day) };
}

export function createCapacityNotice(triggerMs: number): PlannedNotification {
  return {
    identifier: 'capacity-notice',
    triggerMs,
    title: 'Your pets have more coming up',
    body: 'Open the app to see what’s due and keep your reminders coming.',
    data: null,
  };
}
