import { readFileSync } from 'node:fs';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import {
  chooseOption,
  fillFields,
  getField,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { downloadFile } from './support/files';
import { expect, test } from './support/fixtures';
import {
  createCameraFile,
  inspectPhotoFiles,
  pickPhotos,
  seedPhotoFiles,
} from './support/photo-driver';

const TEXT_FILE = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Buy litter') };

/** Opens an album whose captions are "Photo 1" to "Photo `photoCount`", in display order. */
async function openAlbum(page, photoCount = 0, sizes = undefined) {
  const { rows, addPet, addRow } = createHouseholdBuilder();
  const pet = addPet('Miso', 'Cat');
  const photos = Array.from({ length: photoCount }, (_, index) =>
    addRow('photos', {
      petId: pet.id,
      caption: `Photo ${index + 1}`,
      takenAt: new Date(Date.UTC(2026, 11, 31 - index)).toISOString(),
    }),
  );
  await openApp(page, { rows });
  await seedPhotoFiles(page, photos, await createCameraFile(page, 'small.jpg', 900, 600), sizes);
  await page.goto(`/pets/${pet.id}?tab=photos`);
}

function getImages(scope) {
  return scope.locator('img').filter({ visible: true });
}

async function expectViewerTitle(page, title) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
}

test('photos: a camera JPEG is stored upright without GPS tags, and survives a reload', async ({
  page,
}) => {
  await openAlbum(page);
  await pressControl(page, 'Add photos');
  await pickPhotos(page, 'Choose photos', [await createCameraFile(page)]);
  await fillFields(page, { Caption: 'First snow' });
  await saveEditor(page);
  await page.reload();

  await expect(getImages(page)).toHaveJSProperty('naturalHeight', 600);
  await pressControl(page, /^First snow, /);
  await expect(getVisibleText(page, 'First snow')).toBeVisible();
  await expect(getImages(page)).toHaveJSProperty('naturalHeight', 2048);
  expect(await inspectPhotoFiles(page)).toEqual([
    { width: 1365, height: 2048, isUpright: true, hasExif: false },
    { width: 400, height: 600, isUpright: true, hasExif: false },
  ]);
});

test('photos: a HEIC file is stored and shared as a JPEG, and a damaged one is named', async ({
  page,
}) => {
  const buffer = readFileSync(new URL('../fixtures/media/red-above-blue.heic', import.meta.url));
  await openAlbum(page);
  await pressControl(page, 'Add photos');
  await pickPhotos(page, 'Choose photos', [
    { name: 'IMG_1.HEIC', mimeType: '', buffer },
    { name: 'cut.heic', mimeType: '', buffer: buffer.subarray(0, 100) },
  ]);
  await expect(page.getByRole('alert')).toContainText('“cut.heic” isn’t a photo');
  await saveEditor(page);
  expect((await inspectPhotoFiles(page))[0]).toEqual({
    width: 640,
    height: 480,
    isUpright: true,
    hasExif: false,
  });

  await pressControl(page, /^Photo, /);
  const { name, bytes } = await downloadFile(page, 'Share photo');
  expect(name).toMatch(/^Miso .+\.jpg$/);
  expect(bytes.subarray(0, 3).toString('hex')).toBe('ffd8ff');
});

test('photos: a file that is no image is named and left out of a selection', async ({ page }) => {
  await openAlbum(page);
  const file = await createCameraFile(page);
  await pressControl(page, 'Add photos');
  await pickPhotos(page, 'Choose photos', [file, TEXT_FILE, file]);

  await expect(page.getByRole('alert')).toContainText('“notes.jpg” isn’t a photo');
  await expect(getField(page, 'Caption 3')).toBeHidden();
  expect(await inspectPhotoFiles(page)).toEqual([]);
  await saveEditor(page);
  await expect(getImages(page)).toHaveCount(2);
  expect(await inspectPhotoFiles(page)).toHaveLength(4);
});

