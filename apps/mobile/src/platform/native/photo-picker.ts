import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import {
  CameraPermissionError,
  type PhotoPicker,
  type PickedImage,
} from '../../services/photo-picker';
import { deleteFileIfPresent } from './files';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true };

interface InterruptedPick {
  screenPath: string;
  images: PickedImage[];
}

/** EXIF has a local time in the form `2027:01:07 15:00:00`, with zeros if it is unknown. */
function parseExifTime(value: unknown): number | null {
  return Date.parse(String(value).replace(/:(\d\d):(\d\d) /, '-$1-$2T')) || null;
}

function toPickedImage({ uri, fileName, exif }: ImagePickerAsset): PickedImage {
  return {
    uri,
    fileName: fileName ?? null,
    takenAtMs: parseExifTime(exif?.DateTimeOriginal),
    releaseCopy: () => deleteFileIfPresent(new File(uri)),
  };
}

async function launchCamera(): Promise<ImagePickerResult> {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError(`The camera permission is ${status}`);
  return launchCameraAsync(PICKER_OPTIONS).catch((cause: Error & { code?: string }) => {
    // Before Android 10, launching also requests the storage permission.
    const isDenied = cause.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw isDenied ? new CameraPermissionError(cause.message, { cause }) : cause;
  });
}

function getScreenPathFile(): File {
  return new File(Paths.cache, 'photo-picker-screen.txt');
}

/** Android can terminate the app while the camera or the library is in front. */
async function readInterruptedPick(): Promise<InterruptedPick | null> {
  try {
    const result = await getPendingResultAsync();
    if (!result || !('assets' in result) || !result.assets) return null;
    const screenPath = await getScreenPathFile().text();
    return { screenPath, images: result.assets.map(toPickedImage) };
  } catch (error) {
    console.warn('Reading the pending image picker result failed', error);
    return null;
  }
}

export function createPhotoPicker(): PhotoPicker {
  let interruptedPick: Promise<InterruptedPick | null> | undefined;

  /** Cached, because the native module returns its pending result only once. */
  function getInterruptedPick(): Promise<InterruptedPick | null> {
    return (interruptedPick ??= readInterruptedPick());
  }

  return {
    async pickImages({ source, allowsMultiple, screenPath }) {
      if (Platform.OS === 'android') getScreenPathFile().write(screenPath);
      const { assets } = await (source === 'camera'
        ? launchCamera()
        : launchImageLibraryAsync({ ...PICKER_OPTIONS, allowsMultipleSelection: allowsMultiple }));
      return assets?.map(toPickedImage) ?? [];
    },
    async getInterruptedScreenPath() {
      const pick = await getInterruptedPick();
      return pick?.images.length ? pick.screenPath : null;
    },
    async takeInterruptedImages(screenPath) {
      const pick = await getInterruptedPick();
      return pick?.screenPath === screenPath ? pick.images.splice(0) : [];
    },
  };
}
