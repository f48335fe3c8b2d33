import type { RecordTableName } from '@pet-records/domain/tables/tables';

import type { IconSource } from '../../ui/icon';
import {
  Activity,
  CalendarClock,
  GraduationCap,
  ImageIcon as Image,
  NotebookPen,
  Paperclip,
  Pill,
  Scale,
} from '../../ui/icons';

/** How the app shows a table. Its labels are the messages under `tables.<table>`. */
interface TablePresentation {
  icon: IconSource;
  /** A row opens at `/pets/[petId]/<segment>/[recordId]`. It also names the Pet Detail tab. */
  segment: string;
}

export const TABLE_PRESENTATIONS = {
  events: { icon: NotebookPen, segment: 'events' },
  appointments: { icon: CalendarClock, segment: 'appointments' },
  healthEntries: { icon: Pill, segment: 'health' },
  schedulePhases: { icon: Pill, segment: 'phases' },
  healthLogs: { icon: Pill, segment: 'doses' },
  observations: { icon: Activity, segment: 'observations' },
  trainingEntries: { icon: GraduationCap, segment: 'training' },
  weights: { icon: Scale, segment: 'weights' },
  photos: { icon: Image, segment: 'photos' },
  attachments: { icon: Paperclip, segment: 'documents' },
} as const satisfies Record<RecordTableName, TablePresentation>;
