import type { Pet, Photo } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { getRecordPath, goBack } from '../../shared/navigation/routes';
import { useRunCommand } from '../../shared/actions/use-run-command';
import { deletePhoto } from '../../store/photos/delete-photo';
import { updateRow } from '../../store/tables/row-thunks';
import { IconButton } from '../../ui/button';
import { useConfirm } from '../../ui/overlays/confirm';
import { useShowToast } from '../../ui/overlays/toast';
import { BackHeader } from '../../ui/screen';

interface ViewerHeaderProps {
  title: string;
  pet: Pet;
  photo: Photo;
  onDeleted: () => void;
}

export function ViewerHeader({ title, pet, photo, onDeleted }: ViewerHeaderProps): ReactNode {
  const requestConfirmation = useConfirm();
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const isProfilePhoto = pet.photoId === photo.id;

  function toggleProfilePhoto(): void {
    runCommand(updateRow('pets', pet, { photoId: isProfilePhoto ? null : photo.id }), () =>
      showToast({
        message: isProfilePhoto ? 'No longer the profile photo' : 'Set as profile photo',
      }),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: `The photo and its caption will be removed from ${pet.name}’s ${isProfilePhoto ? 'album and profile' : 'album'}. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) runCommand(deletePhoto(photo), onDeleted);
  }

  return (
    <BackHeader title={title} onBack={goBack}>
      <IconButton
        icon={CircleUserRound}
        label="Use as profile photo"
        isChecked={isProfilePhoto}
        onPress={toggleProfilePhoto}
      />
      <IconButton
        icon={Pencil}
        label="Edit photo"
        onPress={() => router.navigate(`${getRecordPath('photos', photo)}/edit`)}
      />
      <IconButton icon={Trash} label="Delete photo" onPress={() => void confirmDeletion()} />
    </BackHeader>
  );
}
