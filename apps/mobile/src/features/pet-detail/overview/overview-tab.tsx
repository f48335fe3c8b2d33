import { listObservationHistories } from '@pet-records/domain/observations/observation-history';
import type { PetRecords } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useMemo } from 'react';

import { DoseActionsProvider } from '../../../shared/doses/dose-actions';
import type { PetTab, PetTabProps } from '../../../shared/records/pet-tab';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLookupIndex } from '../../../store/lookups/lookup-selectors';
import { selectRecordsByPetId } from '../../../store/pets/pet-selectors';
import { Button } from '../../../ui/button';
import { Share } from '../../../ui/icons';
import { VStack } from '../../../ui/layout';
import { PetTimers } from '../../observations/timer-card';
import { AddRecordButton } from './add-record-button';
import { FirstSteps } from './first-steps';
import { QuickAddChips } from './quick-add-chips';
import { RecentRecords } from './recent-records';
import { SectionLinks } from './section-links';
import { TodayDoses, useTodayDoses } from './today-doses';
import { Trends } from './trends';

function RecordSections({ records }: { records: PetRecords }): ReactNode {
  const lookupIndex = useAppSelector(selectLookupIndex);
  const histories = useMemo(
    () => listObservationHistories(records, lookupIndex),
    [records, lookupIndex],
  );
  const isArchived = records.pet.archivedOn !== null;
  return (
    <>
      {!isArchived && <QuickAddChips records={records} histories={histories} />}
      <Trends records={records} histories={histories} />
      <SectionLinks records={records} histories={histories} />
      {!isArchived && <FirstSteps records={records} />}
    </>
  );
}

function Overview({ records }: { records: PetRecords }): ReactNode {
  const { formatMessage } = useFormatter();
  // The sections below the doses read every table, so they follow the first paint.
  const deferredRecords = useDeferredValue<PetRecords | null>(records, null);
  const doses = useTodayDoses(records);
  const { pet } = records;
  return (
    <DoseActionsProvider>
      <VStack gap="md">
        <PetTimers petId={pet.id} />
        <TodayDoses doses={doses} />
        {(deferredRecords || doses.length === 0) && <RecordSections records={records} />}
        {deferredRecords && (
          <>
            <RecentRecords records={deferredRecords} />
            <Button
              variant="text"
              icon={Share}
              label={formatMessage('backup.share.title')}
              onPress={() => router.navigate(`/pets/${pet.id}/share`)}
            />
          </>
        )}
      </VStack>
    </DoseActionsProvider>
  );
}

function PetOverview({ petId }: PetTabProps): ReactNode {
  const records = useAppSelector((state) => selectRecordsByPetId(state, petId));
  return records && <Overview records={records} />;
}

export const overviewTab: PetTab = {
  name: 'overview',
  labelKey: 'overview.title',
  Summary: PetOverview,
  Action: AddRecordButton,
};
