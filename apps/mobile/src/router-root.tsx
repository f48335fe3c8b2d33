import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { Preloader } from './shell/preloader';

/** In its own module, so that Fast Refresh of the routes does not run the entry point again. */
export function RouterRoot(): ReactNode {
  const routes = require.context('./app');
  return (
    <>
      <ExpoRoot context={routes} />
      <Preloader routes={routes} />
    </>
  );
}
