import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';

import { BackupButton } from '../features/backup/backup-button';
import { Button } from '../ui/button';
import { OverlayProviders } from '../ui/overlays/overlay-providers';
import { LargeHeader, Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-containers';
import { EmptyState } from '../ui/status-views';
import { Text } from '../ui/text';

/** Replaces the whole layout after a render error. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <OverlayProviders>
      <Screen>
        <LargeHeader title="Something went wrong" />
        <ScrollContent gap="md">
          <EmptyState
            icon={TriangleAlert}
            title="Your saved records are safe"
            message="This screen couldn’t be shown. Try again, and make a backup if it keeps happening."
          />
          <Button variant="tonal" label="Try again" onPress={() => void retry()} />
          <BackupButton />
          <Text variant="caption" color="textMuted" selectable>
            {`Technical details: ${error.message}`}
          </Text>
        </ScrollContent>
      </Screen>
    </OverlayProviders>
  );
}
