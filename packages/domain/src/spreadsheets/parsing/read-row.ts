import { getDatePart } from '../../calendar/calendar-date';
import { createMessage } from '../../messages/message';
import type { ColumnName } from '../../tables/column-definition';
import { parseDate } from '../cells/dates';
import { parseText } from '../cells/text';
import { findNotesField } from '../columns';
import { catchInputError, InputError } from '../errors';
import { type Cell, getCellText } from '../files/sheet';
import type { ParsedRow } from '../import-types';
import { createDateReader, type Reader, validateValue } from '../readers/column-readers';
import type { SheetContext } from '../readers/conventions';
import { createRowReader } from '../readers/row-reader';
import { listUnmappedIndexes } from './column-mapping';

/** Without one of these a schedule would have other doses, so the entry then does not repeat. */
const SCHEDULE_COLUMNS: ColumnName[] = [
  'time',
  'additionalTimes',
  'end',
  'courseLength',
  'recurrenceStart',
  'repeatInterval',
  'weekdays',
];

interface RowReading extends Omit<ParsedRow, 'lineNumber'> {
  /** One for each optional cell that is in the notes because it cannot be read. */
  cellErrors: InputError[];
}

/** Appends each of the cells at `indexes` to the row's notes, on a line such as "Batch: A12". */
export function appendToNotes(
  { table, sheet }: SheetContext,
  values: ParsedRow['values'],
  cells: readonly Cell[],
  indexes: readonly number[],
): void {
  const field = indexes.length > 0 && findNotesField(table);
  if (!field) return;
  const lines = indexes.map((index) => {
    const text = parseText(getCellText(cells, index));
    return text && [sheet.headers[index], text].filter(Boolean).join(': ');
  });
  const notes = [values[field.name], ...lines].filter(Boolean).join('\n');
  values[field.name] = validateValue(field.schema, notes || null, field.column);
}

/** A reader that moves each unreadable cell to the notes, if the row is valid without it. */
export function createTolerantReader(context: SheetContext): Reader<RowReading> {
  const { sheet, table, mapping, keepsOtherColumns, omitsPartialRows } = context;
  const otherIndexes = keepsOtherColumns ? listUnmappedIndexes(sheet, mapping) : [];
  const notesField = !omitsPartialRows && findNotesField(table);
  const readValues = createRowReader(context);
  const readNextDue = createDateReader(context, 'nextDue', parseDate);

  function readStrictly(cells: readonly Cell[], movedIndexes: readonly number[]): RowReading {
    const keptCells = cells.map((cell, index) => (movedIndexes.includes(index) ? '' : cell));
    const values = readValues(keptCells);
    const nextDue = readNextDue(keptCells) ?? undefined;
    if (nextDue && nextDue <= getDatePart(String(values.start))) {
      throw new InputError(createMessage('spreadsheets.cell.dueTooEarly'), { column: 'nextDue' });
    }
    appendToNotes(context, values, cells, [...movedIndexes, ...otherIndexes]);
    return { values, nextDue, cellErrors: [] };
  }

  function readTolerantly(cells: readonly Cell[], movedIndexes: readonly number[]): RowReading {
    const result = catchInputError(() => readStrictly(cells, movedIndexes));
    return result instanceof InputError ? recoverFromError(result, cells, movedIndexes) : result;
  }

  function recoverFromError(
    error: InputError,
    cells: readonly Cell[],
    movedIndexes: readonly number[],
  ): RowReading {
    const { column, question } = error;
    const index = column && mapping[column];
    if (!notesField || !column || question || index === undefined || movedIndexes.includes(index)) {
      throw error;
    }
    const repeatIndex = SCHEDULE_COLUMNS.includes(column) ? mapping.repeat : undefined;
    const nextIndexes = [...new Set([...movedIndexes, index, repeatIndex ?? index])];
    const reading = catchInputError(() => readTolerantly(cells, nextIndexes));
    if (reading instanceof InputError) {
      // The cell itself is the cause if the row needs it, or if it is too long for the notes.
      const isCause =
        !reading.question && [undefined, column, notesField.column].includes(reading.column);
      throw isCause ? error : reading;
    }
    return { ...reading, cellErrors: [error, ...reading.cellErrors] };
  }

  return (cells) => readTolerantly(cells, []);
}
