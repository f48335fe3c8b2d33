import { createMessage } from '../../messages/message';
import type { MessageFormatter } from '../../messages/message-formatter';
import {
  type IncrementalTask,
  nestTask,
  visitIncrementally,
} from '../../utilities/incremental-task';
import { formatHeader, listRequiredColumns } from '../columns';
import { type Ambiguity, catchInputError, InputError } from '../errors';
import { type Cell, isNonBlank, type Sheet } from '../files/sheet';
import type { ColumnMapping, ParsedSheet, ParseOptions } from '../import-types';
import { getHeader, profileColumns } from '../readers/conventions';
import type { Vocabulary } from '../vocabulary';
import { scheduleNextDoses } from './next-due';
import { createTolerantReader } from './read-row';

interface RowParseOptions extends ParseOptions {
  mapping: ColumnMapping;
  vocabulary: Vocabulary;
  formatMessage: MessageFormatter;
}

/** Validates every row. The result is incomplete for as long as an issue has a `question`. */
export function* parseRows(sheet: Sheet, options: RowParseOptions): IncrementalTask<ParsedSheet> {
  const { table, mapping, formatMessage } = options;
  const result: ParsedSheet = { table, mapping, rows: [], issues: [], fillableRowCount: 0 };

  const missingColumn = listRequiredColumns(table).find((column) => mapping[column] === undefined);
  if (missingColumn) {
    const header = formatHeader(missingColumn, formatMessage);
    const reason = createMessage('spreadsheets.questions.mapping', { header });
    return { ...result, issues: [{ lineNumber: null, reason, question: 'mapping' }] };
  }

  const columnProfiles = yield* nestTask(profileColumns({ ...options, sheet }), 0, 2);
  const context = { ...options, sheet, columnProfiles };
  const readRow = createTolerantReader(context);
  const raisedQuestions = new Set<Ambiguity | undefined>();
  let lastPetCell: Cell | undefined;

  function addIssue(lineNumber: number, error: InputError, isRowKept?: boolean): void {
    const { reason, question, column } = error;
    if (raisedQuestions.has(question)) return;
    if (question) raisedQuestions.add(question);
    const header = column && (getHeader(context, column) || formatHeader(column, formatMessage));
    result.issues.push({
      lineNumber,
      reason,
      ...(question ? { question } : { header, isRowKept }),
    });
  }

  function fillPetDown(cells: readonly Cell[], petIndex: number): readonly Cell[] {
    const petCell = cells[petIndex] ?? '';
    if (isNonBlank(petCell)) lastPetCell = petCell;
    if (lastPetCell === undefined || lastPetCell === petCell) return cells;
    result.fillableRowCount += 1;
    return options.fillsPetDown ? Object.assign([...cells], { [petIndex]: lastPetCell }) : cells;
  }

  const parsing = visitIncrementally(sheet.rows, ({ lineNumber, cells, syntaxError }) => {
    if (syntaxError) return void result.issues.push({ lineNumber, reason: syntaxError });
    const filledCells = mapping.pet === undefined ? cells : fillPetDown(cells, mapping.pet);
    const reading = catchInputError(() => readRow(filledCells));
    if (reading instanceof InputError) return addIssue(lineNumber, reading);
    for (const error of reading.cellErrors) addIssue(lineNumber, error, true);
    result.rows.push({ lineNumber, values: reading.values, nextDue: reading.nextDue });
  });
  yield* nestTask(parsing, 1, 2);
  if (mapping.nextDue !== undefined) yield* scheduleNextDoses(context, result.rows);
  return result;
}
