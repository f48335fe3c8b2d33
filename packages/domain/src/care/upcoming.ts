import {
  type CalendarDate,
  type ClockTime,
  type DateRange,
  getDatePart,
  getTimePart,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { groupByKey } from '../utilities/group-by-key';
import type { PetRecords } from '../tables/tables';
import type { HealthLog } from './dose-logs';
import { type ActiveRecord, listActiveRecords } from './active-records';
import { findLastDoneLog } from './dose-logs';
import { getLogDateTime } from '../tables/definitions/health-logs';
import { listDoses } from './doses';
import { compareDueItems, type DueItem, getUpcomingRange } from './due-items';
import { findOverdueOccurrence } from './entry-status';

export type UpcomingItem = DueItem & {
  /** The time of `occurrenceStart`; after today, all unmarked times of the entry on that date. */
  times: ClockTime[];
  log: HealthLog | null;
};

export interface UpcomingSection {
  kind: 'overdue' | 'today' | 'later';
  /** Today in the overdue section. */
  date: CalendarDate;
  items: UpcomingItem[];
}

/** Unique across all sections, and unchanged when the item is marked. */
export function getUpcomingItemKey({ row, occurrenceStart }: UpcomingItem): string {
  return `${row.id}/${occurrenceStart}`;
}

function createItem(
  record: ActiveRecord,
  occurrenceStart: LocalDateTime,
  log: HealthLog | null,
): UpcomingItem {
  // An object spread would keep `table` and `row` correlated, but is slow without a JIT.
  return {
    table: record.table,
    row: record.row,
    pet: record.records.pet,
    occurrenceStart,
    isOverdue: false,
    times: [getTimePart(occurrenceStart)],
    log,
  } as UpcomingItem;
}

function listRecordItems(record: ActiveRecord, time: LocalTime, range: DateRange): UpcomingItem[] {
  if (record.table === 'appointments') {
    const { start } = record.row;
    return getDatePart(start) <= range.endDate ? [createItem(record, start, null)] : [];
  }
  const items: UpcomingItem[] = [];
  const overdueOccurrence = findOverdueOccurrence(record.records, record.row, time);
  if (overdueOccurrence !== null) {
    items.push({ ...createItem(record, overdueOccurrence, null), isOverdue: true });
  }
  // A dose of an earlier date that was given today moves to today's section.
  const lastLog = findLastDoneLog(record.records, record.row);
  if (lastLog && lastLog.occurrenceStart < time.today && getLogDateTime(lastLog) >= time.today) {
    items.push(createItem(record, lastLog.occurrenceStart, lastLog));
  }
  let mergedDate = '';
  let mergedTimes: ClockTime[] = [];
  listDoses(record.records, record.row, range).forEach(({ occurrenceStart, log }) => {
    if (occurrenceStart === overdueOccurrence) return;
    const date = getDatePart(occurrenceStart);
    if (!log && date === mergedDate) {
      mergedTimes.push(getTimePart(occurrenceStart));
      return;
    }
    const item = createItem(record, occurrenceStart, log);
    items.push(item);
    if (!log && date !== time.today) {
      mergedDate = date;
      mergedTimes = item.times;
    }
  });
  return items;
}

/** The non-empty sections of Upcoming: overdue, then each date, all in ascending order of time. */
export function listUpcomingSections(
  pets: readonly PetRecords[],
  time: LocalTime,
): UpcomingSection[] {
  const range = getUpcomingRange(time.today);
  const items = listActiveRecords(pets, time).flatMap((record) =>
    listRecordItems(record, time, range),
  );
  const overdueItems = items.filter((item) => item.isOverdue).sort(compareDueItems);
  const sections: UpcomingSection[] = [];

  // Sorting the distinct times needs no comparator, and many items share a time.
  const itemsByStart = groupByKey(
    items.filter((item) => !item.isOverdue),
    (item) => item.occurrenceStart,
  );
  let section: UpcomingSection | undefined;
  for (const start of [...itemsByStart.keys()].sort()) {
    const date = start < time.today ? time.today : getDatePart(start);
    if (section?.date !== date) {
      section = { kind: date === time.today ? 'today' : 'later', date, items: [] };
      sections.push(section);
    }
    section.items.push(...(itemsByStart.get(start) ?? []));
  }
  if (overdueItems.length === 0) return sections;
  return [{ kind: 'overdue', date: time.today, items: overdueItems }, ...sections];
}
