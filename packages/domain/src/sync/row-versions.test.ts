import { expect, it } from 'vitest';

import { deriveId } from '../tables/derive-id';
import { createRow, deleteRow, editRow, mergeRows, reviveRow } from './row-versions';

const pet = createRow(
  'pets',
  deriveId('pet'),
  { speciesId: deriveId('species'), name: 'Miso', notes: null, sortIndex: 1 },
  1000,
);

it('returns the same row for an edit that changes nothing', () => {
  expect(editRow('pets', pet, { name: 'Miso' }, 2000)).toBe(pet);
});

it('versions an edit after the previous one when the clock is slow', () => {
  expect(Date.parse(editRow('pets', pet, { name: 'Mia' }, 5).updatedAt)).toBe(1001);
});

it('keeps concurrent edits of different fields, in a version later than both', () => {
  const mergedRow = mergeRows(
    editRow('pets', pet, { notes: 'Shy' }, 2000),
    editRow('pets', pet, { sortIndex: 9 }, 3000),
  );
  expect(mergedRow).toMatchObject({ notes: 'Shy', sortIndex: 9 });
  expect(Date.parse(mergedRow.updatedAt)).toBe(3001);
});

it('resolves one field by the later edit, and a tie by the remote row', () => {
  const remoteRow = editRow('pets', pet, { name: 'Remote' }, 3000);
  expect(mergeRows(editRow('pets', pet, { name: 'Local' }, 4000), remoteRow).name).toBe('Local');
  expect(mergeRows(editRow('pets', pet, { name: 'Local' }, 3000), remoteRow)).toBe(remoteRow);
});

it('dates every field of a row without fieldUpdatedAt at its updatedAt', () => {
  const remoteRow = { ...editRow('pets', pet, { name: 'Remote' }, 3000), fieldUpdatedAt: null };
  expect(mergeRows(editRow('pets', pet, { notes: 'Shy' }, 2000), remoteRow)).toBe(remoteRow);
});

it('merges start and end as a unit', () => {
  const start = '2027-01-01T08:00';
  const entry = createRow(
    'healthEntries',
    deriveId('entry'),
    {
      petId: pet.id,
      typeId: deriveId('type'),
      repeat: 'daily',
      start,
      recurrenceStart: start,
      end: null,
    },
    0,
  );
  const localRow = editRow('healthEntries', entry, { end: '2027-01-05' }, 3000);
  const remoteRow = editRow('healthEntries', entry, { start: '2027-02-01T08:00' }, 2000);
  expect(mergeRows(localRow, remoteRow)).toMatchObject({ start, end: '2027-01-05' });
});

it('lets a tombstone win whole over a later edit, on either side', () => {
  const tombstone = deleteRow('pets', pet, 2000);
  const editedRow = editRow('pets', pet, { notes: 'Shy' }, 3000);
  expect(mergeRows(editedRow, tombstone)).toBe(tombstone);
  expect(mergeRows(tombstone, editedRow)).toMatchObject({ deleted: true, notes: null });
});

it('lets a revived row win over its tombstone, but not over an edit of its content', () => {
  const tombstone = deleteRow('pets', pet, 3000);
  const revivedRow = reviveRow(pet, tombstone, 4000);
  expect(mergeRows(tombstone, revivedRow)).toBe(revivedRow);
  expect(mergeRows(revivedRow, editRow('pets', pet, { notes: 'Shy' }, 2000)).notes).toBe('Shy');
});
