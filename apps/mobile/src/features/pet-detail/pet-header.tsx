import { joinParts } from '@pet-records/domain/formatting/text';
import { formatPetAge, SEX_LABELS } from '@pet-records/domain/pets/profile-text';
import type { Pet } from '@pet-records/domain/tables/tables';
import Archive from 'lucide-react-native/icons/archive';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PetAvatar } from '../../shared/pets/pet-avatar';
import { useRunCommand } from '../../shared/actions/use-run-command';
import { selectToday } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { unarchivePet } from '../../store/treatments/archive-pet';
import { Banner } from '../../ui/banner';
import { useIsStackedLayout } from '../../ui/breakpoints';
import { CardRows } from '../../ui/card';
import { layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { PetSummary } from './pet-summary';
import { ProfileDetailsRow, useProfileDetails } from './profile-details';

/** A longer name would take more than two lines of a phone's header in the title size. */
const MAX_TITLE_LENGTH = 24;

function PetIdentity({ pet }: { pet: Pet }): ReactNode {
  const today = useAppSelector(selectToday);
  const speciesLabel = useAppSelector((state) => selectLookupLabel(state, pet.speciesId));
  const isStacked = useIsStackedLayout();
  return (
    <VStack gap="md" style={!isStacked && layoutStyles.row}>
      <PetAvatar pet={pet} size={84} />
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
            pet.sex !== 'unknown' && SEX_LABELS[pet.sex],
            formatPetAge(pet, today),
          )}
        </Text>
        {pet.microchip !== null && (
          <Text variant="caption" color="textMuted" selectable>
            Microchip {pet.microchip}
          </Text>
        )}
      </VStack>
    </VStack>
  );
}

export const PetHeader = memo(function PetHeader({ pet }: { pet: Pet }): ReactNode {
  const { formatDate } = useFormatter();
  const runCommand = useRunCommand();
  const details = useProfileDetails(pet);
  return (
    <VStack gap="md" style={styles.header}>
      <PetIdentity pet={pet} />
      {pet.archivedOn !== null && (
        <Banner
          tone="info"
          icon={Archive}
          message={`In your archive since ${formatDate(pet.archivedOn)}. Every record is kept, and reminders are off.`}
          action={{ label: 'Bring back', onPress: () => runCommand(unarchivePet(pet.id)) }}
        />
      )}
      {pet.medicalAlerts !== null && <Banner tone="warning" message={pet.medicalAlerts} />}
      <CardRows>
        <PetSummary pet={pet} />
        {details.length > 0 && <ProfileDetailsRow petName={pet.name} details={details} />}
      </CardRows>
    </VStack>
  );
});

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.xs } });
