import Bird from 'lucide-react-native/icons/bird';
import Bug from 'lucide-react-native/icons/bug';
import Cat from 'lucide-react-native/icons/cat';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import Dog from 'lucide-react-native/icons/dog';
import Fish from 'lucide-react-native/icons/fish';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Rat from 'lucide-react-native/icons/rat';
import Squirrel from 'lucide-react-native/icons/squirrel';
import Turtle from 'lucide-react-native/icons/turtle';
import Worm from 'lucide-react-native/icons/worm';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AvatarName } from './avatar-names';
import { useThemeName } from './theme';
import { RADIUS } from './tokens';

const AVATARS = {
  paw: { Glyph: PawPrint, hue: 168 },
  dog: { Glyph: Dog, hue: 26 },
  cat: { Glyph: Cat, hue: 252 },
  bird: { Glyph: Bird, hue: 125 },
  rabbit: { Glyph: Rabbit, hue: 342 },
  fish: { Glyph: Fish, hue: 205 },
  rodent: { Glyph: Rat, hue: 44 },
  squirrel: { Glyph: Squirrel, hue: 10 },
  horse: { Glyph: ChessKnight, hue: 288 },
  turtle: { Glyph: Turtle, hue: 90 },
  snake: { Glyph: Worm, hue: 186 },
  insect: { Glyph: Bug, hue: 226 },
};

export type { AvatarName };

/** The golden angle, at which any number of successive hues stay far apart. */
const HUE_STEP = 137.5;

interface AvatarProps {
  name: AvatarName;
  size: number;
  /** Tells apart pets with the same animal. 0 is the animal's own tint. */
  tintIndex?: number;
}

/** A tinted circle with an animal. `children`, such as a photo, cover it and are clipped to it. */
export function Avatar({
  name,
  size,
  tintIndex = 0,
  children,
}: PropsWithChildren<AvatarProps>): ReactNode {
  const { Glyph, hue: baseHue } = AVATARS[name];
  const hue = Math.round(baseHue + tintIndex * HUE_STEP) % 360;
  const isDark = useThemeName() === 'dark';
  const backgroundColor = isDark ? `hsl(${hue}, 28%, 22%)` : `hsl(${hue}, 66%, 91%)`;
  const color = isDark ? `hsl(${hue}, 70%, 80%)` : `hsl(${hue}, 58%, 32%)`;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Glyph size={size / 2} color={color} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
