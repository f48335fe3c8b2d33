import type { LocalDateTime } from '../../calendar/calendar-date';
import { encodeMessage } from '../../messages/message';
import {
  costFields,
  createChoiceSchema,
  idSchema,
  instantSchema,
  localDateTimeSchema,
  makeNullable,
  optionalLineSchema,
  optionalNotesSchema,
} from '../../schemas/fields';
import { doseAmountSchema } from '../../schemas/schedule-fields';
import type { InferRow, RecordTableDefinition } from '../table-definition';

const LOG_STATUSES = ['done', 'skipped'] as const;

export const healthLogFields = {
  petId: idSchema,
  healthEntryId: idSchema,
  /** `null` for an as-needed or extra dose. */
  occurrenceStart: makeNullable(localDateTimeSchema),
  status: createChoiceSchema(LOG_STATUSES),
  /** `null` if the dose was skipped, or its time was not recorded. */
  completedLocalDateTime: makeNullable(localDateTimeSchema),
  /** The instant of `completedLocalDateTime`, if it is known. */
  completedAt: makeNullable(instantSchema),
  amount: makeNullable(doseAmountSchema),
  doseUnit: optionalLineSchema,
  caregiverName: optionalLineSchema,
  notes: optionalNotesSchema,
  ...costFields,
};

type LogTimes = Pick<
  InferRow<typeof healthLogFields>,
  'occurrenceStart' | 'completedLocalDateTime'
>;

/** The time at which the dose was given, or else the time at which it was due. */
export function getLogDateTime(log: LogTimes): LocalDateTime {
  // The table's rule requires one of the two.
  return log.completedLocalDateTime ?? log.occurrenceStart ?? '';
}

export const healthLogs: RecordTableDefinition<typeof healthLogFields> = {
  scope: 'pet',
  fields: healthLogFields,
  mergeGroups: [
    ['occurrenceStart', 'status', 'completedLocalDateTime', 'completedAt'],
    ['amount', 'doseUnit'],
  ],
  fillDefaults(row) {
    // A version 1 app corrects the local time alone, after which the instant is another time's.
    const { completedLocalDateTime = '', completedAt = '' } = row.fieldUpdatedAt ?? {};
    if (completedLocalDateTime > completedAt) row.completedAt = null;
  },
  rule: {
    isSatisfied: (row) => getLogDateTime(row) !== '',
    message: encodeMessage('validation.doseTimeRequired'),
  },
  getTombstoneValues: () => ({ occurrenceStart: localDateTimeSchema.blankValue }),
  parent: { table: 'healthEntries', idField: 'healthEntryId' },
  getTime: getLogDateTime,
  getIdentifyingTime: (row) => row.occurrenceStart ?? getLogDateTime(row),
  textFields: ['notes'],
  columns: {
    healthEntryId: { column: 'treatment', format: 'parent' },
    occurrenceStart: { column: 'dueDate', format: 'dueDateAndTime' },
    status: { choices: LOG_STATUSES },
    completedLocalDateTime: { column: 'givenAt', isPast: true },
    completedAt: { column: 'exactTime', format: 'doseInstant' },
    amount: { column: 'dose', format: 'doseAmount' },
    doseUnit: { format: 'doseUnit' },
  },
};
