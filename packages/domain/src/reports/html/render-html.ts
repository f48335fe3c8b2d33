import type { TimeSeries } from '../../charts/chart-model';
import { layoutLineChart } from '../../charts/line-chart';
import type { Formatter } from '../../formatting/formatter';
import { type Html, html as markup, type HtmlValue } from '../../formatting/html';
import { formatPageNumber } from '../create-report';
import { CHART_HEIGHT, getContentSize, SMALL_FONT_SIZE } from '../layout/metrics';
import type { IdentityBlock, Report, ReportBlock, TableBlock, TableCell } from '../report-model';
import { createStyleSheet } from './style-sheet';

// Prettier reformats a template whose tag is named `html`, and cells preserve their whitespace.

function renderIdentity({ title, period, name, description, facts }: IdentityBlock): Html {
  return markup`<header>
    <div class="masthead"><strong>${title}</strong> <span class="muted">${period}</span></div>
    <h1>${name}</h1>
    <p class="muted">${description}</p>
    <dl>${facts.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
  </header>`;
}

function renderCell(cell: TableCell): HtmlValue {
  if (typeof cell === 'string') return cell;
  return 'barFraction' in cell
    ? markup`<div class="bar" style="width: ${cell.barFraction * 100}%"></div>`
    : markup`<div class="checkbox">${cell.isChecked ? '✓' : ''}</div>`;
}

function renderTable({ columns, rows }: TableBlock): Html {
  const classNames = columns.map(({ align = '', isEmphasized }) =>
    isEmphasized ? `${align} emphasized` : align,
  );
  const headerCells = columns.map(
    ({ label, widthPercent, align = '' }) =>
      markup`<th class="${align}" style="width: ${widthPercent}%">${label}</th>`,
  );
  const bodyRows = rows.map(({ cells, isTotal }) => {
    const bodyCells = cells.map(
      (cell, index) => markup`<td class="${classNames[index] ?? ''}">${renderCell(cell)}</td>`,
    );
    return markup`<tr class="${isTotal ? 'total' : ''}">${bodyCells}</tr>`;
  });
  return markup`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

function renderChart(series: TimeSeries, width: number, formatter: Formatter): Html {
  const size = { width, height: CHART_HEIGHT, fontSize: SMALL_FONT_SIZE };
  const { gridPath, linePath, labels, markers } = layoutLineChart(series, size, formatter);
  return markup`<svg role="img" aria-label="${series.description}"
      viewBox="0 0 ${width} ${size.height}" font-size="${size.fontSize}">
    <path class="grid" d="${gridPath}"/>
    ${labels.map(({ x, y, anchor, text }) => markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`)}
    <path class="line" d="${linePath}"/>
    ${markers.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="3"/>`)}
  </svg>`;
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
      return renderSection(block.heading, renderChart(block.series, width, formatter));
    case 'table':
      return renderSection(block.heading, renderTable(block));
  }
}

/** A self-contained document: it has no script and loads nothing. */
export function renderReportHtml(report: Report, formatter: Formatter): string {
  const { width } = getContentSize(report.paper);
  const pages = report.pages.map(
    (blocks, pageIndex) => markup`<div class="page">
      ${blocks.map((block) => renderBlock(block, width, formatter))}
      <footer><span>${report.footer}</span> <span>${formatPageNumber(report, pageIndex)}</span></footer>
    </div>`,
  );
  return markup`<!doctype html>
<html lang="en">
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
