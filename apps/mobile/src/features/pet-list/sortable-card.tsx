import type { ComponentProps, ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useCommonValuesContext, useItemContext } from 'react-native-sortables';

import { PetCard } from './pet-card';

/**
 * Keeps its index if cards mount while it is dragged, which resets the grid to the order of `data`.
 * Reordering `data` instead would detach this card's view, and so cancel its gesture.
 */
export function SortableCard(props: ComponentProps<typeof PetCard>): ReactNode {
  const { indexToKey } = useCommonValuesContext();
  const { isActive, itemKey } = useItemContext();
  useAnimatedReaction(
    () => (isActive.get() ? indexToKey.get() : null),
    (keys, previousKeys) => {
      if (!keys || !previousKeys || keys.length === previousKeys.length) return;
      const restoredKeys = keys.filter((key) => key !== itemKey);
      restoredKeys.splice(previousKeys.indexOf(itemKey), 0, itemKey);
      indexToKey.set(restoredKeys);
    },
  );
  return <PetCard {...props} />;
}
