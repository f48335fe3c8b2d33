import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import type { PlannedNotification } from '@pet-records/domain/reminders/reminder-data';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useZoneSuffix } from '../../shared/doses/use-zone-suffix';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { CardRows } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { openReminders } from './open-reminders';

const PREVIEW_COUNT = 5;

export function NextReminders({
  notifications,
}: {
  notifications: PlannedNotification[];
}): ReactNode {
  const formatter = useFormatter();
  const addZoneSuffix = useZoneSuffix();
  const { today, timeZone } = useAppSelector(selectLocalTime);
  return (
    <View>
      <SectionHeading title={formatter.formatMessage('reminders.status.next')} />
      <CardRows>
        {notifications
          .slice(0, PREVIEW_COUNT)
          .map(({ identifier, title, triggerMs, reminders }) => (
            <ListRow
              key={identifier}
              hasChevron
              title={title}
              subtitle={joinParts(
                reminders[0]?.kind === 'snooze' &&
                  formatter.formatMessage('reminders.status.snoozed'),
                addZoneSuffix(
                  formatDayAndTime(toLocalDateTime(triggerMs, timeZone), today, formatter),
                ),
              )}
              onPress={() => openReminders(reminders)}
            />
          ))}
      </CardRows>
    </View>
  );
}
