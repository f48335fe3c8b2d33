import { getTimePart } from '@pet-records/domain/calendar/calendar-date';
import { getZoneCity } from '@pet-records/domain/upcoming/zone-change';
import { type ReactNode, useState } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectForeignTimeZone, selectNow } from '../../store/household/household-time';
import { selectPets } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { selectSettings } from '../../store/settings/settings';
import { Banner } from '../../ui/banner';
import { Globe } from '../../ui/icons';
import { ZoneSheet } from './zone-sheet';

/** The device's zone, if it differs from the household's and the user has not been asked about it. */
function selectUnansweredZone(state: RootState): string | null {
  const { timeZone } = state.environment;
  const isUnanswered =
    selectForeignTimeZone(state) !== null &&
    selectSettings(state).declinedTimeZone !== timeZone &&
    selectPets(state).length > 0;
  return isUnanswered ? timeZone : null;
}

/** Asks once per zone, on any screen. */
export function ZoneQuestion(): ReactNode {
  const timeZone = useAppSelector(selectUnansweredZone);
  // Lets the sheet close even if the answer cannot be stored.
  const [closedZone, setClosedZone] = useState<string | null>(null);
  return (
    timeZone !== null &&
    timeZone !== closedZone && <ZoneSheet onClose={() => setClosedZone(timeZone)} />
  );
}

/** Says whose times the list shows, and lets the user answer again. */
export function ZoneBanner(): ReactNode {
  const { formatMessage, formatTime } = useFormatter();
  const timeZone = useAppSelector(selectForeignTimeZone);
  const now = useAppSelector((state) => timeZone && selectNow(state));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!timeZone || !now) return null;
  return (
    <>
      <Banner
        tone="info"
        icon={Globe}
        message={formatMessage('upcoming.zone.notice', {
          city: getZoneCity(timeZone),
          time: formatTime(getTimePart(now)),
        })}
        action={{
          label: formatMessage('upcoming.zone.change'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && <ZoneSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
