import type { RecordTableName } from '@pet-records/domain/tables/tables';
import Activity from 'lucide-react-native/icons/activity';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Image from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';

import type { IconSource } from '../../ui/icon';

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
