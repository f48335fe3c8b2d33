import { MAX_BYTES_BY_MEDIA_TYPE } from '@pet-records/domain/api/media';
import {
  detectMediaType,
  hasImageSignature,
  SIGNATURE_BYTE_COUNT,
} from '@pet-records/domain/media/file-signatures';
import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import type { Attachment } from '@pet-records/domain/tables/tables';

import type { PickedFile } from '../../services/file-exchange';
import { type MediaStorage, UnreadableImageError } from '../../services/media-storage';
import type { AppThunk } from '../create-store';
import { createRecords } from '../tables/row-thunks';
import { addMedia } from './add-media';

/** A picked file, with the media type in which it will be stored. */
export type DocumentSource =
  { mediaType: 'image/jpeg'; uri: string } | { mediaType: 'application/pdf'; file: PickedFile };

type DocumentFields = Pick<Attachment, 'petId' | 'title' | 'date'> &
  Partial<Pick<Attachment, 'recordTable' | 'recordId'>>;

/** Judges `file` by its content. Rejects with a `UserFacingError` if it cannot be a document. */
export async function parseDocumentSource(file: PickedFile): Promise<DocumentSource> {
  const { name, byteCount } = file;
  const signature = await file.readRange(0, SIGNATURE_BYTE_COUNT);
  if (hasImageSignature(signature)) return { mediaType: 'image/jpeg', uri: file.uri };
  const mediaType = detectMediaType(signature);
  if (mediaType !== 'application/pdf') {
    throw new UserFacingError(createMessage('documents.unsupportedFile', { name }));
  }
  const maxByteCount = MAX_BYTES_BY_MEDIA_TYPE[mediaType];
  if (byteCount > maxByteCount) {
    const maxMegabytes = maxByteCount / 1024 ** 2;
    throw new UserFacingError(createMessage('documents.oversizedFile', { name, maxMegabytes }));
  }
  return { mediaType, file };
}

/** Stores a PDF unchanged, and an image as a photo is. A failure leaves neither file nor row. */
export function addDocument(
  id: string,
  source: DocumentSource,
  fields: DocumentFields,
): AppThunk<Promise<void>> {
  async function writeFile(mediaStorage: MediaStorage): Promise<void> {
    if (source.mediaType === 'application/pdf') {
      return mediaStorage.writeBytes(id, await source.file.readRange(0, source.file.byteCount));
    }
    await mediaStorage.importImage(id, source.uri).catch((cause: unknown) => {
      if (!(cause instanceof UnreadableImageError)) throw cause;
      const reason = createMessage('documents.unreadableImage', { name: fields.title });
      throw new UserFacingError(reason, { cause });
    });
  }

  const record = { id, fields: { ...fields, mediaType: source.mediaType } };
  return addMedia(id, writeFile, createRecords('attachments', [record]));
}
