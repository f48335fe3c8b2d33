import type { ReactElement } from 'react';

export const MAX_ZOOM = 5;

export interface Size {
  width: number;
  height: number;
}

export interface GalleryProps<Item extends { id: string }> {
  /** Must keep its identity between renders, and not be empty. */
  items: readonly Item[];
  index: number;
  onIndexChange: (index: number) => void;
  /** Must return an element with a fixed size within `frame`. It receives no touches. */
  renderItem: (item: Item, frame: Size) => ReactElement;
}
