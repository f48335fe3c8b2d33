import { chooseDisplayUnit } from '@pet-records/domain/numbers/mass-units';
import { describeWeightChange } from '@pet-records/domain/weights/weight-change';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../shared/actions/use-action';
import { MASS_UNIT_OPTIONS } from '../../shared/forms/unit-options';
import type { PetTabProps } from '../../shared/records/pet-tab';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { selectPet, selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import { updateRow } from '../../store/tables/row-thunks';
import { Card } from '../../ui/card';
import { HStack, layoutStyles } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { WeightChart } from './weight-chart';

export function WeightSummary({ petId }: PetTabProps): ReactNode {
  const formatter = useFormatter();
  const { formatMessage, formatWeight, options } = formatter;
  const { runAction } = useAction();
  const today = useAppSelector(selectToday);
  const weights = useAppSelector((state) => selectRecordsNewestFirst(state, 'weights', petId));
  const petUnit = useAppSelector((state) => selectPet(state, petId)?.weightUnit);
  const [newestWeight, previousWeight] = weights;
  if (!newestWeight) return null;

  return (
    <Card style={styles.card}>
      <HStack gap="sm" style={styles.header}>
        <View style={layoutStyles.shrink}>
          <Text variant="title">{formatWeight(newestWeight.valueKg, petUnit)}</Text>
          <Text variant="caption" color="textMuted">
            {previousWeight
              ? describeWeightChange(newestWeight, previousWeight, today, formatter, petUnit)
              : formatMessage('weights.addAnother')}
          </Text>
        </View>

        <SegmentedControl
          label={formatMessage('settings.weightUnit.title')}
          options={MASS_UNIT_OPTIONS}
          value={petUnit ?? chooseDisplayUnit(newestWeight.valueKg, options.weightUnit)}
          onChange={(weightUnit) =>
            runAction(({ dispatch }) => dispatch(updateRow('pets', { id: petId }, { weightUnit })))
          }
        />
      </HStack>
      <WeightChart weights={weights} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
