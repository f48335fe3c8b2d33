import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';

import { selectAccount } from '../../store/account/account-selectors';
import { listUnconfirmedDeletions } from '../../store/account/unconfirmed-deletions';
import { useAppSelector, useFormatter, useInstantFormatter } from '../../store/hooks';
import { selectSyncNotice, type SyncNoticeCode } from '../../store/sync/sync-notices';
import { selectConflictedRows } from '../../store/sync/text-conflicts';
import { Banner } from '../../ui/banner';
import { CloudOff } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { ProgressBar } from '../../ui/status-views';
import { UnconfirmedDeletionBanner } from './unconfirmed-deletion-banner';

/** The pull after a launch usually takes less, and a notice would only make the screen jump. */
const CONNECTING_DELAY_MS = 3000;

function openAccount(): void {
  router.navigate('/settings/account');
}

function useNoticeCode(): SyncNoticeCode | null {
  const code = useAppSelector(selectSyncNotice);
  const [isSlow, setIsSlow] = useState(false);
  const isConnecting = code === 'connecting';
  useEffect(() => {
    if (!isConnecting) return;
    const timer = setTimeout(() => setIsSlow(true), CONNECTING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isConnecting]);
  return isConnecting && !isSlow ? null : code;
}

function StatusBanner({ code }: { code: SyncNoticeCode }): ReactNode {
  const { formatMessage } = useFormatter();
  const { formatDateTime } = useInstantFormatter();
  const lastSyncedAt = useAppSelector((state) => selectAccount(state).lastSyncedAt);
  const message =
    code === 'outOfContact' && lastSyncedAt !== null
      ? formatMessage('sync.outOfContactSince', { time: formatDateTime(lastSyncedAt) })
      : formatMessage(`sync.notice.${code}`);
  const action =
    code === 'paymentOverdue' || code === 'subscriptionEnded'
      ? {
          label: formatMessage('sync.openSubscription'),
          onPress: () => router.navigate('/subscriptions'),
        }
      : {
          label: formatMessage(
            code === 'sessionExpired' ? 'account.signIn.title' : 'sync.openDetails',
          ),
          onPress: openAccount,
        };
  return <Banner tone="warning" icon={CloudOff} message={message} action={action} />;
}

/** Renders nothing, and so takes no `style`, unless there is something to say. */
export function SyncNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { formatMessage } = useFormatter();
  const code = useNoticeCode();
  const conflictCount = useAppSelector((state) => selectConflictedRows(state).length);
  const deletedPets = useAppSelector(listUnconfirmedDeletions, shallowEqual);
  const deletionFraction = useAppSelector((state) => state.storage.deletionFraction);
  if (code === null && conflictCount + deletedPets.length === 0 && deletionFraction === null)
    return null;
  return (
    <VStack gap="sm" style={style}>
      {code !== null && <StatusBanner code={code} />}
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          message={formatMessage('sync.conflict.notice', { count: conflictCount })}
          action={{ label: formatMessage('sync.conflict.review'), onPress: openAccount }}
        />
      )}
      {deletedPets.map((pet) => (
        <UnconfirmedDeletionBanner key={pet.id} pet={pet} />
      ))}
      {deletionFraction !== null && (
        <ProgressBar label={formatMessage('sync.erasing')} fraction={deletionFraction} />
      )}
    </VStack>
  );
}
