import { snoozeSchema } from '@pet-records/domain/reminders/reminder-data';
import * as v from 'valibot';

/** Snoozes belong to the device: another caregiver's phone keeps its own reminders. */
export const remindersSchema = v.object({ snoozes: v.optional(v.array(snoozeSchema), []) });
