import * as v from 'valibot';

import { idSchema, localDateTimeSchema } from '../schemas/fields';

const occurrenceEntries = {
  petId: idSchema,
  recordId: idSchema,
  occurrenceStart: localDateTimeSchema,
  /** Minutes from the trigger to the occurrence. It is negative for a follow-up. */
  offsetMin: v.number(),
};

const reminderDataSchema = v.object({
  ...occurrenceEntries,
  subjectType: v.picklist(['appointment', 'dose', 'supply']),
  kind: v.picklist(['initial', 'followUp', 'snooze']),
  /** Identifies the medicine and the amount that the text states. */
  doseSignature: v.optional(v.string()),
});

/** A reminder as the platform stores it with a notification. */
export type ReminderData = v.InferOutput<typeof reminderDataSchema>;

/** Holds only ids and times, since it can outlive a deleted record. */
export const snoozeSchema = v.object({
  ...v.omit(reminderDataSchema, ['doseSignature']).entries,
  triggerMs: v.number(),
});
export type Snooze = v.InferOutput<typeof snoozeSchema>;

export interface PlannedNotification {
  identifier: string;
  triggerMs: number;
  title: string;
  body: string;
  /** Several for doses that are due in one minute, and none for a notice about the app itself. */
  reminders: ReminderData[];
}

const payloadSchema = v.union([
  v.object({ reminders: v.array(reminderDataSchema) }),
  // The notifications of version 1.0 stay scheduled and displayed across an update.
  v.pipe(
    v.object({ ...occurrenceEntries, table: v.picklist(['appointments', 'healthEntries']) }),
    v.transform(({ table, ...occurrence }): { reminders: ReminderData[] } => {
      const subjectType = table === 'appointments' ? 'appointment' : 'dose';
      return { reminders: [{ ...occurrence, subjectType, kind: 'initial' }] };
    }),
  ),
]);

/** Validates the payload that the platform returns with a notification. */
export function parseReminderPayload(payload: unknown): ReminderData[] {
  const result = v.safeParse(payloadSchema, payload);
  return result.success ? result.output.reminders : [];
}

/** Equal for all reminders of one subject. A supply stays the same subject when its date moves. */
export function getSubjectKey({ subjectType, recordId, occurrenceStart }: ReminderData): string {
  return `${recordId}@${subjectType === 'supply' ? subjectType : occurrenceStart}`;
}

export function getReminderKey(data: ReminderData): string {
  return data.kind === 'initial' ? getSubjectKey(data) : `${getSubjectKey(data)}/${data.kind}`;
}
