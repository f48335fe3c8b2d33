import type { ReactNode } from 'react';

import { useFormatter } from '../../../store/hooks';
import type { LabeledAction } from '../../../ui/banner';
import { Icon } from '../../../ui/icon';
import { Plus } from '../../../ui/icons';
import { HStack, layoutStyles } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

export function AddChip({ label, onPress }: LabeledAction): ReactNode {
  const { formatMessage } = useFormatter();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={formatMessage('overview.quickAdd', { label })}
      onPress={() => onPress()}
      style={styles.target}
    >
      <HStack gap="xs" style={styles.chip}>
        <Icon source={Plus} size={16} color="primary" />
        <Text variant="label" color="primary" numberOfLines={1} style={layoutStyles.shrink}>
          {label}
        </Text>
      </HStack>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { maxWidth: 260 },
  chip: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
