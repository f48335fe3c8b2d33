import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { BackHeader, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/status-views';
import { goBack } from './routes';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <BackHeader title="Not found" onBack={goBack} />
      <EmptyState
        icon={SearchX}
        title="There’s nothing here"
        message="It may have been deleted, or the link may be wrong."
      >
        <Button label="Go to your pets" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
