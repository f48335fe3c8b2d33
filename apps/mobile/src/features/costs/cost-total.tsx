import type { CostItem } from '@pet-records/domain/costs/cost-items';
import { COST_RANGES, type CostRange } from '@pet-records/domain/costs/cost-ranges';
import { computeCostTotals } from '@pet-records/domain/costs/cost-totals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { Wallet } from '../../ui/icons';
import { LabeledValue } from '../../ui/labeled-value';
import { HStack, VStack } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { EmptyState } from '../../ui/status-views';
import { SPACING } from '../../ui/tokens';

interface CostTotalProps {
  label?: string;
  items: readonly CostItem[];
  range: CostRange;
  onRangeChange: (range: CostRange) => void;
}

function Totals({ label, items }: Pick<CostTotalProps, 'label' | 'items'>): ReactNode {
  const { formatCost, formatMessage } = useFormatter();
  const { cost, reimbursedAmount, remainder } = computeCostTotals(items);
  return (
    <VStack gap="sm" accessible aria-live="polite">
      <View>
        <LabeledValue
          label={label ?? formatMessage('costs.total')}
          value={formatCost(cost)}
          variant="title"
        />
      </View>
      {reimbursedAmount > 0 && (
        <HStack style={styles.shares}>
          <View>
            <LabeledValue
              label={formatMessage('costs.reimbursed')}
              value={formatCost(reimbursedAmount)}
            />
          </View>
          <View>
            <LabeledValue
              label={formatMessage(remainder < 0 ? 'costs.surplus' : 'costs.remainder')}
              value={formatCost(Math.abs(remainder))}
            />
          </View>
        </HStack>
      )}
    </VStack>
  );
}

/** The range control above the totals of `items`, or above an empty state. */
export function CostTotal({ label, items, range, onRangeChange }: CostTotalProps): ReactNode {
  const { formatMessage } = useFormatter();
  const scope = range === 'allTime' ? range : 'period';
  return (
    <VStack gap="md" style={styles.container}>
      <SegmentedControl
        label={formatMessage('costs.period')}
        options={COST_RANGES.map((value) => ({
          value,
          label: formatMessage(`costs.ranges.${value}`),
        }))}
        value={range}
        onChange={onRangeChange}
      />
      {items.length === 0 ? (
        <EmptyState
          icon={Wallet}
          title={formatMessage(`costs.empty.${scope}.title`)}
          message={formatMessage(`costs.empty.${scope}.message`)}
        />
      ) : (
        <Totals label={label} items={items} />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.sm },
  shares: { flexWrap: 'wrap', columnGap: SPACING.xxl, paddingBottom: SPACING.xs },
});
