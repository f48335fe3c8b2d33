import type { Paper } from './paper';

// Sizes in CSS pixels. The print style sheet and the pagination both derive from them.

export const FONT_SIZE = 12.5;
export const SMALL_FONT_SIZE = 11;
export const LINE_HEIGHT = 17;
export const NAME_FONT_SIZE = 28;
export const NAME_LINE_HEIGHT = 36;
export const HEADING_FONT_SIZE = 15;
export const HEADING_LINE_HEIGHT = 24;
export const BLOCK_GAP = 14;
export const BOX_PADDING = 10;
export const CELL_PADDING = 4;
export const COLUMN_GAP = 10;
export const CHART_HEIGHT = 140;
export const FOOTER_HEIGHT = 28;

/** WebKit prints 1.25 pixels per point and Chromium 1.33, so a page that fits the former fits both. */
const PIXELS_PER_POINT = 1.25;

/** The area for blocks on one page. */
export function getContentSize({ width, height, margin }: Paper): {
  width: number;
  height: number;
} {
  return {
    width: Math.floor((width - 2 * margin) * PIXELS_PER_POINT),
    height: Math.floor((height - 2 * margin) * PIXELS_PER_POINT) - FOOTER_HEIGHT,
  };
}
