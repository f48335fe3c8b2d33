import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector, useFormatter } from '../store/hooks';
import { loadStore } from '../store/persistence/load-store';
import { Button } from '../ui/button';
import { AppWindow, CircleArrowUp, TriangleAlert } from '../ui/icons';
import { layoutStyles, VStack } from '../ui/layout';
import { LargeHeader, Screen } from '../ui/screen';
import { EmptyState, LoadingState, ProgressBar } from '../ui/status-views';

const ICONS_BY_STATUS = { blocked: AppWindow, newerFormat: CircleArrowUp, failed: TriangleAlert };

interface StorageGateProps {
  /** Whether `children` can render from the launch snapshot. */
  acceptsSnapshot?: boolean;
}

/** Renders `children` once the store has loaded, and until then the reason why it has not. */
export function StorageGate({
  acceptsSnapshot = false,
  children,
}: PropsWithChildren<StorageGateProps>): ReactNode {
  const { formatMessage } = useFormatter();
  const dispatch = useAppDispatch();
  const { status, isSnapshotLoaded, loadingFraction } = useAppSelector((state) => state.storage);

  const isOpen = status === 'ready' || (acceptsSnapshot && isSnapshotLoaded);
  const hasContent = isOpen || status !== 'loading' || loadingFraction !== null;
  useEffect(() => {
    if (hasContent) hideSplashScreen();
  }, [hasContent]);

  if (isOpen) return children;
  if (status === 'loading') {
    return (
      <Screen>
        {loadingFraction === null ? (
          <LoadingState />
        ) : (
          <VStack style={[layoutStyles.content, styles.progress]}>
            <ProgressBar label={formatMessage('sync.updatingRecords')} fraction={loadingFraction} />
          </VStack>
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <LargeHeader title={formatMessage('common.appName')} />
      <EmptyState
        icon={ICONS_BY_STATUS[status]}
        title={formatMessage(`shell.storage.${status}.title`)}
        message={formatMessage(`shell.storage.${status}.message`)}
      >
        {status === 'failed' && (
          <Button
            label={formatMessage('common.tryAgain')}
            onPress={() => void dispatch(loadStore())}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, justifyContent: 'center' } });
