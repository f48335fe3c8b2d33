import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme';

/** One bar of a chart. Decorative: its row states the value. `fraction` is in [0, 1]. */
export function Bar({ fraction }: { fraction: number }): ReactNode {
  return <View aria-hidden style={[useStyles().bar, { width: `${fraction * 100}%` }]} />;
}

const useStyles = createStylesHook((colors) => ({
  bar: { height: 12, borderRadius: 4, backgroundColor: colors.primary },
}));
