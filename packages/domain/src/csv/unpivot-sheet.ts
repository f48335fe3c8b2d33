import { normalizeLabel } from '../lookups/labels';
import { findMassUnit } from './cells/weights';
import { suggestColumnMapping } from './column-mapping';
import { CSV_HEADERS } from './columns';
import { assertRowCount, type CsvSheet, type SheetRow } from './read-sheet';
import { isNonBlank } from './sheet-layout';

/** Groups: name, unit. As in "Miso (kg)" and "Miso kg". */
const UNIT_SUFFIX_PATTERN = /^(.+?)(?: ?\(| )([a-z]+)\)?$/i;

/**
 * Turns a weight log with a column for each pet into a sheet with a row for each weight. Any other
 * sheet is returned as it is.
 */
export function unpivotPetColumns(sheet: CsvSheet, petNames: readonly string[]): CsvSheet {
  const mapping = suggestColumnMapping(sheet.headers, 'weights');
  if (mapping.pet !== undefined || mapping.weight !== undefined) return sheet;

  const petKeys = new Set(petNames.map(normalizeLabel));
  const petColumns = sheet.headers
    .map((header, index) => {
      const [, name = '', suffix = ''] = UNIT_SUFFIX_PATTERN.exec(header) ?? [];
      const unit = findMassUnit(suffix);
      return { index, name: unit ? name : header, unit };
    })
    .filter(({ name }) => petKeys.has(normalizeLabel(name)));
  const hasNumbers = sheet.rows.some(({ cells }) =>
    petColumns.some(({ index }) => /^\s*\d/.test(cells[index] ?? '')),
  );
  if (!hasNumbers) return sheet;

  const otherIndexes = [...sheet.headers.keys()].filter(
    (index) => !petColumns.some((column) => column.index === index),
  );
  const getOtherCells = (cells: readonly string[]): string[] =>
    otherIndexes.map((index) => cells[index] ?? '');
  const rows: SheetRow[] = [];
  for (const row of sheet.rows) {
    if (row.syntaxError) rows.push(row);
    for (const { index, name, unit } of row.syntaxError ? [] : petColumns) {
      const cell = row.cells[index] ?? '';
      const value = unit && /\d\s*$/.test(cell) ? `${cell} ${unit}` : cell;
      if (isNonBlank(cell)) {
        rows.push({ ...row, cells: [name, value, ...getOtherCells(row.cells)] });
      }
    }
    assertRowCount(rows.length);
  }
  const headers = [CSV_HEADERS.pet, CSV_HEADERS.weight, ...getOtherCells(sheet.headers)];
  return { ...sheet, headers, rows };
}
