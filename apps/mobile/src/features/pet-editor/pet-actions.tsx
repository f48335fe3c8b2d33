import type { Pet } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAction } from '../../shared/actions/use-action';
import type { EditorForm } from '../../shared/forms/use-editor-form';
import { useUnarchivePet } from '../../shared/pets/use-unarchive-pet';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { deletePet } from '../../store/pets/delete-pet';
import { selectPet, selectPetRecords } from '../../store/pets/pet-selectors';
import { archivePet } from '../../store/treatments/archive-pet';
import { Button } from '../../ui/button';
import { Archive, ArchiveRestore, Trash } from '../../ui/icons';
import { FieldRow } from '../../ui/inputs/field-row';
import { useConfirm } from '../../ui/overlays/confirm';
import { useShowToast } from '../../ui/overlays/toast';
import { formatDeletionMessage } from './deletion-message';
import type { PetProfile, PetValues } from './pet-form';

interface PetActionsProps {
  /** As it was when the editor opened. */
  pet: Pet;
  form: EditorForm<PetValues, PetProfile>;
}

function returnToPetList(): void {
  router.dismissTo('/');
}

export function PetActions({ pet, form }: PetActionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { runAction } = useAction();
  const showToast = useShowToast();
  const unarchivePet = useUnarchivePet();
  const records = useAppSelector((state) =>
    selectPetRecords(state, selectPet(state, pet.id) ?? pet),
  );

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: formatMessage('pets.archive.confirmTitle', { name: pet.name }),
      message: formatMessage('pets.archive.confirmMessage'),
      confirmLabel: formatMessage('pets.archive.confirm'),
    });
    if (!isConfirmed) return;
    // The editor closes, so what was typed in it is saved first.
    await form.handleSubmit(async (fields) => {
      await form.saveFields(fields);
      await dispatch(archivePet(pet.id));
      form.closeEditor(returnToPetList);
      showToast({ message: formatMessage('pets.archive.done', { name: fields.name }) });
    })();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: formatMessage('pets.delete.title', { name: pet.name }),
      message: formatDeletionMessage(records, formatter),
      confirmLabel: formatMessage('pets.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The Pet List shows the progress of a long deletion.
    form.closeEditor(returnToPetList);
    await dispatch(deletePet(pet.id));
    showToast({ message: formatMessage('pets.delete.done', { name: pet.name }) });
  }

  return (
    <FieldRow>
      {records.pet.archivedOn === null ? (
        <Button
          variant="tonal"
          icon={Archive}
          label={formatMessage('pets.archive.action')}
          onPress={() => runAction(confirmArchiving)}
        />
      ) : (
        <Button
          variant="tonal"
          icon={ArchiveRestore}
          label={formatMessage('pets.unarchive.action')}
          onPress={() => unarchivePet(pet.id)}
        />
      )}
      <Button
        variant="destructive"
        icon={Trash}
        label={formatMessage('common.delete')}
        onPress={() => runAction(confirmDeletion)}
      />
    </FieldRow>
  );
}
