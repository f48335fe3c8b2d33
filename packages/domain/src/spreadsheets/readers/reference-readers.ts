import * as v from 'valibot';

import {
  type DefaultItemName,
  findDefaultItemName,
  getDefaultItemId,
} from '../../lookups/default-items';
import { createMessage } from '../../messages/message';
import { idSchema, lineSchema, optionalLineSchema } from '../../schemas/fields';
import type { ColumnName } from '../../tables/column-definition';
import { LOOKUP_KINDS, type LookupKind } from '../../tables/definitions/lookup-items';
import { isRequiredField } from '../columns';
import { getExcerpt, InputError } from '../errors';
import type { Reference } from '../import-types';
import { containsStem, normalizeTerm } from '../vocabulary';
import {
  createTextReader,
  createValueReader,
  type Reader,
  type ReaderFactory,
  validateValue,
} from './column-readers';
import { getHeader, type SheetContext } from './conventions';

/** Anything but a UUID is another program's id, and reads as none. */
function createIdReader(context: SheetContext, column: ColumnName): Reader<string | null> {
  return createValueReader(context, column, (text) => (v.is(idSchema, text) ? text : null));
}

/** The item of a row that names none: "Rabies" under the header "Vaccine" is a vaccination. */
function findImpliedItem(context: SheetContext, list: LookupKind): Reference | undefined {
  const hasWord = (word: 'vaccine' | 'medicine'): boolean =>
    containsStem(getHeader(context, 'details'), `columns.words.${word}`, context.vocabulary);
  const names: (DefaultItemName | false)[] = [
    hasWord('vaccine') && 'Vaccination',
    hasWord('medicine') && 'Medication',
    'Other',
  ];
  return names
    .flatMap((name) => (name ? { label: name, id: getDefaultItemId(list, name) } : []))
    .find(({ id }) => findDefaultItemName(list, id));
}

export const REFERENCE_READERS = {
  id: (context, { column }) => createIdReader(context, column),
  pet(context, { column }) {
    const { pet = null, mapping } = context;
    if (pet !== null || mapping[column] === undefined) return () => ({ label: pet, id: null });
    const readName = createTextReader(context, column);
    const readId = createIdReader(context, 'petId');
    return (cells): Reference => ({
      label: validateValue(lineSchema, readName(cells), column),
      id: readId(cells),
    });
  },
  parent(context, { column }) {
    const readLabel = createTextReader(context, column);
    const readId = createIdReader(context, 'treatmentId');
    return (cells): Reference => ({ label: readLabel(cells), id: readId(cells) });
  },
  listItem(context, field) {
    const { column, list } = field;
    const question = column === 'species' || column === 'type' ? column : undefined;
    const chosenLabel = question && context[question];
    const impliedItem = list && findImpliedItem(context, list);
    const isOptional = Boolean(impliedItem) || !isRequiredField(field);
    const readLabel = createTextReader(context, column);
    return (cells): Reference | null => {
      if (question && !chosenLabel && !isOptional && context.mapping[column] === undefined) {
        throw new InputError(createMessage(`spreadsheets.questions.${question}`), { question });
      }
      const schema = isOptional ? optionalLineSchema : lineSchema;
      const label = validateValue<string | null>(schema, chosenLabel ?? readLabel(cells), column);
      return label === null ? (impliedItem ?? null) : { label, id: null };
    };
  },
  listKind: (context, { column }) =>
    createValueReader(context, column, (text) => {
      const kind = LOOKUP_KINDS.find((name) =>
        context.vocabulary.getTerms(`lists.titles.${name}`).has(normalizeTerm(text)),
      );
      if (kind) return kind;
      throw new InputError(
        createMessage('spreadsheets.cell.notChoice', { text: getExcerpt(text) }),
      );
    }),
} satisfies Record<string, ReaderFactory>;
