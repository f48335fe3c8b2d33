import { expect, it } from 'vitest';

import { createRow, editRow, mergeRows } from './row-versions';

const pet = createRow('pets', 'pet-1', { name: 'Miso', notes: null, sortIndex: 1 }, 1000);

it('returns the same row for an edit that changes nothing', () => {
  expect(editRow(pet, { name: 'Miso' }, 2000)).toBe(pet);
});

it('versions an edit after the previous one when the clock is slow', () => {
  expect(Date.parse(editRow(pet, { name: 'Mia' }, 5).updatedAt)).toBe(1001);
});

it('keeps concurrent edits of different fields, in a version later than both', () => {
  const mergedRow = mergeRows(
    editRow(pet, { notes: 'Shy' }, 2000),
    editRow(pet, { sortIndex: 9 }, 3000),
  );
  expect(mergedRow).toMatchObject({ notes: 'Shy', sortIndex: 9 });
  expect(Date.parse(mergedRow.updatedAt)).toBe(3001);
});

it('resolves one field by the later edit, and a tie by the remote row', () => {
  const remoteRow = editRow(pet, { name: 'Remote' }, 3000);
  expect(mergeRows(editRow(pet, { name: 'Local' }, 4000), remoteRow).name).toBe('Local');
  expect(mergeRows(editRow(pet, { name: 'Local' }, 3000), remoteRow)).toBe(remoteRow);
});

it('dates every field of a row without fieldUpdatedAt at its updatedAt', () => {
  const remoteRow = { ...editRow(pet, { name: 'Remote' }, 3000), fieldUpdatedAt: null };
  expect(mergeRows(editRow(pet, { notes: 'Shy' }, 2000), remoteRow)).toBe(remoteRow);
});

it('merges start and end as a unit', () => {
  const start = '2027-01-01T08:00';
  const entry = createRow(
    'healthEntries',
    'entry-1',
    { start, recurrenceStart: start, end: null },
    0,
  );
  const localRow = editRow(entry, { end: '2027-01-05' }, 3000);
  const remoteRow = editRow(entry, { start: '2027-02-01T08:00' }, 2000);
  expect(mergeRows(localRow, remoteRow)).toMatchObject({ start, end: '2027-01-05' });
});
