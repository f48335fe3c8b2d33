import { buildSmallHousehold, PDF_BYTES } from '../support/backup-household';
import {
  fillFields,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { downloadFile, pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import { createCameraFile, inspectPhotoFiles, pickPhotos } from './support/photo-driver';

const { rows, pet } = buildSmallHousehold();
const petPath = `/pets/${pet.id}`;

test('documents: a PDF on a new record reaches an adopter unchanged', async ({ page, browser }) => {
  await openApp(page, { rows, path: `${petPath}/weights/new` });
  await page.getByRole('textbox', { name: /^Weight/ }).fill('9.4');
  await pressControl(page, 'Attach a document');
  await pickFile(page, 'Choose file', 'Blood panel.pdf', PDF_BYTES);
  await fillFields(page, { 'Document title': 'Blood panel, January' });
  await saveEditor(page);
  await page.goto(`${petPath}/share`);
  const { name, bytes } = await downloadFile(page, 'Share file');

  const adopterPage = await browser.newPage();
  await openApp(adopterPage);
  await pressControl(adopterPage, 'Add from a backup or a shared file');
  await pickFile(adopterPage, 'Choose backup file', name, bytes);
  await pressControl(adopterPage, 'Add to my pets');
  await expect(getVisibleText(adopterPage, 'Miso’s record was added')).toBeVisible();
  await pressControl(adopterPage, 'Documents 1 file');
  await expect(getVisibleText(adopterPage, 'Jan 7, 2027 · Weight')).toBeVisible();
  expect(await downloadFile(adopterPage, 'Share Blood panel')).toEqual({
    name: 'Blood panel, January.pdf',
    bytes: Buffer.from(PDF_BYTES),
  });
  await adopterPage.close();
});

test('documents: other files are named, and an image is opened, renamed and deleted', async ({
  page,
}) => {
  await openApp(page, { rows, path: `${petPath}/documents` });
  await pressControl(page, 'Add document');
  await pickPhotos(page, 'Choose file', [
    { name: 'letter.docx', mimeType: '', buffer: Buffer.from('PK') },
    await createCameraFile(page, 'X-ray.jpg', 900, 600),
  ]);
  await expect(page.getByRole('alert')).toContainText('“letter.docx” isn’t a PDF or a picture');
  expect(await inspectPhotoFiles(page)).toEqual([]);
  await saveEditor(page);

  await pressControl(page, 'Edit X-ray');
  await fillFields(page, { 'Document title': 'Hip' });
  await saveEditor(page);
  await pressControl(page, 'Edit Hip');
  await pressControl(page, 'Delete');
  await pressControl(page, 'Undo');
  await page.clock.fastForward('01:00');
  const [tab] = await Promise.all([page.waitForEvent('popup'), pressControl(page, /^Hip/)]);
  await expect(tab.locator('img')).toHaveJSProperty('naturalHeight', 900);
  await tab.close();

  await pressControl(page, 'Edit Hip');
  await pressControl(page, 'Delete');
  await expect(getVisibleText(page, 'No documents yet')).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect.poll(() => inspectPhotoFiles(page)).toEqual([]);
});
