import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  getDatePart,
  getTimePart,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { Formatter } from '../formatting/formatter';
import { formatRelativeDay } from '../formatting/relative-time';
import type { LookupIndex } from '../lookups/labels';
import { getRecordTitle } from '../records/record-summaries';
import type { Appointment, Pet, PetRecords } from '../tables/tables';
import type { Dose } from '../treatments/doses';
import { getTreatmentName } from '../treatments/prescription-text';
import { findNextDose, findOverdueDose } from '../treatments/treatment-status';
import { listActiveTreatments } from './active-treatments';

const UPCOMING_DAY_COUNT = 30;

export interface DueAppointment {
  start: LocalDateTime;
  pet: Pet;
  appointment: Appointment;
}

type DueItem = Dose | DueAppointment;

type UrgentItem = DueItem & { otherOverdueCount?: number };

interface UrgentItemText {
  title: string;
  /** "overdue", "tomorrow, 3:00 PM" or "in 12 days". It follows the title. */
  timing: string;
  /** `soon` is today or tomorrow. */
  urgency: 'overdue' | 'soon' | 'later';
}

export function getUpcomingRange(today: CalendarDate): DateRange {
  return { startDate: today, endDate: addDays(today, UPCOMING_DAY_COUNT) };
}

function findEarliestItem(items: readonly (DueItem | null)[]): DueItem | null {
  return items.reduce(
    (earliest, item) => (item && (!earliest || item.start < earliest.start) ? item : earliest),
    null,
  );
}

/** The pet's earliest overdue dose, or else its next due item within the range of Upcoming. */
export function findMostUrgentItem(records: PetRecords, time: LocalTime): UrgentItem | null {
  const { pet } = records;
  if (pet.archivedOn !== null) return null;
  const treatments = listActiveTreatments(records, time);
  const overdueDoses = treatments.flatMap((treatment) => findOverdueDose(treatment, time) ?? []);
  const overdueDose = findEarliestItem(overdueDoses);
  if (overdueDose) return { ...overdueDose, otherOverdueCount: overdueDoses.length - 1 };
  const item = findEarliestItem([
    ...treatments.map((treatment) => findNextDose(treatment, time)),
    ...records.appointments
      .filter(({ start }) => start >= time.now)
      .map((appointment) => ({ start: appointment.start, pet, appointment })),
  ]);
  return item && getDatePart(item.start) <= getUpcomingRange(time.today).endDate ? item : null;
}

export function describeUrgentItem(
  item: UrgentItem,
  today: CalendarDate,
  lookupIndex: LookupIndex,
  formatter: Formatter,
): UrgentItemText {
  const { formatMessage, formatTime } = formatter;
  const isDose = 'treatment' in item;
  const title = isDose
    ? getTreatmentName(item.treatment, item.phase, lookupIndex)
    : getRecordTitle(item.appointment, lookupIndex);
  if (isDose && item.state === 'overdue') {
    const timing = item.otherOverdueCount
      ? formatMessage('upcoming.moreOverdueAfterTitle', { count: item.otherOverdueCount })
      : formatMessage('upcoming.overdueAfterTitle');
    return { title, timing, urgency: 'overdue' };
  }
  const date = formatRelativeDay(getDatePart(item.start), today, formatter);
  if (countDaysBetween(today, getDatePart(item.start)) > 1)
    return { title, timing: date, urgency: 'later' };
  const timing = formatMessage('time.dateAndTime', {
    date,
    time: formatTime(getTimePart(item.start)),
  });
  return { title, timing, urgency: 'soon' };
}
