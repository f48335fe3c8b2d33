import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { RouterRoot } from './router-entry';
import type { Services } from './services/services';
import { AppProviders } from './shell/app-providers';
import { createFirstFrame } from './shell/first-frame';
import { addSnapshotInvalidation, startSnapshotWrites } from './store/persistence/launch-snapshot';
import { startStore } from './store/start-store';

/** The store starts here, outside React, because a background task runs without mounting any UI. */
export function registerApp(platformServices: Services): void {
  void preventAutoHideAsync();
  const storage = addSnapshotInvalidation(platformServices.storage);
  const services = { ...platformServices, storage };
  const { reportMount, waitForFirstFrame } = createFirstFrame();
  const { store } = startStore(services, waitForFirstFrame);
  startSnapshotWrites(store);

  registerRootComponent(function App(): ReactNode {
    useEffect(() => reportMount(), []);
    return (
      <AppProviders services={services} store={store}>
        <RouterRoot />
      </AppProviders>
    );
  });
}
