import { MAX_BYTES_BY_MEDIA_TYPE } from '@pet-records/domain/api/media';
import { type CalendarDate, pickEarlier } from '@pet-records/domain/calendar/calendar-date';
import {
  detectMediaType,
  hasImageSignature,
  SIGNATURE_BYTE_COUNT,
} from '@pet-records/domain/media/file-signatures';
import { createMessage, type Message, UserFacingError } from '@pet-records/domain/messages/message';
import { getRecordDate } from '@pet-records/domain/records/record-summaries';
import { deriveId } from '@pet-records/domain/tables/derive-id';
import type { Attachment, RecordTableName } from '@pet-records/domain/tables/tables';

import type { PickedFile } from '../../services/file-exchange';
import { type MediaStorage, UnreadableImageError } from '../../services/media-storage';
import type { AppThunk } from '../create-store';
import { selectLocalTime } from '../household/household-time';
import type { RootState } from '../root-reducer';
import { selectFormatter } from '../settings/settings';
import { selectRow } from '../tables/row-selectors';
import { createRecords } from '../tables/row-thunks';
import { addMedia } from './add-media';

const MAX_PDF_BYTES = MAX_BYTES_BY_MEDIA_TYPE['application/pdf'];
export const MAX_PDF_MEGABYTES = MAX_PDF_BYTES / 1024 ** 2;

/** A picked file, with the media type in which it will be stored. */
type DocumentSource =
  { mediaType: 'image/jpeg'; uri: string } | { mediaType: 'application/pdf'; file: PickedFile };

/** A document that is not saved yet. A blank `title` is saved as the table's noun. */
export interface DocumentDraft {
  id: string;
  title: string;
  source: DocumentSource;
}

/** The pet, and optionally its record, that receives a document. */
export type DocumentTarget = Pick<Attachment, 'petId'> &
  Partial<Pick<Attachment, 'recordId' | 'date'>> & { recordTable?: RecordTableName };

/** Judges `file` by its content, not by its name. */
export async function parseDocumentSource(
  file: PickedFile,
): Promise<{ source: DocumentSource } | { rejection: Message }> {
  const { name, byteCount } = file;
  const signature = await file.readRange(0, SIGNATURE_BYTE_COUNT);
  if (hasImageSignature(signature)) return { source: { mediaType: 'image/jpeg', uri: file.uri } };
  const mediaType = detectMediaType(signature);
  if (mediaType !== 'application/pdf') {
    return { rejection: createMessage('documents.unsupportedFile', { name }) };
  }
  if (byteCount <= MAX_PDF_BYTES) return { source: { mediaType, file } };
  const maxMegabytes = MAX_PDF_MEGABYTES;
  return { rejection: createMessage('documents.oversizedFile', { name, maxMegabytes }) };
}

/** The date of the target's record if that is one past occasion, and otherwise today. */
function selectDefaultDate(
  state: RootState,
  { petId, recordTable, recordId }: DocumentTarget,
): CalendarDate {
  const { today, timeZone } = selectLocalTime(state);
  if (!recordTable || !recordId) return today;
  const record = selectRow(state, recordTable, { id: recordId, petId });
  if (!record || ('repeat' in record && record.repeat !== 'none')) return today;
  return pickEarlier(getRecordDate(recordTable, record, timeZone), today);
}

/** Stores a PDF unchanged, and an image as a photo is. A failure leaves neither file nor row. */
export function addDocument(draft: DocumentDraft, target: DocumentTarget): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { source } = draft;
    const { formatMessage } = selectFormatter(getState());
    const id = deriveId(draft.id, target.petId);
    const title = draft.title.trim() || formatMessage('tables.attachments.noun');
    const fields = {
      date: selectDefaultDate(getState(), target),
      ...target,
      title,
      mediaType: source.mediaType,
    };

    async function writeFile(mediaStorage: MediaStorage): Promise<void> {
      if (source.mediaType === 'application/pdf') {
        return mediaStorage.writeBytes(id, await source.file.readRange(0, source.file.byteCount));
      }
      await mediaStorage.importImage(id, source.uri).catch((cause: unknown) => {
        if (!(cause instanceof UnreadableImageError)) throw cause;
        const reason = createMessage('documents.unreadableImage', { name: title });
        throw new UserFacingError(reason, { cause });
      });
    }

    return dispatch(addMedia(id, writeFile, createRecords('attachments', [{ id, fields }])));
  };
}
