import { detectMediaType } from '@pet-records/domain/media/file-signatures';
import {
  FILE_EXTENSIONS,
  MEDIA_TYPES,
  type MediaType,
} from '@pet-records/domain/media/media-types';
import { Directory, File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { FileVariant, MediaStorage } from '../../services/media-storage';
import { composeMediaStorage, type DecodedImage, JPEG_QUALITY } from '../common/media-storage';
import { deleteFileIfPresent } from './files';

/** Resolved on each use, since iOS moves the document directory when the app is updated. */
function getDirectory(variant: FileVariant): Directory {
  return new Directory(Paths.document, 'photos', variant);
}

function getFile(id: string, variant: FileVariant, mediaType: MediaType): File {
  return new File(getDirectory(variant), `${id}.${FILE_EXTENSIONS[mediaType]}`);
}

function findFile(id: string, variant: FileVariant): File | undefined {
  return MEDIA_TYPES.map((mediaType) => getFile(id, variant, mediaType)).find(
    (file) => file.exists,
  );
}

/** Renames a complete file from the cache directory into permanent storage. */
async function commitFile(temporaryUri: string, file: File): Promise<void> {
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(file, { overwrite: true });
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
    async writeFile(id, variant, dimensions) {
      const scaledImage = await renderImage(ImageManipulator.manipulate(image).resize(dimensions));
      const result = await scaledImage
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => scaledImage.release());
      await commitFile(result.uri, getFile(id, variant, 'image/jpeg'));
    },
    releaseBitmap: () => image.release(),
  };
}

export function createMediaStorage(): MediaStorage {
  return composeMediaStorage({
    decodeImage,
    async writeBytes(id, bytes) {
      // Writes run one at a time, so the next one replaces what an interrupted one left here.
      const temporaryFile = new File(Paths.cache, 'photo.partial');
      const file = getFile(id, 'full', detectMediaType(bytes) ?? 'image/jpeg');
      try {
        temporaryFile.write(bytes);
      } catch (error) {
        deleteFileIfPresent(temporaryFile);
        throw error;
      }
      await commitFile(temporaryFile.uri, file);
    },
    readBytes: async (id) => (await findFile(id, 'full')?.bytes()) ?? null,
    openFile(id, variant) {
      const file = findFile(id, variant);
      return Promise.resolve(file ? { uri: file.uri, releaseUri: () => undefined } : null);
    },
    listIds() {
      const directory = getDirectory('full');
      const files = directory.exists ? directory.list() : [];
      return Promise.resolve(files.map(({ name }) => name.slice(0, name.lastIndexOf('.'))));
    },
    removeVariant: (id, variant) => findFile(id, variant)?.delete(),
  });
}
