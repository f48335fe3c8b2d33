import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTask } from '../../shared/actions/use-task';
import type { AppThunk } from '../../store/create-store';
import { useAppDispatch } from '../../store/hooks';
import { Icon } from '../../ui/icon';
import { IconCircle } from '../../ui/icon-circle';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING, TONES } from '../../ui/tokens';

interface ExportRowProps {
  title: string;
  /** What the file would hold. If it is empty, the row cannot be pressed. */
  contents: string;
  command: AppThunk<Promise<void>>;
}

export function ExportRow({ title, contents, command }: ExportRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const tone = contents ? 'info' : 'neutral';
  const { foreground } = TONES[tone];
  const { startRun, isRunning, errorMessage } = useTask({
    failureMessage: 'Couldn’t export. Check that this device has free storage, then try again.',
    isCancelable: false,
  });
  const errorText = errorMessage && (
    <Text variant="caption" color="error" role="alert">
      {errorMessage}
    </Text>
  );
  return (
    <ListRow
      title={title}
      subtitle={errorText || contents || 'Nothing to export yet'}
      leading={
        <IconCircle tone={tone} padding={SPACING.sm}>
          {isRunning ? (
            <ActivityIndicator aria-hidden color={colors[foreground]} />
          ) : (
            <Icon source={Download} color={foreground} />
          )}
        </IconCircle>
      }
      onPress={contents ? () => startRun(() => dispatch(command)) : undefined}
    />
  );
}
