import type { NewPhoto } from '../../store/photos/add-photo';

/** Tells the user that the files of `photos` cannot be decoded. */
export function formatUnreadableMessage(photos: readonly NewPhoto[]): string {
  const fileName = photos[0]?.fileName;
  const singleSubject = fileName ? `“${fileName}”` : 'That file';
  const problem =
    photos.length === 1 ? `${singleSubject} isn’t a photo` : `${photos.length} files aren’t photos`;
  return `${problem} that this device can open. Choose a JPEG or PNG.`;
}
