import { compareBySortIndex } from '@pet-records/domain/tables/sort-index';
import type { Pet } from '@pet-records/domain/tables/tables';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { useAction } from '../../shared/actions/use-action';
import { openPet } from '../../shared/navigation/routes';
import { movePet } from '../../store/pets/move-pet';
import { CARD_GAP } from './grid-layout';
import { createMove, MoveButtons } from './move-buttons';
import { PetCard } from './pet-card';

interface SortableSectionProps {
  pets: readonly Pet[];
  mountedCount: number;
  columnCount: number;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

/**
 * The first `mountedCount` of `pets`. New data resets the grid's order, so data that changes during
 * a drag is put in `dragOrder`. A change of `dragOrder` alone keeps the result's identity.
 */
function useMountedPets(
  pets: readonly Pet[],
  mountedCount: number,
  dragOrder: Record<string, number>,
): Pet[] {
  const [snapshot, setSnapshot] = useState({
    pets,
    mountedCount,
    data: pets.slice(0, mountedCount),
  });
  if (snapshot.pets !== pets || snapshot.mountedCount !== mountedCount) {
    const getIndex = (pet: Pet): number => dragOrder[pet.id] ?? mountedCount;
    const data = pets
      .slice(0, mountedCount)
      .sort(
        (first, second) => getIndex(first) - getIndex(second) || compareBySortIndex(first, second),
      );
    setSnapshot({ pets, mountedCount, data });
  }
  return snapshot.data;
}

export function SortableSection({
  pets,
  mountedCount,
  columnCount,
  scrollViewRef,
}: SortableSectionProps): ReactNode {
  const { runAction } = useAction();
  const [dragOrder, setDragOrder] = useState<Record<string, number>>({});
  const mountedPets = useMountedPets(pets, mountedCount, dragOrder);
  // The grid keeps a dropped order by itself, so a failed write must remount it.
  const [failureCount, setFailureCount] = useState(0);
  // In a browser, releasing a drag also presses the card.
  const isDraggingRef = useRef(false);

  const renderCard = useCallback(
    ({ item: pet }: { item: Pet }) => (
      <PetCard
        pet={pet}
        onOpen={(petId) => {
          if (!isDraggingRef.current) openPet(petId);
        }}
        trailing={<MoveButtons pet={pet} pets={pets} />}
      />
    ),
    [pets],
  );

  function saveMove({ key, toIndex }: SortableGridDragEndParams<Pet>): void {
    setDragOrder({});
    const fromIndex = pets.findIndex((pet) => pet.id === key);
    const move = createMove(pets, fromIndex, toIndex);
    if (!move) return;
    runAction(({ dispatch }) =>
      dispatch(movePet(move)).catch((error: unknown) => {
        isDraggingRef.current = false;
        setFailureCount((count) => count + 1);
        throw error;
      }),
    );
  }

  return (
    <Sortable.Grid
      key={failureCount}
      data={mountedPets}
      renderItem={renderCard}
      columns={columnCount}
      rowGap={CARD_GAP}
      columnGap={CARD_GAP}
      scrollableRef={scrollViewRef}
      dragActivationDelay={300}
      activeItemScale={1.03}
      inactiveItemOpacity={0.7}
      enableActiveItemSnap={false}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => {
        isDraggingRef.current = true;
      }}
      onOrderChange={({ keyToIndex }) => setDragOrder(keyToIndex)}
      onDragEnd={saveMove}
      onActiveItemDropped={() => {
        isDraggingRef.current = false;
      }}
    />
  );
}
