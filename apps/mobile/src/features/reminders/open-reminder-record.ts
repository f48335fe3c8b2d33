import type { ReminderData } from '@pet-records/domain/reminders/notifications';

import { openRecord } from '../../shared/navigation/routes';

export function openReminderRecord({ table, petId, recordId }: ReminderData): void {
  openRecord(table, { id: recordId, petId });
}
