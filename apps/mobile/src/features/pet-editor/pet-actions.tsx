import type { Pet } from '@pet-records/domain/tables/tables';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useRunCommand } from '../../shared/actions/use-run-command';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { deletePet } from '../../store/pets/delete-pet';
import { selectPetRecords } from '../../store/pets/pet-selectors';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/inputs/field-row';
import { useConfirm } from '../../ui/overlays/confirm';
import { useShowToast } from '../../ui/overlays/toast';
import { formatDeletionMessage } from './deletion-message';

interface PetActionsProps {
  pet: Pet;
  onArchivedChange: (isArchived: boolean) => void;
  onDeleted: () => void;
}

export function PetActions({ pet, onArchivedChange, onDeleted }: PetActionsProps): ReactNode {
  const requestConfirmation = useConfirm();
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const records = useAppSelector((state) => selectPetRecords(state, pet));

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Archive ${pet.name}?`,
      message:
        'For a pet who has passed away or found a new home. Every record and photo is kept, and reminders stop. You can visit them in the archive, or bring them back, whenever you like.',
      confirmLabel: 'Move to archive',
    });
    if (isConfirmed) onArchivedChange(true);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${pet.name}?`,
      message: formatDeletionMessage(records, formatter),
      confirmLabel: 'Delete permanently',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runCommand(deletePet(pet.id), () => {
      onDeleted();
      showToast({ message: `${pet.name} was deleted` });
    });
  }

  return (
    <FieldRow>
      {pet.archivedOn === null ? (
        <Button
          variant="tonal"
          icon={Archive}
          label="Archive"
          onPress={() => void confirmArchiving()}
        />
      ) : (
        <Button
          variant="tonal"
          icon={ArchiveRestore}
          label="Bring back"
          onPress={() => onArchivedChange(false)}
        />
      )}
      <Button
        variant="destructive"
        icon={Trash}
        label="Delete"
        onPress={() => void confirmDeletion()}
      />
    </FieldRow>
  );
}
