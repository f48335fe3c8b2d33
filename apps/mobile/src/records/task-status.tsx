import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { HStack, layoutStyles } from '../ui/layout';
import { ProgressBar } from '../ui/status-views';
import type { Task } from './use-task';

/** The progress or the error of `task`, if it has either. */
export function TaskStatus({
  task: { progress, errorMessage, cancelRun },
}: {
  task: Task;
}): ReactNode {
  if (errorMessage) return <Banner tone="error" message={errorMessage} />;
  if (!progress) return null;
  return (
    <HStack gap="lg">
      <View style={layoutStyles.fill}>
        <ProgressBar {...progress} />
      </View>
      {cancelRun && <Button variant="text" label="Cancel" onPress={cancelRun} />}
    </HStack>
  );
}
