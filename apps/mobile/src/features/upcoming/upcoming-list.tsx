import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';

import { RingThrottleProvider } from '../../shared/doses/ring-throttle';
import { ReminderBanner } from '../../shared/reminders/reminder-banner';
import { SyncNotice } from '../../shared/sync/sync-notice';
import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { CalendarCheck } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { VirtualList } from '../../ui/scroll-containers';
import { EmptyState } from '../../ui/status-views';
import { type ListItem, listUpcomingItems } from './list-items';
import { ReviewSheet } from './review-sheet';
import { toggleKey } from './toggle-key';
import { UpcomingRow } from './upcoming-row';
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
  const [expandedKeys, setExpandedKeys] = useState<ReadonlySet<string>>(new Set());
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const items = useMemo(() => listUpcomingItems(upcoming, expandedKeys), [upcoming, expandedKeys]);

  const toggleItem = useCallback(
    (key: string) => setExpandedKeys((keys) => toggleKey(keys, key)),
    [],
  );
  const openReview = useCallback(() => setIsReviewOpen(true), []);

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    const isBoundary = (offset: number): boolean =>
      (items[index + offset]?.kind ?? 'heading') === 'heading';
    return (
      <UpcomingRow
        item={item}
        isFirst={isBoundary(-1)}
        isLast={isBoundary(1)}
        onToggle={toggleItem}
        onReview={openReview}
      />
    );
  }

  return (
    <RingThrottleProvider rowKeys={items.map(({ key }) => key)}>
      <VirtualList
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={Notices}
        ListEmptyComponent={EmptyUpcoming}
      />
      {isReviewOpen && (
        <ReviewSheet doses={upcoming.unmarkedDoses} onClose={() => setIsReviewOpen(false)} />
      )}
    </RingThrottleProvider>
  );
});
