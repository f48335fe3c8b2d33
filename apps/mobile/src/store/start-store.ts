import type { Services } from '../services/services';
import { type AppStore, createStore } from './create-store';
import { startForegroundTracking } from './environment/track-environment';
import { startLanguageTracking } from './language/load-language';
import { loadStore } from './persistence/load-store';
import { startMediaCleanup } from './media/start-media-cleanup';
import { startGroupFilterCleanup } from './pets/group-filter';
import { startReminders } from './reminders/start-reminders';
import { startSync } from './sync/start-sync';
import { startTrackingResets } from './treatments/reset-future-tracking';

/** Creates the store, attaches its listeners and begins loading. It needs no mounted UI. */
export function startStore(
  services: Services,
  waitForFirstFrame?: () => Promise<void>,
): { store: AppStore; loading: Promise<void> } {
  const store = createStore(services);
  store.dispatch(startForegroundTracking());
  store.dispatch(startLanguageTracking());
  store.dispatch(startGroupFilterCleanup());
  store.dispatch(startTrackingResets());
  store.dispatch(startReminders());
  store.dispatch(startSync());
  store.dispatch(startMediaCleanup());
  return { store, loading: store.dispatch(loadStore(waitForFirstFrame)) };
}
