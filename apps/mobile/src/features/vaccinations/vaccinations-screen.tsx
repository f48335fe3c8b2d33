import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import type { PetRecords } from '@pet-records/domain/tables/tables';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { openPetReport } from '../../shared/navigation/open-pet-report';
import { openNewRecord } from '../../shared/navigation/routes';
import { PetSectionScreen, useRouteRecords } from '../../shared/records/pet-section-screen';
import { LastDoseSheet } from '../../shared/treatments/last-dose-sheet';
import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Share, Shield } from '../../ui/icons';
import { ScrollContent } from '../../ui/scroll-containers';
import { EmptyState } from '../../ui/status-views';
import { useVaccinations } from './use-vaccinations';
import { VaccinationCard } from './vaccination-card';

function Vaccinations({ records }: { records: PetRecords }): ReactNode {
  const { formatMessage } = useFormatter();
  const vaccinations = useVaccinations(records);
  const [undatedTreatment, setUndatedTreatment] = useState<Treatment>();
  const petId = records.pet.id;
  const typeId = getDefaultItemId('healthType', 'Vaccination');
  const isEmpty = vaccinations.length === 0;
  const openReport = (): void => openPetReport(petId, { section: 'vaccinationRecord' });
  return (
    <PetSectionScreen
      title={formatMessage('vaccinations.title')}
      printAction={
        isEmpty ? undefined : { label: formatMessage('vaccinations.print'), onPress: openReport }
      }
      addAction={{
        label: formatMessage('vaccinations.add'),
        onPress: () => openNewRecord('healthEntries', petId, { typeId }),
      }}
    >
      {isEmpty ? (
        <EmptyState
          icon={Shield}
          title={formatMessage('vaccinations.emptyTitle')}
          message={formatMessage('vaccinations.emptyMessage')}
        />
      ) : (
        <ScrollContent gap="md">
          {vaccinations.map((vaccination) => (
            <VaccinationCard
              key={vaccination.treatment.entry.id}
              vaccination={vaccination}
              onAddDate={() => setUndatedTreatment(vaccination.treatment)}
            />
          ))}
          <Button
            variant="tonal"
            icon={Share}
            label={formatMessage('vaccinations.share')}
            onPress={openReport}
          />
        </ScrollContent>
      )}
      {undatedTreatment && (
        <LastDoseSheet
          treatment={undatedTreatment}
          onClose={() => setUndatedTreatment(undefined)}
        />
      )}
    </PetSectionScreen>
  );
}

export function VaccinationsScreen(): ReactNode {
  const records = useRouteRecords();
  return records ? <Vaccinations records={records} /> : <NotFoundScreen />;
}
