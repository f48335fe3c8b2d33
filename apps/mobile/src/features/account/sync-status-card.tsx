import { formatList } from '@pet-records/domain/formatting/text';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectAccount } from '../../store/account/account-selectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/root-reducer';
import { selectInstantFormatter } from '../../store/settings/instant-formatter';
import { selectFormatter } from '../../store/settings/settings';
import { selectPendingCount } from '../../store/sync/pending-rows';
import { selectSyncSummary, type SyncSummary } from '../../store/sync/sync-summary';
import { Card } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { IconCircle } from '../../ui/icon-circle';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, type Tone, TONES } from '../../ui/tokens';

const SUMMARY_ICONS: Record<SyncSummary, { icon: IconSource; tone: Tone }> = {
  'Not signed in': { icon: CloudOff, tone: 'neutral' },
  'Sign in again to sync': { icon: CloudOff, tone: 'warning' },
  'Sync is off': { icon: CloudOff, tone: 'neutral' },
  'Syncing…': { icon: CloudUpload, tone: 'info' },
  Offline: { icon: CloudOff, tone: 'warning' },
  'Needs attention': { icon: CloudAlert, tone: 'error' },
  'About to sync': { icon: CloudUpload, tone: 'info' },
  'Up to date': { icon: CloudCheck, tone: 'info' },
};

function selectLastSyncText(state: RootState): string {
  const { lastSyncedAt } = selectAccount(state);
  return lastSyncedAt ? selectInstantFormatter(state).formatDateTime(lastSyncedAt) : 'never';
}

function selectPendingText(state: RootState): string {
  const countsByNoun = { change: selectPendingCount(state), photo: state.sync.pendingPhotoCount };
  const parts = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => selectFormatter(state).formatCount(count, noun));
  return formatList(parts) || 'nothing';
}

export function SyncStatusCard(): ReactNode {
  const summary = useAppSelector(selectSyncSummary);
  const { icon, tone } = SUMMARY_ICONS[summary];
  const lastSyncText = useAppSelector(selectLastSyncText);
  const pendingText = useAppSelector(selectPendingText);
  return (
    <Card style={styles.card}>
      <HStack gap="md">
        <IconCircle tone={tone} padding={SPACING.md}>
          <Icon source={icon} size={24} color={TONES[tone].foreground} />
        </IconCircle>
        <Text variant="heading" aria-live="polite" style={layoutStyles.fill}>
          {summary}
        </Text>
      </HStack>
      <VStack gap="xs">
        <Text variant="caption" color="textMuted">
          Last synced: {lastSyncText}
        </Text>
        <Text variant="caption" color="textMuted">
          Waiting to sync: {pendingText}
        </Text>
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
});
