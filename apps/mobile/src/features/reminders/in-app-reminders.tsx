import type { ReminderData } from '@pet-records/domain/reminders/notifications';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import type { ImmediateNotification } from '../../services/notification-scheduler';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/overlays/sheet';
import { openReminderRecord } from './open-reminder-record';

interface InAppRemindersProps {
  notifications: readonly ImmediateNotification[];
  onClose: () => void;
}

/** Displays notifications that the browser refused. Unlike a toast, it stays until it is seen. */
export function InAppReminders({ notifications, onClose }: InAppRemindersProps): ReactNode {
  function openReminder(data: ReminderData): void {
    onClose();
    openReminderRecord(data);
  }

  return (
    <Sheet title={notifications.length === 1 ? 'Reminder' : 'Reminders'} onClose={onClose}>
      <VStack>
        {notifications.map(({ title, body, data }, index) => (
          <ListRow
            key={index}
            leading={<Icon source={Bell} color="primary" />}
            title={title}
            subtitle={body}
            hasChevron={data !== null}
            onPress={data ? () => openReminder(data) : undefined}
          />
        ))}
      </VStack>
      <Button label="OK" onPress={onClose} />
    </Sheet>
  );
}
