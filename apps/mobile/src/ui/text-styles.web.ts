import { StyleSheet, type TextStyle } from 'react-native';

import { DEFAULT_ROOT_FONT_SIZE, MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY } from './tokens';

/** In `rem`, so that text follows the browser's font size setting. */
function toCssLength(size: number, variant: string): string {
  const length = `${size / DEFAULT_ROOT_FONT_SIZE}rem`;
  const maxScale = MAX_FONT_SCALES[variant as TextVariant];
  return maxScale ? `min(${length}, ${size * maxScale}px)` : length;
}

export const textStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPOGRAPHY).map(([variant, { fontSize, lineHeight, fontWeight }]) => [
      variant,
      {
        fontSize: toCssLength(fontSize, variant),
        lineHeight: toCssLength(lineHeight, variant),
        fontWeight,
        // As on phones, a name in a right-to-left script stays aligned with the rest of its row.
        textAlign: 'left',
        // As on phones, a word that is longer than its row breaks instead of widening the row.
        overflowWrap: 'anywhere',
      },
    ]),
  ) as unknown as Record<TextVariant, TextStyle>,
);
