import { getLookupLabel } from '@pet-records/domain/lookups/labels';
import { findObservationHistory } from '@pet-records/domain/observations/observation-history';
import { getObservationTraits } from '@pet-records/domain/observations/observation-types';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { getTypeIcon } from '../../shared/lookups/type-icons';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { openPetReport } from '../../shared/navigation/open-pet-report';
import { openNewRecord } from '../../shared/navigation/routes';
import { PetSectionScreen, useRouteRecords } from '../../shared/records/pet-section-screen';
import { EmptyTab } from '../../shared/records/pet-tab';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { HistoryList } from './history-list';
import { usePeriodSelection } from './use-period-selection';

/** A pet's observations of the route's `typeId`. */
export function ObservationHistoryScreen(): ReactNode {
  const { petId, typeId } = useLocalSearchParams<{ petId: string; typeId: string }>();
  const { formatMessage } = useFormatter();
  const records = useRouteRecords();
  const lookupIndex = useAppSelector(selectLookupIndex);
  const history = useMemo(
    () => records && findObservationHistory(records, typeId, lookupIndex),
    [records, typeId, lookupIndex],
  );
  const selection = usePeriodSelection(history);
  if (!records || (!history && lookupIndex.get(typeId)?.kind !== 'observationType'))
    return <NotFoundScreen />;

  const typeLabel = getLookupLabel(lookupIndex, typeId);
  const { isMeasured } = history ?? getObservationTraits(typeId);
  return (
    <PetSectionScreen
      title={typeLabel}
      printAction={
        selection && {
          label: formatMessage('overview.print'),
          onPress: () =>
            openPetReport(petId, {
              section: 'observations',
              typeId,
              period: 'custom',
              ...selection.range,
            }),
        }
      }
      addAction={{
        label: formatMessage(isMeasured ? 'observations.addReading' : 'observations.add'),
        onPress: () => openNewRecord('observations', petId, { typeId }),
      }}
    >
      {history && selection ? (
        <HistoryList
          key={typeId}
          petId={petId}
          typeLabel={typeLabel}
          history={history}
          selection={selection}
        />
      ) : (
        <EmptyTab
          icon={getTypeIcon('observationType', typeId)}
          messageKey="observations.emptyMessage"
        />
      )}
    </PetSectionScreen>
  );
}
