import { parseCostRange } from '@pet-records/domain/costs/cost-ranges';
import type { Pet } from '@pet-records/domain/tables/tables';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { openPetReport } from '../../shared/navigation/open-pet-report';
import { goBack } from '../../shared/navigation/routes';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import type { PetTab } from '../../shared/records/pet-tab';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { IconButton } from '../../ui/button';
import { Pencil, Printer } from '../../ui/icons';
import { BackHeader, Screen } from '../../ui/screen';
import { TabbedList } from '../../ui/tabbed-list';
import { appointmentsTab } from '../appointments/appointments-tab';
import { costsTab } from '../costs/costs-tab';
import { eventsTab } from '../events/events-tab';
import { healthTab } from '../health/health-tab';
import { overviewTab } from './overview/overview-tab';
import { photosTab } from '../photos/photos-tab';
import { trainingTab } from '../training/training-tab';
import { weightsTab } from '../weights/weights-tab';
import { PetHeader } from './pet-header';

const TABS: readonly PetTab[] = [
  overviewTab,
  eventsTab,
  appointmentsTab,
  healthTab,
  trainingTab,
  weightsTab,
  photosTab,
  costsTab,
];

export function PetDetail({ pet }: { pet: Pet }): ReactNode {
  const { tab, range } = useLocalSearchParams<{ tab?: string; range?: string }>();
  const { name, list, Summary, minSummaryHeight, Action } =
    TABS.find(({ name }) => name === tab) ?? overviewTab;
  const items = useAppSelector((state) => list?.selectItems(state, pet.id)) ?? [];
  const { formatMessage } = useFormatter();
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);

  function openTabReport(): void {
    openPetReport(pet.id, {
      section: name === overviewTab.name ? 'vetSummary' : name,
      ...(name === costsTab.name && { period: parseCostRange(range) }),
    });
  }

  return (
    <Screen>
      <BackHeader title={isHeaderHidden ? pet.name : ''} onBack={goBack}>
        <IconButton
          icon={Printer}
          label={formatMessage('overview.print')}
          onPress={openTabReport}
        />
        <IconButton
          icon={Pencil}
          label={formatMessage('overview.editPet')}
          onPress={() => router.navigate(`/pets/${pet.id}/edit`)}
        />
      </BackHeader>
      <TabbedList
        header={<PetHeader pet={pet} />}
        onHeaderHiddenChange={setIsHeaderHidden}
        tabs={{
          label: formatMessage('overview.tabs'),
          options: TABS.map((tab) => ({
            value: tab.name,
            label: formatMessage(tab.labelKey),
          })),
          value: name,
          onChange: (value) => router.setParams({ tab: value }),
        }}
        summary={
          <>
            {Summary && <Summary petId={pet.id} />}
            {items.length === 0 && list?.emptyState}
          </>
        }
        items={items}
        minRowHeight={list?.minRowHeight}
        minSummaryHeight={minSummaryHeight}
        renderItem={(item, index) => list?.renderItem(item, index, items) ?? null}
      />
      {Action && <Action petId={pet.id} />}
    </Screen>
  );
}

export function PetDetailScreen(): ReactNode {
  const pet = useRoutePet();
  return pet ? <PetDetail pet={pet} /> : <NotFoundScreen />;
}
