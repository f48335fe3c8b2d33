import type { PropsWithChildren, ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '../services/services-context';
import type { Services } from '../services/services';
import type { AppStore } from '../store/create-store';
import { KeyboardProvider } from '../ui/keyboard';
import { ThemeProvider } from '../ui/theme';

/** Above the router, so that the recovery screen still reaches the store after a render error. */
export function AppProviders({
  services,
  store,
  children,
}: PropsWithChildren<{ services: Services; store: AppStore }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <ThemeProvider>
          <KeyboardProvider>{children}</KeyboardProvider>
        </ThemeProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
