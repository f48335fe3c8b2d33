import type { ReactNode } from 'react';

import { Box } from '../../ui/host/host-components';
import { createStylesHook } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

const SIZE = 9;

export type DotShape = 'filled' | 'muted' | 'ring' | 'dash' | 'cross';

/** Decorative: the text beside it, or its control's label, names the state. */
export function StateDot({ shape }: { shape: DotShape }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.dot, styles[shape]]}>
      {shape === 'cross' && <Box style={styles.crossbar} />}
    </Box>
  );
}

const useStyles = createStylesHook((colors) => ({
  dot: { width: SIZE, height: SIZE, borderRadius: RADIUS.pill },
  filled: { backgroundColor: colors.primary },
  muted: { backgroundColor: colors.inputBorder, transform: [{ scale: 0.6 }] },
  ring: { borderWidth: 1, borderColor: colors.inputBorder },
  dash: { height: 3, marginVertical: 3, backgroundColor: colors.warning },
  cross: {
    height: 2,
    marginVertical: 3.5,
    backgroundColor: colors.error,
    transform: [{ rotate: '45deg' }, { scale: 1.2 }],
  },
  crossbar: {
    height: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.error,
    transform: [{ rotate: '90deg' }],
  },
}));
