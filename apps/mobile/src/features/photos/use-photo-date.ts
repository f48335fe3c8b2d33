import { getDatePart } from '@pet-records/domain/calendar/calendar-date';
import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import type { Photo } from '@pet-records/domain/schemas/tables';
import { useMemo } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';

/** The formatted local date on which the photo was taken. */
export function usePhotoDate({ takenAt }: Photo): string {
  const { formatDate } = useFormatter();
  const timeZone = useAppSelector((state) => state.environment.timeZone);
  return useMemo(
    () => formatDate(getDatePart(toLocalDateTime(Date.parse(takenAt), timeZone))),
    [formatDate, takenAt, timeZone],
  );
}
