import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { listRejectedChanges } from '../../store/sync/sync-selectors';
import type { RejectedChange } from '../../store/sync/sync-slice';
import { CardRows } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { CircleAlert } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { RowLink } from './row-link';

const MAX_VISIBLE_COUNT = 10;

export function RejectedChangeList(): ReactNode {
  const { formatMessage } = useFormatter();
  const changes = useAppSelector(listRejectedChanges, shallowEqual);
  if (changes.length === 0) return null;
  const hiddenCount = changes.length - MAX_VISIBLE_COUNT;

  function describeRejection({ reason, issue }: RejectedChange): string {
    return issue
      ? formatMessage('sync.rejected.withReason', { reason: formatMessage(issue.reason) })
      : formatMessage(`sync.rejected.reason.${reason}`);
  }

  return (
    <>
      <SectionHeading title={formatMessage('sync.rejected.heading')} color="error" />
      <VStack gap="sm">
        <CardRows>
          {changes.slice(0, MAX_VISIBLE_COUNT).map((change) => (
            <RowLink
              key={change.id}
              table={change.table}
              row={change}
              leading={<Icon source={CircleAlert} color="error" />}
              subtitle={describeRejection(change)}
            />
          ))}
          {hiddenCount > 0 && (
            <ListRow title={formatMessage('sync.rejected.more', { count: hiddenCount })} />
          )}
        </CardRows>
        <Text variant="caption" color="textMuted">
          {formatMessage('sync.rejected.hint')}
        </Text>
      </VStack>
    </>
  );
}
