import type { PlannedNotification } from '@pet-records/domain/reminders/reminder-data';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import type { NotificationEvent } from '../../services/notification-scheduler';
import { useServices } from '../../services/services-context';
import { DoseActionsProvider } from '../../shared/doses/dose-actions';
import { InAppReminders } from './in-app-reminders';
import { usePermissionPrompt } from './use-permission-prompt';
import { useResponseHandler } from './use-response-handler';

function NotificationListener(): ReactNode {
  const { notifications } = useServices();
  const handleResponse = useResponseHandler();
  const [inAppNotifications, setInAppNotifications] = useState<PlannedNotification[]>([]);

  const handleEvent = useEffectEvent((event: NotificationEvent) => {
    if (event.type === 'response') handleResponse(event);
    else setInAppNotifications(event.notifications);
  });
  useEffect(() => notifications.setListener((event) => handleEvent(event)), [notifications]);

  function dismissAll(): void {
    for (const { identifier } of inAppNotifications)
      void notifications.dismissNotification(identifier);
  }

  return (
    inAppNotifications.length > 0 && (
      <InAppReminders notifications={inAppNotifications} onClose={dismissAll} />
    )
  );
}

/** The part of reminders that needs the UI. Mount it beside the navigator, once the store has loaded. */
export function ReminderEffects(): ReactNode {
  usePermissionPrompt();
  return (
    <DoseActionsProvider>
      <NotificationListener />
    </DoseActionsProvider>
  );
}
