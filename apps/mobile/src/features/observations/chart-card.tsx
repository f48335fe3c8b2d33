import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { LabeledValue } from '../../ui/labeled-value';
import { HStack, layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

interface ChartCardProps {
  title: string;
  caption: string;
  statistics: readonly { label: string; value: string }[];
}

/** `children` is the chart. */
export function ChartCard({
  title,
  caption,
  statistics,
  children,
}: PropsWithChildren<ChartCardProps>): ReactNode {
  return (
    <Card style={styles.card}>
      <View aria-live="polite">
        <Text variant="title" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      {children}
      <HStack gap="sm" style={layoutStyles.wrap}>
        {statistics.map((statistic) => (
          <View key={statistic.label} style={styles.statistic}>
            <LabeledValue {...statistic} variant="strong" />
          </View>
        ))}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  statistic: { flexGrow: 1, maxWidth: '100%' },
});
