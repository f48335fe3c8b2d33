import {
  createIntegerSchema,
  decimalSchema,
  idSchema,
  localDateTimeSchema,
  makeNullable,
  optionalLineSchema,
  optionalNotesSchema,
  typeIdSchema,
} from '../../schemas/fields';
import type { RecordTableDefinition } from '../table-definition';

const SECONDS_PER_WEEK = 7 * 24 * 60 * 60;

export const observationFields = {
  petId: idSchema,
  typeId: typeIdSchema,
  start: localDateTimeSchema,
  value: makeNullable(decimalSchema),
  unit: optionalLineSchema,
  durationSec: makeNullable(createIntegerSchema(0, SECONDS_PER_WEEK)),
  notes: optionalNotesSchema,
};

export const observations: RecordTableDefinition<typeof observationFields> = {
  scope: 'pet',
  fields: observationFields,
  mergeGroups: [['value', 'unit']],
  getTime: (row) => row.start,
  formatValue: ({ value, unit }, { formatNumber }) =>
    value === null ? null : `${formatNumber(value)} ${unit ?? ''}`.trim(),
  textFields: ['notes'],
  columns: {
    typeId: { column: 'type', list: 'observationType' },
    start: { column: 'date', format: 'dateAndTime' },
    value: { format: 'reading' },
    unit: { format: 'readingUnit' },
    durationSec: { format: 'seconds' },
  },
};
