import { joinParts } from '@pet-records/domain/formatting/text';
import { formatPetAge } from '@pet-records/domain/pets/profile-text';
import type { Pet } from '@pet-records/domain/tables/tables';
import { memo, type ReactNode } from 'react';

import { PetAvatar } from '../../shared/pets/pet-avatar';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { useIsStackedLayout } from '../../ui/breakpoints';
import { Icon } from '../../ui/icon';
import { ChevronRight } from '../../ui/icons';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { MIN_CARD_HEIGHT } from './grid-layout';
import { UrgentItemBadge } from './urgent-item-badge';

interface PetCardProps {
  pet: Pet;
  onOpen: (petId: string) => void;
  /** Controls in place of the chevron, outside the card's touch target. */
  trailing?: ReactNode;
}

export const PetCard = memo(function PetCard({ pet, onOpen, trailing }: PetCardProps): ReactNode {
  const formatter = useFormatter();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const today = useAppSelector(selectToday);
  const speciesLabel = useAppSelector((state) => selectLookupLabel(state, pet.speciesId));
  return (
    <HStack style={styles.card}>
      <Touchable
        onPress={() => onOpen(pet.id)}
        style={[styles.target, isStacked ? styles.stackedTarget : layoutStyles.row]}
      >
        <PetAvatar pet={pet} size={60} />
        <VStack gap="xs" style={!isStacked && layoutStyles.fill}>
          <VStack>
            <Text variant="heading" numberOfLines={2} testID="pet-card-name">
              {pet.name}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {joinParts(speciesLabel, formatPetAge(pet, today, formatter))}
            </Text>
          </VStack>
          <UrgentItemBadge pet={pet} />
        </VStack>
        {!trailing && !isStacked && (
          <VStack style={styles.chevron}>
            <Icon source={ChevronRight} color="textMuted" />
          </VStack>
        )}
      </Touchable>
      {trailing}
    </HStack>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 1,
    minHeight: MIN_CARD_HEIGHT,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  target: {
    flex: 1,
    alignSelf: 'stretch',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  stackedTarget: { paddingRight: SPACING.md },
  chevron: { marginLeft: -SPACING.sm, marginRight: SPACING.sm },
}));
