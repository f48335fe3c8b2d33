import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { formatHeader, formatWord } from '@pet-records/domain/spreadsheets/columns';
import {
  formatImportIssue,
  getExcerpt,
  type ImportIssue,
} from '@pet-records/domain/spreadsheets/errors';
import type { OutputCell } from '@pet-records/domain/spreadsheets/files/sheet';
import type {
  CellDifference,
  SheetOutcome,
} from '@pet-records/domain/spreadsheets/planning/import-plan';

import type { ImportPreview } from '../../store/spreadsheets/preview-import';
import type { ListRowProps } from '../../ui/list-row';

/** A row of the file that is not imported as it stands. */
interface ReviewRow {
  sheetName: string | null;
  finding: ImportIssue | SheetOutcome['differences'][number];
}

export function listReviewRows({ includedSheets, plan, questions }: ImportPreview): ReviewRow[] {
  return includedSheets.flatMap(({ sheet, parsed }, index) => {
    const { issues = [], differences = [] } = plan.outcomes[index] ?? {};
    return [
      ...[...parsed.issues, ...issues].filter((issue) => !questions.includes(issue)),
      ...differences,
    ]
      .sort((first, second) => (first.lineNumber ?? 0) - (second.lineNumber ?? 0))
      .map((finding) => ({ sheetName: sheet.name, finding }));
  });
}

function formatDifference(
  { column, savedCells, fileCells }: CellDifference,
  formatter: Formatter,
): string {
  const { formatMessage, formatDate, formatTime, formatDateTime } = formatter;
  const isMoney = column === 'cost' || column === 'reimbursedAmount';

  function formatCell(cell: OutputCell): string {
    if (cell === null) return '';
    if (typeof cell === 'string') return getExcerpt(cell);
    if (typeof cell === 'boolean') return formatWord(cell ? 'yes' : 'no', formatMessage);
    if (typeof cell === 'number')
      return isMoney ? formatter.formatCost(cell) : formatter.formatNumber(cell);
    return { date: formatDate, time: formatTime, dateTime: formatDateTime }[cell.type](cell.value);
  }

  const [saved = '', file = ''] = [savedCells, fileCells].map((cells) =>
    cells.map(formatCell).join(' '),
  );
  const header = formatHeader(column, formatMessage);
  return saved
    ? formatMessage('spreadsheets.summary.difference', { header, saved, file })
    : formatMessage('spreadsheets.summary.addition', { header, file });
}

export function describeReviewRow(
  { sheetName, finding }: ReviewRow,
  formatter: Formatter,
): ListRowProps {
  const { formatMessage } = formatter;
  const number = String(finding.lineNumber);
  const title =
    sheetName === null
      ? formatMessage('spreadsheets.summary.line', { number })
      : formatMessage('spreadsheets.summary.sheetLine', { sheet: sheetName, number });
  if ('cells' in finding) {
    const subtitle = finding.cells.map((cell) => formatDifference(cell, formatter)).join('\n');
    return { title, subtitle, value: formatMessage('spreadsheets.summary.differs') };
  }
  return {
    title,
    subtitle: formatImportIssue(finding, formatMessage),
    value: formatMessage(`spreadsheets.summary.${finding.isRowKept ? 'cellInNotes' : 'leftOut'}`),
  };
}
