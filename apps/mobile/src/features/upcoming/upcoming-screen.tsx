import { formatDayHeading } from '@pet-records/domain/formatting/relative-time';
import { getUpcomingItemKey, type UpcomingSection } from '@pet-records/domain/care/upcoming';
import { router, useIsFocused } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement, ReactNode } from 'react';

import { DoseActionsProvider } from '../../shared/doses/dose-actions';
import { ReminderBanner } from '../../shared/reminders/reminder-banner';
import { selectToday } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { Button, IconButton } from '../../ui/button';
import { CardSegment } from '../../ui/card';
import { LargeHeader, Screen } from '../../ui/screen';
import { VirtualList } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { EmptyState } from '../../ui/status-views';
import { UpcomingRow } from './upcoming-row';
import { isSection, selectUpcomingList, type UpcomingListItem } from './upcoming-selectors';

function UpcomingHeading({ section }: { section: UpcomingSection }): ReactNode {
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  if (section.kind === 'overdue') return <SectionHeading title="Overdue" color="error" />;
  return <SectionHeading title={formatDayHeading(section.date, today, formatter)} />;
}

function EmptyUpcoming(): ReactNode {
  return (
    <EmptyState
      icon={CalendarCheck}
      title="Nothing due in the next 30 days"
      message="Add an appointment or a health entry to a pet, and it shows up here."
    >
      <Button variant="tonal" label="Go to your pets" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

/** Keeps its last value while the screen is unfocused, so that saves elsewhere do not rebuild it. */
function useUpcomingList(): readonly UpcomingListItem[] | null {
  const isFocused = useIsFocused();
  return useAppSelector(
    (state) => (isFocused ? selectUpcomingList(state) : null),
    (previous, next) => next === null || next === previous,
  );
}

function getListItemKey(listItem: UpcomingListItem): string {
  return isSection(listItem) ? listItem.kind + listItem.date : getUpcomingItemKey(listItem);
}

export function UpcomingScreen(): ReactNode {
  const listItems = useUpcomingList();

  function isCardBoundary(index: number): boolean {
    const listItem = listItems?.[index];
    return !listItem || isSection(listItem);
  }

  function renderListItem({
    item,
    index,
  }: {
    item: UpcomingListItem;
    index: number;
  }): ReactElement {
    if (isSection(item)) return <UpcomingHeading section={item} />;
    return (
      <CardSegment isFirst={isCardBoundary(index - 1)} isLast={isCardBoundary(index + 1)}>
        <UpcomingRow item={item} />
      </CardSegment>
    );
  }

  return (
    <Screen>
      <LargeHeader title="Upcoming">
        <IconButton
          icon={CalendarPlus}
          label="Export to a calendar"
          onPress={() => router.navigate('/settings/export')}
        />
      </LargeHeader>
      <DoseActionsProvider>
        {listItems && (
          <VirtualList
            data={listItems}
            keyExtractor={getListItemKey}
            renderItem={renderListItem}
            ListHeaderComponent={ReminderBanner}
            ListEmptyComponent={EmptyUpcoming}
          />
        )}
      </DoseActionsProvider>
    </Screen>
  );
}
