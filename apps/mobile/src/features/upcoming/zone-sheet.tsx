import { formatDuration } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import { formatDoseTitle } from '@pet-records/domain/treatments/dose-text';
import { getZoneCity, listZoneChangeGaps } from '@pet-records/domain/upcoming/zone-change';
import type { ReactNode } from 'react';

import { ActionStatus } from '../../shared/actions/action-status';
import { useAction } from '../../shared/actions/use-action';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';
import { updateSettings } from '../../store/settings/settings';
import { moveHousehold } from '../../store/treatments/move-household';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';

/** The gaps are listed shortest first, and a few hours matter only to the short ones. */
const MAX_GAP_COUNT = 8;

/** Asks whether to move the household to the device's zone, with the gap that each answer leaves. */
export function ZoneSheet({ onClose }: { onClose: () => void }): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const time = useAppSelector(selectLocalTime);
  const deviceZone = useAppSelector((state) => state.environment.timeZone);
  const lookupIndex = useAppSelector(selectLookupIndex);
  const gaps = listZoneChangeGaps(useAppSelector(selectAllPetRecords), time, deviceZone);
  const action = useAction({ showsErrorInline: true });
  const city = getZoneCity(time.timeZone);
  const newCity = getZoneCity(deviceZone);

  function formatGap(gapCity: string, minuteCount: number): string {
    return formatMessage('upcoming.zone.gap', {
      city: gapCity,
      duration: formatDuration(minuteCount, formatter),
    });
  }

  function switchZone(): void {
    action.runAction(async ({ dispatch }) => {
      await dispatch(moveHousehold(deviceZone));
      await dispatch(updateSettings({ declinedTimeZone: null }));
      onClose();
    });
  }

  function keepZone(): void {
    action.runAction(({ dispatch }) =>
      dispatch(updateSettings({ declinedTimeZone: deviceZone })).finally(onClose),
    );
  }

  return (
    <Sheet
      title={formatMessage('upcoming.zone.title', { newCity })}
      onClose={keepZone}
      footer={
        <>
          <ActionStatus action={action} />
          <Button label={formatMessage('upcoming.zone.stay', { city })} onPress={keepZone} />
          <Button
            variant="tonal"
            label={formatMessage('upcoming.zone.move', { city: newCity })}
            onPress={switchZone}
          />
        </>
      }
    >
      <Text color="textMuted">{formatMessage('upcoming.zone.explanation', { city, newCity })}</Text>
      <CardRows>
        {gaps.slice(0, MAX_GAP_COUNT).map(({ nextDose, stayingMinutes, movingMinutes }) => (
          <ListRow
            key={nextDose.treatment.entry.id}
            title={joinParts(
              nextDose.treatment.pet.name,
              formatDoseTitle(nextDose, lookupIndex, formatter),
            )}
            subtitle={`${formatGap(city, stayingMinutes)}\n${formatGap(newCity, movingMinutes)}`}
          />
        ))}
      </CardRows>
    </Sheet>
  );
}
