import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { RouterRoot } from './router-entry';
import type { Services } from './services/services';
import { AppProviders } from './shell/app-providers';
import { startStore } from './store/start-store';

/** The store starts here, outside React, because a background task runs without mounting any UI. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const { store } = startStore(services);
  registerRootComponent(() => (
    <AppProviders services={services} store={store}>
      <RouterRoot />
    </AppProviders>
  ));
}
