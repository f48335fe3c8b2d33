import type { PetRecords } from '@pet-records/domain/tables/tables';
import { findNewestWeight } from '@pet-records/domain/weights/weight-checks';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../shared/forms/text-fields';
import type { FormControl } from '../../shared/forms/use-field';
import { PetAvatar } from '../../shared/pets/pet-avatar';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { layoutStyles } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import type { GroupWeightValues } from './group-weights-form';

interface GroupWeightRowProps {
  control: FormControl<GroupWeightValues>;
  records: PetRecords;
  index: number;
  /** Absent in the last row. */
  onNext?: () => void;
}

export function GroupWeightRow({
  control,
  records,
  index,
  onNext,
}: GroupWeightRowProps): ReactNode {
  const { formatMessage, formatShortDate, formatWeight } = useFormatter();
  const today = useAppSelector(selectToday);
  const unit = useWatch({ control, name: `rows.${index}.unit` });
  const lastWeight = findNewestWeight(records.weights);
  const hint =
    lastWeight &&
    formatMessage('weights.last', {
      weight: formatWeight(lastWeight.valueKg, unit),
      date: formatShortDate(lastWeight.date, today),
    });
  return (
    <View style={styles.row}>
      <View style={styles.avatar}>
        <PetAvatar pet={records.pet} size={48} />
      </View>
      <View style={layoutStyles.fill}>
        <TextField
          control={control}
          name={`rows.${index}.amount`}
          label={records.pet.name}
          hint={hint}
          suffix={unit}
          inputMode="decimal"
          enterKeyHint={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onNext}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  // Level with the input, below its label.
  avatar: { paddingTop: SPACING.xl },
});
