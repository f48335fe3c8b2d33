import { expect, it } from 'vitest';

import { isUploadNeeded, markUploaded } from './media-uploads';
import { createRow, deleteRow, editRow, mergeRows, reviveRow } from './row-versions';

const id = '00000000-0000-4000-8000-000000000001';
const photo = createRow('photos', id, { petId: id, takenAt: '2027-01-07T09:00:00.000Z' }, 5000);

/** The clock is earlier than the photo's creation. */
const deleteAndRestore = (row) => reviveRow(row, deleteRow('photos', row, 0), 0);

it('needs an upload until one is marked, and again after a restore', () => {
  expect(isUploadNeeded(photo)).toBe(true);
  const uploadedPhoto = markUploaded(
    'photos',
    editRow('photos', photo, { caption: 'Nap' }, 6000),
    photo,
    'key',
  );
  expect(uploadedPhoto).toMatchObject({ caption: 'Nap', remoteKey: 'key' });
  expect(isUploadNeeded(uploadedPhoto)).toBe(false);

  const restoredPhoto = deleteAndRestore(uploadedPhoto);
  expect(isUploadNeeded(restoredPhoto)).toBe(true);
  expect(isUploadNeeded(markUploaded('photos', restoredPhoto, restoredPhoto, 'key'))).toBe(false);
});

it('discards an upload that a delete overlapped', () => {
  expect(markUploaded('photos', deleteAndRestore(photo), photo, 'key')).toBeNull();
});

it('needs an upload after a concurrent restore on a device with a slow clock', () => {
  const mergedPhoto = mergeRows(
    markUploaded('photos', photo, photo, 'key'),
    deleteAndRestore(photo),
  );
  expect(isUploadNeeded(mergedPhoto)).toBe(true);
});
