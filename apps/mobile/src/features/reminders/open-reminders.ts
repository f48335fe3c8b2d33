import type { ReminderData } from '@pet-records/domain/reminders/reminder-data';
import { router } from 'expo-router';

import { openRecord } from '../../shared/navigation/routes';

/** Opens what a notification with these `reminders` is about. */
export function openReminders(reminders: readonly ReminderData[]): void {
  const [first] = reminders;
  if (!first) return;
  const { subjectType, petId, recordId, occurrenceStart } = first;
  if (subjectType === 'dose') {
    const entryIds = reminders.map((data) => data.recordId).join();
    router.navigate({ pathname: '/upcoming/doses', params: { start: occurrenceStart, entryIds } });
  } else {
    const table = subjectType === 'appointment' ? 'appointments' : 'healthEntries';
    openRecord(table, { id: recordId, petId });
  }
}
