import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

/** In its own module, so that Fast Refresh of the routes does not run the entry point again. */
export function RouterRoot(): ReactNode {
  return <ExpoRoot context={require.context('./app')} />;
}
