import { File, Paths } from 'expo-file-system';

// Replaces expo-image-manipulator. An image file is the JSON of its dimensions and metadata.

export const SaveFormat = { JPEG: 'jpeg' };

/** Native objects that hold a bitmap until they are released. */
export const retainedObjects = new Set();

let fileCount = 0;

export function writeImageFile(image) {
  const file = new File(Paths.cache, `image-${(fileCount += 1)}`);
  file.write(JSON.stringify(image));
  return file.uri;
}

export function readImageFile(uri) {
  return JSON.parse(new File(uri).textSync());
}

function createSharedObject(members) {
  const object = { ...members, release: () => retainedObjects.delete(object) };
  retainedObjects.add(object);
  return object;
}

function assertRetained(object) {
  if (!retainedObjects.has(object)) throw new Error('The shared object was already released');
  return object;
}

function createImageRef({ width, height }) {
  if (!(width > 0 && height > 0)) throw new Error('Could not load the image');
  const image = createSharedObject({
    width,
    height,
    async saveAsync({ format }) {
      assertRetained(image);
      return { uri: writeImageFile({ width, height, format }), width, height };
    },
  });
  return image;
}

export const ImageManipulator = {
  manipulate(source) {
    let dimensions;
    const context = createSharedObject({
      resize(size) {
        dimensions = size;
        return context;
      },
      async renderAsync() {
        assertRetained(context);
        const image = typeof source === 'string' ? readImageFile(source) : assertRetained(source);
        return createImageRef(dimensions ?? image);
      },
    });
    return context;
  },
};
