import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';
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
  { kind: 'species', title: 'Species', icon: PawPrint },
  { kind: 'group', title: 'Groups', icon: Layers },
  { kind: 'eventType', title: 'Event types', icon: NotebookPen },
  { kind: 'apptType', title: 'Appointment types', icon: CalendarDays },
  { kind: 'healthType', title: 'Health types', icon: HeartPulse },
];
