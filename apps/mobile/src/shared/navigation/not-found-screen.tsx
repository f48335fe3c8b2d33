import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { SearchX } from '../../ui/icons';
import { BackHeader, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/status-views';
import { goBack } from './routes';

export function NotFoundScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <Screen>
      <BackHeader title={formatMessage('shell.notFound.header')} onBack={goBack} />
      <EmptyState
        icon={SearchX}
        title={formatMessage('shell.notFound.title')}
        message={formatMessage('shell.notFound.message')}
      >
        <Button
          label={formatMessage('shell.notFound.action')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
