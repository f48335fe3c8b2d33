import { getDatePart } from '@pet-records/domain/calendar/calendar-date';
import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import type { Photo } from '@pet-records/domain/schemas/tables';
import { useMemo } from 'react';

import { selectTimeZone } from '../../store/environment/environment-slice';
import { useAppSelector, useFormatter } from '../../store/hooks';

/** The formatted local date on which the photo was taken. */
export function usePhotoDate({ takenAt }: Photo): string {
  const { formatDate } = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  return useMemo(
    () => formatDate(getDatePart(toLocalDateTime(Date.parse(takenAt), timeZone))),
    [formatDate, takenAt, timeZone],
  );
}
