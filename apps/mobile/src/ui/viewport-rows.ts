import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

/** A `ListRow` with a title and a subtitle, at the default text size. */
export const LIST_ROW_HEIGHT = 67;
/** A row with a second line of subtitle. */
export const TALL_ROW_HEIGHT = 87;
/** A screen's header and one more bar, such as a tab strip or a search input. */
const FIXED_BARS_HEIGHT = 108;

/** The number of rows of `rowHeight` that fill a screen's list below its `headerHeight`. */
export function useViewportRowCount(rowHeight = LIST_ROW_HEIGHT, headerHeight = 0): number {
  const height = useWindowDimensions().height - FIXED_BARS_HEIGHT - headerHeight;
  return Math.max(1, Math.ceil(height / rowHeight));
}

/** Returns one viewport of `rows` on the first render with a `listKey`, and all in a deferred one. */
export function useViewportRowsFirst<Row>(
  rows: readonly Row[],
  listKey: string,
  rowHeight?: number,
  headerHeight?: number,
): readonly Row[] {
  const rowCount = useViewportRowCount(rowHeight, headerHeight);
  const deferredKey = useDeferredValue<string | null>(listKey, null);
  return deferredKey === listKey ? rows : rows.slice(0, rowCount);
}
