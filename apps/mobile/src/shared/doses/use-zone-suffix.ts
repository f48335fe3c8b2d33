import { getZoneCity } from '@pet-records/domain/upcoming/zone-change';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectForeignTimeZone } from '../../store/household/household-time';

/** Returns a function that says whose a time is, if the device's clock shows another. */
export function useZoneSuffix(): (time: string) => string {
  const { formatMessage } = useFormatter();
  const timeZone = useAppSelector(selectForeignTimeZone);
  return (time) =>
    timeZone ? formatMessage('doses.timeInZone', { time, city: getZoneCity(timeZone) }) : time;
}
