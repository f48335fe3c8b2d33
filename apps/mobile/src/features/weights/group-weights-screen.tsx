import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import type { MassUnit } from '@pet-records/domain/numbers/mass-units';
import { deriveId } from '@pet-records/domain/tables/derive-id';
import type { PetRecords } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useServices } from '../../services/services-context';
import { DateField } from '../../shared/forms/date-time-fields';
import { EditorLayout } from '../../shared/forms/editor-layout';
import { MASS_UNIT_OPTIONS } from '../../shared/forms/unit-options';
import { useEditorForm } from '../../shared/forms/use-editor-form';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { useAppDispatch, useAppSelector, useAppStore, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { addWeights } from '../../store/pets/add-weights';
import { selectPetGroups } from '../../store/pets/pet-list-selectors';
import { selectPetRecords } from '../../store/pets/pet-selectors';
import { FieldFrame } from '../../ui/inputs/field-frame';
import { useShowToast } from '../../ui/overlays/toast';
import { SegmentedControl } from '../../ui/segmented-control';
import { GroupWeightRow } from './group-weight-row';
import { createGroupWeightsSchema, listInitialUnits, needsUnit } from './group-weights-form';
import { getWeightConfirmation } from './weight-confirmation';

function GroupWeightsEditor({ label, pets }: { label: string; pets: PetRecords[] }): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const formatter = useFormatter();
  const { formatMessage, options } = formatter;
  const today = useAppSelector(selectToday);
  // New ids derive from this one, so that a retried save updates the rows of the first attempt.
  const [draftId] = useState(useServices().generateId);
  const [initialUnits] = useState(() => listInitialUnits(pets, options.weightUnit));
  const form = useEditorForm({
    schema: createGroupWeightsSchema(pets, today, options.locale),
    initialValues: { date: today, rows: initialUnits.map((unit) => ({ amount: '', unit })) },
    getConfirmation: ({ weights }) => getWeightConfirmation(weights, formatter),
    async onSave({ weights }) {
      if (weights.length === 0) throw new UserFacingError(createMessage('weights.group.noWeights'));
      const newWeights = weights.map(({ records: { pet }, ...weight }) => ({
        ...weight,
        id: deriveId(draftId, pet.id),
        petId: pet.id,
      }));
      await dispatch(addWeights(newWeights));
      showToast({ message: formatMessage('editor.savedForPets', { count: weights.length }) });
    },
  });

  const firstUnitlessIndex = pets.findIndex(needsUnit);
  const firstUnit = useWatch({ control: form.control, name: `rows.${firstUnitlessIndex}.unit` });
  const unitLabel = formatMessage(
    pets.every(needsUnit) ? 'weights.unit' : 'weights.group.firstUnit',
  );

  function setFirstUnit(unit: MassUnit): void {
    pets.forEach((records, index) => {
      if (needsUnit(records)) form.setValue(`rows.${index}.unit`, unit, { shouldValidate: true });
    });
  }

  return (
    <EditorLayout title={formatMessage('tables.weights.title')} subtitle={label} form={form}>
      <DateField control={form.control} name="date" label={formatMessage('common.date')} />
      {firstUnitlessIndex >= 0 && (
        <FieldFrame label={unitLabel}>
          <SegmentedControl
            label={unitLabel}
            options={MASS_UNIT_OPTIONS}
            value={firstUnit}
            onChange={setFirstUnit}
          />
        </FieldFrame>
      )}
      {pets.map((records, index) => (
        <GroupWeightRow
          key={records.pet.id}
          control={form.control}
          records={records}
          index={index}
          onNext={pets[index + 1] && (() => form.setFocus(`rows.${index + 1}.amount`))}
        />
      ))}
    </EditorLayout>
  );
}

/** Weighs each pet of the route's group on one form. */
export function GroupWeightsScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  // Read once, so that a change which sync delivers cannot move an input to another pet.
  const [state] = useState(useAppStore().getState());
  const group = selectPetGroups(state).find(({ itemIds }) => itemIds.includes(groupId));
  if (!group?.pets.length) return <NotFoundScreen />;
  const pets = group.pets.map((pet) => selectPetRecords(state, pet));
  return <GroupWeightsEditor key={groupId} label={group.label} pets={pets} />;
}
