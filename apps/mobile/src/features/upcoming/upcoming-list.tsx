import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { memo, type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { ReminderBanner } from '../../shared/reminders/reminder-banner';
import { SyncNotice } from '../../shared/sync/sync-notice';
import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { CardSegment } from '../../ui/card';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { VirtualList } from '../../ui/scroll-containers';
import { EmptyState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { DoseGroupRow, RoutineRow, UpcomingHeading } from './folded-rows';
import { type ListItem, listUpcomingItems } from './list-items';
import { AppointmentRow, RunOutRow, UpcomingDoseRow } from './record-rows';
import { ReviewSheet } from './review-sheet';
import { toggleKey } from './toggle-key';
import type { UpcomingSections } from './upcoming-selectors';
import { ZoneBanner } from './zone-notices';

function EmptyUpcoming(): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <EmptyState
      icon={CalendarCheck}
      title={formatMessage('upcoming.empty.title')}
      message={formatMessage('upcoming.empty.message')}
    >
      <Button
        variant="tonal"
        label={formatMessage('upcoming.empty.action')}
        onPress={() => router.navigate('/')}
      />
    </EmptyState>
  );
}

function Notices(): ReactNode {
  return (
    <VStack gap="sm">
      <SyncNotice />
      <ZoneBanner />
      <ReminderBanner />
    </VStack>
  );
}

export const UpcomingList = memo(function UpcomingList({
  upcoming,
}: {
  upcoming: UpcomingSections;
}): ReactNode {
  const { formatMessage } = useFormatter();
  const [expandedKeys, setExpandedKeys] = useState<ReadonlySet<string>>(new Set());
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const items = useMemo(() => listUpcomingItems(upcoming, expandedKeys), [upcoming, expandedKeys]);

  function renderContent(item: ListItem): ReactElement {
    const { key, ...props } = item;
    const onToggle = (): void => setExpandedKeys((keys) => toggleKey(keys, key));
    switch (props.kind) {
      case 'heading':
        return <UpcomingHeading {...props} onToggle={onToggle} />;
      case 'dose':
        return <UpcomingDoseRow {...props} />;
      case 'group':
        return <DoseGroupRow {...props} onToggle={onToggle} />;
      case 'routine':
        return <RoutineRow {...props} onToggle={onToggle} />;
      case 'appointment':
        return <AppointmentRow {...props} />;
      case 'runOut':
        return <RunOutRow {...props} />;
      case 'nothingLeft':
        return <ListRow title={formatMessage('upcoming.nothingLeftToday')} />;
      case 'review':
        return (
          <HStack gap="sm">
            <Text variant="caption" color="textMuted" style={layoutStyles.fill}>
              {formatMessage('upcoming.review.summary', { count: props.count })}
            </Text>
            <Button
              variant="text"
              label={formatMessage('upcoming.review.open')}
              onPress={() => setIsReviewOpen(true)}
            />
          </HStack>
        );
    }
  }

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (item.kind === 'heading') return renderContent(item);
    const isBoundary = (offset: number): boolean =>
      (items[index + offset]?.kind ?? 'heading') === 'heading';
    return (
      <CardSegment isFirst={isBoundary(-1)} isLast={isBoundary(1)}>
        {renderContent(item)}
      </CardSegment>
    );
  }

  return (
    <>
      <VirtualList
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={Notices}
        ListEmptyComponent={EmptyUpcoming}
      />
      {isReviewOpen && (
        <ReviewSheet doses={upcoming.unmarkedDoses} onClose={() => setIsReviewOpen(false)} />
      )}
    </>
  );
});
