// Must be first: it installs Fast Refresh and the error overlay in the browser.
import '@expo/metro-runtime';

import { createPlatformServices } from '../apps/mobile/src/platform/create-platform-services';
import { registerApp } from '../apps/mobile/src/register-app';
import { readEnvironment } from '../apps/mobile/src/store/environment/environment-slice';
import { createFakeAccountServices } from './fakes/fake-account-services';
import { createMemoryPhotoStorage } from './fakes/memory-photo-storage';
import { createSampleHousehold } from './sample-data/sample-household';
import { createSeededStorage } from './sample-data/seeded-storage';

const platformServices = createPlatformServices();

registerApp({
  ...platformServices,
  ...createFakeAccountServices(),
  storage: createSeededStorage(createSampleHousehold(readEnvironment(platformServices).now).rows),
  photoStorage: createMemoryPhotoStorage(),
});
