import { startStore } from '../../apps/mobile/src/store/start-store';
import { createFakeServices } from '../../dev/fakes/fake-services';
import { createSeededStorage } from '../../dev/sample-data/seeded-storage';

/**
 * Starts the app's real store on fake services that hold `rows`. To simulate a restart, pass the
 * `services` of an earlier call.
 */
export async function launchStore({ rows = [], ...serviceOverrides } = {}) {
  const services = createFakeServices({ storage: createSeededStorage(rows), ...serviceOverrides });
  const { store, loading } = startStore(services);
  await loading;
  return { store, services };
}
