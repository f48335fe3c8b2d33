import type { Formatter } from '../../formatting/formatter';
import type { ChartBlock, IdentityBlock, NoteBlock, TableColumn, TableRow } from '../report-model';
import { getPrintedChartSize, layoutReportChart } from './layout-chart';
import {
  BOX_PADDING,
  CELL_PADDING,
  COLUMN_GAP,
  HEADING_FONT_SIZE,
  HEADING_LINE_HEIGHT,
  LINE_HEIGHT,
  NAME_FONT_SIZE,
  NAME_LINE_HEIGHT,
  SMALL_FONT_SIZE,
} from './metrics';
import { countLines } from './wrap-text';

/** The width of regular text relative to bold text. */
const BOLD_WIDTH_RATIO = 0.92;

const CELL_INSETS = { left: COLUMN_GAP, center: 0, right: CELL_PADDING };

/** The padding and the rule of a table row. */
export const ROW_FRAME_HEIGHT = 2 * CELL_PADDING + 1;

export function measureHeading(heading: string, width: number): number {
  return countLines(heading, width * BOLD_WIDTH_RATIO, HEADING_FONT_SIZE) * HEADING_LINE_HEIGHT;
}

export function measureIdentity(
  { title, period, name, description, facts }: IdentityBlock,
  width: number,
): number {
  const factWidth = (width / facts.length - COLUMN_GAP) * BOLD_WIDTH_RATIO;
  const factLineCount = Math.max(
    0,
    ...facts.map(({ label, value }) => countLines(`${label}\n${value}`, factWidth)),
  );
  const titleLineCount = countLines(`${title} ${period}`, width, HEADING_FONT_SIZE);
  return (
    countLines(name, width * BOLD_WIDTH_RATIO, NAME_FONT_SIZE) * NAME_LINE_HEIGHT +
    (titleLineCount + countLines(description, width) + factLineCount) * LINE_HEIGHT +
    3 * BOX_PADDING
  );
}

export function measureChart(
  { heading, series }: ChartBlock,
  width: number,
  formatter: Formatter,
): number {
  const { geometry, caption } = layoutReportChart(series, getPrintedChartSize(width), formatter);
  const captionLineCount = caption ? countLines(caption, width, SMALL_FONT_SIZE) : 0;
  return measureHeading(heading, width) + geometry.height + captionLineCount * LINE_HEIGHT;
}

/** The padding around a note, summed over two opposite sides. */
export function getNotePadding({ isAlert }: NoteBlock): number {
  return isAlert ? 2 * BOX_PADDING : 0;
}

/** The width at which the text of each column wraps. */
export function getTextWidths(columns: readonly TableColumn[], tableWidth: number): number[] {
  return columns.map(({ widthPercent, align, isEmphasized }) => {
    const width = (tableWidth * widthPercent) / 100 - CELL_INSETS[align ?? 'left'];
    return isEmphasized ? width * BOLD_WIDTH_RATIO : width;
  });
}

export function measureRow({ cells, isTotal }: TableRow, textWidths: readonly number[]): number {
  const lineCount = textWidths.reduce((maxCount, width, index) => {
    const cell = cells[index];
    return cell && typeof cell === 'string'
      ? Math.max(maxCount, countLines(cell, isTotal ? width * BOLD_WIDTH_RATIO : width))
      : maxCount;
  }, 1);
  return lineCount * LINE_HEIGHT + ROW_FRAME_HEIGHT;
}
