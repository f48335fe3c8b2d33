import { compareChronologically } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { PetRecords } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';
import { getTreatment, type Treatment } from './treatment';
import { getTreatmentStatus, type TreatmentStatus } from './treatment-status';

const SECTIONS = ['current', 'planned', 'past'] as const;
type Section = (typeof SECTIONS)[number];

const SECTIONS_BY_STATUS: Record<TreatmentStatus, Section> = {
  current: 'current',
  paused: 'current',
  planned: 'planned',
  stopped: 'past',
  finished: 'past',
  history: 'past',
};

export interface TreatmentListItem {
  id: string;
  treatment: Treatment;
  status: TreatmentStatus;
  section: Section;
}

/** A pet's health entries by section, and within each newest first. */
export function listTreatmentsBySection(records: PetRecords, time: LocalTime): TreatmentListItem[] {
  const items = [...records.healthEntries]
    .sort(
      (first, second) =>
        compareChronologically(second.start, first.start) ||
        compareChronologically(second.createdAt, first.createdAt),
    )
    .map((entry): TreatmentListItem => {
      const treatment = getTreatment(records, entry);
      const status = getTreatmentStatus(treatment, time);
      return { id: entry.id, treatment, status, section: SECTIONS_BY_STATUS[status] };
    });
  const itemsBySection = groupByKey(items, ({ section }) => section);
  return SECTIONS.flatMap((section) => itemsBySection.get(section) ?? []);
}
