import type { ReactNode } from 'react';

import type { ScenesProps } from './scenes-props';

/** A navigator's screens. A phone uses the native containers, with their transitions and gestures. */
export function Scenes({ children }: ScenesProps): ReactNode {
  return children;
}
