import type { ReactNode } from 'react';

import { Box } from './host/host-components';
import type { SelectionProps } from './option';
import { Text } from './text';
import { createStylesHook } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Box role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Box style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const THUMB_INSET = 3;

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: THUMB_INSET,
    borderRadius: RADIUS.input,
    backgroundColor: colors.border,
  },
  segment: { flexGrow: 1, paddingVertical: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.input - THUMB_INSET,
  },
  selectedThumb: { backgroundColor: colors.primary },
}));
