import type { CostItem } from '@pet-records/domain/costs/cost-items';
import { COST_RANGE_OPTIONS, type CostRange } from '@pet-records/domain/costs/cost-ranges';
import { sumCosts } from '@pet-records/domain/costs/cost-totals';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyTab } from '../../shared/records/pet-tab';
import { useFormatter } from '../../store/hooks';
import { LabeledValue } from '../../ui/labeled-value';
import { VStack } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { EmptyState } from '../../ui/status-views';
import { SPACING } from '../../ui/tokens';

interface CostTotalProps {
  label?: string;
  items: readonly CostItem[];
  range: CostRange;
  onRangeChange: (range: CostRange) => void;
}

/** The range control above the total of `items`, or above an empty state. */
export function CostTotal({
  label = 'Total',
  items,
  range,
  onRangeChange,
}: CostTotalProps): ReactNode {
  const { formatCost } = useFormatter();
  const emptyState =
    range === 'allTime' ? (
      <EmptyTab
        icon={Wallet}
        message="Costs that you enter on events, appointments, health and training add up here."
      />
    ) : (
      <EmptyState
        icon={Wallet}
        title="No costs in this period"
        message="Choose All time to see every cost."
      />
    );
  return (
    <VStack gap="md" style={styles.container}>
      <SegmentedControl
        label="Period"
        options={COST_RANGE_OPTIONS}
        value={range}
        onChange={onRangeChange}
      />
      {items.length === 0 ? (
        emptyState
      ) : (
        <View accessible aria-live="polite">
          <LabeledValue label={label} value={formatCost(sumCosts(items))} variant="title" />
        </View>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.sm } });
