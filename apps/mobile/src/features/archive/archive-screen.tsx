import { joinParts } from '@pet-records/domain/formatting/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { goBack, openPet } from '../../shared/navigation/routes';
import { PetAvatar } from '../../shared/pets/pet-avatar';
import { useUnarchivePet } from '../../shared/pets/use-unarchive-pet';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { type ArchivedPet, selectArchivedPets } from '../../store/pets/pet-list-selectors';
import { IconButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Archive, ArchiveRestore } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { BackHeader, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

function ArchivedPetRow({ pet }: { pet: ArchivedPet }): ReactNode {
  const { formatDate, formatMessage } = useFormatter();
  const unarchivePet = useUnarchivePet();
  const speciesLabel = useAppSelector((state) => selectLookupLabel(state, pet.speciesId));
  return (
    <ListRow
      title={pet.name}
      subtitle={joinParts(
        speciesLabel,
        formatMessage('pets.archive.since', { date: formatDate(pet.archivedOn) }),
      )}
      leading={<PetAvatar pet={pet} size={48} />}
      trailing={
        <IconButton
          icon={ArchiveRestore}
          label={formatMessage('pets.unarchive.actionForPet', { name: pet.name })}
          color="primary"
          onPress={() => unarchivePet(pet.id)}
        />
      }
      onPress={() => openPet(pet.id)}
    />
  );
}

export function ArchiveScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const pets = useAppSelector(selectArchivedPets);
  return (
    <Screen>
      <BackHeader title={formatMessage('pets.archive.title')} onBack={goBack} />
      <CardList
        data={pets}
        renderRow={(pet) => <ArchivedPetRow pet={pet} />}
        ListHeaderComponent={
          pets.length > 0 ? (
            <Text color="textMuted" style={styles.description}>
              {formatMessage('pets.archive.description')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Archive}
            title={formatMessage('pets.archive.empty')}
            message={formatMessage('pets.archive.description')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { paddingBottom: SPACING.lg } });
