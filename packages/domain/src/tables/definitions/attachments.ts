import { MEDIA_TYPES } from '../../media/media-types';
import {
  calendarDateSchema,
  createChoiceSchema,
  createRequiredLineSchema,
  idSchema,
  makeNullable,
  optionalLineSchema,
} from '../../schemas/fields';
import type { RecordTableDefinition } from '../table-definition';

export const attachmentFields = {
  petId: idSchema,
  /** The record of the same pet that the file belongs to, if any. */
  recordTable: optionalLineSchema,
  recordId: makeNullable(idSchema),
  title: createRequiredLineSchema('validation.titleRequired'),
  date: calendarDateSchema,
  mediaType: createChoiceSchema(MEDIA_TYPES),
  remoteKey: optionalLineSchema,
};

export const attachments: RecordTableDefinition<typeof attachmentFields> = {
  scope: 'pet',
  fields: attachmentFields,
  mergeGroups: [['recordTable', 'recordId']],
  getMediaType: (row) => row.mediaType,
  getTime: (row) => row.date,
  textFields: ['title'],
  titleField: 'title',
  columns: { recordTable: null, recordId: null, title: { column: 'document' }, mediaType: null },
};
