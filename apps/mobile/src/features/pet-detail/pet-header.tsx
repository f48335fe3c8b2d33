import { joinParts } from '@pet-records/domain/formatting/text';
import { formatPetAge } from '@pet-records/domain/pets/profile-text';
import type { Pet } from '@pet-records/domain/tables/tables';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PetAvatar } from '../../shared/pets/pet-avatar';
import { useUnarchivePet } from '../../shared/pets/use-unarchive-pet';
import { TextConflicts } from '../../shared/sync/text-conflicts';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { Banner } from '../../ui/banner';
import { useIsStackedLayout } from '../../ui/breakpoints';
import { Icon } from '../../ui/icon';
import { Archive, ChevronRight } from '../../ui/icons';
import { layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ProfileSheet } from './profile-sheet';

/** A longer name would take more than two lines of a phone's header in the title size. */
const MAX_TITLE_LENGTH = 24;

function PetIdentity({ pet }: { pet: Pet }): ReactNode {
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const speciesLabel = useAppSelector((state) => selectLookupLabel(state, pet.speciesId));
  const isStacked = useIsStackedLayout();
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  return (
    <VStack gap="md" style={[styles.identity, !isStacked && layoutStyles.row]}>
      <PetAvatar pet={pet} size={60} />
      <VStack style={!isStacked && layoutStyles.fill}>
        <Text
          variant={pet.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          headingLevel={1}
          numberOfLines={4}
        >
          {pet.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={4}>
          {joinParts(
            pet.breed ?? speciesLabel,
            pet.sex !== 'unknown' && formatter.formatMessage(`pets.sex.${pet.sex}`),
            formatPetAge(pet, today, formatter),
          )}
        </Text>
      </VStack>
      {/* It covers the row and does not contain it, since a button hides a heading's role. */}
      <Touchable
        aria-label={formatter.formatMessage('overview.profile.open')}
        onPress={() => setIsProfileOpen(true)}
        style={[StyleSheet.absoluteFill, styles.profileButton]}
      >
        <Icon source={ChevronRight} color="textMuted" />
      </Touchable>
      {isProfileOpen && <ProfileSheet pet={pet} onClose={() => setIsProfileOpen(false)} />}
    </VStack>
  );
}

export const PetHeader = memo(function PetHeader({ pet }: { pet: Pet }): ReactNode {
  const { formatDate, formatMessage } = useFormatter();
  const unarchivePet = useUnarchivePet();
  return (
    <VStack gap="md" style={styles.header}>
      <PetIdentity pet={pet} />
      {pet.archivedOn !== null && (
        <Banner
          tone="info"
          icon={Archive}
          message={formatMessage('overview.archived', { date: formatDate(pet.archivedOn) })}
          action={{
            label: formatMessage('overview.unarchive'),
            onPress: () => unarchivePet(pet.id),
          }}
        />
      )}
      {pet.medicalAlerts !== null && <Banner tone="warning" message={pet.medicalAlerts} />}
      <TextConflicts table="pets" row={pet} />
    </VStack>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  identity: { position: 'relative', paddingRight: SPACING.xl },
  profileButton: { alignItems: 'flex-end' },
});
