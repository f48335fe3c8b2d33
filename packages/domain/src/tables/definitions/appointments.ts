import {
  costFields,
  idSchema,
  localDateTimeSchema,
  optionalLineSchema,
  optionalNotesSchema,
  typeIdSchema,
} from '../../schemas/fields';
import { minuteCountSchema, reminderOffsetSchema } from '../../schemas/schedule-fields';
import type { RecordTableDefinition } from '../table-definition';

export const DEFAULT_DURATION_MIN = 30;

export const appointmentFields = {
  petId: idSchema,
  start: localDateTimeSchema,
  typeId: typeIdSchema,
  details: optionalNotesSchema,
  ...costFields,
  reminderOffsetMin: reminderOffsetSchema,
  durationMin: minuteCountSchema,
  location: optionalLineSchema,
};

export const appointments: RecordTableDefinition<typeof appointmentFields> = {
  scope: 'pet',
  fields: appointmentFields,
  getTime: (row) => row.start,
  textFields: ['details', 'location'],
  titleField: 'details',
  columns: {
    start: { column: 'date', format: 'dateAndTime' },
    typeId: { column: 'type', list: 'apptType' },
    reminderOffsetMin: { format: 'minutes' },
    durationMin: { format: 'minutesOrEndTime' },
  },
};
