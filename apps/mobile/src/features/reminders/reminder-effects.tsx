import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../services/services-context';
import type {
  ImmediateNotification,
  NotificationEvent,
} from '../../services/notification-scheduler';
import { InAppReminders } from './in-app-reminders';
import { openReminderRecord } from './open-reminder-record';
import { useDoseResponseHandler } from './use-dose-response-handler';
import { usePermissionPrompt } from './use-permission-prompt';

/** The part of reminders that needs the UI. Mount it beside the navigator, once the store has loaded. */
export function ReminderEffects(): ReactNode {
  const { notifications } = useServices();
  const handleDoseResponse = useDoseResponseHandler();
  const [inAppNotifications, setInAppNotifications] = useState<ImmediateNotification[]>([]);
  usePermissionPrompt();

  const handleEvent = useEffectEvent((event: NotificationEvent) => {
    if (event.type === 'displayFailed')
      setInAppNotifications((items) => [...items, event.notification]);
    else if (event.type === 'doseAction') handleDoseResponse(event.data, event.status);
    else if (event.data) openReminderRecord(event.data);
  });
  useEffect(() => notifications.addListener((event) => handleEvent(event)), [notifications]);

  if (inAppNotifications.length === 0) return null;
  return (
    <InAppReminders notifications={inAppNotifications} onClose={() => setInAppNotifications([])} />
  );
}
