import { UserFacingError } from '@pet-records/domain/messages/message';
import { SNOOZE_MINUTES } from '@pet-records/domain/reminders/notification-actions';
import type { ReminderData } from '@pet-records/domain/reminders/reminder-data';
import type { HealthLog } from '@pet-records/domain/tables/tables';
import { formatDoseState } from '@pet-records/domain/treatments/dose-text';
import { getDoseAmount } from '@pet-records/domain/treatments/doses';
import pLimit from 'p-limit';
import { useState } from 'react';

import type { NotificationResponse } from '../../services/notification-scheduler';
import { getDoseReference, useDoseActions } from '../../shared/doses/dose-actions-context';
import { useDoseCommands } from '../../shared/doses/use-dose-commands';
import { useAppDispatch, useFormatter } from '../../store/hooks';
import { checkDoseAction } from '../../store/reminders/check-dose-action';
import { snoozeReminders } from '../../store/reminders/snooze-reminders';
import { useShowToast } from '../../ui/overlays/toast';
import { openReminders } from './open-reminders';

/** Returns the handler of a press on a notification or its buttons. */
export function useResponseHandler(): (response: NotificationResponse) => void {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const showToast = useShowToast();
  const { openSheet } = useDoseActions();
  const { recordDoses } = useDoseCommands();
  // `useAction` would drop a response that arrives while another one is being handled.
  const [enqueueResponse] = useState(() => pLimit(1));

  async function markDose(
    data: ReminderData,
    status: HealthLog['status'],
    pressedAtMs: number,
  ): Promise<void> {
    const check = await dispatch(checkDoseAction(data, status, pressedAtMs));
    if (check.outcome === 'accepted') {
      // The time and the amount are those of the press, since a question can stay open for hours.
      const { dose, pressedAt: givenAt } = check;
      const amount = getDoseAmount(dose)?.value ?? null;
      await recordDoses([{ ...getDoseReference(dose), status, givenAt, amount }]);
    } else if (check.outcome === 'overtaken') openSheet(getDoseReference(check.dose));
    else if (check.outcome === 'alreadyMarked') {
      const state = formatDoseState(check.dose, formatter);
      showToast({ message: formatMessage('reminders.response.alreadyMarked', { state }) });
    } else {
      openReminders([data]);
      showToast({ message: formatMessage(`reminders.response.${check.outcome}`) });
    }
  }

  async function handleResponse({
    reminders,
    action,
    pressedAtMs,
  }: NotificationResponse): Promise<void> {
    if (action === 'snooze') {
      const message = (await dispatch(snoozeReminders(reminders)))
        ? formatMessage('reminders.response.snoozed', { count: SNOOZE_MINUTES })
        : formatMessage('reminders.response.notSnoozed');
      showToast({ message });
    } else if (action && reminders[0]) await markDose(reminders[0], action, pressedAtMs);
    else openReminders(reminders);
  }

  return (response) => {
    enqueueResponse(handleResponse, response).catch((error: unknown) => {
      console.warn('Handling a notification response failed', error);
      const isExplained = error instanceof UserFacingError;
      showToast({
        message: isExplained ? formatMessage(error.reason) : formatMessage('common.saveFailed'),
      });
    });
  };
}
