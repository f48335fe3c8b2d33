import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { forceSync } from '../../store/sync/sync-scheduler';
import { selectCanSync } from '../../store/sync/sync-selectors';
import type { SyncFailure, SyncProgress } from '../../store/sync/sync-slice';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { VStack } from '../../ui/layout';
import { ProgressBar } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { SyncStatusCard } from './sync-status-card';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  unreachable:
    'Can’t reach the server. Your changes are safe on this device, and sync will try again.',
  server:
    'The server has a problem. Your changes are safe on this device, and sync will try again.',
  storage: 'Sync couldn’t save to this device. Check that it has free storage.',
  denied:
    'The server turned sync off for this account. Your changes are safe on this device. Check your subscription, then choose Sync now.',
  outdated: 'Some records from another device can’t be read. Update this app to get them.',
};

function SyncBanner(): ReactNode {
  const canSync = useAppSelector(selectCanSync);
  const { isConnected, failure } = useAppSelector((state) => state.sync);
  if (!canSync) {
    return (
      <Banner
        tone="info"
        message="Sync needs a subscription. Until then, your records stay on this device."
        action={{ label: 'See plans', onPress: () => router.navigate('/subscriptions') }}
      />
    );
  }
  if (!isConnected) {
    const message = 'You’re offline. Your changes will sync when you’re back online.';
    return <Banner tone="warning" icon={CloudOff} message={message} />;
  }
  return failure && <Banner tone="error" message={FAILURE_MESSAGES[failure]} />;
}

function ProgressView({ phase, completedCount, totalCount }: SyncProgress): ReactNode {
  const { formatNumber } = useFormatter();
  if (totalCount === null) {
    return (
      <Text variant="caption" color="textMuted">
        Receiving changes: {formatNumber(completedCount)} so far
      </Text>
    );
  }
  const activity = phase === 'upload' ? 'Uploading photos' : 'Sending changes';
  return (
    <ProgressBar
      label={`${activity}: ${formatNumber(completedCount)} of ${formatNumber(totalCount)}`}
      fraction={completedCount / totalCount}
    />
  );
}

export function SyncPanel(): ReactNode {
  const dispatch = useAppDispatch();
  const canSync = useAppSelector(selectCanSync);
  const { isRunning, progress } = useAppSelector((state) => state.sync);
  return (
    <VStack gap="md">
      <SyncBanner />
      <SyncStatusCard />
      {canSync && (
        <Button
          icon={RefreshCw}
          label="Sync now"
          isBusy={isRunning}
          onPress={() => void dispatch(forceSync())}
        />
      )}
      {isRunning && progress && <ProgressView {...progress} />}
    </VStack>
  );
}
