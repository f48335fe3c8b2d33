import {
  CAPACITY,
  createPhoneServices,
  entry,
  isAndroid,
  pet,
  rows,
  rowsWithoutReminders,
} from './support/reminder-phone';

import { startActivityAsync } from 'expo-intent-launcher';
import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { selectRecordsNewestFirst } from '../../apps/mobile/src/store/pets/pet-selectors';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { markDoses } from '../../apps/mobile/src/store/treatments/mark-doses';
import {
  AndroidImportance,
  deliverUntil,
  killProcess,
  pressNotification,
  rebootAt,
  scheduleNotificationAsync,
  systemState,
} from './doubles/notifications';
import { pickDateTime } from './support/date-time-picker';
import { advanceTimers, enterText, pressControl, renderApp } from './support/render-app';

const PACKAGE = { data: 'package:app.petrecordmanager' };

async function launchApp({ timeZone, ...options } = {}) {
  const app = await renderApp({ rows, ...options, ...createPhoneServices(timeZone) });
  await emitForeground(app.services);
  return {
    ...app,
    listLogs: () => selectRecordsNewestFirst(app.store.getState(), 'healthLogs', pet.id),
  };
}

async function emitForeground(services) {
  act(() => services.device.emitForeground());
  await advanceTimers(1000);
}

/** Kills `app`, delivers the 20:00 reminder, and presses it at `pressedAt`. */
async function relaunchFromNotification(
  { services },
  buttonTitle,
  pressedAt = '2027-01-07T20:03Z',
) {
  screen.unmount();
  killProcess();
  const [request] = deliverUntil(pressedAt);
  pressNotification(request, buttonTitle);
  const app = await launchApp({ storage: services.storage });
  await advanceTimers(1000);
  return { ...app, request };
}

it('acceptance check 3: a 1-day reminder arrives a day before the appointment, with the app closed', async () => {
  systemState.permission = 'undetermined';
  const { store } = await launchApp({
    rows: rowsWithoutReminders,
    url: `/pets/${pet.id}?tab=appointments`,
    timeZone: 'Europe/Berlin',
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
        interruptionLevel: 'active',
        categoryIdentifier: 'reminder',
        data: {
          reminders: [
            {
              subjectType: 'appointment',
              kind: 'initial',
              petId: pet.id,
              recordId: id,
              occurrenceStart: '2027-01-09T15:00',
              offsetMin: 1440,
            },
          ],
          triggerMs,
        },
      },
      trigger: { type: 'date', date: triggerMs, channelId: 'reminders' },
    },
  ]);
  expect(systemState.pendingRequests.size).toBe(0);
});

it('shows the count, the last date and the medicine, and sends a test notification', async () => {
  await launchApp({ url: '/settings' });
  await pressControl(/^Reminders/);
  expect(systemState.pendingRequests.size).toBe(CAPACITY);
  // The other five are four follow-ups and the capacity notice.
  expect(screen.getByText(String(CAPACITY - 5))).toBeVisible();
  expect(screen.getByText(isAndroid ? 'Jul 24, 2027' : 'Feb 4, 2027')).toBeVisible();
  expect(screen.getAllByText('Miso: Insulin')).toHaveLength(5);

  await pressControl('Send a test notification');
  expect(systemState.displayedRequests.get('test').content.title).toBe('Reminders are working');
});

it('leads to the system settings after a refusal, and clears the banner on return', async () => {
  Object.assign(systemState, { permission: 'undetermined', promptAnswer: 'denied' });
  const { services } = await launchApp({ url: '/settings/reminders' });
  await advanceTimers(1000);
  expect(deliverUntil('2027-01-07T20:00Z')).toEqual([]);
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  systemState.permission = 'granted';
  await emitForeground(services);
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  expect(screen.getByText('Allowed')).toBeVisible();
  expect(deliverUntil('2027-01-07T20:30Z')).toHaveLength(1);
});

it('opens the dose from a cold start', async () => {
  const { listLogs } = await relaunchFromNotification(await launchApp());
  expect(screen).toHavePathname('/upcoming/doses');
  expect(screen.getByText('Insulin')).toBeVisible();
  expect(systemState.lastResponse).toBeNull();
  expect(listLogs()).toEqual([]);
});

