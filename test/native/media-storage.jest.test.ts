import { Paths } from 'expo-file-system';

import { createMediaStorage } from '../../apps/mobile/src/platform/native/media-storage';
import { UnreadableImageError } from '../../apps/mobile/src/services/media-storage';
import {
  listFilePaths,
  moveDocumentDirectory,
  resetFileSystem,
  simulateFullDisk,
} from './doubles/file-system';
import { readImageFile, retainedObjects, writeImageFile } from './doubles/image-manipulator';

jest.mock('expo-image-manipulator', () => jest.requireActual('./doubles/image-manipulator'));

const CAMERA_IMAGE = { width: 3024, height: 4032, format: 'heic', gps: [51.5, -0.12] };
const storage = createMediaStorage();

async function readStoredImage(size) {
  return readImageFile((await storage.openFile('a', size)).uri);
}

function encodeImage(image) {
  return new Uint8Array(Buffer.from(JSON.stringify(image)));
}

afterEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
  expect(retainedObjects.size).toBe(0);
});

it.each([
  { source: [3024, 4032], full: [1536, 2048], thumbnail: [400, 533] },
  { source: [300, 200], full: [300, 200], thumbnail: [300, 200] },
  { source: [20000, 2], full: [2048, 1], thumbnail: [2048, 1] },
])(
  'stores $source pixels as $full with a thumbnail of $thumbnail',
  async ({ source, ...sizes }) => {
    const sourceUri = writeImageFile({ ...CAMERA_IMAGE, width: source[0], height: source[1] });
    await storage.importImage('a', sourceUri);

    expect(listFilePaths(Paths.document)).toEqual(['photos/full/a.jpg', 'photos/thumbnail/a.jpg']);
    expect(listFilePaths(Paths.cache)).toEqual([Paths.basename(sourceUri)]);
    for (const [size, [width, height]] of Object.entries(sizes)) {
      expect(await readStoredImage(size)).toEqual({ width, height, format: 'jpeg' });
    }
  },
);

it("loads photos after the document directory's path changes", async () => {
  await storage.importImage('a', writeImageFile(CAMERA_IMAGE));
  moveDocumentDirectory();

  expect(await storage.listIds()).toEqual(['a']);
  expect((await storage.openFile('a', 'full')).uri).toContain('updated-container');
  expect(await readStoredImage('thumbnail')).toMatchObject({ width: 400 });
});

it('keeps written bytes exactly, and derives the thumbnail from the latest ones', async () => {
  await storage.importImage('a', writeImageFile(CAMERA_IMAGE));
  const bytes = encodeImage({ width: 1600, height: 800 });
  await storage.writeBytes('a', bytes);

  expect(await readStoredImage('thumbnail')).toMatchObject({ width: 800, height: 400 });
  expect(await storage.readBytes('a')).toEqual(bytes);
});

it('keeps the previous file viewable if replacing it fails on a full disk', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await storage.writeBytes('a', encodeImage(CAMERA_IMAGE));
  simulateFullDisk();

  await expect(storage.writeBytes('a', encodeImage({ width: 1 }))).rejects.toThrow('ENOSPC');
  expect(await readStoredImage('full')).toEqual(CAMERA_IMAGE);
  expect(await readStoredImage('thumbnail')).toEqual(CAMERA_IMAGE);
});

it.each([0, 1])('stores nothing if an import fails after %i writes', async (successCount) => {
  const sourceUri = writeImageFile(CAMERA_IMAGE);
  simulateFullDisk(successCount);

  await expect(storage.importImage('a', sourceUri)).rejects.toThrow('ENOSPC');
  expect(listFilePaths(Paths.document)).toEqual([]);
});

it('rejects a file that is no image', async () => {
  const importing = storage.importImage('a', writeImageFile('text'));
  await expect(importing).rejects.toBeInstanceOf(UnreadableImageError);
  expect(await storage.listIds()).toEqual([]);
});

it('removes both files, and reports a removed photo as absent', async () => {
  await storage.importImage('a', writeImageFile(CAMERA_IMAGE));
  await storage.removeFile('a');
  await storage.removeFile('a');

  expect(listFilePaths(Paths.document)).toEqual([]);
  expect(await storage.openFile('a', 'thumbnail')).toBeNull();
  expect(await storage.readBytes('a')).toBeNull();
});
