import type { LucideIcon, LucideIconData } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import { Box, Glyph } from './host/host-components';
import { getIconPath } from './icon-path';
import { useColors } from './theme';
import type { ColorName } from './tokens';

/** An export of `icons.ts`. A Lucide component is accepted too, but mounts one element per shape. */
export type IconSource = LucideIconData | LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the surrounding control or text carries the label. */
export const Icon = memo(function Icon({
  source,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps): ReactNode {
  const colors = useColors();
  if (!('node' in source)) {
    const Source = source;
    return (
      <Box aria-hidden>
        <Source size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
      </Box>
    );
  }
  return <Glyph path={getIconPath(source)} size={size} color={colors[color]} isFilled={isFilled} />;
});
