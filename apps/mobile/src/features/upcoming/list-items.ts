import { type Dose, getDoseKey } from '@pet-records/domain/treatments/doses';
import type { DueAppointment } from '@pet-records/domain/upcoming/due-items';
import {
  type DoseGroup,
  SECTION_NAMES,
  type SectionItem,
  type SectionName,
} from '@pet-records/domain/upcoming/sections';
import type { RunOut } from '@pet-records/domain/upcoming/upcoming';

import type { UpcomingSections } from './upcoming-selectors';

/** One row of the screen's list. `key` also identifies a row that expands. */
export type ListItem = { key: string; section: SectionName } & (
  | { kind: 'heading'; markedDoses: readonly Dose[]; isExpanded: boolean }
  | { kind: 'dose'; dose: Dose; isInGroup: boolean }
  | ({ kind: 'group'; isExpanded: boolean } & DoseGroup)
  | { kind: 'routine'; doses: readonly Dose[]; isExpanded: boolean }
  | { kind: 'appointment'; item: DueAppointment }
  | { kind: 'runOut'; item: RunOut }
  | { kind: 'review'; count: number }
  | { kind: 'nothingLeft' }
);

function listDoseItems(
  doses: readonly Dose[],
  section: SectionName,
  isInGroup = false,
): ListItem[] {
  return doses.map((dose) => ({ kind: 'dose', key: getDoseKey(dose), section, dose, isInGroup }));
}

function expandItem(
  item: SectionItem,
  section: SectionName,
  expandedKeys: ReadonlySet<string>,
): ListItem[] {
  if ('appointment' in item)
    return [{ kind: 'appointment', key: item.appointment.id, section, item }];
  if ('treatment' in item) return [{ kind: 'runOut', key: item.treatment.entry.id, section, item }];
  if (item.doses.length === 1) return listDoseItems(item.doses, section);
  const key = `group/${getDoseKey(item.doses[0])}`;
  // An overdue dose is never folded away.
  const isExpanded = section === 'overdue' || expandedKeys.has(key);
  return [
    { kind: 'group', key, section, ...item, isExpanded },
    ...listDoseItems(isExpanded ? item.doses : [], section, true),
  ];
}

export function listUpcomingItems(
  { sections, unmarkedDoses }: UpcomingSections,
  expandedKeys: ReadonlySet<string>,
): ListItem[] {
  return SECTION_NAMES.flatMap((section): ListItem[] => {
    const { items, foldedDoses } = sections[section];
    const rows = items.flatMap((item) => expandItem(item, section, expandedKeys));
    if (section === 'overdue' && unmarkedDoses.length > 0) {
      rows.push({ kind: 'review', key: 'review', section, count: unmarkedDoses.length });
    }
    if (rows.length + foldedDoses.length === 0) return [];

    const isToday = section === 'today';
    const foldKey = isToday ? section : `routine/${section}`;
    const isExpanded = expandedKeys.has(foldKey);
    if (!isToday && foldedDoses.length > 0)
      rows.push({ kind: 'routine', key: foldKey, section, doses: foldedDoses, isExpanded });
    if (rows.length === 0 && !isExpanded)
      rows.push({ kind: 'nothingLeft', key: 'nothingLeft', section });
    return [
      {
        kind: 'heading',
        key: section,
        section,
        markedDoses: isToday ? foldedDoses : [],
        isExpanded,
      },
      ...rows,
      ...listDoseItems(isExpanded ? foldedDoses : [], section),
    ];
  });
}
