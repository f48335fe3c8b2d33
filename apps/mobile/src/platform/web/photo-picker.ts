import type { PhotoPicker, PickedImage } from '../../services/photo-picker';
import { convertUnsupportedHeic } from './convert-heic';

function toPickedImage(file: File): PickedImage {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    fileName: file.name,
    takenAtMs: file.lastModified,
    releaseCopy: () => URL.revokeObjectURL(uri),
  };
}

/** expo-image-picker is not used here, as it rejects a whole selection if one file is no image. */
export function createPhotoPicker(): PhotoPicker {
  return {
    pickImages: ({ source, allowsMultiple }) =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = 'image/*,.heic,.heif';
        input.multiple = allowsMultiple;
        input.hidden = true;
        if (source === 'camera') input.setAttribute('capture', 'environment');
        input.onchange = input.oncancel = () => {
          const converting = convertUnsupportedHeic(Array.from(input.files ?? []));
          resolve(converting.then((files) => files.map(toPickedImage)));
          input.remove();
        };
        document.body.append(input);
        input.click();
      }),
    // A page that the browser discards loses its file chooser, so no result is ever pending.
    getInterruptedScreenPath: () => Promise.resolve(null),
    takeInterruptedImages: () => Promise.resolve([]),
  };
}
