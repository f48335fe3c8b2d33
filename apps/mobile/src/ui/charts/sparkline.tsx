import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Box } from '../host/host-components';
import { useColors } from '../theme';

/** The coordinate system of a sparkline's path, which is stretched to the available width. */
export const SPARKLINE_WIDTH = 140;
export const SPARKLINE_HEIGHT = 28;

/** Decorative: its card states the value. */
export function Sparkline({ path, isFilled }: { path: string; isFilled?: boolean }): ReactNode {
  const { primary } = useColors();
  return (
    <Box aria-hidden>
      <Svg
        width="100%"
        height={SPARKLINE_HEIGHT}
        viewBox={`0 0 ${SPARKLINE_WIDTH} ${SPARKLINE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path
          d={path}
          fill={isFilled ? primary : 'none'}
          stroke={isFilled ? 'none' : primary}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Svg>
    </Box>
  );
}
