import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textStyles } from './text-styles';
import { createStylesHook } from './theme';
import { type ColorName, MAX_FONT_SCALES, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Marks the text as a heading for assistive technology. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}

// react-native-web compiles a style sheet once, but an inline style on every render.
const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
