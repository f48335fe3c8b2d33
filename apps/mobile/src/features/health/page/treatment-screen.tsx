import { isWeeklyOrRarer } from '@pet-records/domain/treatments/prescriptions';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import {
  findPrescribedPhase,
  getTreatmentStatus,
} from '@pet-records/domain/treatments/treatment-status';
import { isVaccination } from '@pet-records/domain/vaccinations/vaccination-types';
import { useFocusEffect } from 'expo-router';
import { memo, type ReactNode, useCallback, useDeferredValue, useState } from 'react';

import { DoseActionsProvider } from '../../../shared/doses/dose-actions';
import { RecordDocuments } from '../../../shared/media/record-documents';
import { NotFoundScreen } from '../../../shared/navigation/not-found-screen';
import { goBack, openRecord } from '../../../shared/navigation/routes';
import { TextConflicts } from '../../../shared/sync/text-conflicts';
import { useTreatmentName } from '../../../shared/treatments/use-treatment-name';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { selectLookupIndex } from '../../../store/lookups/lookup-selectors';
import { IconButton } from '../../../ui/button';
import { Pencil } from '../../../ui/icons';
import { VStack } from '../../../ui/layout';
import { BackHeader, Screen } from '../../../ui/screen';
import { ScrollContent } from '../../../ui/scroll-containers';
import { PlanSection } from '../plan/plan-section';
import { useRouteTreatment } from '../use-route-treatment';
import { DoseCalendar } from './dose-calendar';
import { NextDoseCard } from './next-dose-card';
import { RecentDoses } from './recent-doses';
import { SupplySection } from './supply-section';

export const TreatmentPage = memo(function TreatmentPage({
  treatment,
}: {
  treatment: Treatment;
}): ReactNode {
  const { formatMessage } = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const { entry, phases } = treatment;
  const isRare = isWeeklyOrRarer(findPrescribedPhase(treatment, time).prescription);
  const status = getTreatmentStatus(treatment, time);
  const isVaccine = isVaccination(entry, useAppSelector(selectLookupIndex));
  const hasSupply =
    entry.supplyAmount !== null || (!isVaccine && (status === 'current' || status === 'planned'));
  // The sections below the doses follow the first paint.
  const isDeferredRender = useDeferredValue(true, false);
  return (
    <Screen>
      <BackHeader title={useTreatmentName(treatment)} onBack={goBack}>
        <IconButton
          icon={Pencil}
          label={formatMessage('common.edit')}
          onPress={() => openRecord('healthEntries', entry)}
        />
      </BackHeader>
      <ScrollContent>
        <DoseActionsProvider>
          <VStack gap="md">
            {phases.map(({ id, kind }) => (
              <TextConflicts
                key={id}
                table={kind === 'first' ? 'healthEntries' : 'schedulePhases'}
                row={{ id, petId: entry.petId }}
              />
            ))}
            <NextDoseCard treatment={treatment} />
            {isRare ? (
              <RecentDoses treatment={treatment} />
            ) : (
              <DoseCalendar treatment={treatment} />
            )}
          </VStack>
        </DoseActionsProvider>
        {isDeferredRender && (
          <VStack gap="lg">
            <VStack>
              <PlanSection treatment={treatment} />
              {hasSupply && <SupplySection treatment={treatment} />}
            </VStack>
            <RecordDocuments table="healthEntries" record={entry} />
          </VStack>
        )}
      </ScrollContent>
    </Screen>
  );
});

export function TreatmentScreen(): ReactNode {
  const treatment = useRouteTreatment();
  const [hasExisted] = useState(treatment !== undefined);
  const isDeleted = hasExisted && !treatment;
  // The editor that deletes the treatment returns to this screen.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) goBack();
    }, [isDeleted]),
  );
  if (treatment) return <TreatmentPage treatment={treatment} />;
  return isDeleted ? <Screen /> : <NotFoundScreen />;
}