test("photos: a new pet's profile photo shows on its card after a reload", async ({ page }) => {
  await openApp(page, { path: '/pets/new' });
  await fillFields(page, { Name: 'Miso' });
  await chooseOption(page, 'Species', 'Cat');
  await pickPhotos(page, 'Choose photo', [await createCameraFile(page)]);
  await pickPhotos(page, 'Choose photo', [TEXT_FILE]);
  await expect(page.getByRole('alert')).toContainText('“notes.jpg” isn’t a photo');
  expect(await inspectPhotoFiles(page)).toEqual([]);
  await saveEditor(page);

  await page.goto('/');
  await expect(getImages(page)).toHaveJSProperty('naturalWidth', 400);
});

test('photos: the viewer moves by swipe, button and arrow key, and zooms', async ({ page }) => {
  await openAlbum(page, 4, ['full']);
  await expect(getImages(page).last()).toHaveJSProperty('naturalWidth', 400);
  await pressControl(page, /^Photo 1, /);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();

  const session = await page.context().newCDPSession(page);
  for (const [type, x] of [
    ['touchStart', 350],
    ['touchMove', 300],
    ['touchMove', 200],
    ['touchMove', 40],
    ['touchEnd', 40],
  ]) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 400 }] });
  }
  await expectViewerTitle(page, '2 of 4');
  await pressControl(page, 'Next photo');
  await expectViewerTitle(page, '3 of 4');
  await page.keyboard.press('ArrowRight');
  await expectViewerTitle(page, '4 of 4');

  const image = page.getByRole('img', { name: 'Photo 4' });
  await expect(image).toBeInViewport({ ratio: 0.99 });
  await pressControl(page, 'Zoom in');
  await expect.poll(async () => (await image.boundingBox()).width).toBe(780);
  await pressControl(page, 'Back');
  await expectViewerTitle(page, 'Miso');
});

test('photos: an edit is shown, and a confirmed delete removes the files', async ({ page }) => {
  await openAlbum(page, 2);
  await pressControl(page, /^Photo 1, /);
  await pressControl(page, 'Edit photo');
  await fillFields(page, { 'Date taken': '2027-12-01' });
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Not saved yet')).toBeVisible();
  await fillFields(page, { Caption: 'As a kitten', 'Date taken': '2016-03-01' });
  // The viewer beneath the editor must not move to the next photo.
  await getField(page, 'Caption').press('ArrowRight');
  await saveEditor(page);
  await expectViewerTitle(page, '2 of 2');
  await expect(page.getByRole('img', { name: 'As a kitten' })).toBeInViewport();
  await expect(getVisibleText(page, 'Mar 1, 2016')).toBeVisible();

  for (const [expectedTitle, expectedFileCount] of [
    ['1 of 1', 2],
    ['Miso', 0],
  ]) {
    await pressControl(page, 'Delete photo');
    await pressControl(page, 'Delete');
    await expectViewerTitle(page, expectedTitle);
    // The button ignores presses until the files are removed.
    await expect.poll(() => inspectPhotoFiles(page)).toHaveLength(expectedFileCount);
  }
  await expect(getVisibleText(page, 'Nothing recorded yet')).toBeVisible();
});

test('photos: an album of 1,000 opens only the thumbnails near the viewport', async ({ page }) => {
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    window.readSizes = [];
    IDBObjectStore.prototype.get = function (key) {
      if (this.name === 'files') window.readSizes.push(key[0]);
      return get.call(this, key);
    };
  });
  await openAlbum(page, 1000, ['thumbnail']);
  const nearbyTile = page.getByRole('button', { name: /^Photo 40, / });
  await expect(getImages(nearbyTile)).toBeVisible();
  const readSizes = await page.evaluate(() => window.readSizes);
  expect(new Set(readSizes)).toEqual(new Set(['thumbnail']));
  expect(readSizes.length).toBeLessThan(70);

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await nearbyTile.count()).toBe(0);
  }).toPass({ intervals: [100] });
  await expect(getImages(page).first()).toBeVisible();
  expect(await getImages(page).count()).toBeLessThan(140);
});
