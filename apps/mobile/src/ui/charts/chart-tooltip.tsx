import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HStack } from '../layout';
import { Text } from '../text';
import { createStylesHook } from '../theme';
import { RADIUS, SPACING } from '../tokens';

/** A label above a chart. It covers the point at `fraction` of the width, and never overflows. */
export function ChartTooltip({ text, fraction }: { text: string; fraction: number }): ReactNode {
  return (
    <HStack aria-live="polite">
      <View style={{ flexGrow: fraction }} />
      <View style={useStyles().tooltip}>
        <Text variant="label" color="primary">
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - fraction }} />
    </HStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
    backgroundColor: colors.primaryContainer,
  },
}));
