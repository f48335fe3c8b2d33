import { addDays, type CalendarDate, type LocalDateTime } from '../calendar/calendar-date';
import { type Dose, getDoseAmount, getDoseKey } from '../treatments/doses';
import { isEveryDay } from '../treatments/prescriptions';
import { groupByKey } from '../utilities/group-by-key';
import type { DueAppointment } from './due-items';
import { type RunOut, sortByStart, type Upcoming } from './upcoming';

/** The same dose, in the same amount and minute, for one pet or for several. */
export interface DoseGroup {
  start: LocalDateTime;
  doses: [Dose, ...Dose[]];
}

export type SectionItem = DoseGroup | DueAppointment | RunOut;

export const SECTION_NAMES = ['overdue', 'today', 'tomorrow', 'later'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

interface UpcomingSection {
  items: SectionItem[];
  /** Today, the marked doses. After today, the doses of daily routines. */
  foldedDoses: Dose[];
}

function groupEqualDoses(doses: readonly Dose[]): DoseGroup[] {
  const seenKeys = new Set<string>();
  const groups = groupByKey(doses, (dose) => {
    const { pet, entry } = dose.treatment;
    const key = JSON.stringify([
      dose.start,
      entry.typeId,
      dose.phase.prescription.details,
      getDoseAmount(dose),
    ]);
    // Two equal doses of one pet stay apart, so that one tap cannot mark both.
    const isRepeated = seenKeys.has(key + pet.id);
    seenKeys.add(key + pet.id);
    return isRepeated ? getDoseKey(dose) : key;
  });
  return [...groups.values()].map((group) => ({ start: group[0].start, doses: group }));
}

/** Caregivers who have both given one dose must see that, so it is not folded. */
function isMarkedOnce({ logs }: Dose): boolean {
  return logs.length > 0 && logs.filter(({ status }) => status === 'done').length < 2;
}

export function arrangeSections(
  { doses, appointments, runOuts }: Upcoming,
  today: CalendarDate,
): Record<SectionName, UpcomingSection> {
  const sections: Record<SectionName, UpcomingSection> = {
    overdue: { items: [], foldedDoses: [] },
    today: { items: [], foldedDoses: [] },
    tomorrow: { items: [], foldedDoses: [] },
    later: { items: [], foldedDoses: [] },
  };
  const tomorrow = addDays(today, 1);
  const dayAfterTomorrow = addDays(today, 2);
  function findSection(start: LocalDateTime): UpcomingSection {
    if (start >= dayAfterTomorrow) return sections.later;
    return start >= tomorrow ? sections.tomorrow : sections.today;
  }

  const listedDoses: Dose[] = [];
  doses.forEach((dose) => {
    const isRoutine =
      dose.start >= tomorrow && dose.state === 'upcoming' && isEveryDay(dose.phase.prescription);
    (isRoutine ? findSection(dose.start).foldedDoses : listedDoses).push(dose);
  });
  for (const item of sortByStart<SectionItem>([
    ...runOuts,
    ...appointments,
    ...groupEqualDoses(listedDoses),
  ])) {
    const itemDoses = 'doses' in item ? item.doses : [];
    const canFold = itemDoses.length > 0 && itemDoses.every(isMarkedOnce);
    if (itemDoses.some(({ state }) => state === 'overdue')) sections.overdue.items.push(item);
    else if (canFold && item.start < tomorrow) sections.today.foldedDoses.push(...itemDoses);
    else findSection(item.start).items.push(item);
  }
  return sections;
}
