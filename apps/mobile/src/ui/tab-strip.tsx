import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Box } from './host/host-components';
import type { SelectionProps } from './option';
import { Text } from './text';
import { createStylesHook } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './touchable';
import { useCenteredSelection } from './use-centered-selection';

/**
 * In a sticky row, React Native on Android can measure a tab at its unscrolled position, and would
 * cancel the press at the first finger movement. Scrolling still cancels it.
 */
const PRESS_RETENTION_OFFSET = { top: Infinity, bottom: Infinity };

/** Scrolls horizontally, and keeps the selected tab centered. */
export function TabStrip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  const { scrollViewProps, recordItemLayout } = useCenteredSelection(value);
  return (
    <ScrollView {...scrollViewProps} style={styles.strip}>
      <Box role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <View key={option.value} onLayout={(event) => recordItemLayout(option.value, event)}>
              <Touchable
                role="tab"
                aria-selected={isSelected}
                pressRetentionOffset={PRESS_RETENTION_OFFSET}
                onPress={() => onChange(option.value)}
                style={styles.tab}
              >
                <Text variant="medium" color={isSelected ? 'primary' : 'textMuted'}>
                  {option.label}
                </Text>
                {isSelected && <Box style={styles.indicator} />}
              </Touchable>
            </View>
          );
        })}
      </Box>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexGrow: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: { padding: SPACING.md },
  indicator: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
}));
