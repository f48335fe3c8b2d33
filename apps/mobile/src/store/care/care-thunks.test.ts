import { getEntryStatus } from '@pet-records/domain/care/entry-status';
import { mergeRows } from '@pet-records/domain/sync/row-versions';
import { describe, expect, it, vi } from 'vitest';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { launchStore } from '../../../../../test/support/store';
import { refreshEnvironment } from '../environment/track-environment';
import { updateRow } from '../tables/row-thunks';
import { selectRecordsByPetId } from '../pets/pet-selectors';
import { selectLocalTime } from '../household/household-time';
import { markDose } from './dose-thunks';
import { updateHealthEntry } from './update-health-entry';

const START = '2026-10-11T09:00';
const OVERDUE = '2027-01-03T09:00';
const DONE = { status: 'done' };
const DONE_WITH_RESTART = { status: 'done', restartsSchedule: true };

/** A store, at 2027-01-07T09:00, with one entry that repeats every 12 weeks by default. */
async function launchWithEntry(fields) {
  const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
  const petId = addPet('Miso', 'Cat').id;
  const entry = addRow('healthEntries', {
    petId,
    typeId: getLookupId('healthType', 'Medication'),
    start: START,
    repeat: 'weekly',
    repeatInterval: 12,
    ...fields,
  });
  const { store, services } = await launchStore({ rows });
  const getRecords = () => selectRecordsByPetId(store.getState(), petId);
  return {
    store,
    services,
    entry,
    getRecords,
    getStatus: () =>
      getEntryStatus(
        getRecords(),
        getRecords().healthEntries[0],
        selectLocalTime(store.getState()),
      ),
    applyMark: (occurrenceStart, mark) =>
      store.dispatch(markDose({ petId, healthEntryId: entry.id, occurrenceStart }, mark)),
    setTime(dateTime) {
      services.clock.epochMs = Date.parse(`${dateTime}Z`);
      store.dispatch(refreshEnvironment());
    },
  };
}

it('selectLocalTime keeps its identity within a minute', async () => {
  const { store, setTime } = await launchWithEntry();
  const time = selectLocalTime(store.getState());
  setTime('2027-01-07T09:00:59');
  expect(selectLocalTime(store.getState())).toBe(time);
  setTime('2027-01-07T09:01:00');
  expect(selectLocalTime(store.getState()).now).toBe('2027-01-07T09:01');
});

describe('markDose', () => {
  it('keeps the stored details when a dose is marked again, but not after it was unmarked', async () => {
    const { applyMark, getRecords, setTime } = await launchWithEntry();
    await applyMark(OVERDUE, { ...DONE, notes: 'With food', cost: 5 });
    setTime('2027-01-07T10:00');
    await applyMark(OVERDUE, DONE);
    expect(getRecords().healthLogs).toMatchObject([
      { completedLocalDateTime: '2027-01-07T09:00', notes: 'With food', cost: 5 },
    ]);
    await applyMark(OVERDUE, null);
    await applyMark(OVERDUE, DONE);
    expect(getRecords().healthLogs).toMatchObject([
      { completedLocalDateTime: '2027-01-07T10:00', notes: null, cost: null },
    ]);
  });

  it.each([
    ['2027-01-06T08:00', '2027-01-06T08:00'],
    ['2027-01-07T08:00', '2027-01-07T09:00'],
    ['2027-01-08T08:00', '2027-01-07T09:00'],
  ])('records the daily dose of %s as given at %s', async (occurrenceStart, expected) => {
    const { applyMark, getRecords } = await launchWithEntry({
      start: '2027-01-01T08:00',
      repeat: 'daily',
      repeatInterval: 1,
    });
    await applyMark(occurrenceStart, DONE);
    expect(getRecords().healthLogs).toMatchObject([{ completedLocalDateTime: expected }]);
  });

  it('changes the existing log after a time edit', async () => {
    const { store, entry, applyMark, getRecords } = await launchWithEntry();
    await applyMark(OVERDUE, DONE);
    const changes = { start: '2026-10-11T07:30' };
    await store.dispatch(updateHealthEntry(entry, { ...entry, ...changes }, changes));
    await applyMark('2027-01-03T07:30', { status: 'skipped' });
    expect(getRecords().healthLogs).toMatchObject([
      { occurrenceStart: OVERDUE, status: 'skipped', completedLocalDateTime: null },
    ]);
  });

  it('writes one mergeable row on two devices', async () => {
    const devices = [await launchWithEntry(), await launchWithEntry()];
    await devices[0].applyMark(OVERDUE, { ...DONE, notes: 'With food' });
    await devices[1].applyMark(OVERDUE, { ...DONE, cost: 5 });
    const [firstLog, secondLog] = devices.map(({ getRecords }) => getRecords().healthLogs[0]);
    expect(mergeRows(firstLog, secondLog)).toMatchObject({
      id: firstLog.id,
      notes: 'With food',
      cost: 5,
    });
  });

  it('writes nothing for a deleted entry', async () => {
    const { store, entry, applyMark, getRecords } = await launchWithEntry();
    await store.dispatch(updateRow('healthEntries', entry, { deleted: true }));
    expect(await applyMark(OVERDUE, DONE)).toBeNull();
    expect(getRecords().healthLogs).toEqual([]);
  });
});

