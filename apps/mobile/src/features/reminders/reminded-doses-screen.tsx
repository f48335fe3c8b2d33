import { isLocalDateTime } from '@pet-records/domain/calendar/calendar-date';
import { findDose, getDoseKey } from '@pet-records/domain/treatments/doses';
import { getTreatment } from '@pet-records/domain/treatments/treatment';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DoseActionsProvider } from '../../shared/doses/dose-actions';
import { DoseRow } from '../../shared/doses/dose-row';
import { goBack } from '../../shared/navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { BellOff } from '../../ui/icons';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { EmptyState } from '../../ui/status-views';

/** The doses of one notification: those at `start` of the comma-separated `entryIds`. */
export function RemindedDosesScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const { start = '', entryIds = '' } = useLocalSearchParams<{
    start?: string;
    entryIds?: string;
  }>();
  const pets = useAppSelector(selectAllPetRecords);
  const time = useAppSelector(selectLocalTime);
  const doses = (isLocalDateTime(start) ? pets : []).flatMap((records) =>
    records.healthEntries
      .filter(({ id }) => entryIds.includes(id))
      .flatMap((entry) => findDose(getTreatment(records, entry), start, time) ?? []),
  );

  return (
    <Screen>
      <BackHeader title={formatMessage('reminders.doses.title')} onBack={goBack} />
      <ScrollContent gap="md">
        {doses.length === 0 ? (
          <EmptyState
            icon={BellOff}
            title={formatMessage('reminders.doses.emptyTitle')}
            message={formatMessage('reminders.doses.emptyMessage')}
          />
        ) : (
          <DoseActionsProvider>
            <CardRows>
              {doses.map((dose) => (
                <DoseRow key={getDoseKey(dose)} dose={dose} showsPet />
              ))}
            </CardRows>
          </DoseActionsProvider>
        )}
        <Button
          variant="tonal"
          label={formatMessage('reminders.doses.openUpcoming')}
          onPress={() => router.dismissTo('/upcoming')}
        />
      </ScrollContent>
    </Screen>
  );
}
