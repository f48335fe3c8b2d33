// Must be first: it installs Fast Refresh and the error overlay in the browser.
import '@expo/metro-runtime';

import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import { deriveId } from '@pet-records/domain/tables/derive-id';

import { createPlatformServices } from '../apps/mobile/src/platform/create-platform-services';
import { registerApp } from '../apps/mobile/src/register-app';
import { formatDocumentKey } from '../apps/mobile/src/store/documents-slice';
import { readEnvironment } from '../apps/mobile/src/store/environment/environment-slice';
import { createFakeAccountServices } from './fakes/fake-account-services';
import { createMemoryMediaStorage } from './fakes/memory-media-storage';
import { createSampleHousehold } from './sample-data/sample-household';
import { createSeededStorage } from './sample-data/seeded-storage';

const EMAIL = 'demo@example.com';

const platformServices = createPlatformServices();
const { nowMs, timeZone } = readEnvironment(platformServices);
const { rows } = createSampleHousehold(toLocalDateTime(nowMs, timeZone));
const storage = createSeededStorage(rows);
// Starts signed in, because buying needs an account and the demo sends no sign-in code.
storage.entries.set(
  formatDocumentKey('account'),
  JSON.stringify({ session: { userId: deriveId('user', EMAIL), email: EMAIL } }),
);

registerApp({
  ...platformServices,
  ...createFakeAccountServices(),
  storage,
  mediaStorage: createMemoryMediaStorage(),
});
