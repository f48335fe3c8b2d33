import * as v from 'valibot';

import type { PlainMessageKey } from '../../messages/message-types';
import { idSchema } from '../../schemas/fields';
import type { ColumnName, WordName } from '../../tables/column-definition';
import type { TableName } from '../../tables/tables';
import { ID_COLUMNS, listImportColumns } from '../columns';
import { getCellText, type Sheet } from '../files/sheet';
import { CURRENCY_WORD_PATTERN, listHeaderKeys, listTermKeys, normalizeHeader } from '../headers';
import type { ColumnMapping } from '../import-types';
import { getNameKey } from '../name-key';
import { containsStem, type Vocabulary } from '../vocabulary';

const PET_SAMPLE_ROW_COUNT = 100;

/** The terms of other columns that a column also takes, once each column has tried its own. */
const BORROWED_TERMS: Partial<Record<ColumnName, PlainMessageKey[]>> = {
  name: ['columns.names.pet'],
  species: ['columns.names.type'],
  pet: ['columns.names.name', 'columns.words.animal'],
  date: ['columns.words.from'],
  end: ['columns.names.endTime'],
  courseLength: ['columns.names.durationMin'],
  details: ['columns.names.notes'],
  comments: ['columns.names.notes'],
  weight: [
    'columns.words.kg',
    'columns.words.lb',
    'columns.words.g',
    'columns.words.oz',
    'columns.names.value',
  ],
  unit: ['columns.names.weightUnit'],
  ounces: ['columns.names.weight'],
  doseUnit: ['columns.names.unit'],
  treatment: ['columns.words.medicine', 'columns.words.vaccine'],
  dueDate: ['columns.names.date'],
  dueTime: ['columns.names.time'],
  score: ['columns.names.rating'],
};

/** The name of a medicine makes a better title than a reason or a description does. */
const PREFERRED_TERMS: Partial<Record<ColumnName, PlainMessageKey[]>> = {
  details: ['columns.words.medicine', 'columns.words.vaccine'],
};

/** For a column that no term finds, words that mark its header, as in "Date of visit". */
const KEYWORDS: Partial<Record<ColumnName, WordName[]>> = {
  date: ['date'],
  cost: ['cost'],
  weight: ['weight'],
  details: ['medicine', 'vaccine'],
};

/** Whether a header that matches `column` means something else, as "Amount (ml)" is no cost. */
function isExcluded(
  sheet: Sheet,
  index: number,
  column: ColumnName,
  vocabulary: Vocabulary,
): boolean {
  const header = sheet.headers[index] ?? '';
  const sampleCell = sheet.sampleCells[index];
  const hasWord = (word: WordName): boolean =>
    containsStem(normalizeHeader(header), `columns.words.${word}`, vocabulary);
  switch (column) {
    case 'date':
      return hasWord('notDate');
    case 'details':
      return hasWord('notDate') || hasWord('date') || hasWord('cost');
    case 'cost':
      return hasWord('notCost');
    case 'weight':
      return hasWord('notWeight');
    case 'ounces':
      return !hasWord('oz') || !sheet.headers.some((text) => isPoundsHeader(text, vocabulary));
    case 'courseLength':
      // Beside a vaccine or a due date, a duration is that of the protection.
      return hasWord('second') || hasWord('minute') || isVaccinationLog(sheet, vocabulary);
    case 'dose':
      return CURRENCY_WORD_PATTERN.test(`${header} ${sampleCell ?? ''}`);
    case 'rating':
      return /\b100?\b/.test(header);
    default:
      return ID_COLUMNS.includes(column) && !v.is(v.optional(idSchema), sampleCell);
  }
}

function isVaccinationLog({ headers }: Sheet, vocabulary: Vocabulary): boolean {
  const keys = ['columns.words.vaccine', 'columns.names.nextDue'] as const;
  return keys.some((key) => containsStem(headers.map(normalizeHeader).join(' '), key, vocabulary));
}

