import path from 'node:path';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '../../../apps/mobile/src/shell/app-providers';
import { launchStore } from '../../support/store';

const ROUTE_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile/src/app');

/** Renders the whole app at `url`. Other options are those of `launchStore`. Timers are fake. */
export async function renderApp({ url = '/', ...storeOptions } = {}) {
  jest.useFakeTimers();
  const { store, services } = await launchStore(storeOptions);
  // `renderRouter` resets the fake timers, which would discard those set at launch.
  await jest.advanceTimersByTimeAsync(100);
  renderRouter(ROUTE_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTimers();
  return { store, services };
}

/** Runs pending promises and the timers that are due within `durationMs`. */
export async function advanceTimers(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}
