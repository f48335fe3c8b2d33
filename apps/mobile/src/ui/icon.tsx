import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';
import type { ColorName } from './tokens';

/** Import each by its own path, as in `lucide-react-native/icons/plus`: the index has them all. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the surrounding control or text carries the label. */
export const Icon = memo(function Icon({
  source: Source,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
});
