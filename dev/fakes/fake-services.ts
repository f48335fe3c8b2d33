import { deriveId } from '@pet-records/domain/tables/derive-id';

import type { Services } from '../../apps/mobile/src/services/services';
import { createFakeAccountServices } from './fake-account-services';
import { createFakeClock, createFakeDevice } from './fake-device';
import { createFakeDocumentPrinter } from './fake-document-printer';
import { createFakeFileExchange } from './fake-file-exchange';
import { createFakeNotificationScheduler } from './fake-notification-scheduler';
import { createFakePhotoPicker } from './fake-photo-picker';
import { createMemoryMediaStorage } from './memory-media-storage';
import { createMemoryStorage } from './memory-storage';

/** Shared by all instances, so that ids are reproducible and still differ between devices. */
let generatedIdCount = 0;

/** In-memory services that run in plain Node. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  const { clock = createFakeClock() } = overrides;
  return {
    clock,
    device: createFakeDevice(),
    generateId: () => deriveId('fake', String((generatedIdCount += 1))),
    storage: createMemoryStorage(),
    notifications: createFakeNotificationScheduler(),
    photoPicker: createFakePhotoPicker(),
    mediaStorage: createMemoryMediaStorage(),
    printer: createFakeDocumentPrinter(),
    files: createFakeFileExchange(),
    ...createFakeAccountServices(() => clock.getEpochMs()),
    ...overrides,
  };
}
