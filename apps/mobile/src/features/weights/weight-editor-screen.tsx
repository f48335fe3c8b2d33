import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SegmentedField } from '../../shared/forms/choice-fields';
import { DateField } from '../../shared/forms/date-time-fields';
import { TextField } from '../../shared/forms/text-fields';
import { MASS_UNIT_OPTIONS } from '../../shared/forms/unit-options';
import type { FormControl } from '../../shared/forms/use-field';
import { getGroupWeightsPath } from '../../shared/navigation/routes';
import { RecordEditor } from '../../shared/records/record-editor';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPetGroups } from '../../store/pets/pet-list-selectors';
import { Button } from '../../ui/button';
import { Layers } from '../../ui/icons';
import { weightForm, type WeightValues } from './weight-form';

/** Renders nothing unless the pet shares its group with another. */
function WeighGroupButton({ petId }: { petId: string }): ReactNode {
  const { formatMessage } = useFormatter();
  const groups = useAppSelector(selectPetGroups);
  const group = groups.find(({ pets }) => pets.length > 1 && pets.some(({ id }) => id === petId));
  if (!group) return null;
  return (
    <Button
      variant="text"
      icon={Layers}
      label={formatMessage('weights.group.open', { group: group.label })}
      onPress={() => router.replace(getGroupWeightsPath(group.id))}
    />
  );
}

interface WeightFieldsProps {
  control: FormControl<WeightValues>;
  isNew: boolean;
  onSubmit: () => void;
}

function WeightFields({ control, isNew, onSubmit }: WeightFieldsProps): ReactNode {
  const { formatMessage } = useFormatter();
  const unit = useWatch({ control, name: 'unit' });
  return (
    <>
      <TextField
        control={control}
        name="amount"
        label={formatMessage('tables.weights.noun')}
        suffix={unit}
        inputMode="decimal"
        autoFocus={isNew}
        onSubmitEditing={onSubmit}
      />
      <SegmentedField
        control={control}
        name="unit"
        label={formatMessage('weights.unit')}
        options={MASS_UNIT_OPTIONS}
      />
      <DateField control={control} name="date" label={formatMessage('common.date')} />
    </>
  );
}

export function WeightEditorScreen(): ReactNode {
  return (
    <RecordEditor recordForm={weightForm}>
      {({ control, submitForm }, savedRecord, { pet }) => (
        <>
          <WeightFields control={control} isNew={!savedRecord} onSubmit={submitForm} />
          {!savedRecord && <WeighGroupButton petId={pet.id} />}
        </>
      )}
    </RecordEditor>
  );
}
