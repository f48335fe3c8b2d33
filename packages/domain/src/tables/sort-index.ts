/** Distance between consecutive `sortIndex` values, which leaves room to insert between them. */
export const SORT_INDEX_STEP = 1024;

interface SortableRow {
  id: string;
  sortIndex: number;
}

/** A `sortIndex` after that of every row. */
export function getNextSortIndex(rows: readonly { sortIndex: number }[]): number {
  return rows.reduce((max, row) => Math.max(max, row.sortIndex), 0) + SORT_INDEX_STEP;
}

/** Ties break on `id`, so that every device shows the same order. */
export function compareBySortIndex(first: SortableRow, second: SortableRow): number {
  return first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1);
}

/** Relative to another row, so that it applies to a filtered list and repeating it has no effect. */
export interface RowMove {
  movedId: string;
  position: 'before' | 'after';
  targetId: string;
}

/** `null` if no safe integer lies between the neighbors. */
function findSortIndexBetween(previous?: SortableRow, next?: SortableRow): number | null {
  const lowerBound = previous?.sortIndex ?? (next?.sortIndex ?? 0) - 2 * SORT_INDEX_STEP;
  const upperBound = next?.sortIndex ?? lowerBound + 2 * SORT_INDEX_STEP;
  const midpoint = lowerBound + Math.floor((upperBound - lowerBound) / 2);
  return midpoint > lowerBound && Number.isSafeInteger(midpoint) ? midpoint : null;
}

/**
 * The `sortIndex` changes that apply `move`: one, unless the gap at the target is exhausted and all
 * rows are renumbered. None if either row is absent.
 */
export function planMove<Row extends SortableRow>(
  rows: readonly Row[],
  { movedId, position, targetId }: RowMove,
): { row: Row; sortIndex: number }[] {
  const movedRow = rows.find((row) => row.id === movedId);
  const orderedRows = rows.filter((row) => row !== movedRow).sort(compareBySortIndex);
  const targetIndex = orderedRows.findIndex((row) => row.id === targetId);
  if (!movedRow || targetIndex < 0) return [];

  const index = position === 'before' ? targetIndex : targetIndex + 1;
  const sortIndex = findSortIndexBetween(orderedRows[index - 1], orderedRows[index]);
  orderedRows.splice(index, 0, movedRow);
  const changes =
    sortIndex === null
      ? orderedRows.map((row, rowIndex) => ({ row, sortIndex: (rowIndex + 1) * SORT_INDEX_STEP }))
      : [{ row: movedRow, sortIndex }];
  return changes.filter((change) => change.sortIndex !== change.row.sortIndex);
}
