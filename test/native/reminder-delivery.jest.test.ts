import {
  CAPACITY,
  createPhoneServices,
  entry,
  isAndroid,
  pet,
  rows,
  rowsWithoutReminders,
  runBackgroundTask,
} from './support/reminder-phone';

import { BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';

import { catalogLoaded } from '../../apps/mobile/src/store/language/catalog-slice';
import { markDoses } from '../../apps/mobile/src/store/treatments/mark-doses';
import { buildAppointment, buildEntry } from '../support/row-builders';
import { launchStore } from '../support/store';
import { deliverUntil, killProcess, rebootAt, systemState } from './doubles/notifications';

async function launchWithoutUi(options) {
  jest.useFakeTimers();
  const app = await launchStore({ rows, ...options, ...createPhoneServices() });
  await jest.advanceTimersByTimeAsync(1000);
  return app;
}

function listDisplayedBodies(instant) {
  return deliverUntil(instant).map(({ content }) => content.body);
}

it('delivers an ignored reminder and one follow-up with the app killed', async () => {
  await launchWithoutUi();
  killProcess();
  expect(listDisplayedBodies('2027-01-08T07:59Z')).toEqual([
    'Today at 8:00 PM',
    'Still not marked · Today at 8:00 PM',
  ]);
});

it('follows up on a dose that was due during a reboot', async () => {
  await launchWithoutUi();
  rebootAt('2027-01-07T20:01Z');
  expect(listDisplayedBodies('2027-01-08T08:00Z').slice(-2)).toEqual([
    'Still not marked · Today at 8:00 PM',
    'Today at 8:00 AM',
  ]);
});

it('extends the schedule from the background task, and makes room when 50 are displayed', async () => {
  await launchWithoutUi();
  expect(registerTaskAsync).toHaveBeenCalledWith('refresh-reminders', { minimumInterval: 360 });
  expect(deliverUntil('2027-01-30T09:00Z')).toHaveLength(50);
  await runBackgroundTask();
  expect(systemState.pendingRequests.size).toBe(CAPACITY);
  expect(deliverUntil('2027-01-30T20:00Z').map(({ identifier }) => identifier)).toEqual([
    `${entry.id}@2027-01-30T08:00`,
    `${entry.id}@2027-01-30T20:00`,
  ]);
});

it('removes a marked dose from a shared notification without another sound', async () => {
  const row = buildEntry({
    petId: pet.id,
    start: '2027-01-01T20:00',
    details: 'Apoquel',
    reminderOffsetMin: 0,
  });
  const { store } = await launchWithoutUi({ rows: [...rows, { table: 'healthEntries', row }] });
  expect(deliverUntil('2027-01-07T20:00Z')).toMatchObject([
    { content: { title: '2 doses: Apoquel and Insulin', categoryIdentifier: 'reminder' } },
  ]);
  const mark = {
    petId: pet.id,
    healthEntryId: row.id,
    occurrenceStart: '2027-01-07T20:00',
    status: 'done',
  };
  await store.dispatch(markDoses([mark]));
  await jest.advanceTimersByTimeAsync(1000);
  expect(deliverUntil('2027-01-07T20:01Z')).toMatchObject([
    { content: { title: 'Miso: Insulin', categoryIdentifier: 'dose' } },
  ]);
  expect(systemState.soundCount).toBe(1);
});

it('reminds in Expo Go, which has no background task and rejects the channel calls', async () => {
  systemState.isExpoGo = true;
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);
  await launchWithoutUi();
  expect(registerTaskAsync).not.toHaveBeenCalled();
  expect(systemState.pendingRequests.size).toBe(CAPACITY);
});

it('renames the buttons and the channel when the language changes', async () => {
  const { store } = await launchWithoutUi();
  const action = { done: 'Gegeben', snooze: 'Später', skipped: 'Auslassen' };
  store.dispatch(
    catalogLoaded({ language: 'de', messages: { reminders: { title: 'Erinnerungen', action } } }),
  );
  await jest.advanceTimersByTimeAsync(1000);
  expect(systemState.categories.get('dose').map(({ buttonTitle }) => buttonTitle)).toEqual(
    Object.values(action),
  );
  expect(systemState.channels.get('reminders')?.name).toBe(isAndroid ? 'Erinnerungen' : undefined);
});

if (isAndroid) {
  it('shows a dose that was due while the phone was off at the next start, once', async () => {
    await launchWithoutUi();
    rebootAt('2027-01-07T22:00Z');
    expect(listDisplayedBodies('2027-01-07T22:05Z')).toEqual([]);
    await launchWithoutUi();
    expect(listDisplayedBodies('2027-01-07T22:05Z')).toEqual([
      'Still not marked · Today at 8:00 PM',
    ]);
    systemState.displayedRequests.clear();
    await runBackgroundTask();
    expect(listDisplayedBodies('2027-01-07T22:10Z')).toEqual([]);
  });

  it('shows a lost advance reminder, but none of an appointment that has begun', async () => {
    const fields = { petId: pet.id, reminderOffsetMin: 1440 };
    const records = [
      ['healthEntries', buildEntry({ ...fields, start: '2027-01-09T11:00', repeat: 'yearly' })],
      ['appointments', buildAppointment({ ...fields, start: '2027-01-09T10:00' })],
      ['appointments', buildAppointment({ ...fields, start: '2027-01-08T10:00' })],
    ].map(([table, row]) => ({ table, row }));
    const options = { rows: [...rowsWithoutReminders, ...records] };
    systemState.nowMs = Date.parse('2027-01-07T09:30Z');
    await launchWithoutUi(options);
    rebootAt('2027-01-08T12:00Z');
    await launchWithoutUi(options);
    expect(listDisplayedBodies('2027-01-08T12:00Z')).toEqual([
      'Tomorrow at 10:00 AM',
      'Tomorrow at 11:00 AM',
    ]);
  });

  it('repeats no reminder that the user dismissed while the phone stayed on', async () => {
    await launchWithoutUi();
    killProcess();
    deliverUntil('2027-01-07T22:00Z');
    systemState.displayedRequests.clear();
    await launchWithoutUi();
    expect(listDisplayedBodies('2027-01-07T22:00Z')).toEqual([]);
  });
} else {
  it('delivers a dose and its follow-up during a Focus', async () => {
    await launchWithoutUi();
    systemState.isFocusOn = true;
    expect(deliverUntil('2027-01-07T20:30Z')).toHaveLength(2);
  });
}
