import type { PetSection } from '@pet-records/domain/pets/pet-groups';
import { Fragment, type ReactNode, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { scrollContentStyle } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { useGridLayout } from './grid-layout';
import type { PetGridProps } from './pet-grid';
import { SortableSection } from './sortable-section';

/** Distributes the first `cardCount` cards over their sections. */
function listMountedSections(
  sections: readonly PetSection[],
  cardCount: number,
): (PetSection & { mountedCount: number })[] {
  let remainingCount = cardCount;
  return sections.flatMap((section) => {
    const mountedCount = Math.min(section.pets.length, remainingCount);
    remainingCount -= mountedCount;
    return mountedCount > 0 ? [{ ...section, mountedCount }] : [];
  });
}

/** react-native-sortables does not virtualize, so cards mount in batches ahead of the scroll offset. */
export function SortablePetGrid({ sections, header, footer }: PetGridProps): ReactNode {
  const { columnCount, viewportRowCount, contentStyle } = useGridLayout();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [batchCount, setBatchCount] = useState(1);
  // The content grows only after a batch is measured. Until then, no further batch is requested.
  const extendedHeightRef = useRef(0);
  // The extra row guarantees that a partial list overflows, and so can be scrolled.
  const cardCount = batchCount * (viewportRowCount + 1) * columnCount;
  const isComplete = cardCount >= sections.reduce((sum, { pets }) => sum + pets.length, 0);

  function mountNextBatch({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const isNearEnd = contentSize.height - contentOffset.y < 3 * layoutMeasurement.height;
    if (isComplete || !isNearEnd || contentSize.height === extendedHeightRef.current) return;
    extendedHeightRef.current = contentSize.height;
    setBatchCount(batchCount + 1);
  }

  return (
    <GestureHandlerRootView testID="sortable-pet-grid">
      <Animated.ScrollView
        ref={scrollViewRef}
        onScroll={({ nativeEvent }) => mountNextBatch(nativeEvent)}
        contentContainerStyle={[scrollContentStyle, contentStyle]}
      >
        {header}
        {listMountedSections(sections, cardCount).map(({ id, label, pets, mountedCount }) => (
          <Fragment key={id}>
            {label !== null && <SectionHeading title={label} />}
            <SortableSection
              pets={pets}
              mountedCount={mountedCount}
              columnCount={columnCount}
              scrollViewRef={scrollViewRef}
            />
          </Fragment>
        ))}
        {isComplete && footer}
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}
