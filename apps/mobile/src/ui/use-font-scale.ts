import { useWindowDimensions } from 'react-native';

/** The user's text size as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
