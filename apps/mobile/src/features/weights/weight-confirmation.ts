import type { Formatter } from '@pet-records/domain/formatting/formatter';
import type { PetRecords } from '@pet-records/domain/tables/tables';
import { findContradictedWeight } from '@pet-records/domain/weights/weight-checks';

import type { NewWeight } from '../../store/pets/add-weights';
import type { Confirmation } from '../../ui/overlays/confirm';

export type TypedWeight = Omit<NewWeight, 'id' | 'petId'>;

/** Names each of `newWeights` that is far from its pet's last. `null` if none is. */
export function getWeightConfirmation(
  newWeights: readonly (TypedWeight & { records: Pick<PetRecords, 'pet' | 'weights'> })[],
  { formatDate, formatMessage, formatWeight }: Formatter,
): Confirmation | null {
  const warnings = newWeights.flatMap(({ records: { pet, weights }, ...weight }) => {
    const lastWeight = findContradictedWeight(weights, weight);
    if (!lastWeight) return [];
    const direction = weight.valueKg > lastWeight.valueKg ? 'higher' : 'lower';
    return formatMessage(`weights.unlikely.${direction}`, {
      name: pet.name,
      weight: formatWeight(weight.valueKg, weight.unit),
      lastWeight: formatWeight(lastWeight.valueKg, pet.weightUnit),
      date: formatDate(lastWeight.date),
    });
  });
  if (warnings.length === 0) return null;
  return {
    title: formatMessage('weights.unlikely.title'),
    message: warnings.join('\n\n'),
    confirmLabel: formatMessage('weights.unlikely.confirm'),
    cancelLabel: formatMessage('editor.discard.cancel'),
  };
}
