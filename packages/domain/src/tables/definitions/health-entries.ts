import {
  costFields,
  createFlagSchema,
  idSchema,
  instantSchema,
  localDateTimeSchema,
  makeNullable,
  typeIdSchema,
} from '../../schemas/fields';
import {
  END_DATE_RULE,
  PRESCRIPTION_FIELD_NAMES,
  prescriptionFields,
  reminderOffsetSchema,
  supplyAmountSchema,
} from '../../schemas/schedule-fields';
import { PRESCRIPTION_COLUMNS } from '../column-definition';
import type { RecordTableDefinition } from '../table-definition';

export const healthEntryFields = {
  petId: idSchema,
  typeId: typeIdSchema,
  ...prescriptionFields,
  ...costFields,
  reminderOffsetMin: reminderOffsetSchema,
  hasFollowUp: createFlagSchema(true),
  /** Earlier occurrences are neither given nor missed. `null` reads as `createdAt`. */
  trackedFrom: makeNullable(localDateTimeSchema),
  /** The amount in stock at `supplyCountedAt`, in the `doseUnit` of the phase at that time. */
  supplyAmount: makeNullable(supplyAmountSchema),
  supplyCountedAt: makeNullable(instantSchema),
};

export const healthEntries: RecordTableDefinition<typeof healthEntryFields> = {
  scope: 'pet',
  fields: healthEntryFields,
  mergeGroups: [
    PRESCRIPTION_FIELD_NAMES.filter((name) => name !== 'details'),
    ['supplyAmount', 'supplyCountedAt'],
  ],
  fillDefaults(row) {
    row.recurrenceStart ??= row.start;
  },
  getTombstoneValues: () => ({ recurrenceStart: localDateTimeSchema.blankValue }),
  rule: END_DATE_RULE,
  getTime: (row) => row.start,
  textFields: ['details'],
  titleField: 'details',
  columns: {
    ...PRESCRIPTION_COLUMNS,
    id: { column: 'treatmentId' },
    typeId: { column: 'type', list: 'healthType' },
    start: { column: 'date', format: 'firstDose' },
    recurrenceStart: { format: 'recurrenceStart' },
    reminderOffsetMin: { format: 'minutes' },
    trackedFrom: { format: 'trackingStart' },
    supplyCountedAt: { format: 'exactInstant' },
  },
};
