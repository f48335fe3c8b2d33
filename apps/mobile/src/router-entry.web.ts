import { lazy } from 'react';

/** A separate chunk, so that IndexedDB reads the records while the browser evaluates the screens. */
export const RouterRoot = lazy(async () => ({
  default: (await import('./router-root')).RouterRoot,
}));
