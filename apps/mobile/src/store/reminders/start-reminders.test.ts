import { setImmediate } from 'node:timers/promises';

import { editRow } from '@pet-records/domain/sync/row-versions';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeClock } from '../../../../../dev/fakes/fake-device';
import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { launchStore } from '../../../../../test/support/store';
import { refreshEnvironment } from '../environment/track-environment';
import { updateHouseholdSettings } from '../household/household-settings';
import { enqueueWrite } from '../persistence/write-queue';
import { updateSettings } from '../settings/settings';
import { startStore } from '../start-store';
import { activityChanged } from '../sync/sync-slice';
import { updateRow } from '../tables/row-thunks';
import { markDoses } from '../treatments/mark-doses';
import { rescheduleRequested } from './reminder-thunks';

const { rows, addPet, addRow, getLookupId } = createHouseholdBuilder();
const pet = addPet('Miso', 'Cat');
const entry = addRow('healthEntries', {
  petId: pet.id,
  typeId: getLookupId('healthType', 'Medication'),
  details: 'Insulin',
  start: '2027-01-01T08:00',
  repeat: 'daily',
  reminderOffsetMin: 0,
  hasFollowUp: false,
});

async function launchWithReminders() {
  const clock = createFakeClock('2027-01-07T15:00:00Z', 'Europe/Berlin');
  const { store, services } = await launchStore({ rows, clock });
  await vi.runAllTimersAsync();
  const { notifications } = services;
  return {
    store,
    services,
    notifications,
    listPendingNotifications: () =>
      [...notifications.pending.values()].sort(
        (first, second) => first.triggerMs - second.triggerMs,
      ),
    async dispatchAndRunTimers(action) {
      await store.dispatch(action);
      await vi.runAllTimersAsync();
    },
  };
}

/** Stores a version of the entry as a pull does: acknowledged, and through no editor. */
function writePulledEntry(changes) {
  return enqueueWrite(({ nowMs, writeStoredRows }) => {
    const row = editRow('healthEntries', entry, changes, nowMs);
    return writeStoredRows([
      { table: 'healthEntries', storedRow: { row, serverUpdatedAt: row.updatedAt } },
    ]);
  });
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('a plan that is paused between time slices', () => {
  async function launchWithPausedPlan() {
    const app = await launchWithReminders();
    const listIdentifiers = () =>
      app.listPendingNotifications().map(({ identifier }) => identifier);
    let elapsedMs = 0;
    vi.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 100));
    app.store.dispatch(activityChanged(true));
    await app.store.dispatch(writePulledEntry({ end: '2027-01-08' }));
    await vi.advanceTimersByTimeAsync(100);
    expect(listIdentifiers()).toHaveLength(60);
    return { ...app, listIdentifiers };
  }

  it('is applied without a timer once the app is hidden', async () => {
    const { store, listIdentifiers } = await launchWithPausedPlan();
    store.dispatch(activityChanged(false));
    await setImmediate();
    expect(listIdentifiers()).toEqual([`${entry.id}@2027-01-08T08:00`]);
  });

  it('pauses no more after a timer that is a minute late', async () => {
    const { listIdentifiers } = await launchWithPausedPlan();
    let elapsedMs = 60_000;
    vi.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 100));
    vi.advanceTimersToNextTimer();
    await setImmediate();
    expect(listIdentifiers()).toEqual([`${entry.id}@2027-01-08T08:00`]);
  });

  it('is replaced by the plan of a later change', async () => {
    const { dispatchAndRunTimers, listIdentifiers } = await launchWithPausedPlan();
    await dispatchAndRunTimers(updateRow('pets', pet, { archivedOn: '2027-01-07' }));
    expect(listIdentifiers()).toEqual([]);
  });
});

