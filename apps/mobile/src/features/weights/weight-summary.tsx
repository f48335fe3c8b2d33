import { describeWeightChange } from '@pet-records/domain/weights/weight-change';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PetTabProps } from '../../shared/records/pet-tab';
import { WEIGHT_UNIT_OPTIONS } from '../../shared/forms/unit-options';
import { useRunCommand } from '../../shared/actions/use-run-command';
import { selectToday } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import { updateSettings } from '../../store/settings/settings';
import { Card } from '../../ui/card';
import { HStack } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { WeightChart } from './weight-chart';

export function WeightSummary({ petId }: PetTabProps): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const today = useAppSelector(selectToday);
  const weights = useAppSelector((state) => selectRecordsNewestFirst(state, 'weights', petId));
  const [newestWeight, previousWeight] = weights;
  if (!newestWeight) return null;

  return (
    <Card style={styles.card}>
      <View>
        <HStack gap="sm" style={styles.header}>
          <Text variant="title">{formatter.formatWeight(newestWeight.valueKg)}</Text>
          <SegmentedControl
            label="Weight unit"
            options={WEIGHT_UNIT_OPTIONS}
            value={formatter.options.weightUnit}
            onChange={(weightUnit) => runCommand(updateSettings({ weightUnit }))}
          />
        </HStack>
        <Text variant="caption" color="textMuted">
          {previousWeight
            ? describeWeightChange(newestWeight, previousWeight, today, formatter)
            : 'Add another weight to see the change.'}
        </Text>
      </View>
      <WeightChart weights={weights} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
