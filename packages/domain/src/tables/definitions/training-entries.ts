import {
  calendarDateSchema,
  costFields,
  createIntegerSchema,
  createRequiredLineSchema,
  decimalSchema,
  idSchema,
  makeNullable,
  optionalNotesSchema,
} from '../../schemas/fields';
import type { RecordTableDefinition } from '../table-definition';

export const trainingEntryFields = {
  petId: idSchema,
  date: calendarDateSchema,
  type: createRequiredLineSchema('validation.trainingTypeRequired'),
  rating: makeNullable(createIntegerSchema(1, 5)),
  score: makeNullable(decimalSchema),
  comments: optionalNotesSchema,
  ...costFields,
};

export const trainingEntries: RecordTableDefinition<typeof trainingEntryFields> = {
  scope: 'pet',
  fields: trainingEntryFields,
  getTime: (row) => row.date,
  textFields: ['type', 'comments'],
  titleField: 'type',
  columns: { rating: { format: 'rating' }, score: { format: 'score' } },
};
