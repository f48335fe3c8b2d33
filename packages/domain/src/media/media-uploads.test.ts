import { expect, it } from 'vitest';

import { isUploadNeeded, markPhotoUploaded } from './media-uploads';
import { createRow, editRow, mergeRows } from '../sync/row-versions';

const photo = createRow('photos', 'id', { remoteKey: null, caption: null }, 5000);

/** The clock is earlier than the photo's creation. */
const deleteAndRestore = (row) =>
  editRow(editRow(row, { deleted: true }, 0), { deleted: false }, 0);

it('needs an upload until one is marked, and again after a restore', () => {
  expect(isUploadNeeded(photo)).toBe(true);
  const uploadedPhoto = markPhotoUploaded(editRow(photo, { caption: 'Nap' }, 6000), photo, 'key');
  expect(uploadedPhoto).toMatchObject({ caption: 'Nap', remoteKey: 'key' });
  expect(isUploadNeeded(uploadedPhoto)).toBe(false);

  const restoredPhoto = deleteAndRestore(uploadedPhoto);
  expect(isUploadNeeded(restoredPhoto)).toBe(true);
  expect(isUploadNeeded(markPhotoUploaded(restoredPhoto, restoredPhoto, 'key'))).toBe(false);
});

it('discards an upload that a delete overlapped', () => {
  expect(markPhotoUploaded(deleteAndRestore(photo), photo, 'key')).toBeNull();
});

it('needs an upload after a concurrent restore on a device with a slow clock', () => {
  const mergedPhoto = mergeRows(markPhotoUploaded(photo, photo, 'key'), deleteAndRestore(photo));
  expect(isUploadNeeded(mergedPhoto)).toBe(true);
});
