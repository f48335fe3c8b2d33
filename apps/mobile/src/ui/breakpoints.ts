import { useWindowDimensions } from 'react-native';

import { INLINE_LAYOUT_MIN_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from './tokens';
import { useFontScale } from './use-font-scale';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Whether text is so large for the window that items of one row must stack. */
export function useIsStackedLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < INLINE_LAYOUT_MIN_WIDTH;
}
