import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { BackupButton } from '../features/backup/backup-button';
import { useFormatter } from '../store/hooks';
import { Button } from '../ui/button';
import { TriangleAlert } from '../ui/icons';
import { OverlayProviders } from '../ui/overlays/overlay-providers';
import { LargeHeader, Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-containers';
import { EmptyState } from '../ui/status-views';
import { Text } from '../ui/text';

/** Replaces the whole layout after a render error. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { formatMessage } = useFormatter();
  useEffect(() => hideSplashScreen(), []);
  return (
    <OverlayProviders>
      <Screen>
        <LargeHeader title={formatMessage('shell.recovery.header')} />
        <ScrollContent gap="md">
          <EmptyState
            icon={TriangleAlert}
            title={formatMessage('shell.recovery.title')}
            message={formatMessage('shell.recovery.message')}
          />
          <Button
            variant="tonal"
            label={formatMessage('common.tryAgain')}
            onPress={() => void retry()}
          />
          <BackupButton />
          <Text variant="caption" color="textMuted" selectable>
            {formatMessage('shell.recovery.details', { details: error.message })}
          </Text>
        </ScrollContent>
      </Screen>
    </OverlayProviders>
  );
}
