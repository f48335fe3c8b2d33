import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { SNOOZE_MINUTES } from '@pet-records/domain/reminders/notification-actions';
import { findPendingSubject } from '@pet-records/domain/reminders/reminder';
import {
  getSubjectKey,
  type ReminderData,
  snoozeSchema,
} from '@pet-records/domain/reminders/reminder-data';
import * as v from 'valibot';

import type { AppThunk } from '../create-store';
import { getWriteTime } from '../household/household-time';
import { enqueueWrite } from '../persistence/write-queue';
import { selectAllPetRecords } from '../pets/pet-selectors';

/** Repeats those of `reminders` that are still pending. Resolves to false if none is. */
export function snoozeReminders(reminders: readonly ReminderData[]): AppThunk<Promise<boolean>> {
  return enqueueWrite(async (writer) => {
    const { nowMs } = writer;
    const state = writer.getState();
    const time = getWriteTime(writer);
    const triggerMs = nowMs + SNOOZE_MINUTES * MS_PER_MINUTE;
    const newSnoozes = reminders
      .filter((data) => findPendingSubject(selectAllPetRecords(state), data, time))
      .map((data) => v.parse(snoozeSchema, { ...data, triggerMs }));
    const replacedKeys = new Set(reminders.map(getSubjectKey));
    const otherSnoozes = state.documents.reminders.snoozes.filter(
      (snooze) => snooze.triggerMs > nowMs && !replacedKeys.has(getSubjectKey(snooze)),
    );
    await writer.writeDocument('reminders', { snoozes: [...otherSnoozes, ...newSnoozes] });
    return newSnoozes.length > 0;
  });
}