function isPoundsHeader(header: string, vocabulary: Vocabulary): boolean {
  return containsStem(normalizeHeader(header), 'columns.words.lb', vocabulary);
}

/** Maps each column of `table` to the header with its most specific name. None is used twice. */
export function suggestColumnMapping(
  sheet: Sheet,
  table: TableName,
  vocabulary: Vocabulary,
): ColumnMapping {
  const headerKeys = sheet.headers.map((header) => listHeaderKeys(header, vocabulary));
  const columns = listImportColumns(table);
  const freeIndexes = new Set(sheet.headers.keys());
  const mapping: ColumnMapping = {};

  function mapColumn(column: ColumnName, getRank: (index: number) => number): void {
    if (column in mapping) return;
    const match = [...freeIndexes]
      .map((index) => ({ index, rank: getRank(index) }))
      .filter(({ index, rank }) => rank >= 0 && !isExcluded(sheet, index, column, vocabulary))
      .sort((first, second) => first.rank - second.rank)[0];
    if (!match) return;
    mapping[column] = match.index;
    freeIndexes.delete(match.index);
  }

  function mapByTerms(column: ColumnName, messageKeys: readonly PlainMessageKey[]): void {
    const termKeys = messageKeys.flatMap((key) => listTermKeys(key, vocabulary));
    mapColumn(column, (index) => {
      const ranks = (headerKeys[index] ?? []).map((key) => termKeys.indexOf(key));
      return ranks.find((rank) => rank >= 0) ?? -1;
    });
  }

  for (const column of columns) {
    mapByTerms(column, [...(PREFERRED_TERMS[column] ?? []), `columns.names.${column}`]);
  }
  for (const column of columns) {
    mapColumn(column, (index) =>
      (KEYWORDS[column] ?? []).findIndex((word) =>
        containsStem(
          normalizeHeader(sheet.headers[index] ?? ''),
          `columns.words.${word}`,
          vocabulary,
        ),
      ),
    );
    mapByTerms(column, BORROWED_TERMS[column] ?? []);
  }
  return mapping;
}

/** Whether `header` belongs to another column, as "Type" does where it is read as the species. */
export function isBorrowedHeader(
  header: string,
  column: ColumnName,
  vocabulary: Vocabulary,
): boolean {
  const hasTerm = (key: PlainMessageKey): boolean =>
    listHeaderKeys(header, vocabulary).some((headerKey) =>
      listTermKeys(key, vocabulary).includes(headerKey),
    );
  const otherKeys = BORROWED_TERMS[column]?.filter((key) => key.startsWith('columns.names.')) ?? [];
  return otherKeys.some(hasTerm) && !hasTerm(`columns.names.${column}`);
}

/** The indexes of the columns that hold a value and that `mapping` lacks. */
export function listUnmappedIndexes(
  { headers, sampleCells }: Sheet,
  mapping: ColumnMapping,
): number[] {
  const mappedIndexes = Object.values(mapping);
  return [...headers.keys()].filter(
    (index) => sampleCells[index] && !mappedIndexes.includes(index),
  );
}

/** Makes the column that holds the most of `petNames` the pet column, whatever its header. */
export function mapPetColumn(
  sheet: Sheet,
  mapping: ColumnMapping,
  petNames: readonly string[],
): ColumnMapping {
  const petKeys = new Set(petNames.map(getNameKey));
  const step = Math.ceil(sheet.rows.length / PET_SAMPLE_ROW_COUNT);
  const sampleRows = sheet.rows.filter((_row, index) => index % step === 0);
  const [bestColumn] = [mapping.pet ?? [], listUnmappedIndexes(sheet, mapping)]
    .flat()
    .map((index) => {
      const names = sampleRows.map(({ cells }) => getCellText(cells, index));
      return { index, count: names.filter((name) => petKeys.has(getNameKey(name))).length };
    })
    .sort((first, second) => second.count - first.count);
  return bestColumn?.count ? { ...mapping, pet: bestColumn.index } : mapping;
}
