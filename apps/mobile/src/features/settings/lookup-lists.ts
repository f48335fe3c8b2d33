import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';

import type { IconSource } from '../../ui/icon';
import { Activity, CalendarDays, HeartPulse, Layers, NotebookPen, PawPrint } from '../../ui/icons';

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
