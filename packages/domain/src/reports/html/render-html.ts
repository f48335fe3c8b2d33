import type { ChartLabel } from '../../charts/chart-model';
import type { Formatter } from '../../formatting/formatter';
import { type Html, html as markup, type HtmlValue } from '../../formatting/html';
import { type IncrementalTask, mapIncrementally } from '../../utilities/incremental-task';
import { DOSE_SYMBOLS, type DoseSymbolName } from '../dose-symbols';
import { getPrintedChartSize, layoutReportChart } from '../layout/layout-chart';
import { getContentSize } from '../layout/metrics';
import { formatPageNumber, splitHeadline } from '../page-text';
import type {
  ChartBlock,
  IdentityBlock,
  Report,
  ReportBlock,
  TableBlock,
  TableCell,
  TableColumn,
} from '../report-model';
import { createStyleSheet } from './style-sheet';

const GLYPHS: Record<DoseSymbolName, string> = {
  emptyBox: '',
  checkedBox: '✓',
  cross: '✕',
  dash: '–',
};

// Prettier reformats a template whose tag is named `html`, and cells preserve their whitespace.

function renderIdentity({ title, period, name, description, facts }: IdentityBlock): Html {
  return markup`<header>
    <div class="report-header"><strong>${title}</strong> <span class="muted">${period}</span></div>
    <h1>${name}</h1>
    <p class="muted">${description}</p>
    <dl>${facts.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
  </header>`;
}

function renderCell(cell: TableCell, column: TableColumn): HtmlValue {
  if (typeof cell === 'string') {
    const [headline, details] = splitHeadline(cell, column);
    return details ? markup`${headline}<span class="muted">${details}</span>` : headline;
  }
  if ('barFraction' in cell) {
    return markup`<div class="bar" style="width: ${cell.barFraction * 100}%"></div>`;
  }
  const symbol = DOSE_SYMBOLS[cell.doseState];
  return markup`<div class="${symbol}" role="img" aria-label="${cell.label}">${GLYPHS[symbol]}</div>`;
}

function renderTable({ columns, rows }: TableBlock): Html {
  const classNames = columns.map(({ align = '', isEmphasized }) =>
    [align, isEmphasized ? 'emphasized' : ''].join(' '),
  );
  const headerCells = columns.map(
    ({ label, widthPercent, align = '' }) =>
      markup`<th class="${align}" style="width: ${widthPercent}%">${label}</th>`,
  );
  const bodyRows = rows.map(({ cells, isTotal }) => {
    const bodyCells = columns.map(
      (column, index) =>
        markup`<td class="${classNames[index] ?? ''}">${renderCell(cells[index] ?? '', column)}</td>`,
    );
    return markup`<tr class="${isTotal ? 'total' : ''}">${bodyCells}</tr>`;
  });
  return markup`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

function renderLabel({ x, y, anchor, text }: ChartLabel): Html {
  return markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

function renderChart({ series }: ChartBlock, width: number, formatter: Formatter): Html {
  const { geometry, caption } = layoutReportChart(series, getPrintedChartSize(width), formatter);
  return markup`<figure><svg role="img" aria-label="${series.description}"
      viewBox="0 0 ${width} ${geometry.height}" height="${geometry.height}" font-size="${geometry.fontSize}">
    <path class="grid" d="${geometry.gridPath}"/>
    ${geometry.labels.map(renderLabel)}
    <path class="bars" d="${geometry.barPath}"/>
    <g class="annotations"><path d="${geometry.annotationPath}"/>${geometry.annotationLabels.map(renderLabel)}</g>
    <path class="line" d="${geometry.linePath}"/>
    ${geometry.markers.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="3"/>`)}
  </svg>${caption !== '' && markup`<figcaption>${caption}</figcaption>`}</figure>`;
}

function renderSection(heading: string, content: Html, className = ''): Html {
  return markup`<section class="${className}"><h2>${heading}</h2>${content}</section>`;
}

function renderBlock(block: ReportBlock, width: number, formatter: Formatter): Html {
  switch (block.kind) {
    case 'identity':
      return renderIdentity(block);
    case 'note':
      return renderSection(
        block.heading,
        markup`<p>${block.text}</p>`,
        block.isAlert ? 'alert' : '',
      );
    case 'chart':
      return renderSection(block.heading, renderChart(block, width, formatter));
    case 'table':
      return renderSection(block.heading, renderTable(block));
  }
}

/** A self-contained document: it has no script and loads nothing. */
export function* renderReportHtml(report: Report): IncrementalTask<string> {
  const { formatter } = report;
  const { width } = getContentSize(report.paper);
  const pages = yield* mapIncrementally(
    report.pages,
    (blocks, pageIndex) => markup`<div class="page">
      ${blocks.map((block) => renderBlock(block, width, formatter))}
      <footer><span>${report.footer}</span> <span>${formatPageNumber(report, pageIndex)}</span></footer>
    </div>`,
    1,
  );
  return markup`<!doctype html>
<html lang="${formatter.options.catalog.language}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${report.title}</title>
    <style>${{ markup: createStyleSheet(report.paper) }}</style>
  </head>
  <body>${pages}</body>
</html>`.markup;
}
