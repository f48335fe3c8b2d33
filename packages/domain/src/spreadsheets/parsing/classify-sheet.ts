import type { MessageFormatter } from '../../messages/message-formatter';
import { isRecordTable, type TableName } from '../../tables/tables';
import type { IncrementalTask } from '../../utilities/incremental-task';
import { findDefaultItem } from '../default-labels';
import type { Sheet } from '../files/sheet';
import type { ColumnMapping } from '../import-types';
import { getNameKey } from '../name-key';
import type { Vocabulary } from '../vocabulary';
import { mapPetColumn, suggestColumnMapping } from './column-mapping';
import { suggestTable } from './suggest-table';
import { listSeriesColumns, unpivotSheet } from './unpivot-sheet';

interface ClassifyOptions {
  vocabulary: Vocabulary;
  formatMessage: MessageFormatter;
  /** The user's choice, which replaces the suggestion. */
  table?: TableName;
  fileName?: string;
  petNames?: readonly string[];
  /** The labels of the household's observation types. */
  typeLabels?: readonly string[];
}

export interface ClassifiedSheet {
  /** It has one row for each record. */
  sheet: Sheet;
  /** `null` if nothing in the sheet says what it holds. */
  table: TableName | null;
  mapping: ColumnMapping;
}

/** A log with a column for each pet's weight or each kind of reading, reshaped; otherwise `null`. */
function* reshapeLog(
  sheet: Sheet,
  likelyTable: TableName | null,
  { vocabulary, formatMessage, table: chosenTable, petNames, typeLabels }: ClassifyOptions,
): IncrementalTask<Omit<ClassifiedSheet, 'mapping'> | null> {
  const isAmong = (name: string, names: readonly string[] = []): boolean =>
    names.map(getNameKey).includes(getNameKey(name));
  const layouts = [
    {
      table: 'weights',
      columns: ['pet', 'weight'],
      isSeriesName: (name: string) => isAmong(name, petNames),
    },
    {
      table: 'observations',
      columns: ['type', 'value'],
      isSeriesName: (name: string) =>
        isAmong(name, typeLabels) || Boolean(findDefaultItem('observationType', name, vocabulary)),
    },
  ] as const;
  for (const { table, columns, isSeriesName } of layouts) {
    // Any sheet with a date and a note can pass for events.
    const isOpen = !chosenTable && (likelyTable === null || likelyTable === 'events');
    if (likelyTable !== table && !isOpen) continue;
    const series = listSeriesColumns(sheet, isSeriesName, vocabulary);
    const mapping = suggestColumnMapping(sheet, table, vocabulary);
    if (series.length > 0 && !columns.some((column) => column in mapping)) {
      return {
        table,
        sheet: yield* unpivotSheet(sheet, series, columns, { formatMessage, vocabulary }),
      };
    }
  }
  return null;
}

/** Works out which table a sheet holds, and in which columns. */
export function* classifySheet(
  fileSheet: Sheet,
  options: ClassifyOptions,
): IncrementalTask<ClassifiedSheet> {
  const { vocabulary, fileName = '', petNames = [] } = options;
  const likelyTable = options.table ?? (yield* suggestTable(fileSheet, fileName, vocabulary));
  const log = yield* reshapeLog(fileSheet, likelyTable, options);
  const { sheet, table } = log ?? { sheet: fileSheet, table: likelyTable };
  if (!table) return { sheet, table, mapping: {} };
  const mapping = suggestColumnMapping(sheet, table, vocabulary);
  return {
    sheet,
    table,
    mapping: isRecordTable(table) ? mapPetColumn(sheet, mapping, petNames) : mapping,
  };
}
