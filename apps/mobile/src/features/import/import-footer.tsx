import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionStatus } from '../../shared/actions/action-status';
import { useFormatter } from '../../store/hooks';
import { countImportedRows } from '../../store/spreadsheets/preview-import';
import { Button } from '../../ui/button';
import { layoutStyles, VStack } from '../../ui/layout';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import type { PreviewProps } from './preview-props';

export function FlowStatus({ flow }: Pick<PreviewProps, 'flow'>): ReactNode {
  return (
    <>
      <ActionStatus action={flow.previewAction} />
      <ActionStatus action={flow.writeAction} />
    </>
  );
}

export function ImportFooter({ flow, preview }: PreviewProps): ReactNode {
  const { formatMessage } = useFormatter();
  const count = countImportedRows(preview.plan);
  const canSave = count > 0 && preview.questions.length === 0;
  return (
    <View style={useStyles().footer}>
      <VStack gap="sm" style={layoutStyles.content}>
        <FlowStatus flow={flow} />
        <Button
          label={
            canSave
              ? formatMessage('spreadsheets.import.saveRows', { count })
              : formatMessage('spreadsheets.import.save')
          }
          isDisabled={!canSave || flow.previewAction.isRunning}
          isBusy={flow.writeAction.isRunning}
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
