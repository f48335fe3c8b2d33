import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';
import { RADIUS, type Tone, TONES } from './tokens';

export function IconCircle({
  tone,
  padding,
  children,
}: PropsWithChildren<{ tone: Tone; padding: number }>): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background];
  return <View style={{ padding, borderRadius: RADIUS.pill, backgroundColor }}>{children}</View>;
}
