import type { NoteBlock, ReportBlock, TableBlock, TableCell, TableRow } from '../report-model';
import {
  getNotePadding,
  getTextWidths,
  measureHeading,
  measureIdentity,
  measureRow,
  ROW_FRAME_HEIGHT,
} from './measure-blocks';
import { BLOCK_GAP, CHART_HEIGHT, getContentSize, LINE_HEIGHT } from './metrics';
import type { Paper } from './paper';
import { countLines, splitText } from './wrap-text';

// Pages are broken here because WebKit repeats no table header and prints no page number, and so
// that the preview has the pages of the printout. Heights are estimates: a page that is taller
// than its estimate flows onto another sheet, and is never clipped.

/** A note or row of up to this many lines is never split, and a longer one begins with as many. */
const MIN_SPLIT_LINE_COUNT = 6;
const MIN_SPLIT_HEIGHT = MIN_SPLIT_LINE_COUNT * LINE_HEIGHT;

class PageWriter {
  readonly pages: ReportBlock[][] = [[]];
  readonly width: number;
  readonly pageHeight: number;
  remainingHeight: number;

  constructor(paper: Paper) {
    const { width, height } = getContentSize(paper);
    this.width = width;
    // Every block's height includes a gap, although the first on a page has none.
    this.pageHeight = height + BLOCK_GAP;
    this.remainingHeight = this.pageHeight;
  }

  /** Starts a page unless `height` remains on the current one. */
  reserveHeight(height: number): void {
    if (height <= this.remainingHeight || this.remainingHeight === this.pageHeight) return;
    this.pages.push([]);
    this.remainingHeight = this.pageHeight;
  }

  appendBlock(block: ReportBlock, height: number): void {
    this.reserveHeight(height);
    this.pages.at(-1)?.push(block);
    this.remainingHeight -= height;
  }

  countRemainingLines(frameHeight: number): number {
    return Math.max(1, Math.floor((this.remainingHeight - frameHeight) / LINE_HEIGHT));
  }
}

function writeNote(writer: PageWriter, note: NoteBlock): void {
  const textWidth = writer.width - getNotePadding(note);
  let { heading, text } = note;
  while (text !== '') {
    const frameHeight = BLOCK_GAP + getNotePadding(note) + measureHeading(heading, textWidth);
    writer.reserveHeight(
      frameHeight + Math.min(countLines(text, textWidth) * LINE_HEIGHT, MIN_SPLIT_HEIGHT),
    );
    const [head, tail] = splitText(text, textWidth, writer.countRemainingLines(frameHeight));
    const height =
      tail === ''
        ? frameHeight + countLines(head, textWidth) * LINE_HEIGHT
        : writer.remainingHeight;
    writer.appendBlock({ ...note, heading, text: head }, height);
    heading = `${note.heading} (continued)`;
    text = tail;
  }
}

function splitRow(
  row: TableRow,
  textWidths: readonly number[],
  lineCount: number,
): [TableRow, TableRow] {
  const parts = textWidths.map((width, index): [TableCell, TableCell] => {
    const cell = row.cells[index] ?? '';
    return typeof cell === 'string' ? splitText(cell, width, lineCount) : [cell, ''];
  });
  return [
    { ...row, cells: parts.map(([head]) => head) },
    { ...row, cells: parts.map(([, tail]) => tail) },
  ];
}

function writeTable(writer: PageWriter, table: TableBlock): void {
  const textWidths = getTextWidths(table.columns, writer.width);
  const headerHeight = measureRow(
    table.columns.map(({ label }) => label),
    textWidths,
  );
  let pageRows: TableRow[] | null = null;

  /** Returns the row list of a page on which `height` remains below the table's header. */
  function reserveRows(height: number): TableRow[] {
    if (pageRows && height <= writer.remainingHeight) return pageRows;
    const heading = pageRows ? `${table.heading} (continued)` : table.heading;
    const frameHeight = BLOCK_GAP + measureHeading(heading, writer.width) + headerHeight;
    pageRows = [];
    writer.reserveHeight(frameHeight + height);
    writer.appendBlock({ ...table, heading, rows: pageRows }, frameHeight);
    return pageRows;
  }

  function writeRow(row: TableRow, trailingHeight: number): void {
    const height = measureRow(row.cells, textWidths);
    const rows = reserveRows(
      Math.min(height, MIN_SPLIT_HEIGHT + ROW_FRAME_HEIGHT) + trailingHeight,
    );
    if (height <= writer.remainingHeight) {
      rows.push(row);
      writer.remainingHeight -= height;
      return;
    }
    const [head, tail] = splitRow(row, textWidths, writer.countRemainingLines(ROW_FRAME_HEIGHT));
    rows.push(head);
    writer.remainingHeight = 0;
    writeRow(tail, trailingHeight);
  }

  // The last row, which is often a total, stays on the page of the row before it.
  const lastRowHeight = measureRow(table.rows.at(-1)?.cells ?? [], textWidths);
  for (const row of table.rows) writeRow(row, row === table.rows.at(-2) ? lastRowHeight : 0);
}

function writeBlock(writer: PageWriter, block: ReportBlock): void {
  switch (block.kind) {
    case 'identity':
      return writer.appendBlock(block, BLOCK_GAP + measureIdentity(block, writer.width));
    case 'chart':
      return writer.appendBlock(
        block,
        BLOCK_GAP + measureHeading(block.heading, writer.width) + CHART_HEIGHT,
      );
    case 'note':
      return writeNote(writer, block);
    case 'table':
      return writeTable(writer, block);
  }
}

/** `Infinity` if `blocks` need several pages. */
function measureBlocks(blocks: readonly ReportBlock[], paper: Paper): number {
  const writer = new PageWriter(paper);
  for (const block of blocks) writeBlock(writer, block);
  return writer.pages.length === 1 ? writer.pageHeight - writer.remainingHeight : Infinity;
}

/** A pet shares a page with the previous one only if all of its blocks fit there. */
export function paginateBlocks(
  blocksByPet: readonly ReportBlock[][],
  paper: Paper,
): ReportBlock[][] {
  const writer = new PageWriter(paper);
  blocksByPet.forEach((blocks, index) => {
    if (index > 0) {
      // Pets are a double gap apart.
      writer.remainingHeight -= BLOCK_GAP;
      writer.reserveHeight(measureBlocks(blocks, paper));
    }
    for (const block of blocks) writeBlock(writer, block);
  });
  return writer.pages;
}
