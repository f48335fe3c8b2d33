import { joinParts } from '@pet-records/domain/formatting/text';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { goBack, openPet } from '../../shared/navigation/routes';
import { PetAvatar } from '../../shared/pets/pet-avatar';
import { useRunCommand } from '../../shared/actions/use-run-command';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { type ArchivedPet, selectArchivedPets } from '../../store/pets/pet-list-selectors';
import { unarchivePet } from '../../store/treatments/archive-pet';
import { IconButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { ListRow } from '../../ui/list-row';
import { useShowToast } from '../../ui/overlays/toast';
import { BackHeader, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

const DESCRIPTION =
  'Pets who have passed away or found a new home have a place here, with all their records and photos.';

function ArchivedPetRow({ pet }: { pet: ArchivedPet }): ReactNode {
  const { formatDate } = useFormatter();
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const speciesLabel = useAppSelector((state) => selectLookupLabel(state, pet.speciesId));

  function handleUnarchive(): void {
    runCommand(unarchivePet(pet.id), () =>
      showToast({ message: `${pet.name} is back with your pets` }),
    );
  }

  return (
    <ListRow
      title={pet.name}
      subtitle={joinParts(speciesLabel, `Since ${formatDate(pet.archivedOn)}`)}
      leading={<PetAvatar pet={pet} size={48} />}
      trailing={
        <IconButton
          icon={ArchiveRestore}
          label={`Bring back ${pet.name}`}
          color="primary"
          onPress={handleUnarchive}
        />
      }
      onPress={() => openPet(pet.id)}
    />
  );
}

export function ArchiveScreen(): ReactNode {
  const pets = useAppSelector(selectArchivedPets);
  return (
    <Screen>
      <BackHeader title="Archive" onBack={goBack} />
      <CardList
        data={pets}
        renderRow={(pet) => <ArchivedPetRow pet={pet} />}
        ListHeaderComponent={
          pets.length > 0 ? (
            <Text color="textMuted" style={styles.description}>
              {DESCRIPTION}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon={Archive} title="No one in the archive" message={DESCRIPTION} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { paddingBottom: SPACING.lg } });
