import type { ReactNode } from 'react';
import type {
  AccessibilityProps,
  GestureResponderEvent,
  Insets,
  StyleProp,
  TextStyle,
  ViewStyle,
} from 'react-native';

/** React Native and the DOM share these names. */
type AriaProps = Pick<
  AccessibilityProps,
  Extract<keyof AccessibilityProps, `aria-${string}` | 'role'>
>;

interface HostProps<Style> extends AriaProps {
  style?: StyleProp<Style>;
  children?: ReactNode;
}

export interface BoxProps extends HostProps<ViewStyle> {
  accessible?: boolean;
  tabIndex?: 0 | -1;
}

export interface HostTextProps extends HostProps<TextStyle> {
  /** Marks the text as a heading for assistive technology. */
  headingLevel?: 1 | 2 | 3;
  numberOfLines?: 1 | 2 | 3 | 4;
  maxFontSizeMultiplier?: number;
  selectable?: boolean;
  testID?: string;
}

export interface HostButtonProps extends HostProps<ViewStyle> {
  onPress: (event: GestureResponderEvent) => void;
  disabled?: boolean;
  pressRetentionOffset?: Insets;
  accessibilityShowsLargeContentViewer?: boolean;
  accessibilityLargeContentTitle?: string;
}

export interface GlyphProps {
  /** SVG path data in a square of 24 units. */
  path: string;
  size: number;
  color: string;
  isFilled?: boolean;
}
