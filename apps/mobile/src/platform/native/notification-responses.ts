import { parseReminderData } from '@pet-records/domain/reminders/notifications';
import * as Notifications from 'expo-notifications';

import type { NotificationEvent } from '../../services/notification-scheduler';
import { DOSE_ACTIONS } from './notification-setup';

export function addResponseListener(listener: (event: NotificationEvent) => void): () => void {
  // The module stores each response before it emits the event. Reading and clearing the stored one
  // reports a response once, whether it arrives before or after the subscription.
  function consumeLastResponse(): void {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();

    const data = parseReminderData(response.notification.request.content.data);
    const action = DOSE_ACTIONS.find((item) => item.identifier === response.actionIdentifier);
    if (data && action) listener({ type: 'doseAction', data, status: action.identifier });
    else listener({ type: 'opened', data });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}
