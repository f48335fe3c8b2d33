import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectArchivedPets, selectListedPets } from '../../store/pets/pet-list-selectors';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/status-views';
import { SPACING } from '../../ui/tokens';

function getEmptyStateText(
  listedCount: number,
  archivedCount: number,
): { title: string; message: string } {
  if (listedCount > 0) {
    return {
      title: 'No pets in this group',
      message: 'Add one, or choose this group when you edit a pet.',
    };
  }
  if (archivedCount > 0) {
    return {
      title: 'No pets here right now',
      message: 'Your archive keeps every record and photo.',
    };
  }
  return {
    title: 'No pets yet – add your first pet',
    message: 'Keep their health, appointments, weights, photos and costs in one place.',
  };
}

export function PetListFooter({ isListEmpty }: { isListEmpty: boolean }): ReactNode {
  const listedCount = useAppSelector((state) => selectListedPets(state).length);
  const archivedCount = useAppSelector((state) => selectArchivedPets(state).length);
  return (
    <>
      {isListEmpty && (
        <EmptyState icon={PawPrint} {...getEmptyStateText(listedCount, archivedCount)} />
      )}
      {archivedCount > 0 && (
        <Button
          variant="text"
          icon={Archive}
          label={`Archive (${archivedCount})`}
          onPress={() => router.navigate('/archive')}
          style={styles.archiveButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ archiveButton: { alignSelf: 'center', marginTop: SPACING.md } });
