import type {
  PlannedNotification,
  ReminderData,
} from '@pet-records/domain/reminders/reminder-data';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Bell } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/overlays/sheet';
import { openReminders } from './open-reminders';

interface InAppRemindersProps {
  notifications: readonly PlannedNotification[];
  onClose: () => void;
}

/** Displays notifications that the browser refused. Unlike a toast, it stays until it is seen. */
export function InAppReminders({ notifications, onClose }: InAppRemindersProps): ReactNode {
  const { formatMessage } = useFormatter();

  function handlePress(reminders: ReminderData[]): void {
    onClose();
    openReminders(reminders);
  }

  return (
    <Sheet
      title={formatMessage('reminders.inApp.title', { count: notifications.length })}
      onClose={onClose}
    >
      <VStack>
        {notifications.map(({ identifier, title, body, reminders }) => (
          <ListRow
            key={identifier}
            leading={<Icon source={Bell} color="primary" />}
            title={title}
            subtitle={body}
            hasChevron={reminders.length > 0}
            onPress={reminders.length > 0 ? () => handlePress(reminders) : undefined}
          />
        ))}
      </VStack>
      <Button label={formatMessage('reminders.inApp.close')} onPress={onClose} />
    </Sheet>
  );
}
