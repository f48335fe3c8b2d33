import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';

import { selectTimeZone } from '../../store/environment/environment-slice';
import { useAppSelector, useFormatter } from '../../store/hooks';

/** Formats `instant` as a date and time in the device's zone. */
export function useInstantText(instant: Instant | null): string | null {
  const { formatDateTime } = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  return instant && formatDateTime(toLocalDateTime(Date.parse(instant), timeZone));
}
