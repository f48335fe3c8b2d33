import { computeCostTotals, type CostGroup } from '@pet-records/domain/costs/cost-totals';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { Bar } from '../../ui/charts/bar';
import { Icon } from '../../ui/icon';
import { ChevronRight } from '../../ui/icons';
import { HStack, layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface CostBarRowProps {
  bar: CostGroup & { fraction: number };
  onPress: () => void;
}

export function CostBarRow({ bar, onPress }: CostBarRowProps): ReactNode {
  const { formatCost, formatMessage } = useFormatter();
  const { reimbursedAmount } = computeCostTotals(bar.items);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <HStack gap="sm">
        <HStack style={styles.texts}>
          <Text variant="medium" style={layoutStyles.shrink}>
            {bar.label}
          </Text>
          <Text variant="medium" style={styles.total}>
            {formatCost(bar.total)}
          </Text>
        </HStack>
        <Icon source={ChevronRight} size={18} color="textMuted" />
      </HStack>
      {bar.total > 0 && <Bar fraction={bar.fraction} />}
      {reimbursedAmount > 0 && (
        <Text variant="caption" color="textMuted">
          {formatMessage('costs.reimbursedAmount', { amount: formatCost(reimbursedAmount) })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  texts: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  total: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
