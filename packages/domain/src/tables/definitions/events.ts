import {
  calendarDateSchema,
  costFields,
  idSchema,
  optionalNotesSchema,
  typeIdSchema,
} from '../../schemas/fields';
import type { RecordTableDefinition } from '../table-definition';

export const eventFields = {
  petId: idSchema,
  date: calendarDateSchema,
  typeId: typeIdSchema,
  details: optionalNotesSchema,
  ...costFields,
};

export const events: RecordTableDefinition<typeof eventFields> = {
  scope: 'pet',
  fields: eventFields,
  getTime: (row) => row.date,
  textFields: ['details'],
  titleField: 'details',
  columns: { typeId: { column: 'type', list: 'eventType' } },
};
