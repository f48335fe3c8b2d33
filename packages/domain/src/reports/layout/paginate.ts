import { type IncrementalTask, mapIncrementally, nestTask } from '../../utilities/incremental-task';
import type { NoteBlock, ReportBlock, TableBlock, TableCell, TableRow } from '../report-model';
import {
  getNotePadding,
  getTextWidths,
  measureChart,
  measureHeading,
  measureIdentity,
  measureRow,
  ROW_FRAME_HEIGHT,
} from './measure-blocks';
import { BLOCK_GAP, LINE_HEIGHT } from './metrics';
import { type PageOptions, PageWriter } from './page-writer';
import { countLines, splitText } from './wrap-text';

// Pages are broken here because WebKit repeats no table header and prints no page number, and so
// that the preview has the pages of the printout. Heights are estimates: a page that is taller
// than its estimate flows onto another sheet, and is never clipped.

/** A note or row of up to this many lines is never split, and a longer one begins with as many. */
const MIN_SPLIT_LINE_COUNT = 6;
const MIN_SPLIT_HEIGHT = MIN_SPLIT_LINE_COUNT * LINE_HEIGHT;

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
    heading = writer.formatContinuedHeading(note.heading);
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

function* writeTable(writer: PageWriter, table: TableBlock): IncrementalTask<void> {
  const textWidths = getTextWidths(table.columns, writer.width);
  // A header's font is bold but smaller, so its text is no wider than that of a cell.
  const headerHeight = measureRow({ cells: table.columns.map(({ label }) => label) }, textWidths);
  let pageRows: TableRow[] | null = null;

  /** Returns the row list of a page on which `height` remains below the table's header. */
  function reserveRows(height: number): TableRow[] {
    if (pageRows && height <= writer.remainingHeight) return pageRows;
    const heading = pageRows ? writer.formatContinuedHeading(table.heading) : table.heading;
    const frameHeight = BLOCK_GAP + measureHeading(heading, writer.width) + headerHeight;
    pageRows = [];
    writer.reserveHeight(frameHeight + height);
    writer.appendBlock({ ...table, heading, rows: pageRows }, frameHeight);
    return pageRows;
  }

  function writeRow(row: TableRow, trailingHeight: number): void {
    const height = measureRow(row, textWidths);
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
  const lastRowHeight = measureRow(table.rows.at(-1) ?? { cells: [] }, textWidths);
  yield* mapIncrementally(table.rows, (row, index) =>
    writeRow(row, index === table.rows.length - 2 ? lastRowHeight : 0),
  );
}

function* writeBlock(writer: PageWriter, block: ReportBlock): IncrementalTask<void> {
  const { width, formatter } = writer;
  yield 0;
  switch (block.kind) {
    case 'identity':
      // A pet is a double gap below whatever precedes it.
      if (!writer.isPageEmpty) writer.remainingHeight -= BLOCK_GAP;
      return writer.appendBlock(block, BLOCK_GAP + measureIdentity(block, width));
    case 'chart':
      return writer.appendBlock(block, BLOCK_GAP + measureChart(block, width, formatter));
    case 'note':
      return writeNote(writer, block);
    case 'table':
      return yield* writeTable(writer, block);
  }
}

function* writeBlocks(writer: PageWriter, blocks: readonly ReportBlock[]): IncrementalTask<void> {
  for (const [index, block] of blocks.entries()) {
    yield* nestTask(writeBlock(writer, block), index, blocks.length);
  }
}

/** `Infinity` if `blocks` need several pages. */
function measureBlocks(blocks: readonly ReportBlock[], options: PageOptions): number {
  const writer = new PageWriter(options);
  const task = writeBlocks(writer, blocks);
  while (writer.pages.length === 1 && !task.next().done);
  return writer.pages.length === 1 ? writer.pageHeight - writer.remainingHeight : Infinity;
}

/**
 * A pet shares a page with the previous one only if all of its blocks fit there. Among several pets,
 * every page names its own, so that one pet's medicine is never read as another's.
 */
export function* paginateBlocks(
  blocksByPet: readonly ReportBlock[][],
  options: PageOptions,
): IncrementalTask<ReportBlock[][]> {
  const writer = new PageWriter(options);
  for (const [index, blocks] of blocksByPet.entries()) {
    writer.runningHeader = null;
    if (index > 0) writer.reserveHeight(BLOCK_GAP + measureBlocks(blocks, options));
    const identity = blocks.find((block) => block.kind === 'identity');
    if (identity && blocksByPet.length > 1) {
      const name = writer.formatContinuedHeading(identity.name);
      writer.runningHeader = { ...identity, name, facts: [] };
    }
    yield* nestTask(writeBlocks(writer, blocks), index, blocksByPet.length);
  }
  return writer.pages;
}
