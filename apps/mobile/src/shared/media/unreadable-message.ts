import { createMessage, type Message } from '@pet-records/domain/messages/message';

import type { NewPhoto } from '../../store/photos/add-photo';

/** Tells the user that the files of `photos` cannot be decoded. */
export function describeUnreadablePhotos(photos: readonly NewPhoto[]): Message {
  const name = photos.length === 1 && photos[0]?.fileName;
  return name
    ? createMessage('photos.unreadableNamed', { name })
    : createMessage('photos.unreadable', { count: photos.length });
}
