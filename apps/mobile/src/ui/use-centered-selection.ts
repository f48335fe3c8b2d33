import { type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

interface CenteredSelection {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Each item calls this from its `onLayout`. */
  recordItemLayout: (key: string, event: LayoutChangeEvent) => void;
}

/** Keeps the item with `selectedKey` centered in a horizontal scroll view. */
export function useCenteredSelection(selectedKey: string): CenteredSelection {
  const scrollViewRef = useRef<ScrollView>(null);
  const lastOffsetRef = useRef<number>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [itemCenters, setItemCenters] = useState<Record<string, number>>({});
  const selectedCenter = itemCenters[selectedKey];

  useEffect(() => {
    if (selectedCenter === undefined || viewportWidth === 0) return;
    const x = Math.max(0, selectedCenter - viewportWidth / 2);
    const lastOffset = lastOffsetRef.current;
    lastOffsetRef.current = x;
    // A layout event that changes nothing must not undo the user's own scrolling.
    if (x === (lastOffset ?? 0)) return;
    scrollViewRef.current?.scrollTo({ x, animated: lastOffset !== null });
  }, [selectedCenter, viewportWidth]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: true,
      keyboardShouldPersistTaps: 'handled',
      showsHorizontalScrollIndicator: false,
      onLayout: (event) => setViewportWidth(event.nativeEvent.layout.width),
    },
    recordItemLayout: (key, { nativeEvent: { layout } }) =>
      setItemCenters((centers) => ({ ...centers, [key]: layout.x + layout.width / 2 })),
  };
}
