import type { ReactNode } from 'react';

import type { BoxProps } from './host/host-props';
import { Icon } from './icon';
import { Check } from './icons';
import { HStack, layoutStyles } from './layout';
import { Text } from './text';
import { createStylesHook } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ role, label, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <HStack gap="xs" style={[styles.chip, isSelected && styles.selectedChip]}>
        {role === 'checkbox' && isSelected && <Icon source={Check} size={16} color="onPrimary" />}
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          style={layoutStyles.shrink}
        >
          {label}
        </Text>
      </HStack>
    </Touchable>
  );
}

/** Wraps its chips. Their touch targets already separate the lines. */
export function ChipRow({ style, ...props }: BoxProps): ReactNode {
  return <HStack style={[useStyles().row, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  row: { flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: 280 },
  chip: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm - 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
