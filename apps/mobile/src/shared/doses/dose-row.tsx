import type { HealthLog } from '@pet-records/domain/tables/tables';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DoseReference } from '../../store/care/care-selectors';
import { Icon } from '../../ui/icon';
import { HStack, layoutStyles } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useDoseActions } from './dose-actions';
import { useMarkDose } from './use-mark-dose';

interface DoseProps {
  reference: DoseReference;
  /** Names the dose in the labels of its controls. */
  description: string;
}

function DoneButton({ reference, description }: DoseProps): ReactNode {
  const styles = useStyles();
  const markDose = useMarkDose();
  const { isThrottled, startThrottle } = useDoseActions();

  function handlePress(): void {
    startThrottle();
    markDose(reference, { status: 'done' });
  }

  return (
    <Touchable
      aria-label={`Done: ${description}`}
      onPress={handlePress}
      style={isThrottled && styles.throttled}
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

function DetailsButton({
  reference,
  description,
  log,
}: DoseProps & { log: HealthLog | null }): ReactNode {
  const styles = useStyles();
  const { openSheet } = useDoseActions();
  return (
    <Touchable
      aria-label={`${log ? 'Change' : 'Skip or add details'}: ${description}`}
      onPress={() => openSheet(reference)}
      style={[layoutStyles.row, styles.detailsButton]}
    >
      {log?.status === 'done' && <Icon source={CircleCheck} size={24} color="primary" />}
      {log?.status === 'skipped' && <Icon source={CircleSlash} size={24} color="textMuted" />}
      <Icon source={EllipsisVertical} color="textMuted" />
    </Touchable>
  );
}

interface DoseRowProps extends DoseProps, Omit<ListRowProps, 'trailing'> {
  log: HealthLog | null;
  /** Whether to offer Done in one tap while the dose is unmarked. */
  isDue: boolean;
}

/** A list row with the controls that mark a dose. Requires a `DoseActionsProvider` ancestor. */
export function DoseRow({
  reference,
  description,
  log,
  isDue,
  ...rowProps
}: DoseRowProps): ReactNode {
  const styles = useStyles();
  // On a narrow screen or with large text, the controls wrap below the content.
  const flexBasis = rowProps.leading ? '58%' : '50%';
  return (
    <HStack style={layoutStyles.wrap}>
      <View style={[styles.content, { flexBasis }]}>
        <ListRow {...rowProps} />
      </View>
      <HStack style={styles.controls}>
        {!log && isDue && <DoneButton reference={reference} description={description} />}
        <DetailsButton reference={reference} description={description} log={log} />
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
  throttled: { pointerEvents: 'none' },
  detailsButton: { justifyContent: 'flex-end', gap: SPACING.sm, paddingRight: SPACING.md },
  doneButton: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
