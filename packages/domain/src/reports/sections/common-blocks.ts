import type { Formatter } from '../../formatting/formatter';
import type { PlainMessageKey } from '../../messages/message-types';
import type { Pet } from '../../tables/tables';
import type { NoteBlock, TableBlock, TableColumn, TableRow } from '../report-model';

export type ColumnDefinition = Omit<TableColumn, 'label'> & { labelKey: PlainMessageKey };

export const DATE_COLUMN: ColumnDefinition = { labelKey: 'common.date', widthPercent: 18 };
export const TYPE_COLUMN: ColumnDefinition = {
  labelKey: 'common.type',
  widthPercent: 22,
  isEmphasized: true,
};
export const DETAILS_COLUMN: ColumnDefinition = {
  labelKey: 'common.details',
  widthPercent: 60,
  isStacked: true,
};
export const RECORD_COLUMNS = [DATE_COLUMN, TYPE_COLUMN, DETAILS_COLUMN];
export const TREATMENT_COLUMN: ColumnDefinition = {
  labelKey: 'reports.columns.treatment',
  widthPercent: 30,
  isEmphasized: true,
  isStacked: true,
};

/** Puts each non-empty part on a line of its own. */
export function joinLines(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join('\n');
}

/** No block if `text` is blank. */
export function createNotes(heading: string, text: string | null, isAlert = false): NoteBlock[] {
  return text?.trim() ? [{ kind: 'note', heading, text: text.trim(), isAlert }] : [];
}

/** One note for each of the profile's `fields` that is filled. */
export function createProfileNotes(
  pet: Pet,
  fields: readonly ('medicalAlerts' | 'careInstructions' | 'vetContact')[],
  { formatMessage }: Formatter,
): NoteBlock[] {
  return fields.flatMap((field) =>
    createNotes(formatMessage(`pets.editor.${field}`), pet[field], field === 'medicalAlerts'),
  );
}

/** No block if `rows` is empty. */
export function createTables(
  heading: string,
  definitions: readonly (ColumnDefinition | TableColumn)[],
  rows: TableRow[],
  { formatMessage }: Formatter,
): TableBlock[] {
  const columns = definitions.map((definition): TableColumn => {
    if ('label' in definition) return definition;
    const { labelKey, ...column } = definition;
    return { ...column, label: formatMessage(labelKey) };
  });
  return rows.length > 0 ? [{ kind: 'table', heading, columns, rows }] : [];
}

interface TruncatedTable<Item> {
  heading: string;
  columns: readonly ColumnDefinition[];
  /** Newest first. */
  items: readonly Item[];
  maxRowCount: number;
  createRow: (item: Item) => TableRow;
}

/** A table of the newest items, whose heading says so if it leaves any out. */
export function createTruncatedTables<Item>(
  { heading, columns, items, maxRowCount, createRow }: TruncatedTable<Item>,
  formatter: Formatter,
): TableBlock[] {
  const counts = { number: maxRowCount, total: items.length };
  return createTables(
    items.length > maxRowCount
      ? formatter.formatMessage('reports.page.truncated', { heading, ...counts })
      : heading,
    columns,
    items.slice(0, maxRowCount).map(createRow),
    formatter,
  );
}
