import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectArchivedPets, selectListedPets } from '../../store/pets/pet-list-selectors';
import { Button } from '../../ui/button';
import { Archive, PawPrint } from '../../ui/icons';
import { EmptyState } from '../../ui/status-views';
import { SPACING } from '../../ui/tokens';

function getEmptyReason(
  listedCount: number,
  archivedCount: number,
): 'group' | 'archived' | 'first' {
  if (listedCount > 0) return 'group';
  return archivedCount > 0 ? 'archived' : 'first';
}

export function PetListFooter({ isListEmpty }: { isListEmpty: boolean }): ReactNode {
  const { formatMessage } = useFormatter();
  const listedCount = useAppSelector((state) => selectListedPets(state).length);
  const archivedCount = useAppSelector((state) => selectArchivedPets(state).length);
  const reason = getEmptyReason(listedCount, archivedCount);
  return (
    <>
      {isListEmpty && (
        <EmptyState
          icon={PawPrint}
          title={formatMessage(`pets.list.empty.${reason}.title`)}
          message={formatMessage(`pets.list.empty.${reason}.message`)}
        >
          {reason === 'first' && (
            <Button
              variant="text"
              label={formatMessage('pets.list.addFromFile')}
              onPress={() => router.navigate('/settings/backup')}
            />
          )}
        </EmptyState>
      )}
      {archivedCount > 0 && (
        <Button
          variant="text"
          icon={Archive}
          label={formatMessage('pets.list.archiveLink', { petCount: archivedCount })}
          onPress={() => router.navigate('/archive')}
          style={styles.archiveButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ archiveButton: { alignSelf: 'center', marginTop: SPACING.md } });
