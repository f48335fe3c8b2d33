import type { LucideIconData } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import { Glyph } from './host/host-components';
import { getIconPath } from './icon-path';
import { useColors } from './theme';
import type { ColorName } from './tokens';

/** An export of `icons.ts`. */
export type IconSource = LucideIconData;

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
  return <Glyph path={getIconPath(source)} size={size} color={colors[color]} isFilled={isFilled} />;
});
