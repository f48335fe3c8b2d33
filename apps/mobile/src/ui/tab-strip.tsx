import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { SelectionProps } from './option';
import { Text } from './text';
import { createStylesHook } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './touchable';

/** Scrolls horizontally, and keeps the selected tab centered. */
export function TabStrip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const selectedCenter = tabCenters[value];

  useEffect(() => {
    if (selectedCenter === undefined || viewportWidth === 0) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - viewportWidth / 2) });
  }, [selectedCenter, viewportWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.strip}
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabCenters((centers) => ({
                  ...centers,
                  [option.value]: layout.x + layout.width / 2,
                }))
              }
              style={styles.tab}
            >
              <Text variant="medium" color={isSelected ? 'primary' : 'textMuted'}>
                {option.label}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </View>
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
