import { randomUUID } from 'expo-crypto';

import type { Services } from '../services/services';
import {
  addForegroundListener,
  getLocale,
  listPreferredLocales,
  systemClock,
} from './common/device';
import { createAccountServices } from './web/account-services';
import { getDisplaySettings } from './web/display-settings';
import { createDocumentPrinter } from './web/document-printer';
import { createFileExchange } from './web/file-exchange';
import { getFirstWeekday } from './web/first-weekday';
import { createKeyValueStorage } from './web/key-value-storage';
import { createNotificationScheduler } from './web/notification-scheduler';
import { createPhotoPicker } from './web/photo-picker';
import { createMediaStorage } from './web/media-storage';
import { registerServiceWorker } from './web/register-service-worker';

export function createPlatformServices(): Services {
  registerServiceWorker();
  return {
    clock: systemClock,
    device: {
      getFirstWeekday,
      getLocale,
      listPreferredLocales,
      getDisplaySettings,
      addForegroundListener,
    },
    generateId: randomUUID,
    storage: createKeyValueStorage(),
    notifications: createNotificationScheduler(),
    photoPicker: createPhotoPicker(),
    mediaStorage: createMediaStorage(),
    printer: createDocumentPrinter(),
    files: createFileExchange(),
    ...createAccountServices(),
  };
}
