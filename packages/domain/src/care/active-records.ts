import {
  type CalendarDate,
  compareChronologically,
  countDaysBetween,
  type LocalDateTime,
  MS_PER_HOUR,
  toWallClockMs,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { toLocalDateTime } from '../calendar/time-zone';
import { memoizeWeakly } from '../utilities/memoize';
import type { Appointment, HealthEntry, PetRecords, TableRow } from '../tables/tables';

export type ScheduledRecord = TableRow<'appointments' | 'healthEntries'>;
export type ActiveRecord = ScheduledRecord & { records: PetRecords };

const OVERDUE_DAYS_AFTER_END = 7;
const MAX_ZONE_OFFSET_MS = 14 * MS_PER_HOUR;

function isAfterCreation(entry: HealthEntry, occurrence: LocalDateTime, timeZone: string): boolean {
  const createdAtMs = Date.parse(entry.createdAt);
  const differenceMs = toWallClockMs(occurrence) - createdAtMs;
  // The zone conversion is slow, and cannot change the sign of a larger difference.
  if (Math.abs(differenceMs) > MAX_ZONE_OFFSET_MS) return differenceMs > 0;
  return occurrence > toLocalDateTime(createdAtMs, timeZone);
}

function isCourseExpired({ end }: HealthEntry, today: CalendarDate): boolean {
  return end !== null && countDaysBetween(end, today) > OVERDUE_DAYS_AFTER_END;
}

/** False for an occurrence that precedes the entry's creation, and for an expired course. */
export function canBeOverdue(
  entry: HealthEntry,
  occurrence: LocalDateTime,
  { today, timeZone }: LocalTime,
): boolean {
  return !isCourseExpired(entry, today) && isAfterCreation(entry, occurrence, timeZone);
}

/** Filters each array once per date and zone, so `predicate` must not read `time.now`. */
function createDailyFilter<Item>(
  predicate: (item: Item, time: LocalTime) => boolean,
): (items: readonly Item[], time: LocalTime) => readonly Item[] {
  const getCache = memoizeWeakly((items: readonly Item[]) => ({ key: '', matches: items }));
  return (items, time) => {
    const cache = getCache(items);
    const key = time.today + time.timeZone;
    if (cache.key !== key) {
      cache.matches = items.filter((item) => predicate(item, time));
      cache.key = key;
    }
    return cache.matches;
  };
}

/** Omits the entries that can be neither overdue nor due from today on. */
const listActiveEntries = createDailyFilter((entry: HealthEntry, time) =>
  entry.repeat === 'none'
    ? entry.start >= time.today || canBeOverdue(entry, entry.start, time)
    : !isCourseExpired(entry, time.today),
);

/** Omits the appointments before today. */
const listActiveAppointments = createDailyFilter(
  (appointment: Appointment, time) => appointment.start >= time.today,
);

export function compareByCreation(first: ScheduledRecord, second: ScheduledRecord): number {
  return (
    compareChronologically(first.row.createdAt, second.row.createdAt) ||
    (first.row.id < second.row.id ? -1 : 1)
  );
}

/** The records of non-archived pets that may be overdue or due from today on, in creation order. */
export function listActiveRecords(pets: readonly PetRecords[], time: LocalTime): ActiveRecord[] {
  const activeRecords: ActiveRecord[] = [];
  for (const records of pets) {
    if (records.pet.archivedOn !== null) continue;
    for (const row of listActiveAppointments(records.appointments, time)) {
      activeRecords.push({ table: 'appointments', row, records });
    }
    for (const row of listActiveEntries(records.healthEntries, time)) {
      activeRecords.push({ table: 'healthEntries', row, records });
    }
  }
  return activeRecords.sort(compareByCreation);
}
