import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TaskStatus } from '../../shared/actions/task-status';
import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { layoutStyles, VStack } from '../../ui/layout';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import type { PreviewProps } from './preview-props';

export function ImportFooter({ flow, preview }: PreviewProps): ReactNode {
  const formatter = useFormatter();
  const { previewTask, saveTask } = flow;
  const { addedCount } = preview.counts;
  const canSave = addedCount > 0 && preview.questions.length === 0;
  return (
    <View style={useStyles().footer}>
      <VStack gap="sm" style={layoutStyles.content}>
        <TaskStatus task={previewTask} />
        <TaskStatus task={saveTask} />
        <Button
          label={
            canSave
              ? `Import ${formatter.formatMessage(`tables.${preview.parsed.table}.count`, { count: addedCount })}`
              : 'Import'
          }
          isDisabled={!canSave || previewTask.isRunning}
          isBusy={saveTask.isRunning}
          onPress={flow.saveRows}
        />
      </VStack>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
