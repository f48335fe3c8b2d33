import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { selectIsPaymentOverdue } from '../../store/entitlement/entitlement-selectors';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { forceSync } from '../../store/sync/sync-scheduler';
import { selectCanSync } from '../../store/sync/sync-selectors';
import type { SyncProgress } from '../../store/sync/sync-slice';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CloudOff, RefreshCw } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { ProgressBar } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { SyncStatusCard } from './sync-status-card';

function SyncBanner(): ReactNode {
  const { formatMessage } = useFormatter();
  const isOverdue = useAppSelector(selectIsPaymentOverdue);
  const canSync = useAppSelector(selectCanSync);
  const { isConnected, failure } = useAppSelector((state) => state.sync);
  if (!canSync) {
    return (
      <Banner
        tone={isOverdue ? 'warning' : 'info'}
        message={formatMessage(isOverdue ? 'sync.notice.paymentOverdue' : 'sync.needsSubscription')}
        action={{
          label: formatMessage(isOverdue ? 'sync.openSubscription' : 'sync.seePlans'),
          onPress: () => router.navigate('/subscriptions'),
        }}
      />
    );
  }
  if (!isConnected) {
    const message = formatMessage('sync.offline');
    return <Banner tone="warning" icon={CloudOff} message={message} />;
  }
  return failure && <Banner tone="error" message={formatMessage(`sync.failure.${failure}`)} />;
}

function ProgressView({ phase, completedCount, totalCount }: SyncProgress): ReactNode {
  const { formatMessage, formatNumber } = useFormatter();
  const completed = formatNumber(completedCount);
  if (phase === 'pull' || totalCount === null) {
    return (
      <Text variant="caption" color="textMuted">
        {formatMessage('sync.progress.pull', { completed })}
      </Text>
    );
  }
  return (
    <ProgressBar
      label={formatMessage(`sync.progress.${phase}`, {
        completed,
        total: formatNumber(totalCount),
      })}
      fraction={completedCount / totalCount}
    />
  );
}

export function SyncPanel(): ReactNode {
  const dispatch = useAppDispatch();
  const { formatMessage } = useFormatter();
  const canSync = useAppSelector(selectCanSync);
  const { isRunning, progress } = useAppSelector((state) => state.sync);
  return (
    <VStack gap="md">
      <SyncBanner />
      <SyncStatusCard />
      {canSync && (
        <Button
          icon={RefreshCw}
          label={formatMessage('sync.syncNow')}
          isBusy={isRunning}
          onPress={() => void dispatch(forceSync())}
        />
      )}
      {isRunning && progress && <ProgressView {...progress} />}
    </VStack>
  );
}
