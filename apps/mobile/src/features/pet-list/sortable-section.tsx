import type { Pet } from '@pet-records/domain/tables/tables';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { useAction } from '../../shared/actions/use-action';
import { openPet } from '../../shared/navigation/routes';
import { movePet } from '../../store/pets/move-pet';
import { CARD_GAP } from './grid-layout';
import { createMove, MoveButtons } from './move-buttons';
import { SortableCard } from './sortable-card';

interface SortableSectionProps {
  pets: readonly Pet[];
  mountedCount: number;
  columnCount: number;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function SortableSection({
  pets,
  mountedCount,
  columnCount,
  scrollViewRef,
}: SortableSectionProps): ReactNode {
  const { runAction } = useAction();
  const mountedPets = useMemo(() => pets.slice(0, mountedCount), [pets, mountedCount]);
  // The grid keeps a dropped order by itself, so a failed write must remount it.
  const [failureCount, setFailureCount] = useState(0);
  // In a browser, releasing a drag also presses the card.
  const isDraggingRef = useRef(false);

  const renderCard = useCallback(
    ({ item: pet }: { item: Pet }) => (
      <SortableCard
        pet={pet}
        onOpen={(petId) => {
          if (!isDraggingRef.current) openPet(petId);
        }}
        trailing={<MoveButtons pet={pet} pets={pets} />}
      />
    ),
    [pets],
  );

  function saveMove({ key, indexToKey }: SortableGridDragEndParams<Pet>): void {
    const fromIndex = pets.findIndex((pet) => pet.id === key);
    // The library's `toIndex` is derived, and can be a frame behind the index that a card restored.
    const move = createMove(pets, fromIndex, indexToKey.indexOf(key));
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
      onDragEnd={saveMove}
      onActiveItemDropped={() => {
        isDraggingRef.current = false;
      }}
    />
  );
}
