import type { MessageFormatter } from '../../messages/message-formatter';
import { MASS_UNITS } from '../../numbers/mass-units';
import type { ColumnName } from '../../tables/column-definition';
import { type IncrementalTask, visitIncrementally } from '../../utilities/incremental-task';
import { isPlaceholder } from '../cells/keywords';
import { formatHeader } from '../columns';
import { assertRowCount, type Cell, type Sheet, type SheetRow } from '../files/sheet';
import { splitHeader } from '../headers';
import { findWord, type Vocabulary } from '../vocabulary';

/** A column of numbers whose header names a pet or a type, as "Miso (kg)" and "Glucose" do. */
interface SeriesColumn {
  index: number;
  name: string;
  unit: string;
}

export function listSeriesColumns(
  { headers, sampleCells }: Sheet,
  isSeriesName: (name: string) => boolean,
  vocabulary: Vocabulary,
): SeriesColumn[] {
  return headers.flatMap((header, index) => {
    const { name, remark } = splitHeader(
      header.replace(/ (\w+)$/, (suffix, word: string) =>
        findWord(word, MASS_UNITS, vocabulary) ? ` (${word})` : suffix,
      ),
    );
    const isSeries = /^\d/.test(sampleCells[index] ?? '') && isSeriesName(name);
    return isSeries ? { index, name, unit: remark ?? '' } : [];
  });
}

/**
 * Turns each cell of `series` into a row of its own.
 *
 * @param columns The new columns of a series' name and of its values. One for the unit follows.
 */
export function* unpivotSheet(
  sheet: Sheet,
  series: readonly SeriesColumn[],
  columns: readonly [ColumnName, ColumnName],
  { formatMessage, vocabulary }: { formatMessage: MessageFormatter; vocabulary: Vocabulary },
): IncrementalTask<Sheet> {
  const otherIndexes = [...sheet.headers.keys()].filter((index) =>
    series.every((column) => column.index !== index),
  );
  const listOtherCells = <Value extends Cell>(
    cells: readonly (Value | undefined)[],
  ): (Value | '')[] => otherIndexes.map((index) => cells[index] ?? '');
  const rows: SheetRow[] = [];
  yield* visitIncrementally(sheet.rows, (row) => {
    if (row.syntaxError) rows.push(row);
    for (const { index, name, unit } of row.syntaxError ? [] : series) {
      const cell = row.cells[index] ?? '';
      const text = String(cell);
      // "No" under "Seizure" says that there was none.
      if (
        !isPlaceholder(text, vocabulary) &&
        (text === '0' || !findWord(text, ['no'], vocabulary))
      ) {
        rows.push({ ...row, cells: [name, cell, unit, ...listOtherCells(row.cells)] });
      }
    }
    assertRowCount(rows.length);
  });
  const newHeaders = [...columns, 'unit' as const].map((name) => formatHeader(name, formatMessage));
  const newSampleCells = newHeaders.map((_header, index) => String(rows[0]?.cells[index] ?? ''));
  return {
    ...sheet,
    headers: [...newHeaders, ...listOtherCells(sheet.headers)],
    sampleCells: [...newSampleCells, ...listOtherCells(sheet.sampleCells)],
    rows,
  };
}
