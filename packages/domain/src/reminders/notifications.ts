import * as v from 'valibot';

import { addMinutes, getDatePart, getTimePart } from '../calendar/calendar-date';
import { formatDayHeading } from '../formatting/relative-time';
import type { Formatter } from '../formatting/formatter';
import { getFirstLine, joinParts, truncateText } from '../formatting/text';
import { getLookupLabel, type LookupIndex } from '../lookups/labels';
import { idSchema, localDateTimeSchema } from '../schemas/fields';
import type { Reminder } from './reminder-queue';

/** Android keeps every pending request in one preferences file, which each change rewrites. */
const MAX_DETAILS_LENGTH = 120;

const reminderDataSchema = v.object({
  table: v.picklist(['appointments', 'healthEntries']),
  petId: idSchema,
  recordId: idSchema,
  occurrenceStart: localDateTimeSchema,
  offsetMin: v.number(),
});

/** The occurrence that a notification is for, and the offset at which it was scheduled. */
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
  const triggerDate = getDatePart(addMinutes(occurrenceStart, -offsetMin));
  const day = formatDayHeading(getDatePart(occurrenceStart), triggerDate, formatter);
  return {
    identifier: getReminderIdentifier(reminder),
    triggerMs,
    title: `${records.pet.name}: ${getLookupLabel(lookupIndex, row.typeId)}`,
    body: joinParts(
      `${day} at ${formatter.formatTime(getTimePart(occurrenceStart))}`,
      truncateText(getFirstLine(row.details) ?? '', MAX_DETAILS_LENGTH),
      table === 'appointments' && row.location,
    ),
    data: { table, petId: row.petId, recordId: row.id, occurrenceStart, offsetMin },
  };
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
