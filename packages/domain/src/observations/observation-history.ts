import {
  type CalendarDate,
  compareChronologically,
  type DateRange,
  getDatePart,
  joinDateTime,
  type LocalDateTime,
  pickEarlier,
  pickLater,
} from '../calendar/calendar-date';
import { type LookupIndex, normalizeLabel } from '../lookups/labels';
import { createRowSpan, listNewestRows, listRowsBetween, type RowSpan } from '../records/row-spans';
import type { Observation, PetRecords } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';
import { memoizeWeakly } from '../utilities/memoize';
import { getObservationTraits } from './observation-types';
import { isReading } from './readings';

/** The observations of one type in one stored chunk. */
interface TypeSpan extends RowSpan<Observation> {
  typeId: string;
  readingCount: number;
}

/** A pet's observations of one type, of which there is at least one. */
export interface ObservationHistory {
  typeId: string;
  count: number;
  earliest: LocalDateTime;
  latest: LocalDateTime;
  /** Whether the type is shown by its values. Otherwise it is shown by how often it occurs. */
  isMeasured: boolean;
  spans: readonly TypeSpan[];
}

function getStart({ start }: Observation): LocalDateTime {
  return start;
}

const splitChunkByType = memoizeWeakly((chunk: readonly Observation[]): TypeSpan[] =>
  [...groupByKey(chunk, ({ typeId }) => typeId)].map(([typeId, rows]) => ({
    ...createRowSpan(rows, getStart),
    typeId,
    readingCount: rows.filter(isReading).length,
  })),
);

/** Two devices can each add a type with the same label, which is one type to the user. */
function getTypeKey(typeId: string, lookupIndex: LookupIndex): string {
  return normalizeLabel(lookupIndex.get(typeId)?.label ?? typeId);
}

/** One history per type, the most recently observed first. */
export function listObservationHistories(
  records: PetRecords,
  lookupIndex: LookupIndex,
): ObservationHistory[] {
  const chunks = records.listChunks?.('observations') ?? [records.observations];
  const spansByType = groupByKey(chunks.flatMap(splitChunkByType), ({ typeId }) =>
    getTypeKey(typeId, lookupIndex),
  );
  return [...spansByType.values()]
    .map((spans): ObservationHistory => {
      const [{ typeId }] = spans;
      const count = spans.reduce((sum, { rows }) => sum + rows.length, 0);
      const readingCount = spans.reduce((sum, span) => sum + span.readingCount, 0);
      return {
        typeId,
        count,
        earliest: spans.map(({ earliest }) => earliest).reduce(pickEarlier),
        latest: spans.map(({ latest }) => latest).reduce(pickLater),
        isMeasured: readingCount >= (getObservationTraits(typeId).isMeasured ? 1 : count / 2),
        spans,
      };
    })
    .sort((first, second) => compareChronologically(second.latest, first.latest));
}

export function findObservationHistory(
  records: PetRecords,
  typeId: string,
  lookupIndex: LookupIndex,
): ObservationHistory | undefined {
  const typeKey = getTypeKey(typeId, lookupIndex);
  return listObservationHistories(records, lookupIndex).find(
    (history) => getTypeKey(history.typeId, lookupIndex) === typeKey,
  );
}

/** The observations on the dates of `range`, newest first. */
export function listObservations(
  { spans }: ObservationHistory,
  { startDate, endDate }: DateRange,
): Observation[] {
  return listRowsBetween(spans, getStart, startDate, joinDateTime(endDate, '23:59'));
}

/** Newest first. */
export function listNewestObservations(
  { spans }: ObservationHistory,
  maxCount: number,
): Observation[] {
  return listNewestRows(spans, getStart, maxCount);
}

/** The unit of the newest reading: `null` if it has none, and `undefined` without a reading. */
export function findLastUnit({ spans }: ObservationHistory): string | null | undefined {
  const [newest] = listNewestRows(spans, getStart, 1);
  if (newest && isReading(newest)) return newest.unit;
  const readingSpans = spans.map(({ rows }) => createRowSpan(rows.filter(isReading), getStart));
  return listNewestRows(readingSpans, getStart, 1)[0]?.unit;
}

/** The nearest dates before and after `date` that have an observation. */
export function findAdjacentDates(
  { spans }: ObservationHistory,
  date: CalendarDate,
): Record<'previousDate' | 'nextDate', CalendarDate | undefined> {
  const dates = spans
    .flatMap(({ rows, earliest, latest }) =>
      getDatePart(earliest) <= date && date <= latest ? rows.map(getStart) : [earliest, latest],
    )
    .map(getDatePart)
    .sort(compareChronologically);
  return {
    previousDate: dates.findLast((other) => other < date),
    nextDate: dates.find((other) => other > date),
  };
}
