import { pressControl } from './app-driver';

/** A big-endian APP1 segment: orientation 6 (turn 90° clockwise) and a GPS latitude of 51° 30′ N. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000', // Marker, length, "Exif"
    '4d4d 002a 00000008', // TIFF header
    '0002 0112 0003 00000001 00060000', // Two entries: Orientation
    '8825 0004 00000001 00000026 00000000', // Offset of the GPS directory
    '0002 0001 0002 00000002 4e000000', // Two entries: GPSLatitudeRef
    '0002 0005 00000003 00000044 00000000', // Offset of GPSLatitude
    '00000033 00000001 0000001e 00000001 00000000 00000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** A JPEG as a phone held upright saves it. Displayed correctly, it is red above and blue below. */
export async function createCameraFile(page, name = 'IMG_1.jpg', width = 3000, height = 2000) {
  const dataUri = await page.evaluate(
    ([width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      ['red', 'blue'].forEach((color, index) => {
        context.fillStyle = color;
        context.fillRect((index * width) / 2, 0, width / 2, height);
      });
      return canvas.toDataURL('image/jpeg');
    },
    [width, height],
  );
  const jpeg = Buffer.from(dataUri.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
  return { name, mimeType: 'image/jpeg', buffer };
}

export async function pickPhotos(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, buttonName);
  await (await fileChooser).setFiles(files);
}

function openPhotoDatabase(page) {
  return page.evaluateHandle(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('pet-record-photos');
        request.onupgradeneeded = () => request.result.createObjectStore('files');
        request.onsuccess = () => resolve(request.result);
      }),
  );
}

/** Stores `file` for each of `photos` under each of `sizes`. */
export async function seedPhotoFiles(page, photos, file, sizes = ['full', 'thumbnail']) {
  const keys = photos.flatMap(({ id }) => sizes.map((size) => [size, id]));
  const database = await openPhotoDatabase(page);
  await database.evaluate(
    (database, { keys, bytes }) => {
      const blob = new Blob([bytes], { type: 'image/jpeg' });
      const transaction = database.transaction('files', 'readwrite');
      for (const key of keys) transaction.objectStore('files').put(blob, key);
      return new Promise((resolve) => (transaction.oncomplete = () => resolve()));
    },
    { keys, bytes: new Uint8Array(file.buffer) },
  );
}

/** Describes the stored files: full-size ones first, then thumbnails. */
export async function inspectPhotoFiles(page) {
  const database = await openPhotoDatabase(page);
  return database.evaluate(async (database) => {
    const request = database.transaction('files').objectStore('files').getAll();
    await new Promise((resolve) => (request.onsuccess = resolve));
    return Promise.all(
      request.result.map(async (blob) => {
        const bitmap = await createImageBitmap(blob);
        const context = new OffscreenCanvas(8, 8).getContext('2d');
        context.drawImage(bitmap, 0, 0, 8, 8);
        const [red, , blue] = context.getImageData(7, 0, 1, 1).data;
        return {
          width: bitmap.width,
          height: bitmap.height,
          isUpright: red > blue,
          hasExif: (await blob.text()).includes('Exif'),
        };
      }),
    );
  });
}
