import { toInstant } from '@pet-records/domain/calendar/time-zone';

import type { PickedImage } from '../../services/photo-picker';
import type { AppThunk } from '../create-store';
import { addMedia } from '../media/add-media';
import { createRecords, updateRow } from '../tables/row-thunks';

/** A picked image with the id of its future row, so that a retried save adds no second photo. */
export interface NewPhoto extends Omit<PickedImage, 'releaseCopy'> {
  id: string;
}

/** The id of a saved photo, a picked image, or `null` for the avatar. */
export type ProfilePhotoChoice = string | NewPhoto | null;

interface AddPhotoOptions {
  caption?: string | null;
  /** Runs once the file is stored. If it rejects, the photo is not added. */
  beforeRowWrite?: AppThunk<Promise<unknown>>;
}

/** Stores the file, then the row. A failure leaves neither. */
export function addPhoto(
  petId: string,
  { id, uri, takenAtMs }: NewPhoto,
  { caption = null, beforeRowWrite }: AddPhotoOptions = {},
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { clock } }) => {
    const nowMs = clock.getEpochMs();
    // A camera whose clock is wrong must not pin a photo to the top of the album.
    const isValidTakenAt = takenAtMs !== null && takenAtMs > 0 && takenAtMs < nowMs;
    const takenAt = toInstant(isValidTakenAt ? takenAtMs : nowMs);

    async function writeRow(): Promise<void> {
      if (beforeRowWrite) await dispatch(beforeRowWrite);
      await dispatch(createRecords('photos', [{ id, fields: { petId, caption, takenAt } }]));
    }
    await dispatch(addMedia(id, (mediaStorage) => mediaStorage.importImage(id, uri), writeRow));
  };
}

/**
 * Runs `savePet`, which creates or updates the pet and does not set `photoId`, and applies the
 * value of a `ProfilePhotoField`. Pass `undefined` as `choice` if the field is unchanged. A new
 * profile photo joins the album, and the previous one stays there.
 */
export function savePetWithPhoto(
  petId: string,
  choice: ProfilePhotoChoice | undefined,
  savePet: AppThunk<Promise<unknown>>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const isNewPhoto = typeof choice === 'object' && choice !== null;
    await dispatch(isNewPhoto ? addPhoto(petId, choice, { beforeRowWrite: savePet }) : savePet);
    if (choice === undefined) return;
    await dispatch(updateRow('pets', { id: petId }, { photoId: isNewPhoto ? choice.id : choice }));
  };
}
