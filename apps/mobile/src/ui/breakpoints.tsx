import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { INLINE_LAYOUT_MIN_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from './tokens';
import { useFontScale } from './use-font-scale';

const IsStackedLayoutContext = createContext(false);

/** Observes the window once for all list rows. */
export function BreakpointProvider({ children }: PropsWithChildren): ReactNode {
  const isStacked = useWindowDimensions().width / useFontScale() < INLINE_LAYOUT_MIN_WIDTH;
  return <IsStackedLayoutContext value={isStacked}>{children}</IsStackedLayoutContext>;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Whether text is so large for the window that items of one row must stack. */
export function useIsStackedLayout(): boolean {
  return use(IsStackedLayoutContext);
}
