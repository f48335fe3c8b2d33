import 'yet-another-react-lightbox/styles.css';

import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { View } from 'react-native';
import { type GenericSlide, Lightbox } from 'yet-another-react-lightbox';
import Inline from 'yet-another-react-lightbox/plugins/inline';
import Zoom from 'yet-another-react-lightbox/plugins/zoom';

import { layoutStyles } from '../layout';
import { SPACING } from '../tokens';
import { useUiTexts } from '../ui-texts';
import { type GalleryProps, MAX_ZOOM } from './gallery-props';

declare module 'yet-another-react-lightbox' {
  interface SlideTypes {
    item: GenericSlide & { type: 'item'; item: unknown };
  }
}

const PLUGINS = [Inline, Zoom];
const STEPS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/**
 * Does not share the phones' library: Metro moves a module that two lazy chunks import, as
 * Reanimated would be, into the first load.
 */
export function Gallery<Item extends { id: string }>({
  items,
  index,
  onIndexChange,
  renderItem,
}: GalleryProps<Item>): ReactNode {
  const texts = useUiTexts();
  const slides = useMemo(() => items.map((item) => ({ type: 'item' as const, item })), [items]);

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const step = STEPS_BY_KEY[event.key];
    if (!step || event.altKey || event.metaKey || event.repeat || !items[index + step]) return;
    // The lightbox handles the keys itself while it has the focus.
    const isHandled = (event.target as Element).closest('[role=dialog], .yarl__root') !== null;
    if (!isHandled) onIndexChange(index + step);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);

  return (
    <View style={layoutStyles.fill}>
      <Lightbox
        plugins={PLUGINS}
        slides={slides}
        index={index}
        labels={{
          // With an empty role description, a screen reader names the role in its own language.
          Carousel: '',
          Slide: texts.photo,
          'Photo gallery': texts.photos,
          '{index} of {total}': texts.formatPhotoPosition('{index}', '{total}'),
          'Zoom in': texts.zoomIn,
          'Zoom out': texts.zoomOut,
        }}
        on={{ view: (view) => view.index !== index && onIndexChange(view.index) }}
        carousel={{ finite: true, preload: 1, padding: 0, spacing: SPACING.lg }}
        zoom={{ supports: ['item'], maxZoom: MAX_ZOOM, scrollToZoom: true }}
        styles={{ container: { backgroundColor: 'transparent', touchAction: 'none' } }}
        render={{
          slide: ({ slide, rect }) => slide.type === 'item' && renderItem(slide.item as Item, rect),
          buttonPrev: () => null,
          buttonNext: () => null,
        }}
      />
    </View>
  );
}
