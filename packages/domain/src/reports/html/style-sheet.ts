import {
  BLOCK_GAP,
  BOX_PADDING,
  CELL_PADDING,
  COLUMN_GAP,
  FONT_SIZE,
  FOOTER_HEIGHT,
  HEADING_FONT_SIZE,
  HEADING_LINE_HEIGHT,
  LINE_HEIGHT,
  NAME_FONT_SIZE,
  NAME_LINE_HEIGHT,
  SMALL_FONT_SIZE,
} from '../layout/metrics';
import type { Paper } from '../layout/paper';

/**
 * Only iOS supports `-webkit-touch-callout`. It takes the paper and its margins from the print job,
 * and would add those of `@page` to them.
 *
 * No font feature substitutes a glyph: a ligature or a tabular digit can reach the PDF as a
 * private-use character, which cannot be searched or copied.
 */
export function createStyleSheet({ width, height, margin }: Paper): string {
  return `
@supports not (-webkit-touch-callout: none) {
  @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
}
:root { --text: #1e2422; --muted: #5c6561; --rule: #dcdfdc; --accent: #0f6b5c; --warning: #7f5200; }
* { box-sizing: border-box; margin: 0; }
body {
  font: ${FONT_SIZE}px/${LINE_HEIGHT}px "Helvetica Neue", Roboto, Arial, sans-serif;
  font-variant-ligatures: none;
  color: var(--text); background: #fff; overflow-wrap: anywhere; text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
p, th, td { white-space: pre-wrap; }
h1 { font-size: ${NAME_FONT_SIZE}px; line-height: ${NAME_LINE_HEIGHT}px; letter-spacing: -0.01em; }
h2 { font-size: ${HEADING_FONT_SIZE}px; line-height: ${HEADING_LINE_HEIGHT}px; break-after: avoid; }
dt, th, footer, figcaption { font-size: ${SMALL_FONT_SIZE}px; color: var(--muted); }

.page { position: relative; min-height: 99vh; padding-bottom: ${FOOTER_HEIGHT}px; }
.page + .page { break-before: page; }
.page > * + section { margin-top: ${BLOCK_GAP}px; }
.page > * + header { margin-top: ${2 * BLOCK_GAP}px; }
.report-header, footer { display: flex; justify-content: space-between; gap: ${COLUMN_GAP}px; }
footer { position: absolute; right: 0; bottom: 0; left: 0; white-space: nowrap; }
footer :first-child { overflow: hidden; text-overflow: ellipsis; }

.report-header { margin-bottom: ${BOX_PADDING}px; padding-bottom: ${BOX_PADDING - 4}px; border-bottom: 2px solid var(--accent); }
.report-header strong { font-size: ${HEADING_FONT_SIZE}px; color: var(--accent); }
.muted { color: var(--muted); }
dl { display: flex; gap: ${COLUMN_GAP}px; margin-top: ${BOX_PADDING}px; }
dl > div { flex: 1; }
dd, .emphasized, .total { font-weight: 600; }

.alert { padding: ${BOX_PADDING - 1}px; border: 1px solid #b98a2e; border-radius: 6px; background: #fdf4e1; }
.alert h2 { color: var(--warning); }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: ${CELL_PADDING}px ${COLUMN_GAP}px ${CELL_PADDING}px 0; text-align: left; vertical-align: top; }
th { border-bottom: 1px solid var(--text); vertical-align: bottom; -webkit-hyphens: auto; hyphens: auto; }
td { border-bottom: 1px solid var(--rule); }
.total td { border-top: 1px solid var(--text); border-bottom: 0; }
.right { padding-right: 0; padding-left: ${CELL_PADDING}px; text-align: right; }
.center { padding-right: 0; text-align: center; }
.bar { height: ${LINE_HEIGHT - 6}px; margin-top: 3px; border-radius: 2px; background: var(--accent); }
.emptyBox, .checkedBox {
  width: ${LINE_HEIGHT}px; height: ${LINE_HEIGHT}px; margin: auto; line-height: ${LINE_HEIGHT - 2}px;
  border: 1px solid var(--text); border-radius: 3px;
}

svg { display: block; width: 100%; }
svg text { fill: var(--muted); }
svg .grid { stroke: var(--rule); }
svg .line { fill: none; stroke: var(--accent); stroke-width: 1.5; stroke-linejoin: round; }
svg .bars { fill: var(--accent); }
svg .annotations path { stroke: var(--warning); stroke-dasharray: 3 3; }
svg .annotations text { fill: var(--warning); }
svg circle { fill: #fff; stroke: var(--accent); stroke-width: 1.5; }
`;
}
