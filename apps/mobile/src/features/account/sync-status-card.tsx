import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { selectAccount } from '../../store/account/account-selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import type { RootState } from '../../store/root-reducer';
import { selectInstantFormatter } from '../../store/settings/instant-formatter';
import { selectFormatter } from '../../store/settings/settings';
import { selectPendingCount } from '../../store/sync/pending-rows';
import { selectCanSync } from '../../store/sync/sync-selectors';
import { selectSyncSummary, type SyncSummary } from '../../store/sync/sync-summary';
import { Card } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { IconCircle } from '../../ui/icon-circle';
import { CloudAlert, CloudCheck, CloudOff, CloudUpload } from '../../ui/icons';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, type Tone, TONES } from '../../ui/tokens';

const SUMMARY_ICONS: Record<SyncSummary, { icon: IconSource; tone: Tone }> = {
  signedOut: { icon: CloudOff, tone: 'neutral' },
  paymentOverdue: { icon: CloudOff, tone: 'warning' },
  sessionExpired: { icon: CloudOff, tone: 'warning' },
  off: { icon: CloudOff, tone: 'neutral' },
  syncing: { icon: CloudUpload, tone: 'info' },
  offline: { icon: CloudOff, tone: 'warning' },
  needsAttention: { icon: CloudAlert, tone: 'error' },
  aboutToSync: { icon: CloudUpload, tone: 'info' },
  upToDate: { icon: CloudCheck, tone: 'info' },
};

function listDetailLines(state: RootState): string[] {
  const { formatMessage } = selectFormatter(state);
  const { lastSyncedAt } = selectAccount(state);
  const time = lastSyncedAt && selectInstantFormatter(state).formatDateTime(lastSyncedAt);
  const lines = [
    time ? formatMessage('sync.lastSynced', { time }) : formatMessage('sync.neverSynced'),
  ];
  // Without a subscription nothing is waiting, although every row counts as pending.
  if (!selectCanSync(state)) return lines;

  const changeCount = selectPendingCount(state);
  const fileCount = state.sync.pendingFileCount;
  if (changeCount > 0) lines.push(formatMessage('sync.pending.changes', { count: changeCount }));
  if (fileCount > 0) lines.push(formatMessage('sync.pending.files', { count: fileCount }));
  if (changeCount + fileCount === 0) lines.push(formatMessage('sync.pending.none'));
  return lines;
}

export function SyncStatusCard(): ReactNode {
  const { formatMessage } = useFormatter();
  const summary = useAppSelector(selectSyncSummary);
  const { icon, tone } = SUMMARY_ICONS[summary];
  const detailLines = useAppSelector(listDetailLines, shallowEqual);
  return (
    <Card style={styles.card}>
      <HStack gap="md">
        <IconCircle tone={tone} padding={SPACING.md}>
          <Icon source={icon} size={24} color={TONES[tone].foreground} />
        </IconCircle>
        <Text variant="heading" aria-live="polite" style={layoutStyles.fill}>
          {formatMessage(`sync.summary.${summary}`)}
        </Text>
      </HStack>
      <VStack gap="xs">
        {detailLines.map((line) => (
          <Text key={line} variant="caption" color="textMuted">
            {line}
          </Text>
        ))}
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
});
