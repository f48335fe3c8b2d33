import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

/** A `ListRow` with a title and a subtitle, at the default text size. */
const LIST_ROW_HEIGHT = 67;
/** A screen's header and one more bar, such as a tab strip or a search input. */
const FIXED_BARS_HEIGHT = 108;

/** The number of rows of `rowHeight` that fill a screen's list. */
export function useViewportRowCount(rowHeight = LIST_ROW_HEIGHT): number {
  return Math.max(1, Math.ceil((useWindowDimensions().height - FIXED_BARS_HEIGHT) / rowHeight));
}

/** Returns one viewport of `rows` on the first render with a `listKey`, and all in a deferred one. */
export function useViewportRowsFirst<Row>(
  rows: readonly Row[],
  listKey: string,
  rowHeight?: number,
): readonly Row[] {
  const rowCount = useViewportRowCount(rowHeight);
  const deferredKey = useDeferredValue<string | null>(listKey, null);
  return deferredKey === listKey ? rows : rows.slice(0, rowCount);
}