describe('changes that reschedule', () => {
  it('moves daily 08:00 from 07:00Z to 13:00Z when the household, not the device, moves to New York', async () => {
    const { services, listPendingNotifications, dispatchAndRunTimers } =
      await launchWithReminders();
    const listUtcHours = () =>
      new Set(listPendingNotifications().map(({ triggerMs }) => new Date(triggerMs).getUTCHours()));
    expect(listUtcHours()).toEqual(new Set([7]));

    services.clock.timeZone = 'America/New_York';
    await dispatchAndRunTimers(refreshEnvironment());
    expect(listUtcHours()).toEqual(new Set([7]));
    expect(listPendingNotifications()[0].body).toBe('Today at 8:00 AM (Berlin time)');

    await dispatchAndRunTimers(updateHouseholdSettings({ timeZone: 'America/New_York' }));
    expect(listUtcHours()).toEqual(new Set([13]));
    expect(listPendingNotifications()).toHaveLength(60);
  });

  it('displays a reminder whose time is skipped by an eastward zone change, once', async () => {
    const { services, notifications, dispatchAndRunTimers } = await launchWithReminders();
    const displayNotification = vi.spyOn(notifications, 'displayNotification');
    Object.assign(services.clock, {
      epochMs: Date.parse('2027-01-08T03:00Z'),
      timeZone: 'Asia/Tokyo',
    });
    await dispatchAndRunTimers(updateHouseholdSettings({ timeZone: 'Asia/Tokyo' }));
    await dispatchAndRunTimers(rescheduleRequested());
    expect(displayNotification.mock.calls).toMatchObject([
      [{ title: 'Miso: Insulin', body: 'Today at 8:00 AM' }],
    ]);
  });

  it('replaces the notifications of an entry edited on another device', async () => {
    const { listPendingNotifications, dispatchAndRunTimers } = await launchWithReminders();
    await dispatchAndRunTimers(writePulledEntry({ start: '2027-01-01T07:30', end: '2027-01-09' }));
    expect(listPendingNotifications().map(({ identifier }) => identifier)).toEqual([
      `${entry.id}@2027-01-08T07:30`,
      `${entry.id}@2027-01-09T07:30`,
    ]);
  });

  it.each([
    ['the entry is deleted on another device', writePulledEntry({ deleted: true })],
    ['the pet is deleted', updateRow('pets', pet, { deleted: true })],
    ['the pet is archived', updateRow('pets', pet, { archivedOn: '2027-01-07' })],
  ])('cancels every notification when %s', async (_description, action) => {
    const { listPendingNotifications, dispatchAndRunTimers } = await launchWithReminders();
    await dispatchAndRunTimers(action);
    expect(listPendingNotifications()).toEqual([]);
  });

  it('cancels the reminder of a marked dose and resubmits no unchanged one', async () => {
    const { notifications, listPendingNotifications, dispatchAndRunTimers } =
      await launchWithReminders();
    const scheduleNotification = vi.spyOn(notifications, 'scheduleNotification');
    const dose = { petId: pet.id, healthEntryId: entry.id, occurrenceStart: '2027-01-08T08:00' };
    await dispatchAndRunTimers(markDoses([{ ...dose, status: 'skipped' }]));
    expect(listPendingNotifications()[0].reminders[0].occurrenceStart).toBe('2027-01-09T08:00');
    expect(scheduleNotification.mock.calls.map(([{ identifier }]) => identifier)).toEqual([
      `${entry.id}@2027-03-08T08:00`,
      'capacity-notice',
    ]);
  });

  it('updates the notification bodies when the clock format changes', async () => {
    const { listPendingNotifications, dispatchAndRunTimers } = await launchWithReminders();
    await dispatchAndRunTimers(updateSettings({ clock: '24h' }));
    expect(listPendingNotifications()[0].body).toBe('Today at 08:00');
  });

  it('fills the slot of a delivered reminder while the app stays open', async () => {
    const { services, notifications, listPendingNotifications, dispatchAndRunTimers } =
      await launchWithReminders();
    const [deliveredNotification] = listPendingNotifications();
    notifications.pending.delete(deliveredNotification.identifier);
    services.clock.epochMs = deliveredNotification.triggerMs;
    await dispatchAndRunTimers(refreshEnvironment());
    expect(listPendingNotifications()).toHaveLength(60);
  });
});

describe('runs', () => {
  it('resolves saves while a run is blocked, and follows it with one run', async () => {
    const { notifications, listPendingNotifications, dispatchAndRunTimers } =
      await launchWithReminders();
    let unblockRun;
    vi.spyOn(notifications, 'scheduleNotification').mockImplementationOnce(
      () => new Promise((resolve) => (unblockRun = resolve)),
    );
    const listScheduledNotifications = vi.spyOn(notifications, 'listScheduledNotifications');
    for (const details of ['1 unit', '2 units', '3 units']) {
      await dispatchAndRunTimers(updateRow('healthEntries', entry, { details }));
    }
    expect(listScheduledNotifications).toHaveBeenCalledTimes(1);

    unblockRun();
    await vi.runAllTimersAsync();
    expect(listScheduledNotifications).toHaveBeenCalledTimes(2);
    expect(listPendingNotifications()[0].title).toBe('Miso: 3 units');
  });

  it('reports a rejected request, schedules the others, and recovers on retry', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const { store, notifications, listPendingNotifications, dispatchAndRunTimers } =
      await launchWithReminders();
    notifications.pending.clear();
    vi.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Rejected'));
    await dispatchAndRunTimers(rescheduleRequested());
    expect(listPendingNotifications()).toHaveLength(59);
    expect(store.getState().reminders.hasFailed).toBe(true);

    await dispatchAndRunTimers(rescheduleRequested());
    expect(listPendingNotifications()).toHaveLength(60);
    expect(store.getState().reminders.hasFailed).toBe(false);
  });

  it('extends the schedule from a background task that starts before the store has loaded', async () => {
    const { services, notifications, listPendingNotifications } = await launchWithReminders();
    services.clock.epochMs = Date.parse('2027-02-01T12:00Z');
    startStore(services);
    await notifications.runBackgroundTask();
    expect(listPendingNotifications()).toHaveLength(60);
    expect(listPendingNotifications()[0].reminders[0].occurrenceStart).toBe('2027-02-02T08:00');
  });

  it('displays the latest of the reminders that the platform failed to deliver', async () => {
    const { services, notifications } = await launchWithReminders();
    const displayNotification = vi.spyOn(notifications, 'displayNotification');
    services.clock.epochMs = Date.parse('2027-01-11T05:00Z');
    await notifications.runBackgroundTask();
    expect(displayNotification.mock.calls).toMatchObject([
      [{ title: 'Miso: Insulin', body: 'Yesterday at 8:00 AM' }],
    ]);
  });

  it('cancels nothing if the store fails to load', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const { services, notifications, listPendingNotifications } = await launchWithReminders();
    vi.spyOn(services.storage, 'openStorage').mockRejectedValue(new Error('Device locked'));
    await launchStore(services);
    await notifications.runBackgroundTask();
    services.device.emitForeground();
    await vi.runAllTimersAsync();
    expect(listPendingNotifications()).toHaveLength(60);
  });
});
