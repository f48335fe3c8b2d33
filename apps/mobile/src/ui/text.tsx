import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textStyles } from './text-styles';
import { useColors } from './theme';
import type { ColorName, TextVariant } from './tokens';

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
  const colors = useColors();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
