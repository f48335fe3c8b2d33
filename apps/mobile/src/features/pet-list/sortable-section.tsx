import type { Pet } from '@pet-records/domain/schemas/tables';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { openPet } from '../../records/navigation';
import { useRunCommand } from '../../records/use-command';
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

export function SortableSection({
  pets,
  mountedCount,
  columnCount,
  scrollViewRef,
}: SortableSectionProps): ReactNode {
  const runCommand = useRunCommand();
  const mountedPets = useMemo(() => pets.slice(0, mountedCount), [pets, mountedCount]);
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

  function saveMove({ fromIndex, toIndex }: { fromIndex: number; toIndex: number }): void {
    const move = createMove(pets, fromIndex, toIndex);
    if (!move) return;
    runCommand((dispatch) =>
      dispatch(movePet(move)).catch((error: unknown) => {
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
