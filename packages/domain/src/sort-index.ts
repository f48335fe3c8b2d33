/** Distance between consecutive `sortIndex` values, which leaves room to insert between them. */
export const SORT_INDEX_STEP = 1024;

/** A `sortIndex` after that of every row. */
export function getNextSortIndex(rows: readonly { sortIndex: number }[]): number {
  return rows.reduce((max, row) => Math.max(max, row.sortIndex), 0) + SORT_INDEX_STEP;
}

/** Ties break on `id`, so that every device shows the same order. */
export function compareBySortIndex(
  first: { id: string; sortIndex: number },
  second: { id: string; sortIndex: number },
): number {
  return first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1);
}
