import { normalizeLabel } from '@pet-records/domain/lookups/labels';
import { memoizeWeakly } from '@pet-records/domain/utilities/memoize';
import type { TrainingEntry } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { type FormControl, useField } from '../../shared/forms/use-field';
import { useAppSelector } from '../../store/hooks';
import { selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import { Chip, ChipRow } from '../../ui/chip';
import type { TrainingValues } from './training-form';

const MAX_TYPE_COUNT = 5;

const listRecentTypes = memoizeWeakly((entries: readonly TrainingEntry[]) => {
  const typesByKey = new Map<string, string>();
  for (const { type } of entries) {
    const key = normalizeLabel(type);
    if (!typesByKey.has(key)) typesByKey.set(key, type);
    if (typesByKey.size === MAX_TYPE_COUNT) break;
  }
  return [...typesByKey.values()];
});

/** Fills the type field with one that the pet has trained lately. */
export function RecentTypeChips({ control }: { control: FormControl<TrainingValues> }): ReactNode {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const { value, onChange } = useField<TrainingValues, string>(control, 'type');
  const types = useAppSelector((state) =>
    listRecentTypes(selectRecordsNewestFirst(state, 'trainingEntries', petId)),
  );
  if (types.length === 0) return null;
  return (
    <ChipRow role="radiogroup" aria-label="Recently trained">
      {types.map((type) => (
        <Chip
          key={type}
          role="radio"
          label={type}
          isSelected={normalizeLabel(type) === normalizeLabel(value)}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}
