import type { CalendarDate } from '@pet-records/domain/calendar/calendar-date';
import { FREE_PET_LIMIT } from '@pet-records/domain/billing/entitlement';
import type { Pet } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EditorLayout } from '../../shared/forms/editor-layout';
import { type EditorForm, useEditorForm } from '../../shared/forms/use-editor-form';
import { SubmitError } from '../../shared/forms/use-validated-form';
import { useServices } from '../../services/services-context';
import { selectToday } from '../../store/household/household-time';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { savePetWithPhoto } from '../../store/photos/add-photo';
import { createPet, PetLimitError } from '../../store/pets/create-pets';
import { selectFilterGroup } from '../../store/pets/pet-list-selectors';
import { updateSettings } from '../../store/settings/settings';
import { updateRow } from '../../store/tables/row-thunks';
import { useShowToast } from '../../ui/overlays/toast';
import { PetActions } from './pet-actions';
import { createPetSchema, getPetValues, type PetProfile, type PetValues } from './pet-form';
import { PictureFields } from './picture-fields';
import { CareFields, ProfileFields } from './profile-fields';

function returnToPetList(): void {
  router.dismissTo('/');
}

/** Sync or a lapse can take the last slot while the editor is open. */
function translateLimitError(error: unknown): never {
  if (!(error instanceof PetLimitError)) throw error;
  throw new SubmitError(`Keeping more than ${FREE_PET_LIMIT} pets needs a subscription.`);
}

/** Without `pet`, adds one. */
export function PetEditor({ pet }: { pet?: Pet }): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const today = useAppSelector(selectToday);
  // Constant, so that a retried save updates the row of the first attempt.
  const [newPetId] = useState(useServices().generateId);
  const filterGroup = useAppSelector(selectFilterGroup);

  async function addPet({ photo, ...fields }: PetProfile): Promise<void> {
    const savePet = createPet({ id: newPetId, fields: { ...fields, photoId: null } });
    await dispatch(savePetWithPhoto(newPetId, photo, savePet)).catch(translateLimitError);
    // A filter must not hide the pet that was just added.
    if (filterGroup && filterGroup.id !== fields.groupId) {
      await dispatch(updateSettings({ groupFilterId: null }));
    }
  }

  const form: EditorForm<PetValues, PetProfile> = useEditorForm({
    schema: createPetSchema(pet, today),
    initialValues: getPetValues(pet, filterGroup?.isRemoved === false ? filterGroup.id : null),
    async onSave(fields, { photo, ...changedFields }) {
      if (!pet) return addPet(fields);
      const savePet = updateRow('pets', pet, changedFields);
      await dispatch(savePetWithPhoto(pet.id, photo, savePet));
      if (changedFields.archivedOn) {
        form.closeEditor(returnToPetList);
        showToast({ message: `${fields.name} is now in your archive` });
      }
    },
  });

  /** Goes through the form, so that what was typed before is saved too. */
  async function saveArchiveDate(archivedOn: CalendarDate | null): Promise<void> {
    if (await form.trigger()) form.setValue('archivedOn', archivedOn);
    form.submitForm();
  }

  return (
    <EditorLayout title={pet ? 'Edit pet' : 'New pet'} form={form}>
      <PictureFields control={form.control} petId={pet?.id ?? newPetId} />
      <ProfileFields control={form.control} />
      <CareFields control={form.control} isInitiallyExpanded={pet !== undefined} />
      {pet && (
        <PetActions
          pet={pet}
          onArchivedChange={(isArchived) => void saveArchiveDate(isArchived ? today : null)}
          onDeleted={() => form.closeEditor(returnToPetList)}
        />
      )}
    </EditorLayout>
  );
}
