import type { ReactNode } from 'react';

export interface SceneDescriptor {
  render: () => ReactNode;
  /** With `lazy`, the screen mounts when it is first focused. */
  options: object & { lazy?: boolean };
}

/** A subset of the arguments of a navigator's `layout`. */
export interface ScenesProps {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, SceneDescriptor>;
  /** The navigator's own view of its screens. */
  children: ReactNode;
}
