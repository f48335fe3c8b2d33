import { getDatePart } from '@pet-records/domain/calendar/calendar-date';
import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import { formatUpcomingStatus } from '@pet-records/domain/care/status-text';
import type { UpcomingItem } from '@pet-records/domain/care/upcoming';
import { isolateDirection, joinParts } from '@pet-records/domain/formatting/text';
import { getRecordTitle } from '@pet-records/domain/records/record-summaries';
import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { DoseRow } from '../../shared/doses/dose-row';
import { openRecord } from '../../shared/navigation/routes';
import { PetAvatar } from '../../shared/pets/pet-avatar';
import { selectToday } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

const AVATAR_SIZE = 40;

const reminderIcon = (
  <View accessible role="img" aria-label="Reminder set">
    <Icon source={Bell} size={18} color="textMuted" />
  </View>
);

/** Items are rebuilt on each change and each minute, but their rows keep their identity. */
function areItemsEqual(first: UpcomingItem, second: UpcomingItem): boolean {
  return (
    shallowEqual(first.times, second.times) &&
    shallowEqual({ ...first, times: second.times }, second)
  );
}

export const UpcomingRow = memo(
  function UpcomingRow({ item }: { item: UpcomingItem }): ReactNode {
    const formatter = useFormatter();
    const today = useAppSelector(selectToday);
    const { table, row, pet, occurrenceStart, log } = item;
    const title = getRecordTitle(row, useAppSelector(selectLookupIndex));
    const statusText = formatUpcomingStatus(item, today, formatter);
    const rowProps = {
      title,
      subtitle: item.isOverdue ? (
        <>
          {`${isolateDirection(pet.name)} · `}
          <Text variant="caption" color="error">
            {statusText}
          </Text>
        </>
      ) : (
        joinParts(pet.name, statusText, table === 'appointments' && row.location)
      ),
      leading: <PetAvatar pet={pet} size={AVATAR_SIZE} />,
      onPress: () => openRecord(table, row),
    };

    const isDue = getDatePart(occurrenceStart) <= today;
    if (table === 'appointments' || (!isDue && !log)) {
      return <ListRow {...rowProps} trailing={row.reminderOffsetMin !== null && reminderIcon} />;
    }
    return (
      <DoseRow
        {...rowProps}
        reference={{ petId: pet.id, healthEntryId: row.id, occurrenceStart }}
        description={`${title}, ${pet.name}, ${formatDayAndTime(occurrenceStart, today, formatter)}`}
        log={log}
        isDue={isDue}
      />
    );
  },
  (previous, next) => areItemsEqual(previous.item, next.item),
);
