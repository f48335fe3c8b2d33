import './native/intl-polyfills';

import { randomUUID } from 'expo-crypto';

import type { Services } from '../services/services';
import {
  addForegroundListener,
  getFirstWeekday,
  getLocale,
  listPreferredLocales,
  systemClock,
} from './common/device';
import { createAccountServices } from './native/account-services';
import { getDisplaySettings } from './native/display-settings';
import { createDocumentPrinter } from './native/document-printer';
import { createFileExchange } from './native/file-exchange';
import { createKeyValueStorage } from './native/key-value-storage';
import { createNotificationScheduler } from './native/notification-scheduler';
import { createPhotoPicker } from './native/photo-picker';
import { createMediaStorage } from './native/media-storage';

export function createPlatformServices(): Services {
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
