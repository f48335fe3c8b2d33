import {
  addDays,
  compareChronologically,
  getDatePart,
  isInRange,
  joinDateTime,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { getLogDateTime } from '../tables/definitions/health-logs';
import type { PetRecords } from '../tables/tables';
import { listLogsBetween } from '../treatments/dose-logs';
import { type Dose, findLoggedDose, listDoses } from '../treatments/doses';
import { findRunOutDate } from '../treatments/supply';
import type { Treatment } from '../treatments/treatment';
import { findOverdueDose, listRecentUnmarkedDoses } from '../treatments/treatment-status';
import { groupByKey } from '../utilities/group-by-key';
import { listActiveTreatments } from './active-treatments';
import { type DueAppointment, getUpcomingRange } from './due-items';

/** `start` is the start of the day of the first dose that the supply does not cover. */
export interface RunOut {
  start: LocalDateTime;
  treatment: Treatment;
}

/** Each list is in ascending order of `start`. */
export interface Upcoming {
  /** The overdue doses, those in the range of Upcoming, and earlier ones that were given today. */
  doses: Dose[];
  /** Those of the last 7 days. */
  unmarkedDoses: Dose[];
  appointments: DueAppointment[];
  runOuts: RunOut[];
}

/** A stable sort. Sorting the distinct times needs no comparator, and many items share a time. */
export function sortByStart<Item extends { start: LocalDateTime }>(items: readonly Item[]): Item[] {
  const itemsByStart = groupByKey(items, (item) => item.start);
  return [...itemsByStart.keys()].sort().flatMap((start) => itemsByStart.get(start) ?? []);
}

/** The doses due before today that are overdue, or that were given today. */
export function listCarriedOverDoses(treatment: Treatment, time: LocalTime): Dose[] {
  const { today } = time;
  const givenDoses = listLogsBetween(treatment.logGroups, today, addDays(today, 1), getLogDateTime)
    .filter(({ occurrenceStart }) => occurrenceStart !== null && occurrenceStart < today)
    .flatMap((log) => {
      const dose = findLoggedDose(treatment, log, time);
      return dose?.logs[0] === log ? [dose] : [];
    });
  return [...givenDoses, findOverdueDose(treatment, time)].filter(
    (dose): dose is Dose => dose !== null && dose.start < today,
  );
}

/** Items of one minute are in the order of their creation, on every device. */
export function listUpcoming(pets: readonly PetRecords[], time: LocalTime): Upcoming {
  const range = getUpcomingRange(time.today);
  const treatments = pets
    .flatMap((records) => listActiveTreatments(records, time))
    .sort(
      ({ entry: first }, { entry: second }) =>
        compareChronologically(first.createdAt, second.createdAt) ||
        (first.id < second.id ? -1 : 1),
    );
  const appointments = pets
    .filter(({ pet }) => pet.archivedOn === null)
    .flatMap(({ pet, appointments: rows }) =>
      rows
        .filter(({ start }) => isInRange(getDatePart(start), range))
        .map((appointment) => ({ start: appointment.start, pet, appointment })),
    );
  const runOuts = treatments.flatMap((treatment) => {
    const date = findRunOutDate(treatment, time, range.endDate);
    return date === null ? [] : [{ start: joinDateTime(date, '00:00'), treatment }];
  });
  return {
    doses: sortByStart([
      ...treatments.flatMap((treatment) => listCarriedOverDoses(treatment, time)),
      ...treatments.flatMap((treatment) => listDoses(treatment, range, time)),
    ]),
    unmarkedDoses: sortByStart(
      treatments.flatMap((treatment) => listRecentUnmarkedDoses(treatment, time)),
    ),
    appointments: sortByStart(appointments),
    runOuts: sortByStart(runOuts),
  };
}
