import { Directory, File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { PhotoSize, PhotoStorage } from '../../services/photo-storage';
import { composePhotoStorage, type DecodedImage, JPEG_QUALITY } from '../common/photo-storage';
import { deleteFileIfPresent } from './files';

const EXTENSION = '.jpg';

/** Resolved on each use, since iOS moves the document directory when the app is updated. */
function getDirectory(size: PhotoSize): Directory {
  return new Directory(Paths.document, 'photos', size);
}

function getFile(photoId: string, size: PhotoSize): File {
  return new File(getDirectory(size), photoId + EXTENSION);
}

/** Renames a complete file from the cache directory into permanent storage. */
async function commitFile(temporaryUri: string, photoId: string, size: PhotoSize): Promise<void> {
  try {
    getDirectory(size).create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(getFile(photoId, size), { overwrite: true });
  } finally {
    deleteFileIfPresent(new File(temporaryUri));
  }
}

function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function decodeImage(uri: string): Promise<DecodedImage> {
  const image = await renderImage(ImageManipulator.manipulate(uri));
  return {
    width: image.width,
    height: image.height,
    async writeFile(photoId, size, dimensions) {
      const scaledImage = await renderImage(ImageManipulator.manipulate(image).resize(dimensions));
      const result = await scaledImage
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => scaledImage.release());
      await commitFile(result.uri, photoId, size);
    },
    releaseBitmap: () => image.release(),
  };
}

export function createPhotoStorage(): PhotoStorage {
  return composePhotoStorage({
    decodeImage,
    async writeBytes(photoId, jpegBytes) {
      // Writes run one at a time, so the next one replaces what an interrupted one left here.
      const temporaryFile = new File(Paths.cache, 'photo.partial');
      temporaryFile.write(jpegBytes);
      await commitFile(temporaryFile.uri, photoId, 'full');
    },
    async readBytes(photoId) {
      const file = getFile(photoId, 'full');
      return file.exists ? await file.bytes() : null;
    },
    openPhoto(photoId, size) {
      const { exists, uri } = getFile(photoId, size);
      return Promise.resolve(exists ? { uri, releaseUri: () => undefined } : null);
    },
    listIds() {
      const directory = getDirectory('full');
      const names = directory.exists ? directory.list().map(({ name }) => name) : [];
      return Promise.resolve(names.map((name) => name.slice(0, -EXTENSION.length)));
    },
    removeFile: (photoId, size) => deleteFileIfPresent(getFile(photoId, size)),
  });
}
