import { createMessage } from '@pet-records/domain/messages/message';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ActionStatus } from '../../shared/actions/action-status';
import { useAction } from '../../shared/actions/use-action';
import type { AppThunk } from '../../store/create-store';
import { useFormatter } from '../../store/hooks';
import type { TimeSlicer } from '../../store/tasks/time-slicer';
import { Icon } from '../../ui/icon';
import { IconCircle } from '../../ui/icon-circle';
import { Download } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useColors } from '../../ui/theme';
import { SPACING, TONES } from '../../ui/tokens';

interface ExportRowProps {
  title: string;
  /** What the file would hold. If it is empty, the row cannot be pressed. */
  contents: string;
  createCommand: (reportProgressAndYield: TimeSlicer) => AppThunk<Promise<void>>;
}

export function ExportRow({ title, contents, createCommand }: ExportRowProps): ReactNode {
  const { formatMessage } = useFormatter();
  const colors = useColors();
  const tone = contents ? 'info' : 'neutral';
  const { foreground } = TONES[tone];
  const action = useAction({
    describeError: () => createMessage('spreadsheets.export.failed'),
    showsErrorInline: true,
  });
  const exportFile = (): void =>
    action.runAction(({ dispatch, reportProgressAndYield }) =>
      dispatch(createCommand(reportProgressAndYield)),
    );
  const hasStatus = Boolean(action.progress ?? action.errorMessage);
  return (
    <VStack style={hasStatus && { paddingBottom: SPACING.md }}>
      <ListRow
        title={title}
        subtitle={contents || formatMessage('spreadsheets.export.nothing')}
        leading={
          <IconCircle tone={tone} padding={SPACING.sm}>
            {action.isRunning ? (
              <ActivityIndicator aria-hidden color={colors[foreground]} />
            ) : (
              <Icon source={Download} color={foreground} />
            )}
          </IconCircle>
        }
        onPress={contents ? exportFile : undefined}
      />
      <ActionStatus action={action} />
    </VStack>
  );
}
