import {
  addDays,
  type CalendarDate,
  compareChronologically,
  type DateRange,
  getDatePart,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { Pet, PetRecords } from '../tables/tables';
import {
  type ActiveRecord,
  compareByCreation,
  listActiveRecords,
  type ScheduledRecord,
} from './active-records';
import { findNextOccurrence, findOverdueOccurrence } from './entry-status';

const UPCOMING_DAY_COUNT = 30;

/** An appointment, or one occurrence of a health entry. */
export type DueItem = ScheduledRecord & {
  pet: Pet;
  occurrenceStart: LocalDateTime;
  isOverdue: boolean;
};

export function getUpcomingRange(today: CalendarDate): DateRange {
  return { startDate: today, endDate: addDays(today, UPCOMING_DAY_COUNT) };
}

/** Ascending by time. Ties are in creation order, which the order of the input does not affect. */
export function compareDueItems(first: DueItem, second: DueItem): number {
  return (
    compareChronologically(first.occurrenceStart, second.occurrenceStart) ||
    compareByCreation(first, second)
  );
}

function findEarliestItem(
  records: PetRecords,
  time: LocalTime,
  findOccurrence: (record: ActiveRecord) => LocalDateTime | null,
): DueItem | null {
  let earliestItem: DueItem | null = null;
  for (const record of listActiveRecords([records], time)) {
    const occurrenceStart = findOccurrence(record);
    if (occurrenceStart === null) continue;
    if (earliestItem && earliestItem.occurrenceStart <= occurrenceStart) continue;
    const isOverdue = occurrenceStart < time.now;
    earliestItem = { ...record, pet: records.pet, occurrenceStart, isOverdue };
  }
  return earliestItem;
}

/** The pet's first appointment or unmarked occurrence from the current minute on, at any date. */
export function findNextDueItem(records: PetRecords, time: LocalTime): DueItem | null {
  return findEarliestItem(records, time, ({ table, row }) => {
    if (table === 'healthEntries') return findNextOccurrence(records, row, time);
    return row.start >= time.now ? row.start : null;
  });
}

/** The pet's longest overdue item, or else its next due item within the range of Upcoming. */
export function findMostUrgentItem(records: PetRecords, time: LocalTime): DueItem | null {
  const overdueItem = findEarliestItem(records, time, ({ table, row }) =>
    table === 'healthEntries' ? findOverdueOccurrence(records, row, time) : null,
  );
  const item = overdueItem ?? findNextDueItem(records, time);
  const { endDate } = getUpcomingRange(time.today);
  return item && getDatePart(item.occurrenceStart) <= endDate ? item : null;
}
