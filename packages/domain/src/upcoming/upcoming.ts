import {
  addDays,
  type CalendarDate,
  compareChronologically,
  type DateRange,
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
import { findOverdueDose } from '../treatments/treatment-status';
import { groupByKey } from '../utilities/group-by-key';
import { memoizeWeakly } from '../utilities/memoize';
import { listActiveTreatments } from './active-treatments';
import { type DueAppointment, getUpcomingRange } from './due-items';

/** Upcoming counts the unmarked doses of this many days. */
const REVIEW_DAY_COUNT = 7;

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
export function listCarriedOverDoses(
  treatment: Treatment,
  time: LocalTime,
  knownDoses?: readonly Dose[],
): Dose[] {
  const { today } = time;
  const givenDoses = listLogsBetween(treatment.logGroups, today, addDays(today, 1), getLogDateTime)
    .filter(({ occurrenceStart }) => occurrenceStart !== null && occurrenceStart < today)
    .flatMap((log) => {
      const dose = findLoggedDose(treatment, log, time);
      return dose?.logs[0] === log ? [dose] : [];
    });
  return [...givenDoses, findOverdueDose(treatment, time, knownDoses)].filter(
    (dose): dose is Dose => dose !== null && dose.start < today,
  );
}

interface TreatmentItems extends Pick<Upcoming, 'doses' | 'unmarkedDoses'> {
  treatment: Treatment;
  runOutDate: CalendarDate | null;
}

function listTreatmentItems(
  treatment: Treatment,
  { startDate, endDate }: DateRange,
  time: LocalTime,
): TreatmentItems {
  const range = { startDate: addDays(startDate, -REVIEW_DAY_COUNT), endDate };
  const doses = listDoses(treatment, range, time);
  function countDosesBefore(bound: LocalDateTime): number {
    const index = doses.findIndex(({ start }) => start >= bound);
    return index === -1 ? doses.length : index;
  }
  const pastDoses = doses.slice(0, countDosesBefore(time.now));
  const carriedOverDoses = listCarriedOverDoses(treatment, time, pastDoses);
  return {
    treatment,
    doses: carriedOverDoses.concat(doses.slice(countDosesBefore(startDate))),
    unmarkedDoses: pastDoses.filter(({ state }) => state === 'unmarked'),
    runOutDate: findRunOutDate(treatment, time, endDate),
  };
}

/** Per treatment and minute, so that a marked dose recomputes and renders the items of one. */
const getPetItemLookup = memoizeWeakly((time: LocalTime) => {
  const range = getUpcomingRange(time.today);
  const getTreatmentItems = memoizeWeakly((treatment: Treatment) =>
    listTreatmentItems(treatment, range, time),
  );
  return memoizeWeakly((records: PetRecords) => ({
    treatmentItems: listActiveTreatments(records, time).map(getTreatmentItems),
    appointments: records.appointments
      .filter(({ start }) => isInRange(getDatePart(start), range))
      .map((appointment) => ({ start: appointment.start, pet: records.pet, appointment })),
  }));
});

/** Items of one minute are in the order of their creation, on every device. */
export function listUpcoming(pets: readonly PetRecords[], time: LocalTime): Upcoming {
  const petItems = pets.filter(({ pet }) => pet.archivedOn === null).map(getPetItemLookup(time));
  const items = petItems
    .flatMap(({ treatmentItems }) => treatmentItems)
    .sort(
      ({ treatment: { entry: first } }, { treatment: { entry: second } }) =>
        compareChronologically(first.createdAt, second.createdAt) ||
        (first.id < second.id ? -1 : 1),
    );
  const runOuts = items.flatMap(({ treatment, runOutDate }) =>
    runOutDate === null ? [] : [{ start: joinDateTime(runOutDate, '00:00'), treatment }],
  );
  return {
    doses: sortByStart(items.flatMap(({ doses }) => doses)),
    unmarkedDoses: sortByStart(items.flatMap(({ unmarkedDoses }) => unmarkedDoses)),
    appointments: sortByStart(petItems.flatMap(({ appointments }) => appointments)),
    runOuts: sortByStart(runOuts),
  };
}
