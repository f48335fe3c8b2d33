import {
  compareChronologically,
  type DateRange,
  getDatePart,
  isInRange,
} from '../../calendar/calendar-date';
import {
  type IncrementalTask,
  mapIncrementally,
  nestTask,
  visitIncrementally,
} from '../../utilities/incremental-task';

/**
 * The `rows` within `range`, newest first. `getStart` returns a date or a local date-time. Each date's
 * rows are sorted apart, because one sort of a long history could not be interrupted.
 */
export function* collectRowsInRange<Row extends object & { createdAt?: string }>(
  rows: readonly Row[],
  range: DateRange,
  getStart: (row: Row) => string,
): IncrementalTask<Row[]> {
  const rowsByDate = new Map<string, Row[]>();
  function addRow(row: Row): void {
    const date = getDatePart(getStart(row));
    if (!isInRange(date, range)) return;
    if (!rowsByDate.has(date)) rowsByDate.set(date, []);
    rowsByDate.get(date)?.push(row);
  }
  const sortDateRows = (date: string): Row[] =>
    (rowsByDate.get(date) ?? []).sort(
      (first, second) =>
        compareChronologically(getStart(second), getStart(first)) ||
        compareChronologically(second.createdAt ?? '', first.createdAt ?? ''),
    );

  yield* nestTask(visitIncrementally(rows, addRow), 0, 2);
  const dates = [...rowsByDate.keys()].sort().reverse();
  return (yield* nestTask(mapIncrementally(dates, sortDateRows), 1, 2)).flat();
}

/** Maps the result of `collectRowsInRange`. */
export function* mapRowsInRange<Row extends object & { createdAt?: string }, Result>(
  rows: readonly Row[],
  range: DateRange,
  getStart: (row: Row) => string,
  mapRow: (row: Row) => Result,
): IncrementalTask<Result[]> {
  const rowsInRange = yield* nestTask(collectRowsInRange(rows, range, getStart), 0, 2);
  return yield* nestTask(mapIncrementally(rowsInRange, mapRow), 1, 2);
}
