import type { AccountServices } from './account-services';
import type { Clock, Device } from './device';
import type { DocumentPrinter } from './document-printer';
import type { FileExchange } from './file-exchange';
import type { KeyValueStorage } from './key-value-storage';
import type { NotificationScheduler } from './notification-scheduler';
import type { PhotoPicker } from './photo-picker';
import type { MediaStorage } from './media-storage';

/** Everything outside the process that the app uses. An entry point supplies the implementations. */
export interface Services extends AccountServices {
  clock: Clock;
  device: Device;
  /** Returns a random lower-case UUID. */
  generateId: () => string;
  storage: KeyValueStorage;
  notifications: NotificationScheduler;
  photoPicker: PhotoPicker;
  mediaStorage: MediaStorage;
  printer: DocumentPrinter;
  files: FileExchange;
}
