import './host-components.css';

import type { CSSProperties, ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';

import type { BoxProps, GlyphProps, HostButtonProps, HostTextProps } from './host-props';

// Plain elements, because each of react-native-web's components runs a dozen or more hooks for
// refs, layout events and gestures. A prop that is destructured and unused applies only to phones.

/** react-native-web's `StyleSheet` is also the function that converts styles to DOM props. */
const resolveStyles = StyleSheet as unknown as (
  styles: unknown[],
) => [className: string, inlineStyle: CSSProperties | null];

function getStyleProps(
  baseClassNames: string[],
  style: (BoxProps | HostTextProps)['style'],
): { className: string; style: CSSProperties | undefined } {
  const [className, inlineStyle] = resolveStyles([style]);
  return { className: [...baseClassNames, className].join(' '), style: inlineStyle ?? undefined };
}

export function Box({ style, accessible, ...props }: BoxProps): ReactNode {
  return <div {...props} {...getStyleProps(['box'], style)} />;
}

export function HostText({
  style,
  headingLevel,
  numberOfLines,
  testID,
  maxFontSizeMultiplier,
  selectable,
  ...props
}: HostTextProps): ReactNode {
  const Element = headingLevel ? (`h${headingLevel}` as const) : 'span';
  const classNames = numberOfLines ? ['text', `lines-${numberOfLines}`] : ['text'];
  return <Element data-testid={testID} {...props} {...getStyleProps(classNames, style)} />;
}

export function HostButton({
  style,
  onPress,
  pressRetentionOffset,
  accessibilityShowsLargeContentViewer,
  accessibilityLargeContentTitle,
  ...props
}: HostButtonProps): ReactNode {
  return (
    <button
      type="button"
      onClick={(event) => {
        // As on phones, only the innermost control is pressed.
        event.stopPropagation();
        onPress(event as unknown as GestureResponderEvent);
      }}
      {...props}
      {...getStyleProps(['button'], style)}
    />
  );
}

export function Glyph({ path, size, color, isFilled }: GlyphProps): ReactNode {
  return (
    <svg aria-hidden className="glyph" viewBox="0 0 24 24" width={size} height={size}>
      <path d={path} fill={isFilled ? color : 'none'} stroke={color} />
    </svg>
  );
}
