import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import type { ImmediateNotification } from '../../services/notification-scheduler';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/overlays/sheet';

interface InAppRemindersProps {
  notifications: readonly ImmediateNotification[];
  onClose: () => void;
}

/** Displays notifications in a browser that cannot. Unlike a toast, it stays until it is seen. */
export function InAppReminders({ notifications, onClose }: InAppRemindersProps): ReactNode {
  return (
    <Sheet title={notifications.length === 1 ? 'Reminder' : 'Reminders'} onClose={onClose}>
      <VStack>
        {notifications.map(({ title, body }, index) => (
          <ListRow
            key={index}
            leading={<Icon source={Bell} color="primary" />}
            title={title}
            subtitle={body}
          />
        ))}
      </VStack>
      <Button label="OK" onPress={onClose} />
    </Sheet>
  );
}
