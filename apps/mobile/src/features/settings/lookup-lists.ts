import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Layers from 'lucide-react-native/icons/layers';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PawPrint from 'lucide-react-native/icons/paw-print';

import type { IconSource } from '../../ui/icon';

export interface LookupList {
  kind: LookupKind;
  icon: IconSource;
}

export const LOOKUP_LISTS: readonly LookupList[] = [
  { kind: 'species', icon: PawPrint },
  { kind: 'group', icon: Layers },
  { kind: 'eventType', icon: NotebookPen },
  { kind: 'apptType', icon: CalendarDays },
  { kind: 'healthType', icon: HeartPulse },
  { kind: 'observationType', icon: Activity },
];
