import type { RowMove } from '@pet-records/domain/tables/sort-index';
import type { Pet } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useAction } from '../../shared/actions/use-action';
import { useFormatter } from '../../store/hooks';
import { movePet } from '../../store/pets/move-pet';
import { Icon } from '../../ui/icon';
import { ChevronDown, ChevronUp } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const DIRECTIONS = [
  { labelKey: 'pets.list.moveUp', icon: ChevronUp, offset: -1 },
  { labelKey: 'pets.list.moveDown', icon: ChevronDown, offset: 1 },
] as const;

/** `null` if the indices are equal or out of range. */
export function createMove(
  pets: readonly Pet[],
  fromIndex: number,
  toIndex: number,
): RowMove | null {
  const [movedPet, targetPet] = [pets[fromIndex], pets[toIndex]];
  if (!movedPet || !targetPet || movedPet === targetPet) return null;
  const position = toIndex < fromIndex ? 'before' : 'after';
  return { movedId: movedPet.id, position, targetId: targetPet.id };
}

/** Moves `pet` within `pets` without a drag: by one tap, a keyboard or a screen reader. */
export function MoveButtons({ pet, pets }: { pet: Pet; pets: readonly Pet[] }): ReactNode {
  const { formatMessage } = useFormatter();
  const { runAction } = useAction();
  const index = pets.indexOf(pet);

  function moveToIndex(toIndex: number): void {
    const move = createMove(pets, index, toIndex);
    if (!move) return;
    runAction(async ({ dispatch }) => {
      await dispatch(movePet(move));
      const parameters = { name: pet.name, position: toIndex + 1, total: pets.length };
      AccessibilityInfo.announceForAccessibility(formatMessage('pets.list.position', parameters));
    });
  }

  return (
    <VStack style={styles.column}>
      {DIRECTIONS.map(({ labelKey, icon, offset }) => {
        const isEnabled = pets[index + offset] !== undefined;
        return (
          <Touchable
            key={labelKey}
            aria-label={formatMessage(labelKey, { name: pet.name })}
            disabled={!isEnabled}
            onPress={() => moveToIndex(index + offset)}
            style={styles.button}
          >
            <Icon source={icon} color={isEnabled ? 'primary' : 'inputBorder'} />
          </Touchable>
        );
      })}
    </VStack>
  );
}

const styles = StyleSheet.create({
  column: { marginLeft: -SPACING.sm },
  button: { alignItems: 'center' },
});
