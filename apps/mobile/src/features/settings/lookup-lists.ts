import { LOOKUP_LIST_TITLES } from '@pet-records/domain/lookups/labels';
import type { LookupKind } from '@pet-records/domain/schemas/table-fields';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Layers from 'lucide-react-native/icons/layers';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PawPrint from 'lucide-react-native/icons/paw-print';

import type { IconSource } from '../../ui/icon';

export interface LookupList {
  kind: LookupKind;
  title: string;
  icon: IconSource;
}

export const LOOKUP_LISTS: readonly LookupList[] = [
  { kind: 'species', title: LOOKUP_LIST_TITLES.species, icon: PawPrint },
  { kind: 'group', title: LOOKUP_LIST_TITLES.group, icon: Layers },
  { kind: 'eventType', title: LOOKUP_LIST_TITLES.eventType, icon: NotebookPen },
  { kind: 'apptType', title: LOOKUP_LIST_TITLES.apptType, icon: CalendarDays },
  { kind: 'healthType', title: LOOKUP_LIST_TITLES.healthType, icon: HeartPulse },
];
