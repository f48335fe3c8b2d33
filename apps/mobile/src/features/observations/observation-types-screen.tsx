import { joinParts } from '@pet-records/domain/formatting/text';
import { getLookupLabel } from '@pet-records/domain/lookups/labels';
import { listObservationHistories } from '@pet-records/domain/observations/observation-history';
import { formatTimeSince } from '@pet-records/domain/observations/observation-text';
import type { ReactNode } from 'react';

import { getTypeIcon } from '../../shared/lookups/type-icons';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { openPetReport } from '../../shared/navigation/open-pet-report';
import { openNewRecord } from '../../shared/navigation/routes';
import { TABLE_PRESENTATIONS } from '../../shared/navigation/table-presentations';
import { PetSectionScreen, useRouteRecords } from '../../shared/records/pet-section-screen';
import { EmptyTab } from '../../shared/records/pet-tab';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { CardList } from '../../ui/card-list';
import { IconRow } from '../../ui/icon-row';
import { openObservationHistory } from './observation-routes';

/** Every type of which the pet has an observation. */
export function ObservationTypesScreen(): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const records = useRouteRecords();
  const time = useAppSelector(selectLocalTime);
  const lookupIndex = useAppSelector(selectLookupIndex);
  if (!records) return <NotFoundScreen />;

  const petId = records.pet.id;
  const histories = listObservationHistories(records, lookupIndex);
  const printAction = {
    label: formatMessage('overview.print'),
    onPress: () => openPetReport(petId, { section: 'observations' }),
  };
  return (
    <PetSectionScreen
      title={formatMessage('tables.observations.title')}
      printAction={histories.length > 0 ? printAction : undefined}
      addAction={{
        label: formatMessage('observations.add'),
        onPress: () => openNewRecord('observations', petId),
      }}
    >
      <CardList
        data={histories}
        keyExtractor={({ typeId }) => typeId}
        renderRow={({ typeId, count, latest }) => (
          <IconRow
            icon={getTypeIcon('observationType', typeId)}
            title={getLookupLabel(lookupIndex, typeId)}
            subtitle={joinParts(
              formatMessage('tables.observations.count', { count }),
              formatMessage('observations.lastTime', {
                when: formatTimeSince(latest, time, formatter),
              }),
            )}
            hasChevron
            onPress={() => openObservationHistory(petId, typeId)}
          />
        )}
        ListEmptyComponent={
          <EmptyTab
            icon={TABLE_PRESENTATIONS.observations.icon}
            messageKey="observations.emptyMessage"
          />
        }
      />
    </PetSectionScreen>
  );
}
