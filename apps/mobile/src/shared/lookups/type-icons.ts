import {
  type DefaultItemName,
  findDefaultItemName,
} from '@pet-records/domain/lookups/default-items';
import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';
import Activity from 'lucide-react-native/icons/activity';
import Bandage from 'lucide-react-native/icons/bandage';
import Bone from 'lucide-react-native/icons/bone';
import Bug from 'lucide-react-native/icons/bug';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Siren from 'lucide-react-native/icons/siren';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

import type { IconSource } from '../../ui/icon';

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
