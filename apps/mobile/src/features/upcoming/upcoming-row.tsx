import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { CardSegment } from '../../ui/card';
import { HStack, layoutStyles } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { DoseGroupRow, RoutineRow, UpcomingHeading } from './folded-rows';
import type { ListItem } from './list-items';
import { AppointmentRow, RunOutRow, UpcomingDoseRow } from './record-rows';

interface UpcomingRowProps {
  item: ListItem;
  onToggle: (key: string) => void;
  onReview: () => void;
}

function RowContent({ item: { key, ...props }, onToggle, onReview }: UpcomingRowProps): ReactNode {
  const { formatMessage } = useFormatter();
  const toggleRow = (): void => onToggle(key);
  switch (props.kind) {
    case 'heading':
      return <UpcomingHeading {...props} onToggle={toggleRow} />;
    case 'dose':
      return <UpcomingDoseRow {...props} />;
    case 'group':
      return <DoseGroupRow {...props} onToggle={toggleRow} />;
    case 'routine':
      return <RoutineRow {...props} onToggle={toggleRow} />;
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
          <Button variant="text" label={formatMessage('upcoming.review.open')} onPress={onReview} />
        </HStack>
      );
  }
}

function RowSegment({
  isFirst,
  isLast,
  ...props
}: UpcomingRowProps & Record<'isFirst' | 'isLast', boolean>): ReactNode {
  const content = <RowContent {...props} />;
  if (props.item.kind === 'heading') return content;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {content}
    </CardSegment>
  );
}

/**
 * A write rebuilds all list items, so the props are compared by value. That is quick, because stored
 * rows and the doses of unchanged treatments keep their identity.
 */
export const UpcomingRow = memo(RowSegment, isDeepEqual);
