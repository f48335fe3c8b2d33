import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AvatarName } from './avatar-names';
import { Box, Glyph } from './host/host-components';
import { getIconPath } from './icon-path';
import {
  Bird,
  Bug,
  Cat,
  ChessKnight,
  Dog,
  Fish,
  PawPrint,
  Rabbit,
  Rat,
  Squirrel,
  Turtle,
  Worm,
} from './icons';
import { useThemeName } from './theme';
import { RADIUS } from './tokens';

const AVATARS = {
  paw: { icon: PawPrint, hue: 168 },
  dog: { icon: Dog, hue: 26 },
  cat: { icon: Cat, hue: 252 },
  bird: { icon: Bird, hue: 125 },
  rabbit: { icon: Rabbit, hue: 342 },
  fish: { icon: Fish, hue: 205 },
  rodent: { icon: Rat, hue: 44 },
  squirrel: { icon: Squirrel, hue: 10 },
  horse: { icon: ChessKnight, hue: 288 },
  turtle: { icon: Turtle, hue: 90 },
  snake: { icon: Worm, hue: 186 },
  insect: { icon: Bug, hue: 226 },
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
  const { icon, hue: baseHue } = AVATARS[name];
  const hue = Math.round(baseHue + tintIndex * HUE_STEP) % 360;
  const isDark = useThemeName() === 'dark';
  const backgroundColor = isDark ? `hsl(${hue}, 28%, 22%)` : `hsl(${hue}, 66%, 91%)`;
  const color = isDark ? `hsl(${hue}, 70%, 80%)` : `hsl(${hue}, 58%, 32%)`;
  return (
    <Box aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Glyph path={getIconPath(icon)} size={size / 2} color={color} />
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'relative',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
