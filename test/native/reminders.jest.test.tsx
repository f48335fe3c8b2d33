import { BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { startActivityAsync } from 'expo-intent-launcher';
import { act, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createNotificationScheduler } from '../../apps/mobile/src/platform/native/notification-scheduler';
import { selectRecordsNewestFirst } from '../../apps/mobile/src/store/pets/pet-selectors';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createFakeClock } from '../../dev/fakes/fake-device';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { launchStore } from '../support/store';
import {
  AndroidImportance,
  deliverUntil,
  pressNotification,
  resetSystemState,
  scheduleNotificationAsync,
  systemState,
} from './doubles/notifications';
import { pickDateTime } from './support/date-time-picker';
import { advanceTimers, enterText, pressControl, renderApp } from './support/render-app';

jest.mock('expo-notifications', () => jest.requireActual('./doubles/notifications'));
jest.mock('expo-application', () => ({ applicationId: 'app.petrecordmanager' }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const CAPACITY = isAndroid ? 400 : 60;

const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
const pet = addPet('Miso', 'Cat');
const rowsWithoutReminders = [...rows];
const entry = addRow('healthEntries', {
  petId: pet.id,
  typeId: getLookupId('healthType', 'Medication'),
  start: '2027-01-01T08:00',
  additionalTimes: ['20:00'],
  repeat: 'daily',
  reminderOffsetMin: 0,
});

async function launchApp(options) {
  const app = await renderApp({ rows, ...options, notifications: createNotificationScheduler() });
  await emitForeground(app.services);
  return app;
}

async function emitForeground(services) {
  act(() => services.device.emitForeground());
  await advanceTimers(1000);
}

/** Delivers the first dose's reminder while the app is closed, then presses it. */
async function launchFromNotification(buttonTitle) {
  const { services } = await launchApp();
  screen.unmount();
  const [request] = deliverUntil('2027-01-07T20:00Z');
  services.clock.epochMs = systemState.nowMs;
  pressNotification(request, buttonTitle);
  const { store } = await launchApp(services);
  await advanceTimers(1000);
  return {
    request,
    listLogs: () => selectRecordsNewestFirst(store.getState(), 'healthLogs', pet.id),
  };
}

beforeAll(() => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  if (isAndroid) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

beforeEach(() => {
  jest.clearAllMocks();
  resetSystemState();
  systemState.permission = 'granted';
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
});

it('acceptance check 3: a 1-day reminder arrives a day before the appointment, with the app closed', async () => {
  systemState.permission = 'undetermined';
  const { store } = await launchApp({
    rows: rowsWithoutReminders,
    url: `/pets/${pet.id}?tab=appointments`,
    clock: createFakeClock('2027-01-07T09:00Z', 'Europe/Berlin'),
  });
  await pressControl('Add appointment');
  await pressControl('Type: Choose');
  await pressControl('Check-up', 'radio');
  await pickDateTime(/^Date: /, '2027-01-09T12:00Z');
  await pickDateTime(/^Time: /, '2000-01-01T15:00Z');
  await pressControl(/^Reminder: /);
  await pressControl('1 day before', 'radio');
  await enterText('Location', 'Riverside Vets');
  expect(systemState.promptCount).toBe(0);
  await pressControl('Save');
  await advanceTimers(1000);
  screen.unmount();

  const [{ id }] = selectRecordsNewestFirst(store.getState(), 'appointments', pet.id);
  const triggerMs = Date.parse('2027-01-08T14:00Z');
  expect(systemState.promptCount).toBe(1);
  expect(deliverUntil('2027-01-08T13:59:59Z')).toEqual([]);
  expect(deliverUntil('2027-01-08T14:00Z')).toStrictEqual([
    {
      identifier: `${id}@2027-01-09T15:00`,
      content: {
        title: 'Miso: Check-up',
        body: 'Tomorrow at 3:00 PM · Riverside Vets',
        sound: true,
        data: {
          table: 'appointments',
          petId: pet.id,
          recordId: id,
          occurrenceStart: '2027-01-09T15:00',
          offsetMin: 1440,
          triggerMs,
        },
      },
      trigger: { type: 'date', date: triggerMs, channelId: 'reminders' },
    },
  ]);
  expect(systemState.pendingRequests.size).toBe(0);
});

it('shows the count and the last date, and sends a test notification', async () => {
  await launchApp({ url: '/settings' });
  await pressControl(/^Reminders/);
  expect(systemState.pendingRequests.size).toBe(CAPACITY);
  expect(screen.getByText(String(CAPACITY - 1))).toBeVisible();
  expect(screen.getByText(isAndroid ? 'Jul 26, 2027' : 'Feb 6, 2027')).toBeVisible();

  await pressControl('Send a test notification');
  expect(systemState.displayedRequests.get('test').content.title).toBe('Reminders are working');
});

it('leads to the system settings after a refusal, and clears the banner on return', async () => {
  Object.assign(systemState, { permission: 'undetermined', promptAnswer: 'denied' });
  const { services } = await launchApp({ url: '/settings/reminders' });
  await advanceTimers(1000);
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  systemState.permission = 'granted';
  await emitForeground(services);
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  expect(screen.getByText('Allowed')).toBeVisible();
});

it('opens the entry from a cold start', async () => {
  await launchFromNotification();
  expect(screen).toHavePathname(`/pets/${pet.id}/health/${entry.id}`);
  expect(systemState.lastResponse).toBeNull();
});

it.each([
  ['Done', 'done', 'Skip'],
  ['Skip', 'skipped', 'Done'],
])('marks the dose with the %s button, once', async (buttonTitle, status, otherButtonTitle) => {
  const { request, listLogs } = await launchFromNotification(buttonTitle);
  expect(systemState.displayedRequests.size).toBe(0);

  act(() => pressNotification(request, otherButtonTitle));
  await advanceTimers();
  expect(screen.getByText(`This dose was already marked ${status}`)).toBeVisible();
  expect(listLogs()).toMatchObject([{ occurrenceStart: '2027-01-07T20:00', status }]);
});

it('marks no other dose from the notification of one that was edited away', async () => {
  const { store } = await launchApp();
  const [request] = deliverUntil('2027-01-07T20:00Z');
  await act(() => store.dispatch(updateRow('healthEntries', entry, { additionalTimes: [] })));
  act(() => pressNotification(request, 'Done'));
  await advanceTimers();
  expect(screen.getByText('Not marked: this dose has been moved or removed')).toBeVisible();
  expect(selectRecordsNewestFirst(store.getState(), 'healthLogs', pet.id)).toEqual([]);
});

it('extends the schedule from the background task, with no UI mounted', async () => {
  const { services } = await launchStore({ rows, notifications: createNotificationScheduler() });
  const [taskName, runTask] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 360 });
  await runTask();

  expect(deliverUntil('2027-01-27T09:00Z')).toHaveLength(40);
  services.clock.epochMs = systemState.nowMs;
  await runTask();
  expect(systemState.pendingRequests.size).toBe(CAPACITY);
  expect(systemState.displayedRequests.size).toBe(40);
});

it('schedules without the background task where that is restricted, as in Expo Go', async () => {
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);
  await launchApp();
  expect(registerTaskAsync).not.toHaveBeenCalled();
  expect(systemState.pendingRequests.size).toBe(CAPACITY);
});

if (isAndroid) {
  it('leads to the exact-alarm setting, and reschedules everything on return', async () => {
    systemState.permission = 'undetermined';
    await launchApp({ url: '/settings/reminders' });
    await advanceTimers(1000);
    expect(screen.getByText(/up to an hour late/)).toBeOnTheScreen();
    scheduleNotificationAsync.mockClear();
    await pressControl('Continue');
    await advanceTimers(1000);
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.petrecordmanager' },
    );
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(CAPACITY);
    expect(screen.queryByText(/up to an hour late/)).toBeNull();
  });

  it('reports a channel that the user has turned off', async () => {
    const { services } = await launchApp({ url: '/settings/reminders' });
    systemState.channels.get('reminders').importance = AndroidImportance.NONE;
    await emitForeground(services);
    expect(screen.getByText(/Notifications are off/)).toBeVisible();
  });
}
