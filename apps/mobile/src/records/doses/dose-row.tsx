import type { HealthLog } from '@pet-records/domain/schemas/tables';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { DoseReference } from '../../store/care/care-selectors';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { HStack, layoutStyles } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useOpenDoseSheet } from './dose-sheet-provider';
import { useMarkDose } from './use-mark-dose';

/** The controls wrap below the text rather than leave it less than this width. */
const MIN_CONTENT_WIDTH = 170;

interface DoseProps {
  reference: DoseReference;
  /** Names the dose in the labels of its controls. */
  description: string;
}

function DoneButton({ reference, description }: DoseProps): ReactNode {
  const styles = useStyles();
  const markDose = useMarkDose();
  return (
    <Touchable
      aria-label={`Done: ${description}`}
      onPress={() => markDose(reference, { status: 'done' })}
    >
      <HStack gap="xs" style={styles.doneButton}>
        <Icon source={Check} size={16} color="primary" />
        <Text variant="label" color="primary">
          Done
        </Text>
      </HStack>
    </Touchable>
  );
}

interface DoseRowProps extends DoseProps, Omit<ListRowProps, 'trailing'> {
  log: HealthLog | null;
  /** Whether to offer Done in one tap while the dose is unmarked. */
  isDue: boolean;
}

/** A list row with the controls that mark a dose. Requires a `DoseSheetProvider` ancestor. */
export function DoseRow({
  reference,
  description,
  log,
  isDue,
  ...rowProps
}: DoseRowProps): ReactNode {
  const styles = useStyles();
  const openDoseSheet = useOpenDoseSheet();
  const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <HStack style={layoutStyles.wrap}>
      <View style={[styles.content, { flexBasis }]}>
        <ListRow {...rowProps} />
      </View>
      <HStack style={styles.controls}>
        {log?.status === 'done' && <Icon source={CircleCheck} size={24} color="primary" />}
        {log?.status === 'skipped' && <Icon source={CircleSlash} size={24} color="textMuted" />}
        {!log && isDue && <DoneButton reference={reference} description={description} />}
        <IconButton
          icon={EllipsisVertical}
          color="textMuted"
          label={`${log ? 'Change' : 'Skip or add details'}: ${description}`}
          onPress={() => openDoseSheet(reference)}
        />
      </HStack>
    </HStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, flexShrink: 1 },
  controls: {
    marginLeft: 'auto',
    marginRight: -SPACING.lg,
    paddingLeft: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  doneButton: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
