import { StyleSheet, type TextStyle } from 'react-native';

import { type TextVariant, TYPOGRAPHY } from './tokens';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** Sized in `rem`, so that text follows the browser's font size setting. */
export const textStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPOGRAPHY).map(([variant, { fontSize, lineHeight, fontWeight }]) => [
      variant,
      {
        fontSize: `${fontSize / DEFAULT_ROOT_FONT_SIZE}rem`,
        lineHeight: `${lineHeight / DEFAULT_ROOT_FONT_SIZE}rem`,
        fontWeight,
      },
    ]),
  ) as unknown as Record<TextVariant, TextStyle>,
);
