import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from './breakpoints';
import { Box } from './host/host-components';
import { Icon, type IconSource } from './icon';
import type { Option } from './option';
import { Text } from './text';
import { createStylesHook } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface NavigationBarProps {
  destinations: readonly (Option<string> & { icon: IconSource })[];
  value: string | undefined;
  onChange: (value: string) => void;
}

/** A bottom tab bar on a phone, and a side rail on a wide screen. */
export function NavigationBar({ destinations, value, onChange }: NavigationBarProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const isRail = useIsWideLayout();
  return (
    <Box
      role="navigation"
      style={
        isRail
          ? [styles.rail, { paddingTop: top, paddingLeft: left }]
          : [styles.bar, { paddingBottom: bottom }]
      }
    >
      <Box role="tablist" style={isRail ? styles.railItems : styles.barItems}>
        {destinations.map((destination) => {
          const isSelected = destination.value === value;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={destination.value}
              role="tab"
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={destination.label}
              onPress={() => onChange(destination.value)}
              style={[styles.item, !isRail && styles.barItem]}
            >
              <Box style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon source={destination.icon} size={22} color={color} />
              </Box>
              <Text variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
                {destination.label}
              </Text>
            </Touchable>
          );
        })}
      </Box>
    </Box>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  rail: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  barItems: { flexDirection: 'row' },
  railItems: { gap: SPACING.sm, padding: SPACING.lg },
  item: { alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  barItem: { flex: 1 },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  // Four labels must fit side by side at any text size, as in the platforms' own tab bars.
  label: { fontSize: 12, lineHeight: 16 },
}));
