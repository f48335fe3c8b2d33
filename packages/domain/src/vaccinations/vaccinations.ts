import {
  type CalendarDate,
  compareChronologically,
  getDatePart,
  MIN_DATE_TIME,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { compareText, getFirstLine } from '../formatting/text';
import { type LookupIndex, normalizeLabel } from '../lookups/labels';
import { sortRowsNewestFirst } from '../records/sort-rows';
import type { Attachment, PetRecords } from '../tables/tables';
import { findNextOccurrence } from '../treatments/occurrences';
import { findPhaseAt } from '../treatments/phases';
import { getTreatmentName } from '../treatments/prescription-text';
import { getTreatment, type Treatment } from '../treatments/treatment';
import { findNextDose, findOverdueDose, isLastDoseUnknown } from '../treatments/treatment-status';
import { groupByKey } from '../utilities/group-by-key';
import { type Booster, findBooster } from './booster';
import { type GivenDose, listGivenDoses } from './given-doses';
import { isVaccination } from './vaccination-types';

/**
 * In the order of the list. Only `upToDate` claims that a recorded dose covers today. `unknown`
 * lacks its last dose, `given` has no schedule that says how long the dose lasts, and `lapsed` is
 * past its booster with no dose planned.
 */
const STATUSES = [
  'overdue',
  'upToDate',
  'unknown',
  'planned',
  'given',
  'lapsed',
  'notGiven',
] as const;
export type VaccinationStatus = (typeof STATUSES)[number];

/** One vaccine of a pet, from all the health entries that have its name. */
export interface Vaccination {
  name: string;
  status: VaccinationStatus;
  /** The entry that decides the status. */
  treatment: Treatment;
  /** Newest first. */
  givenDates: CalendarDate[];
  /** When the next dose is, or was, due. */
  dueDate: CalendarDate | null;
  /** The documents of its entries and their doses, newest first. */
  certificates: Attachment[];
}

type Assessment = Pick<Vaccination, 'status' | 'treatment' | 'dueDate'>;
/** Newest first. */
type Treatments = readonly [Treatment, ...Treatment[]];

function hasPendingDose(treatment: Treatment, time: LocalTime): boolean {
  return (findOverdueDose(treatment, time) ?? findNextDose(treatment, time)) !== null;
}

function findEarliest<Item extends Pick<Booster, 'due'>>(items: Item[]): Item | undefined {
  return items.sort((first, second) => compareChronologically(first.due, second.due))[0];
}

function assessWithoutDose(treatments: Treatments, time: LocalTime): Assessment {
  const firstDose = findEarliest(
    treatments.flatMap((treatment) => {
      const due = findNextOccurrence(treatment.phases, MIN_DATE_TIME)?.start;
      return due && hasPendingDose(treatment, time) ? [{ treatment, due }] : [];
    }),
  );
  if (!firstDose) return { status: 'notGiven', treatment: treatments[0], dueDate: null };
  const { treatment, due } = firstDose;
  return { status: due < time.now ? 'overdue' : 'planned', treatment, dueDate: getDatePart(due) };
}

function assessLastDose(treatments: Treatments, lastDose: GivenDose, time: LocalTime): Assessment {
  const boosters = treatments.flatMap((treatment) => findBooster(treatment, lastDose, time) ?? []);
  const booster = findEarliest(boosters);
  if (!booster) return { status: 'given', treatment: lastDose.treatment, dueDate: null };
  const dates = { treatment: booster.treatment, dueDate: getDatePart(booster.due) };
  if (booster.due >= time.now) {
    return { ...dates, status: boosters.some(({ isLinked }) => isLinked) ? 'upToDate' : 'given' };
  }
  const isPending = treatments.some((treatment) => hasPendingDose(treatment, time));
  return { ...dates, status: isPending ? 'overdue' : 'lapsed' };
}

function assessVaccine(
  treatments: Treatments,
  lastDose: GivenDose | undefined,
  time: LocalTime,
): Assessment {
  const assessment = lastDose
    ? assessLastDose(treatments, lastDose, time)
    : assessWithoutDose(treatments, time);
  const treatment = treatments.find((candidate) => isLastDoseUnknown(candidate, time));
  return treatment && assessment.status !== 'upToDate'
    ? { status: 'unknown', treatment, dueDate: null }
    : assessment;
}

function listCertificates({ attachments }: PetRecords, treatments: Treatments): Attachment[] {
  const rows = treatments.flatMap(({ entry, logGroups }) => [
    entry,
    ...logGroups.flatMap(({ logs }) => logs),
  ]);
  const recordIds = new Set<string | null>(rows.map(({ id }) => id));
  return sortRowsNewestFirst(
    attachments.filter(({ recordId }) => recordIds.has(recordId)),
    ({ date }) => date,
  );
}

/** The pet's vaccines: overdue ones first, and by name within a status. */
export function listVaccinations(
  records: PetRecords,
  time: LocalTime,
  lookupIndex: LookupIndex,
): Vaccination[] {
  const entries = sortRowsNewestFirst(
    records.healthEntries.filter((entry) => isVaccination(entry, lookupIndex)),
    ({ start }) => start,
  );
  const treatmentsByName = groupByKey(
    entries.map((entry) => getTreatment(records, entry)),
    // Entries without a name can be different vaccines.
    ({ entry, phases }) =>
      normalizeLabel(getFirstLine(findPhaseAt(phases, time.now).prescription.details) ?? entry.id),
  );
  return [...treatmentsByName.values()]
    .map((treatments): Vaccination => {
      const givenDoses = treatments
        .flatMap((treatment) => listGivenDoses(treatment, time))
        .sort(
          (first, second) =>
            compareChronologically(second.date, first.date) ||
            compareChronologically(second.occurrenceStart ?? '', first.occurrenceStart ?? ''),
        );
      const [lastDose] = givenDoses;
      const assessment = assessVaccine(treatments, lastDose, time);
      // A step can have a name of its own, and the date given belongs beside that of its step.
      const { treatment } = lastDose ?? assessment;
      const phase = lastDose?.phase ?? findPhaseAt(treatment.phases, time.now);
      return {
        ...assessment,
        name: getTreatmentName(treatment, phase, lookupIndex),
        givenDates: [...new Set(givenDoses.map(({ date }) => date))],
        certificates: listCertificates(records, treatments),
      };
    })
    .sort(
      (first, second) =>
        STATUSES.indexOf(first.status) - STATUSES.indexOf(second.status) ||
        compareText(first.name, second.name),
    );
}
