import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { useFormatter } from '../../store/hooks';
import type { NewPhoto, ProfilePhotoChoice } from '../../store/photos/add-photo';
import { Avatar, type AvatarName } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { VStack } from '../../ui/layout';
import { type FieldProps, useField } from '../forms/use-field';
import { PhotoImage } from './photo-image';
import { PhotoSourceButtons } from './photo-source-buttons';
import { ProfilePhoto, useProfilePhoto } from './profile-photo';
import { describeUnreadablePhotos } from './unreadable-message';

/** Passes the field's value through: the user cannot enter an invalid one. */
export const profilePhotoSchema = v.custom<ProfilePhotoChoice>(() => true);

interface ProfilePhotoFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values, ProfilePhotoChoice>,
  'control' | 'name'
> {
  /** For a new pet, the id that it will be saved with. */
  petId: string;
  /** Previewed while there is no photo. */
  avatarName: AvatarName;
}

/**
 * Previews, picks and removes a profile photo, and stores nothing. Start the field at `pet.photoId`
 * or `null`, give it `profilePhotoSchema`, and pass its changed value to `savePetWithPhoto`.
 */
export function ProfilePhotoField<Values extends FieldValues>({
  control,
  name,
  petId,
  avatarName,
}: ProfilePhotoFieldProps<Values>): ReactNode {
  const { formatMessage } = useFormatter();
  const { value, onChange } = useField<Values, ProfilePhotoChoice>(control, name);
  const [previousValue, setPreviousValue] = useState(value);
  const [unreadablePhoto, setUnreadablePhoto] = useState<NewPhoto | null>(null);
  const savedPhoto = useProfilePhoto(petId, typeof value === 'string' ? value : null);
  const newPhoto = typeof value === 'string' ? null : value;

  function changeValue(choice: ProfilePhotoChoice): void {
    setUnreadablePhoto(null);
    setPreviousValue(value);
    onChange(choice);
  }

  function rejectNewPhoto(): void {
    setUnreadablePhoto(newPhoto);
    onChange(previousValue);
  }

  return (
    <VStack gap="md">
      <VStack style={styles.preview}>
        <Avatar name={avatarName} size={112}>
          {savedPhoto && <ProfilePhoto key={savedPhoto.id} photo={savedPhoto} />}
          {newPhoto && <PhotoImage key={newPhoto.id} uri={newPhoto.uri} onError={rejectNewPhoto} />}
        </Avatar>
        {(savedPhoto ?? newPhoto) && (
          <Button
            variant="text"
            label={formatMessage('photos.profile.remove')}
            onPress={() => changeValue(null)}
          />
        )}
      </VStack>
      <PhotoSourceButtons
        allowsMultiple={false}
        permissionMessageKey="photos.picker.noCameraForProfile"
        onPick={([photo = null]) => changeValue(photo)}
      />
      {unreadablePhoto && (
        <Banner tone="error" message={formatMessage(describeUnreadablePhotos([unreadablePhoto]))} />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
