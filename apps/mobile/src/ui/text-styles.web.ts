import { StyleSheet, type TextStyle } from 'react-native';

import { DEFAULT_ROOT_FONT_SIZE, type TextVariant, TYPOGRAPHY } from './tokens';

/** Sized in `rem`, so that text follows the browser's font size setting. */
export const textStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPOGRAPHY).map(([variant, { fontSize, lineHeight, fontWeight }]) => [
      variant,
      {
        fontSize: `${fontSize / DEFAULT_ROOT_FONT_SIZE}rem`,
        lineHeight: `${lineHeight / DEFAULT_ROOT_FONT_SIZE}rem`,
        fontWeight,
        // As on phones, a word that is longer than its row breaks instead of widening the row.
        overflowWrap: 'anywhere',
      },
    ]),
  ) as unknown as Record<TextVariant, TextStyle>,
);
