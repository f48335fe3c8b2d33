import {
  CameraPermissionError,
  type PhotoPicker,
} from '../../apps/mobile/src/services/photo-picker';
import { toDataUri } from './memory-media-storage';

interface FakePhotoPicker extends PhotoPicker {
  /** The contents of the files that the user picks. With none, the user cancels. */
  selection: Uint8Array[];
  hasCameraPermission: boolean;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    selection: [Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)],
    hasCameraPermission: true,
    pickImages({ source, allowsMultiple }) {
      if (source === 'camera' && !picker.hasCameraPermission) {
        return Promise.reject(new CameraPermissionError('hasCameraPermission is false'));
      }
      const maxCount = allowsMultiple && source === 'library' ? Infinity : 1;
      return Promise.resolve(
        picker.selection.slice(0, maxCount).map((bytes, index) => ({
          uri: toDataUri(bytes),
          fileName: `IMG_${index + 1}.jpg`,
          takenAtMs: null,
          releaseCopy: () => undefined,
        })),
      );
    },
    getInterruptedScreenPath: () => Promise.resolve(null),
    takeInterruptedImages: () => Promise.resolve([]),
  };
  return picker;
}
