import type { ComponentType, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { BoxProps, GlyphProps, HostButtonProps, HostTextProps } from './host-props';

/**
 * A `View` without a ref, layout events or gestures. With an absolutely positioned child, it needs
 * `position: 'relative'`, which is not the default because it costs a paint layer in a browser.
 */
export const Box: ComponentType<BoxProps> = View;

export function HostText({ headingLevel, ...props }: HostTextProps): ReactNode {
  return <Text role={headingLevel && 'heading'} {...props} />;
}

export function HostButton({ style, ...props }: HostButtonProps): ReactNode {
  return (
    <Pressable
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

export function Glyph({ path, size, color, isFilled }: GlyphProps): ReactNode {
  return (
    <Svg viewBox="0 0 24 24" width={size} height={size}>
      <Path
        d={path}
        fill={isFilled ? color : 'none'}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
