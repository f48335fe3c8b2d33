import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from './host/host-components';
import type { BoxProps } from './host/host-props';
import { CONTENT_MAX_WIDTH, SPACING } from './tokens';

interface LayoutProps extends BoxProps {
  gap?: keyof typeof SPACING;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  row: { flexDirection: 'row', alignItems: 'center' },
  centeredText: { textAlign: 'center' },
  /** The centered column, with the screen's side margins, that holds a screen's content. */
  content: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

export function VStack({ gap, style, ...props }: LayoutProps): ReactNode {
  return <Box style={[gap && gapStyles[gap], style]} {...props} />;
}

/** Centers its children vertically. */
export function HStack({ gap, style, ...props }: LayoutProps): ReactNode {
  return <Box style={[layoutStyles.row, gap && gapStyles[gap], style]} {...props} />;
}
