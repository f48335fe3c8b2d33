import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { HStack, layoutStyles } from '../../ui/layout';
import { ProgressBar } from '../../ui/status-views';
import type { Action } from './use-action';

/** The progress or the error of `action`, if it has either. */
export function ActionStatus({
  action: { progress, errorMessage, cancelAction },
}: {
  action: Omit<Action, 'runAction'>;
}): ReactNode {
  const { formatMessage } = useFormatter();
  if (errorMessage) return <Banner tone="error" message={errorMessage} />;
  if (!progress) return null;
  return (
    <HStack gap="lg">
      <View style={layoutStyles.fill}>
        <ProgressBar label={formatMessage(progress.labelKey)} fraction={progress.fraction} />
      </View>
      {cancelAction && (
        <Button variant="text" label={formatMessage('common.cancel')} onPress={cancelAction} />
      )}
    </HStack>
  );
}
