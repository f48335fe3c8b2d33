import { DEFAULT_ROOT_FONT_SIZE } from './tokens';

// Read once, because `getComputedStyle` forces a style recalculation.
const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

/** react-native-web reports a `fontScale` of 1 whatever the browser's font size setting. */
export function useFontScale(): number {
  return fontScale;
}
