import type { Photo } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectRow } from '../../store/tables/row-selectors';
import { PhotoImage } from './photo-image';
import { useImageFile } from './use-image-file';

/** `undefined` if `photoId` is unset, or its row is deleted or has not arrived. */
export function useProfilePhoto(petId: string, photoId: string | null): Photo | undefined {
  return useAppSelector((state) =>
    photoId === null ? undefined : selectRow(state, 'photos', { id: photoId, petId }),
  );
}

/** Covers an `Avatar` once the file is available. Must be keyed by the photo's id. */
export function ProfilePhoto({ photo }: { photo: Photo }): ReactNode {
  const { uri } = useImageFile(photo, 'thumbnail');
  return uri !== undefined && <PhotoImage uri={uri} />;
}
