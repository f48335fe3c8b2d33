import { createChoiceSchema, idSchema, localDateTimeSchema } from '../../schemas/fields';
import {
  END_DATE_RULE,
  PRESCRIPTION_FIELD_NAMES,
  prescriptionFields,
} from '../../schemas/schedule-fields';
import { PRESCRIPTION_COLUMNS } from '../column-definition';
import type { RecordTableDefinition } from '../table-definition';

/** A `step` is planned ahead. From a `pause` or `stop`, no phase has doses until a `resume`. */
export const PHASE_KINDS = ['change', 'step', 'pause', 'stop', 'resume'] as const;
export type PhaseKind = (typeof PHASE_KINDS)[number];

const schedulePhaseFields = {
  petId: idSchema,
  healthEntryId: idSchema,
  kind: createChoiceSchema(PHASE_KINDS),
  /** Ends the previous phase, exclusively. It does not bound this phase's doses. */
  effectiveFrom: localDateTimeSchema,
  /** No earlier occurrence of the schedule is a dose of this phase. */
  firstDose: localDateTimeSchema,
  ...prescriptionFields,
};

export const schedulePhases: RecordTableDefinition<typeof schedulePhaseFields> = {
  scope: 'pet',
  fields: schedulePhaseFields,
  mergeGroups: [['kind', 'effectiveFrom', 'firstDose', ...PRESCRIPTION_FIELD_NAMES]],
  rule: END_DATE_RULE,
  parent: { table: 'healthEntries', idField: 'healthEntryId' },
  getTime: (row) => row.effectiveFrom,
  textFields: ['details'],
  titleField: 'details',
  columns: {
    ...PRESCRIPTION_COLUMNS,
    healthEntryId: { column: 'treatment', format: 'parent' },
    kind: { column: 'change', choices: PHASE_KINDS },
    start: { column: 'scheduleStart' },
  },
};
