import type { Pet, Photo } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAction } from '../../shared/actions/use-action';
import { useMediaExport } from '../../shared/media/use-media-export';
import { goBack } from '../../shared/navigation/routes';
import { useFormatter, useInstantFormatter } from '../../store/hooks';
import { deleteMedia } from '../../store/media/delete-media';
import { updateRow } from '../../store/tables/row-thunks';
import { IconButton } from '../../ui/button';
import { CircleUserRound, Pencil, Share, Trash } from '../../ui/icons';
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
  const { formatMessage } = useFormatter();
  const { runAction } = useAction();
  const showToast = useShowToast();
  const media = { table: 'photos', row: photo } as const;
  const dateText = useInstantFormatter().formatDate(photo.takenAt);
  const sharing = useMediaExport('shareFile', media, `${pet.name} ${dateText}`);
  const isProfilePhoto = pet.photoId === photo.id;

  function toggleProfilePhoto(): void {
    runAction(async ({ dispatch }) => {
      await dispatch(updateRow('pets', pet, { photoId: isProfilePhoto ? null : photo.id }));
      showToast({
        message: formatMessage(isProfilePhoto ? 'photos.profile.cleared' : 'photos.profile.set'),
      });
    });
  }

  function confirmDeletion(): void {
    runAction(async ({ dispatch }) => {
      const messageKey = isProfilePhoto ? 'photos.delete.profileMessage' : 'photos.delete.message';
      const isConfirmed = await requestConfirmation({
        title: formatMessage('photos.delete.title'),
        message: formatMessage(messageKey, { name: pet.name }),
        confirmLabel: formatMessage('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      // The pet keeps its `photoId`, so a restored photo is the profile photo again.
      await dispatch(deleteMedia(media));
      onDeleted();
    });
  }

  return (
    <BackHeader title={title} onBack={goBack}>
      <IconButton
        icon={CircleUserRound}
        label={formatMessage('photos.profile.use')}
        isChecked={isProfilePhoto}
        onPress={toggleProfilePhoto}
      />
      <IconButton
        icon={Share}
        label={formatMessage('photos.share')}
        onPress={sharing.startExport}
      />
      <IconButton
        icon={Pencil}
        label={formatMessage('photos.edit')}
        onPress={() => router.navigate(`/pets/${pet.id}/photos/${photo.id}/edit`)}
      />
      <IconButton
        icon={Trash}
        label={formatMessage('photos.delete.button')}
        onPress={() => void confirmDeletion()}
      />
    </BackHeader>
  );
}