describe('a schedule restarted from a late dose', () => {
  it.each([
    [null, OVERDUE, '2027-03-28T09:00'],
    [{ status: 'skipped' }, null, '2027-03-28T09:00'],
    [{ ...DONE, restartsSchedule: false }, null, '2027-03-28T09:00'],
    [{ ...DONE, completedLocalDateTime: OVERDUE }, null, '2027-03-28T09:00'],
    [{ ...DONE, completedLocalDateTime: '2027-01-05T18:00' }, null, '2027-03-30T09:00'],
    [{ ...DONE, notes: 'With food' }, null, '2027-04-01T09:00'],
  ])('follows the mark %j and its undo', async (mark, overdueOccurrence, nextOccurrence) => {
    const { applyMark, getStatus, getRecords } = await launchWithEntry();
    await applyMark(OVERDUE, DONE_WITH_RESTART);
    const { previousMark } = await applyMark(OVERDUE, mark);
    expect(getStatus()).toMatchObject({ overdueOccurrence, nextOccurrence });
    await applyMark(OVERDUE, previousMark);
    expect(getStatus()).toMatchObject({
      overdueOccurrence: null,
      nextOccurrence: '2027-04-01T09:00',
    });
    expect(getRecords().healthEntries).toMatchObject([{ start: START }]);
  });

  it('returns to the previous restart when the second late dose is unmarked', async () => {
    const { applyMark, getStatus, setTime } = await launchWithEntry();
    await applyMark(OVERDUE, DONE_WITH_RESTART);
    setTime('2027-04-03T12:00');
    await applyMark('2027-04-01T09:00', DONE_WITH_RESTART);
    expect(getStatus().nextOccurrence).toBe('2027-06-26T09:00');
    await applyMark('2027-04-01T09:00', null);
    expect(getStatus().overdueOccurrence).toBe('2027-04-01T09:00');
  });

  it('is not moved by a dose that precedes a marked one', async () => {
    const { applyMark, getStatus, setTime } = await launchWithEntry();
    await applyMark(OVERDUE, DONE_WITH_RESTART);
    setTime('2027-04-01T12:00');
    await applyMark('2027-04-01T09:00', DONE);
    const { restart } = await applyMark(OVERDUE, {
      ...DONE_WITH_RESTART,
      completedLocalDateTime: '2027-01-20T09:00',
    });
    await applyMark(OVERDUE, null);
    expect(restart).toBeNull();
    expect(getStatus()).toMatchObject({
      overdueOccurrence: null,
      nextOccurrence: '2027-06-24T09:00',
    });
  });

  it('stays overdue if the log cannot be written', async () => {
    const { services, applyMark, getStatus } = await launchWithEntry();
    vi.spyOn(services.storage, 'writeEntry').mockRejectedValueOnce(new Error('Disk full'));
    await expect(applyMark(OVERDUE, DONE_WITH_RESTART)).rejects.toThrow('Disk full');
    expect(getStatus().overdueOccurrence).toBe(OVERDUE);
  });
});

describe('updateHealthEntry', () => {
  const restart = { recurrenceStart: '2027-01-07T09:00' };
  const laterStart = { start: '2027-03-01T09:00', recurrenceStart: '2027-03-01T09:00' };
  const earlierTime = { start: '2026-10-11T07:30', recurrenceStart: '2026-10-11T07:30' };

  it.each([
    [restart, { cost: 5 }, { ...restart, cost: 5 }],
    [restart, earlierTime, { ...earlierTime, recurrenceStart: '2027-01-07T07:30' }],
    [restart, laterStart, laterStart],
    [laterStart, { end: '2027-12-01' }, { ...laterStart, end: '2027-12-01' }],
    [
      laterStart,
      { end: '2027-02-01' },
      { start: START, recurrenceStart: START, end: '2027-02-01' },
    ],
    [{ end: '2027-02-01' }, laterStart, { ...laterStart, end: null }],
    [{ deleted: true }, { cost: 5 }, { deleted: false, cost: 5 }],
  ])('after the concurrent change %j saves %j', async (concurrentChanges, changes, expected) => {
    const { store, entry, getRecords } = await launchWithEntry();
    await store.dispatch(updateRow('healthEntries', entry, concurrentChanges));
    await store.dispatch(updateHealthEntry(entry, { ...entry, ...changes }, changes));
    expect(getRecords().healthEntries).toMatchObject([expected]);
  });
});
