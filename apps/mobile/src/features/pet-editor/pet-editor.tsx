import type { Pet } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useServices } from '../../services/services-context';
import { EditorLayout } from '../../shared/forms/editor-layout';
import { EditorTextConflicts } from '../../shared/forms/editor-text-conflicts';
import { useEditorForm } from '../../shared/forms/use-editor-form';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { createPet, PET_LIMIT_MESSAGE } from '../../store/pets/create-pets';
import { revealPet } from '../../store/pets/group-filter';
import { selectFilterGroup } from '../../store/pets/pet-list-selectors';
import { selectAvailablePetSlots } from '../../store/pets/pet-selectors';
import { savePetWithPhoto } from '../../store/photos/add-photo';
import { updateRow } from '../../store/tables/row-thunks';
import { PetActions } from './pet-actions';
import { createPetSchema, getPetValues, type PetProfile } from './pet-form';
import { PictureFields } from './picture-fields';
import { CareFields, ProfileFields } from './profile-fields';

/** Without `pet`, adds one. */
export function PetEditor({ pet }: { pet?: Pet }): ReactNode {
  const dispatch = useAppDispatch();
  const { formatMessage } = useFormatter();
  const today = useAppSelector(selectToday);
  // Constant, so that a retried save updates the row of the first attempt.
  const [newPetId] = useState(useServices().generateId);
  const filterGroup = useAppSelector(selectFilterGroup);
  const canAddPet = useAppSelector((state) => selectAvailablePetSlots(state) > 0);

  async function addPet({ photo, ...fields }: PetProfile): Promise<void> {
    const savePet = createPet({ id: newPetId, fields: { ...fields, photoId: null } });
    await dispatch(savePetWithPhoto(newPetId, photo, savePet));
    await dispatch(revealPet(newPetId));
  }

  const form = useEditorForm({
    schema: createPetSchema(pet, today),
    initialValues: getPetValues(pet, filterGroup?.isRemoved === false ? filterGroup.id : null),
    onSave: (fields, { photo, ...changedFields }) =>
      pet
        ? dispatch(savePetWithPhoto(pet.id, photo, updateRow('pets', pet, changedFields, pet)))
        : addPet(fields),
  });

  // Sync or a lapse can take the last slot while the editor is open. Subscriptions opens above the
  // editor, which keeps its input, and the error goes once there is a slot.
  const hasLimitError = form.submitError === formatMessage(PET_LIMIT_MESSAGE);
  const subscribeAction = {
    label: formatMessage('pets.editor.seePlans'),
    onPress: () => router.push('/subscriptions'),
  };
  return (
    <EditorLayout
      title={formatMessage(pet ? 'pets.editor.editTitle' : 'pets.editor.newTitle')}
      form={hasLimitError && canAddPet ? { ...form, submitError: null } : form}
      errorAction={hasLimitError ? subscribeAction : undefined}
    >
      {pet && <EditorTextConflicts form={form} table="pets" row={pet} />}
      <PictureFields control={form.control} petId={pet?.id ?? newPetId} />
      <ProfileFields control={form.control} />
      <CareFields control={form.control} isInitiallyExpanded={pet !== undefined} />
      {pet && <PetActions pet={pet} form={form} />}
    </EditorLayout>
  );
}
