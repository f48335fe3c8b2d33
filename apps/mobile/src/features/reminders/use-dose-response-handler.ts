import type { ReminderData } from '@pet-records/domain/reminders/notifications';
import { isOccurrencePending } from '@pet-records/domain/reminders/reconcile-reminders';
import type { HealthLog } from '@pet-records/domain/tables/tables';

import { useMarkDose } from '../../shared/doses/use-mark-dose';
import { selectDose } from '../../store/care/care-selectors';
import { useAppStore } from '../../store/hooks';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';
import { useShowToast } from '../../ui/overlays/toast';
import { openReminderRecord } from './open-reminder-record';

/** Returns the handler of a notification's Done and Skip buttons. */
export function useDoseResponseHandler(): (
  data: ReminderData,
  status: HealthLog['status'],
) => void {
  const store = useAppStore();
  const markDose = useMarkDose();
  const showToast = useShowToast();
  return (data, status) => {
    const { petId, recordId, occurrenceStart } = data;
    const dose = { petId, healthEntryId: recordId, occurrenceStart };
    const state = store.getState();
    if (isOccurrencePending(selectAllPetRecords(state), data)) return markDose(dose, { status });
    // An outdated notification must neither overwrite a log nor write one for an occurrence that
    // was edited away, which would mark another dose of that date.
    const log = selectDose(state, dose)?.log;
    showToast({
      message: log
        ? `This dose was already marked ${log.status}`
        : 'Not marked: this dose has been moved or removed',
      action: { label: 'View', onPress: () => openReminderRecord(data) },
    });
  };
}
