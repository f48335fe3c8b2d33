import {
  type DefaultItemName,
  findDefaultItemName,
} from '@pet-records/domain/lookups/default-items';
import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';

import type { IconSource } from '../../ui/icon';
import {
  Activity,
  Bandage,
  Bone,
  Bug,
  CalendarClock,
  Droplet,
  Flag,
  House,
  Leaf,
  NotebookPen,
  PawPrint,
  Pill,
  Scissors,
  ShoppingBag,
  Siren,
  Sparkles,
  Stethoscope,
  Syringe,
  Thermometer,
  Umbrella,
  Wind,
  Zap,
} from '../../ui/icons';

const ICONS_BY_KIND: Record<LookupKind, IconSource> = {
  apptType: CalendarClock,
  eventType: NotebookPen,
  group: PawPrint,
  healthType: Pill,
  observationType: Activity,
  species: PawPrint,
};

const ICONS_BY_DEFAULT_ITEM: Partial<Record<DefaultItemName, IconSource>> = {
  Boarding: House,
  'Breathing rate': Wind,
  'Check-up': Stethoscope,
  Dental: Sparkles,
  Emergency: Siren,
  Food: Bone,
  Glucose: Droplet,
  Grooming: Scissors,
  Insurance: Umbrella,
  Milestone: Flag,
  'Parasite control': Bug,
  Seizure: Zap,
  Supplement: Leaf,
  Supplies: ShoppingBag,
  Surgery: Bandage,
  Symptom: Thermometer,
  Temperature: Thermometer,
  Vaccination: Syringe,
};

/** A default type keeps its icon when it is renamed. An added type has that of its list. */
export function getTypeIcon(kind: LookupKind, typeId: string): IconSource {
  const name = findDefaultItemName(kind, typeId);
  return (name && ICONS_BY_DEFAULT_ITEM[name]) ?? ICONS_BY_KIND[kind];
}
