import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getGroupWeightsPath } from '../../shared/navigation/routes';
import { LanguageNotice } from '../../shared/settings/language-notice';
import { SyncNotice } from '../../shared/sync/sync-notice';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectIsStoreLoaded } from '../../store/persistence/storage-slice';
import { selectFilterGroup, selectListedPets } from '../../store/pets/pet-list-selectors';
import { selectAvailablePetSlots, selectPets } from '../../store/pets/pet-selectors';
import { selectSettings } from '../../store/settings/settings';
import { Banner } from '../../ui/banner';
import { Button, FloatingButton, IconButton } from '../../ui/button';
import { Plus, Scale, Search } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { LargeHeader, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { CustomOrderGrid } from './custom-order-grid';
import { useGridLayout } from './grid-layout';
import { GroupFilter } from './group-filter';
import { PetGrid } from './pet-grid';
import { PetListControls } from './pet-list-controls';
import { PetListFooter } from './pet-list-footer';
import { selectPetSections } from './pet-sections';

function PetListNotices({ hasDragHint }: { hasDragHint: boolean }): ReactNode {
  const { formatMessage } = useFormatter();
  const group = useAppSelector(selectFilterGroup);
  const isStoreLoaded = useAppSelector(selectIsStoreLoaded);
  const hasUnreadableShards = useAppSelector((state) => state.storage.unreadableKeys.length > 0);
  return (
    <VStack gap="sm" style={styles.notices}>
      <LanguageNotice />
      {isStoreLoaded && <SyncNotice />}
      {hasUnreadableShards && (
        <Banner
          tone="error"
          message={formatMessage('pets.list.unreadableRecords')}
          action={{
            label: formatMessage('pets.list.restoreBackup'),
            onPress: () => router.navigate('/settings/backup'),
          }}
        />
      )}
      {group && group.pets.length > 1 && (
        <Button
          variant="tonal"
          icon={Scale}
          label={formatMessage('weights.group.open', { group: group.label })}
          onPress={() => router.navigate(getGroupWeightsPath(group.id))}
        />
      )}
      {hasDragHint && (
        <Text variant="caption" color="textMuted">
          {formatMessage('pets.list.dragHint')}
        </Text>
      )}
    </VStack>
  );
}

/** It renders from the launch snapshot first, so `pickPetCardRows` must cover the records it reads. */
export function PetListScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const sections = useAppSelector(selectPetSections);
  const { petSortMode, groupFilterId } = useAppSelector(selectSettings);
  const hasPets = useAppSelector((state) => selectPets(state).length > 0);
  const hasListedPets = useAppSelector((state) => selectListedPets(state).length > 0);
  const canAddPet = useAppSelector((state) => selectAvailablePetSlots(state) > 0);
  const { contentStyle } = useGridLayout();
  const isReorderable = petSortMode === 'custom' && sections.some(({ pets }) => pets.length > 1);
  const Grid = isReorderable ? CustomOrderGrid : PetGrid;
  return (
    <Screen>
      <LargeHeader title={formatMessage('tables.pets.title')} style={contentStyle}>
        {hasPets && (
          <IconButton
            icon={Search}
            label={formatMessage('search.title')}
            onPress={() => router.navigate('/search')}
          />
        )}
        {hasListedPets && <PetListControls />}
      </LargeHeader>
      {hasListedPets && <GroupFilter />}
      <Grid
        // A new order or filter starts at the top.
        key={`${petSortMode}/${groupFilterId}`}
        sections={sections}
        header={<PetListNotices hasDragHint={isReorderable} />}
        footer={<PetListFooter isListEmpty={sections.length === 0} />}
      />
      <FloatingButton
        icon={Plus}
        label={formatMessage('pets.list.add')}
        contentStyle={contentStyle}
        onPress={() => router.navigate(canAddPet ? '/pets/new' : '/subscriptions')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: SPACING.sm } });
