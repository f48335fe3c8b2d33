import { createContext, use } from 'react';

/** The words that the primitives show by themselves. The app supplies them in its language. */
export interface UiTexts {
  back: string;
  cancel: string;
  choose: string;
  clear: string;
  clearSearch: string;
  close: string;
  done: string;
  loading: string;
  none: string;
  photo: string;
  photos: string;
  zoomIn: string;
  zoomOut: string;
  formatClearField: (label: string) => string;
  formatPhotoPosition: (number: string, total: string) => string;
  formatStarCount: (count: number) => string;
  formatSuggestions: (label: string) => string;
}

export const UiTextsContext = createContext<UiTexts | null>(null);

export function useUiTexts(): UiTexts {
  const texts = use(UiTextsContext);
  if (!texts) throw new Error('useUiTexts requires a UiTextsContext ancestor');
  return texts;
}
