import { addDays } from '@pet-records/domain/calendar/calendar-date';
import { deriveId } from '@pet-records/domain/tables/derive-id';
import { act, screen } from 'expo-router/testing-library';

import { selectRecordsByPetId } from '../../apps/mobile/src/store/pets/pet-selectors';
import { enqueueWrite } from '../../apps/mobile/src/store/persistence/write-queue';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { buildEntry, buildLog, buildPet } from '../support/row-builders';
import { advanceTimers, enterText, pressControl, renderApp } from './support/render-app';

const pet = buildPet();
const INSULIN = {
  details: 'Insulin',
  start: '2026-09-01T08:00',
  additionalTimes: ['20:00'],
  doseUnit: 'unit',
  doseAmounts: { '08:00': 2, '20:00': 2 },
};
const entry = buildEntry(INSULIN);
const TREATMENT_URL = `/pets/${pet.id}/health/${entry.id}/treatment`;

function buildGivenLog(occurrenceStart, completedLocalDateTime = occurrenceStart) {
  return buildLog(entry, occurrenceStart, { completedLocalDateTime, amount: 2, doseUnit: 'unit' });
}

async function renderDoses(url, { pets = [pet], healthEntries = [entry], healthLogs = [] } = {}) {
  const rows = Object.entries({ pets, healthEntries, healthLogs }).flatMap(([table, tableRows]) =>
    tableRows.map((row) => ({ table, row })),
  );
  const { store, services } = await renderApp({ url, rows });
  const getLogs = () => selectRecordsByPetId(store.getState(), pet.id).healthLogs;
  return { store, services, getLogs };
}

function renderLog(log) {
  return renderDoses(`/pets/${pet.id}/doses/${log.id}`, { healthLogs: [log] });
}

function blockWrites(store, durationMs) {
  store.dispatch(enqueueWrite(() => new Promise((resolve) => setTimeout(resolve, durationMs))));
}

function writeLog(store, row) {
  return act(() =>
    store.dispatch(enqueueWrite(({ writeRows }) => writeRows([{ table: 'healthLogs', row }]))),
  );
}

afterEach(() => jest.restoreAllMocks());

it('marks a dose in its row, asks before the next one, and corrects and unmarks it in its sheet', async () => {
  const { getLogs } = await renderDoses('/upcoming');
  await pressControl('Done: Insulin · 2 units, Miso, Today, 8:00 AM');
  await advanceTimers(300);
  await pressControl('Done: Insulin · 2 units, Miso, Today, 8:00 PM');
  expect(screen.getByText(/that is 11 hours before it is due/)).toBeVisible();
  await pressControl('Cancel');
  expect(getLogs()).toMatchObject([{ completedLocalDateTime: '2027-01-07T09:00', amount: 2 }]);

  await pressControl('1 done');
  await pressControl(/^Change: Insulin/);
  await enterText('Amount', '1 1/2');
  await pressControl('Save dose');
  expect(screen.getByText('Insulin · 1.5 units')).toBeVisible();
  await pressControl('Undo');
  expect(getLogs()).toMatchObject([{ amount: 2 }]);

  await pressControl(/^Change: Insulin/);
  await pressControl('Unmark');
  expect(getLogs()).toEqual([]);
});

describe('a tap directly after the rows have moved', () => {
  const healthEntries = [entry, buildEntry({ details: 'Drops', start: '2026-09-01T08:30' })];

  async function expectThrottledRing(getLogs) {
    await pressControl(/^Done: Drops, Miso, Today/);
    expect(getLogs()).toMatchObject([{ healthEntryId: entry.id }]);
    await advanceTimers(300);
    await pressControl(/^Done: Drops, Miso, Today/);
    expect(getLogs()).toHaveLength(2);
  }

  it('marks nothing if a slow write moved them', async () => {
    const { store, getLogs } = await renderDoses('/upcoming', { healthEntries });
    blockWrites(store, 1000);
    await pressControl('Done: Insulin · 2 units, Miso, Today, 8:00 AM');
    await advanceTimers(1000);
    await expectThrottledRing(getLogs);
  });

  it.each([TREATMENT_URL, `/pets/${pet.id}/health/${entry.id}`])(
    'does not reach the next dose at %s',
    async (url) => {
      await renderDoses(url);
      await pressControl('Done: Insulin · 2 units, Miso, Today, 8:00 AM');
      await pressControl('Done: Insulin · 2 units, Miso, Today, 8:00 PM');
      expect(screen.queryByText(/before it is due/)).toBeNull();
      await advanceTimers(300);
      await pressControl('Done: Insulin · 2 units, Miso, Today, 8:00 PM');
      expect(screen.getByText(/before it is due/)).toBeVisible();
    },
  );

  it('marks nothing if a log from elsewhere moved them', async () => {
    const { store, getLogs } = await renderDoses('/upcoming', { healthEntries });
    await writeLog(store, buildGivenLog('2027-01-07T08:00'));
    await expectThrottledRing(getLogs);
  });
});

