import { compareChronologically } from '../calendar/calendar-date';
import type { RowMetadata } from '../tables/table-definition';

/** Returns a sorted copy. `getStart` returns a date or a time; ties break on `createdAt`. */
export function sortRowsNewestFirst<SortedRow extends Pick<RowMetadata, 'createdAt'>>(
  rows: readonly SortedRow[],
  getStart: (row: SortedRow) => string,
): SortedRow[] {
  return [...rows].sort(
    (first, second) =>
      compareChronologically(getStart(second), getStart(first)) ||
      compareChronologically(second.createdAt, first.createdAt),
  );
}
