import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery as ZoomGallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { layoutStyles } from '../layout';
import { SPACING } from '../tokens';
import { type GalleryProps, MAX_ZOOM } from './gallery-props';

/** Shows one item at a time. A swipe changes it; a pinch or a double tap zooms it. */
export function Gallery<Item extends { id: string }>({
  items,
  index,
  onIndexChange,
  renderItem,
}: GalleryProps<Item>): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const visibleIndexRef = useRef(index);

  useEffect(() => {
    // Setting the index that a swipe has just reported would cancel the next swipe.
    if (index !== visibleIndexRef.current) galleryRef.current?.setIndex(index);
    visibleIndexRef.current = index;
  }, [index]);

  function handleIndexChange(visibleIndex: number): void {
    if (visibleIndex === visibleIndexRef.current) return;
    visibleIndexRef.current = visibleIndex;
    onIndexChange(visibleIndex);
  }

  return (
    <View style={layoutStyles.fill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <GestureHandlerRootView>
        <ZoomGallery
          ref={galleryRef}
          data={items as Item[]}
          keyExtractor={(item) => item.id}
          renderItem={(item) => renderItem(item, frame)}
          initialIndex={index}
          onIndexChange={handleIndexChange}
          windowSize={3}
          gap={SPACING.lg}
          maxScale={MAX_ZOOM}
        />
      </GestureHandlerRootView>
    </View>
  );
}
