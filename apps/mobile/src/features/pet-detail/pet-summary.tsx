import { findMostUrgentItem, findNextDueItem } from '@pet-records/domain/care/due-items';
import { formatNextDue } from '@pet-records/domain/care/status-text';
import { listCostItems } from '@pet-records/domain/costs/cost-items';
import { getCostDateRange } from '@pet-records/domain/costs/cost-ranges';
import { sumCosts } from '@pet-records/domain/costs/cost-totals';
import type { Pet, PetRecords } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TABLE_PRESENTATIONS } from '../../shared/navigation/table-presentations';
import { selectLocalTime } from '../../store/household/household-time';
import { selectToday } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectSummaryContext } from '../../store/records/summary-context';
import { selectPetRecords, selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import { LabeledValue } from '../../ui/labeled-value';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { costsTab } from '../costs/costs-tab';

/** From this total on, the summary omits the decimals. */
const MIN_ROUNDED_COST = 100;

interface StatisticProps {
  label: string;
  value: string | undefined;
  tabName: string;
}

function Statistic({ label, value, tabName }: StatisticProps): ReactNode {
  return (
    <Touchable onPress={() => router.setParams({ tab: tabName })} style={styles.statistic}>
      <LabeledValue label={label} value={value ?? 'None'} color={value ? 'text' : 'textMuted'} />
    </Touchable>
  );
}

function LatestWeight({ petId }: { petId: string }): ReactNode {
  const { formatWeight } = useFormatter();
  const weight = useAppSelector((state) => selectRecordsNewestFirst(state, 'weights', petId)[0]);
  return (
    <Statistic
      label="Weight"
      value={weight && formatWeight(weight.valueKg)}
      tabName={TABLE_PRESENTATIONS.weights.segment}
    />
  );
}

function NextDue({ records }: { records: PetRecords }): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const item = useMemo(
    () => findNextDueItem(records, time) ?? findMostUrgentItem(records, time) ?? undefined,
    [records, time],
  );
  return (
    <Statistic
      label="Next due"
      value={
        item?.isOverdue
          ? 'Overdue'
          : item && formatNextDue(item.occurrenceStart, time.today, formatter)
      }
      tabName={TABLE_PRESENTATIONS[item?.table ?? 'healthEntries'].segment}
    />
  );
}

function YearlyCost({ records }: { records: PetRecords }): ReactNode {
  const { formatCost } = useFormatter();
  const today = useAppSelector(selectToday);
  const context = useAppSelector(selectSummaryContext);
  const total = useMemo(
    () => sumCosts(listCostItems([records], context, getCostDateRange('twelveMonths', today))),
    [records, context, today],
  );
  const decimalCount = total >= MIN_ROUNDED_COST || Number.isInteger(total) ? 0 : 2;
  return (
    <Statistic label="12 months" value={formatCost(total, decimalCount)} tabName={costsTab.name} />
  );
}

/** Each statistic opens the tab that it comes from. */
export function PetSummary({ pet }: { pet: Pet }): ReactNode {
  const records = useAppSelector((state) => selectPetRecords(state, pet));
  return (
    <View style={styles.summary}>
      <LatestWeight petId={pet.id} />
      {pet.archivedOn === null && <NextDue records={records} />}
      <YearlyCost records={records} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
  statistic: { flexGrow: 1, maxWidth: '100%' },
});
