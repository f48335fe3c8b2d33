import type { DateRange } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { CountSeries, TimeSeries } from '../charts/chart-model';
import type { Formatter } from '../formatting/formatter';
import type { LookupIndex } from '../lookups/labels';
import type { DoseState } from '../treatments/dose-state';
import type { Paper } from './layout/paper';

// The preview and the print HTML both render this model. Every string in it is plain text.

export interface ReportContext {
  /** Both are in the report's language, which need not be the app's. */
  formatter: Formatter;
  lookupIndex: LookupIndex;
  time: LocalTime;
  range: DateRange;
  paper: Paper;
  /** Whether a Health report lists each dose. */
  listsDoses?: boolean;
  /** Limits an Observations report to one type. */
  typeId?: string;
}

/** Begins a pet's part of a report. */
export interface IdentityBlock {
  kind: 'identity';
  title: string;
  period: string;
  name: string;
  description: string;
  facts: { label: string; value: string }[];
}

export interface NoteBlock {
  kind: 'note';
  heading: string;
  text: string;
  isAlert: boolean;
}

export interface ChartBlock {
  kind: 'chart';
  heading: string;
  series: TimeSeries | CountSeries;
}

export interface TableColumn {
  label: string;
  /** A table's widths add up to 100. */
  widthPercent: number;
  align?: 'center' | 'right';
  isEmphasized?: boolean;
  /** Whether a cell's lines after its first are muted. */
  hasHeadline?: boolean;
  /** On a narrow screen the cell takes a line of its own: above the row if the first column is stacked. */
  isStacked?: boolean;
}

export interface DoseCell {
  doseState: DoseState;
  /** The text alternative of its symbol. */
  label: string;
}

export type TableCell = string | { barFraction: number } | DoseCell;

export interface TableRow {
  cells: TableCell[];
  isTotal?: boolean;
}

export interface TableBlock {
  kind: 'table';
  heading: string;
  columns: TableColumn[];
  rows: TableRow[];
}

export type ReportBlock = IdentityBlock | NoteBlock | ChartBlock | TableBlock;

export interface Report {
  /** "Miso – Health report". */
  title: string;
  /** Without an extension. */
  fileName: string;
  footer: string;
  paper: Paper;
  /** For the text that a renderer adds, such as page numbers and axis labels. */
  formatter: Formatter;
  pages: ReportBlock[][];
}
