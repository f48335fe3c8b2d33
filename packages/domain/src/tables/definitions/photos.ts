import {
  idSchema,
  instantSchema,
  optionalLineSchema,
  optionalNotesSchema,
} from '../../schemas/fields';
import type { RecordTableDefinition } from '../table-definition';

export const photoFields = {
  petId: idSchema,
  remoteKey: optionalLineSchema,
  caption: optionalNotesSchema,
  takenAt: instantSchema,
};

export const photos: RecordTableDefinition<typeof photoFields> = {
  scope: 'pet',
  fields: photoFields,
  getMediaType: () => 'image/jpeg',
  getTime: (row) => row.takenAt,
  textFields: ['caption'],
  titleField: 'caption',
};
