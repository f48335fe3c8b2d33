import {
  compareChronologically,
  MAX_DATE_TIME,
  pickEarlier,
  pickLater,
} from '../calendar/calendar-date';
import type { RowMetadata } from '../tables/table-definition';
import { sortRowsNewestFirst } from './sort-rows';

/** Unsorted rows with the bounds of their times, by which a query skips most of a long history. */
export interface RowSpan<SpanRow> {
  rows: readonly SpanRow[];
  earliest: string;
  latest: string;
}

export function createRowSpan<SpanRow>(
  rows: readonly SpanRow[],
  getTime: (row: SpanRow) => string,
): RowSpan<SpanRow> {
  const times = rows.map(getTime);
  return {
    rows,
    earliest: times.reduce(pickEarlier, MAX_DATE_TIME),
    latest: times.reduce(pickLater, ''),
  };
}

/** The `maxCount` newest rows whose time is at most `maxTime`, newest first. */
export function listNewestRows<SpanRow extends RowMetadata>(
  spans: readonly RowSpan<SpanRow>[],
  getTime: (row: SpanRow) => string,
  maxCount: number,
  maxTime = MAX_DATE_TIME,
): SpanRow[] {
  // Each span's `latest` is the time of a row, so at least `maxCount` rows are as new as `minTime`.
  const minTime =
    spans
      .map(({ latest }) => latest)
      .filter((latest) => latest <= maxTime)
      .sort(compareChronologically)
      .at(-maxCount) ?? '';
  return listRowsBetween(spans, getTime, minTime, maxTime).slice(0, maxCount);
}

/** The rows whose time is in [`minTime`, `maxTime`], newest first. */
export function listRowsBetween<SpanRow extends RowMetadata>(
  spans: readonly RowSpan<SpanRow>[],
  getTime: (row: SpanRow) => string,
  minTime: string,
  maxTime: string,
): SpanRow[] {
  const matchingRows = spans
    .filter(({ earliest, latest }) => latest >= minTime && earliest <= maxTime)
    .flatMap(({ rows }) =>
      rows.filter((row) => getTime(row) >= minTime && getTime(row) <= maxTime),
    );
  return sortRowsNewestFirst(matchingRows, getTime);
}