it('accepts a tap directly after a log that moves no row', async () => {
  const { store, getLogs } = await renderDoses('/upcoming');
  await writeLog(store, buildGivenLog('2026-10-01T08:00'));
  await pressControl('Done: Insulin · 2 units, Miso, Today, 8:00 AM');
  expect(getLogs()).toHaveLength(2);
});

it('asks before it marks a dose again whose group is still being written', async () => {
  const pets = [pet, buildPet({ id: deriveId(pet.id, 'Rex'), name: 'Rex' })];
  const healthEntries = pets.map(({ id }) =>
    buildEntry({ petId: id, details: 'Wormer', start: '2027-01-07T07:00' }),
  );
  const { store, getLogs } = await renderDoses('/upcoming', { pets, healthEntries });
  blockWrites(store, 1000);
  await pressControl(/^Done: Wormer · 2 pets/);
  await pressControl(/^Done: Wormer, Miso/);
  await advanceTimers(1000);
  await pressControl('Cancel');
  expect(getLogs()).toHaveLength(1);
});

it('offers one tap for a dose that is due soon, and says if its date is a guess', async () => {
  const healthEntries = [
    buildEntry({ details: 'Wormer', start: '2027-01-09T08:00', repeat: 'monthly' }),
    buildEntry({ details: 'Spot-on', start: '2027-01-29T08:00', repeat: 'monthly' }),
    buildEntry({
      details: 'FeLV',
      start: '2025-01-20T08:00',
      repeat: 'yearly',
      trackedFrom: '2027-01-01T08:00',
    }),
  ];
  await renderDoses('/upcoming', { healthEntries });
  expect(screen.getByRole('button', { name: /^Done: Wormer/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Done: Spot-on/ })).toBeNull();
  expect(screen.getByText(/Jan 20, 8:00 AM\s+Last dose not recorded/)).toBeVisible();
});

it('reverts nothing that sync delivers while the editor of a log is open, nor does Undo', async () => {
  const log = buildGivenLog('2027-01-07T08:00');
  const { store, getLogs } = await renderLog(log);
  await enterText('Note', 'Left flank');
  await act(() => store.dispatch(updateRow('healthLogs', log, { amount: 1 })));
  await pressControl('Save');
  expect(getLogs()).toMatchObject([{ amount: 1, notes: 'Left flank' }]);
  await pressControl('Undo');
  expect(getLogs()).toMatchObject([{ amount: 1, notes: null }]);
});

it('edits a log whose time is ahead of the clock, as after a move west', async () => {
  const { getLogs } = await renderLog(buildGivenLog('2027-01-07T08:00', '2027-01-07T11:00'));
  await enterText('Note', 'At the airport');
  await pressControl('Save');
  expect(getLogs()).toMatchObject([
    { completedLocalDateTime: '2027-01-07T11:00', notes: 'At the airport' },
  ]);
});

it('unmarks a dose from the editor of its log', async () => {
  const { getLogs } = await renderLog(buildGivenLog('2027-01-07T08:00'));
  await pressControl('Unmark');
  expect(getLogs()).toEqual([]);
  expect(screen.queryByLabelText('Note')).toBeNull();
});

it('mounts a few of 280 unmarked doses for review, and marks them all', async () => {
  const healthEntries = Array.from({ length: 20 }, (_value, index) =>
    buildEntry({ ...INSULIN, id: deriveId(String(index)) }),
  );
  const { getLogs } = await renderDoses('/upcoming', {
    healthEntries,
    healthLogs: healthEntries.map((row) => buildLog(row, '2027-01-07T08:00')),
  });
  await pressControl('Review');
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
  await pressControl('All doses', 'checkbox');
  await pressControl('Mark as given');
  expect(screen.getByText('280 doses marked as given')).toBeVisible();
  expect(getLogs()).toHaveLength(300);
});

it('shows the progress of a correction of many doses', async () => {
  const healthLogs = Array.from({ length: 120 }, (_value, index) =>
    buildGivenLog(`${addDays('2026-09-01', index)}T08:00`),
  );
  const { services, getLogs } = await renderDoses(TREATMENT_URL, { healthLogs });
  const { writeEntry } = services.storage;
  jest.spyOn(services.storage, 'writeEntry').mockImplementation(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return writeEntry(key, value);
  });
  await pressControl('Change');
  await pressControl('Correct a mistake', 'radio');
  await enterText('Amount', '3');
  expect(screen.getByText(/The amounts of 120 doses already given/)).toBeVisible();
  await pressControl('Save change');
  await screen.findByRole(
    'progressbar',
    { name: 'Correcting doses' },
    { timeout: 10_000, interval: 500 },
  );
  await advanceTimers(10_000);
  expect(getLogs().map(({ amount }) => amount)).toEqual(Array(120).fill(3));
  expect(screen.queryByRole('progressbar')).toBeNull();
});
