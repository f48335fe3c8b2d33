import {
  createChoiceSchema,
  createRequiredLineSchema,
  sortIndexSchema,
} from '../../schemas/fields';
import type { TableDefinition } from '../table-definition';

export const LOOKUP_KINDS = [
  'species',
  'eventType',
  'apptType',
  'healthType',
  'observationType',
  'group',
] as const;
export type LookupKind = (typeof LOOKUP_KINDS)[number];

export const lookupItemFields = {
  kind: createChoiceSchema(LOOKUP_KINDS),
  label: createRequiredLineSchema('validation.nameRequired'),
  sortIndex: sortIndexSchema,
};

export const lookupItems: TableDefinition<typeof lookupItemFields> = {
  scope: 'household',
  fields: lookupItemFields,
  // Records still show the label of a removed item.
  getTombstoneValues: ({ kind, label, sortIndex }) => ({ kind, label, sortIndex }),
  textFields: [],
  titleField: 'label',
  columns: { id: { column: 'itemId' }, kind: { column: 'list', format: 'listKind' } },
};
