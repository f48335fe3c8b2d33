import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../ui/card';
import { Box } from '../../../ui/host/host-components';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useFontScale } from '../../../ui/use-font-scale';

/** Two fit side by side on the narrowest phone. */
const MIN_CARD_WIDTH = 136;

interface TrendCardProps {
  caption: string;
  value: string;
  onPress: () => void;
}

/** `children` is the sparkline. */
export function TrendCard({
  caption,
  value,
  onPress,
  children,
}: PropsWithChildren<TrendCardProps>): ReactNode {
  const flexBasis = MIN_CARD_WIDTH * useFontScale();
  return (
    <Touchable onPress={() => onPress()} style={[styles.target, { flexBasis }]}>
      <Card style={styles.card}>
        <Box>
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {caption}
          </Text>
          <Text variant="strong" numberOfLines={3}>
            {value}
          </Text>
        </Box>
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, gap: SPACING.xs, justifyContent: 'space-between' },
});
