import type { ReactNode } from 'react';

import { useTextColorStyles } from './color-styles';
import { HostText } from './host/host-components';
import type { HostTextProps } from './host/host-props';
import { textStyles } from './text-styles';
import { type ColorName, MAX_FONT_SCALES, type TextVariant } from './tokens';

interface TextProps extends HostTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colorStyles = useTextColorStyles();
  return (
    <HostText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}
