import { hide as hideSplashScreen } from 'expo-splash-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadStore } from '../store/persistence/load-store';
import { Button } from '../ui/button';
import { LargeHeader, Screen } from '../ui/screen';
import { EmptyState, LoadingState } from '../ui/status-views';

const EXPLANATIONS = {
  blocked: {
    icon: AppWindow,
    title: 'Already open in another tab',
    message: 'Your records open in one tab at a time. Close the other tab to continue here.',
  },
  newerFormat: {
    icon: CircleArrowUp,
    title: 'Update the app',
    message:
      'Your records were saved by a newer version. They are safe, and will open after you update.',
  },
  failed: {
    icon: TriangleAlert,
    title: 'Couldn’t open your records',
    message: 'Nothing has been deleted. Check that this device has free storage, then try again.',
  },
};

/** Renders `children` once the store has loaded, and until then the reason why it has not. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.storage.status);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  if (status === 'ready') return children;
  if (status === 'loading') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen>
      <LargeHeader title="Pet Record Manager" />
      <EmptyState {...EXPLANATIONS[status]}>
        {status === 'failed' && (
          <Button label="Try again" onPress={() => void dispatch(loadStore())} />
        )}
      </EmptyState>
    </Screen>
  );
}