it.each([
  ['Done', 'done', 'Done at 8:03 PM'],
  ['Skip', 'skipped', 'Skipped'],
])(
  'marks the dose with the %s button from a cold start, once',
  async (buttonTitle, status, state) => {
    const { request, listLogs } = await relaunchFromNotification(await launchApp(), buttonTitle);
    expect(deliverUntil('2027-01-07T20:30Z')).toEqual([]);

    act(() => pressNotification(request, 'Skip'));
    await advanceTimers();
    expect(screen.getByText(`This dose was already marked: ${state}`)).toBeVisible();
    expect(listLogs()).toMatchObject([{ occurrenceStart: '2027-01-07T20:00', status }]);
  },
);

it('snoozes from a cold start, and reminds again after a reboot', async () => {
  const { listLogs } = await relaunchFromNotification(await launchApp(), 'Snooze');
  expect(screen.getByText('You’ll be reminded again in 15 minutes')).toBeVisible();
  screen.unmount();
  rebootAt('2027-01-07T20:10Z');
  expect(deliverUntil('2027-01-07T20:17Z')).toEqual([]);
  expect(deliverUntil('2027-01-07T20:18Z')).toMatchObject([
    { content: { title: 'Miso: Insulin', categoryIdentifier: 'dose' } },
  ]);
  expect(listLogs()).toEqual([]);
});

it('asks before Done records a dose that is too soon, and keeps the time of the press', async () => {
  const app = await launchApp();
  deliverUntil('2027-01-07T19:00Z');
  const mark = {
    petId: pet.id,
    healthEntryId: entry.id,
    occurrenceStart: '2027-01-07T08:00',
    status: 'done',
  };
  await act(() => app.store.dispatch(markDoses([mark])));
  const { listLogs } = await relaunchFromNotification(app, 'Done');
  expect(listLogs()).toHaveLength(1);

  deliverUntil('2027-01-07T23:00Z');
  await pressControl('Record as given');
  expect(listLogs()[0].completedLocalDateTime).toBe('2027-01-07T20:03');
});

it('records nothing unasked when Done is pressed after the next dose is due', async () => {
  const { listLogs } = await relaunchFromNotification(
    await launchApp(),
    'Done',
    '2027-01-08T08:05Z',
  );
  expect(screen.getByRole('button', { name: 'Save dose' })).toBeVisible();
  expect(listLogs()).toEqual([]);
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
      PACKAGE,
    );
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(CAPACITY);
    expect(screen.queryByText(/up to an hour late/)).toBeNull();
  });

  it('asks about exact alarms again after a late delivery, and on a restored phone', async () => {
    systemState.allowsExactAlarms = false;
    const { services } = await launchApp({ url: '/settings/reminders' });
    await pressControl('Allow exact times');
    deliverUntil('2027-01-07T20:45Z');
    await emitForeground(services);
    await pressControl('Check the setting');
    await advanceTimers(1000);
    expect(screen.queryByText(/arrived late|an hour late/)).toBeNull();

    screen.unmount();
    systemState.secureStore.clear();
    await launchApp({ storage: services.storage, url: '/settings/reminders' });
    expect(screen.getByText(/up to an hour late/)).toBeVisible();
  });

  it('leads to the hibernation setting once a reminder is months away', async () => {
    const { store } = await launchApp({ url: '/settings/reminders' });
    await pressControl('Allow exact times');
    await advanceTimers(1000);
    expect(screen.queryByText(/Android cancels/)).toBeNull();

    await act(() => store.dispatch(updateRow('healthEntries', entry, { repeat: 'yearly' })));
    await advanceTimers(1000);
    await pressControl('Open app settings');
    await advanceTimers(1000);
    expect(startActivityAsync).toHaveBeenLastCalledWith(
      'android.settings.APPLICATION_DETAILS_SETTINGS',
      PACKAGE,
    );
    expect(screen.queryByText(/Android cancels/)).toBeNull();
  });

  it('reports a channel that the user has turned off', async () => {
    const { services } = await launchApp({ url: '/settings/reminders' });
    systemState.channels.get('reminders').importance = AndroidImportance.NONE;
    await emitForeground(services);
    expect(screen.getByText(/Notifications are off/)).toBeVisible();
  });
}
