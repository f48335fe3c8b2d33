import type { ReminderData } from '@pet-records/domain/reminders/notifications';
import type { HealthLog } from '@pet-records/domain/schemas/tables';
import { useStore } from 'react-redux';

import { useMarkDose } from '../../records/doses/use-mark-dose';
import { selectDose } from '../../store/care/care-selectors';
import type { RootState } from '../../store/root-reducer';
import { useShowToast } from '../../ui/overlays/toast';
import { openReminderRecord } from './open-reminder-record';

/** Returns the handler of a notification's Done and Skip buttons. */
export function useDoseAction(): (data: ReminderData, status: HealthLog['status']) => void {
  const store = useStore<RootState>();
  const markDose = useMarkDose();
  const showToast = useShowToast();
  return (data, status) => {
    const { petId, recordId, occurrenceStart } = data;
    const dose = { petId, healthEntryId: recordId, occurrenceStart };
    const log = selectDose(store.getState(), dose)?.log;
    if (!log) return markDose(dose, { status });
    // The notification predates the log, so its button must not overwrite it.
    showToast({
      message: `This dose was already marked ${log.status}`,
      action: { label: 'View', onPress: () => openReminderRecord(data) },
    });
  };
}
