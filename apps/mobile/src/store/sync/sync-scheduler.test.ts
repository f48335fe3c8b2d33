import { MS_PER_DAY, MS_PER_HOUR } from '@pet-records/domain/calendar/calendar-date';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { launchStore } from '../../../../../test/support/store';
import { ApiError } from '../../services/api-client';
import { signIn } from '../account/sign-in';
import { purchasePlan } from '../entitlement/billing-thunks';
import { selectIsSubscriber } from '../entitlement/entitlement-selectors';
import { refreshEnvironment } from '../environment/track-environment';
import { listStoredRows } from '../tables/row-selectors';
import { createRecords, updateRow } from '../tables/row-thunks';
import { selectPendingCount } from './pending-rows';
import { selectSyncNotice } from './sync-notices';
import { pullOnce } from './sync-once';
import { forceSync } from './sync-scheduler';
import { selectSyncSummary } from './sync-summary';

const advanceTimers = (durationMs) => vi.advanceTimersByTimeAsync(durationMs);
/** Call it after launch: Redux Toolkit derives listener ids from `Math.random`. */
const disableJitter = () => vi.spyOn(Math, 'random').mockReturnValue(0);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().restoreAllMocks());

/** A monthly subscriber whose rows are synced. */
async function launchSubscriber(weightCount = 0) {
  const { rows, addPet, addRow } = createHouseholdBuilder();
  const pet = addPet('Miso', 'Cat');
  const weightFields = { petId: pet.id, date: '2027-01-01', valueKg: 4 };
  const weights = Array.from({ length: weightCount }, () => addRow('weights', weightFields));
  const { store, services } = await launchStore({ rows });
  await store.dispatch(signIn('owner@example.com', '123456'));
  await store.dispatch(purchasePlan('monthly'));
  await advanceTimers(MS_PER_HOUR);
  expect(selectPendingCount(store.getState())).toBe(0);
  return {
    store,
    services,
    pet,
    weights,
    pullChanges: vi.spyOn(services.api, 'pullChanges'),
    pushChanges: vi.spyOn(services.api, 'pushChanges'),
    getStatus: vi.spyOn(services.billing, 'getStatus'),
    editPet: (notes) => store.dispatch(updateRow('pets', pet, { notes })),
  };
}

it('sends a burst of edits in one cycle, then leaves no timer', async () => {
  const { pullChanges, pushChanges, editPet } = await launchSubscriber();
  for (const notes of ['a', 'b', 'c']) {
    await editPet(notes);
    await advanceTimers(900);
  }
  expect(pullChanges).not.toHaveBeenCalled();
  await advanceTimers(MS_PER_HOUR);
  expect(pullChanges).toHaveBeenCalledOnce();
  expect(pushChanges.mock.calls.map(([changes]) => changes)).toMatchObject([
    [{ row: { notes: 'c' } }],
  ]);
  expect(vi.getTimerCount()).toBe(0);
});

it('plans the reminders after an edit, and not again after its acknowledgment', async () => {
  const { services, pushChanges, editPet } = await launchSubscriber();
  const listNotifications = vi.spyOn(services.notifications, 'listScheduledNotifications');
  await editPet('Shy');
  await advanceTimers(5000);
  expect(pushChanges).toHaveBeenCalledOnce();
  expect(listNotifications).toHaveBeenCalledOnce();
});

it('pauses while offline, and syncs on reconnect, on foreground and at launch', async () => {
  const { store, services, pullChanges, editPet } = await launchSubscriber();
  services.network.setConnected(false);
  await editPet('Offline');
  services.device.emitForeground();
  await advanceTimers(MS_PER_HOUR);
  expect(pullChanges).not.toHaveBeenCalled();
  expect(selectPendingCount(store.getState())).toBe(1);

  const triggers = [
    // The server's version is read again before the push.
    [() => services.network.setConnected(true), 2],
    [() => services.device.emitForeground(), 1],
    [() => launchStore(services), 1],
  ];
  for (const [emitTrigger, expectedPullCount] of triggers) {
    pullChanges.mockClear();
    await emitTrigger();
    await advanceTimers(0);
    expect(pullChanges).toHaveBeenCalledTimes(expectedPullCount);
  }
  expect(selectPendingCount(store.getState())).toBe(0);
});

it('runs one more cycle for any number of requests during a cycle', async () => {
  const { store, services, pullChanges } = await launchSubscriber();
  const page = await services.api.pullChanges(null);
  pullChanges.mockClear();
  pullChanges.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5000, page)));
  for (let count = 0; count < 4; count += 1) {
    void store.dispatch(forceSync());
    await advanceTimers(1000);
  }
  expect(pullChanges).toHaveBeenCalledOnce();
  await advanceTimers(MS_PER_HOUR);
  expect(pullChanges).toHaveBeenCalledTimes(2);
});

it.each([undefined, 500])('doubles the delay after status %s, despite edits', async (status) => {
  const { store, pullChanges, editPet } = await launchSubscriber();
  disableJitter();
  pullChanges.mockRejectedValue(new ApiError('Failed', { status }));
  await store.dispatch(forceSync());
  for (const delaySeconds of [1, 2, 4, 8, 16, 32, 64, 128, 150, 150]) {
    pullChanges.mockClear();
    await editPet(`After ${Date.now()}`);
    await advanceTimers(delaySeconds * 1000 - 1);
    expect(pullChanges).not.toHaveBeenCalled();
    await advanceTimers(1);
    expect(pullChanges).toHaveBeenCalledOnce();
  }

  pullChanges.mockRestore();
  await advanceTimers(MS_PER_HOUR);
  expect(store.getState().sync.failure).toBeNull();
  expect(selectPendingCount(store.getState())).toBe(0);
});

it('waits for Retry-After', async () => {
  const { store, pullChanges } = await launchSubscriber();
  pullChanges.mockRejectedValueOnce(new ApiError('Limited', { status: 429, retryAfterMs: 60_000 }));
  await store.dispatch(forceSync());
  await advanceTimers(59_999);
  expect(pullChanges).toHaveBeenCalledOnce();
  await advanceTimers(1);
  expect(pullChanges).toHaveBeenCalledTimes(2);
});

it.each([402, 403])('starts no cycle by itself after status %d', async (status) => {
  const { store, services, pullChanges, editPet } = await launchSubscriber();
  pullChanges.mockRejectedValue(new ApiError('Denied', { status }));
  await store.dispatch(forceSync());
  await editPet('Queued');
  services.device.emitForeground();
  await advanceTimers(MS_PER_DAY);
  expect(pullChanges).toHaveBeenCalledOnce();
});

it('does not send a rejected row again until it changes', async () => {
  const { services, pushChanges, editPet } = await launchSubscriber();
  pushChanges.mockResolvedValue({ results: [{ status: 'invalid', message: 'Rejected' }] });
  await editPet('First');
  await advanceTimers(MS_PER_HOUR);
  services.device.emitForeground();
  await advanceTimers(MS_PER_HOUR);
  expect(pushChanges).toHaveBeenCalledOnce();
  await editPet('Second');
  await advanceTimers(MS_PER_HOUR);
  expect(pushChanges).toHaveBeenCalledTimes(2);
});

it('checks the entitlement on foreground only when due', async () => {
  const { services, getStatus } = await launchSubscriber();
  for (const expectedCount of [0, 1, 1, 2]) {
    services.clock.epochMs += MS_PER_HOUR / 2;
    services.device.emitForeground();
    await advanceTimers(0);
    expect(getStatus).toHaveBeenCalledTimes(expectedCount);
  }
});

it.each([
  [1, true, false],
  [3 * MS_PER_DAY - 1, false, true],
  [3 * MS_PER_DAY, false, false],
])(
  '%d ms after a lapse, reachable: %s, is entitled: %s',
  async (elapsedMs, isReachable, expected) => {
    const { store, services, getStatus } = await launchSubscriber();
    const { billing, clock } = services;
    billing.status = { ...billing.status, active: false, willRenew: false };
    if (!isReachable) getStatus.mockRejectedValue(new ApiError('Timeout'));
    clock.epochMs = Date.parse(billing.status.expiresAt) + elapsedMs;
    store.dispatch(refreshEnvironment());
    await advanceTimers(0);
    expect(selectIsSubscriber(store.getState())).toBe(expected);
  },
);

it('keeps checking while a renewal is being charged, and ends when it fails', async () => {
  const { store, services } = await launchSubscriber();
  const { billing, clock } = services;
  for (const [elapsedMs, active] of [
    [1, true],
    [MS_PER_DAY, false],
  ]) {
    billing.status = { ...billing.status, active };
    clock.epochMs = Date.parse(billing.status.expiresAt) + elapsedMs;
    store.dispatch(refreshEnvironment());
    await advanceTimers(0);
    expect(selectIsSubscriber(store.getState())).toBe(active);
  }
});

it('counts and sends an edit without reading the rows of other shards', async () => {
  const { store, weights, pushChanges } = await launchSubscriber(2000);
  const [storedRow] = listStoredRows(store.getState(), 'weights');
  const readRow = vi.spyOn(storedRow, 'row', 'get').mockReturnValue(weights[0]);
  await store.dispatch(updateRow('weights', weights.at(-1), { valueKg: 5 }));
  expect(selectPendingCount(store.getState())).toBe(1);
  await advanceTimers(MS_PER_HOUR);
  expect(pushChanges).toHaveBeenCalledOnce();
  expect(readRow).not.toHaveBeenCalled();
});

it('pushes a dose log at once, also during a retry delay', async () => {
  const { store, services, pet, pullChanges, pushChanges } = await launchSubscriber();
  pullChanges.mockRejectedValueOnce(new ApiError('Timeout'));
  await store.dispatch(forceSync());
  const [id, healthEntryId] = [services.generateId(), services.generateId()];
  const fields = {
    petId: pet.id,
    healthEntryId,
    occurrenceStart: '2027-01-07T08:00',
    status: 'done',
  };
  await store.dispatch(createRecords('healthLogs', [{ id, fields }]));
  await advanceTimers(0);
  expect(pushChanges.mock.calls).toMatchObject([[[{ id }], {}]]);
});

it('ends a single pull at its timeout, and does not reject after a failure', async () => {
  const { store, pullChanges } = await launchSubscriber();
  pullChanges.mockRejectedValueOnce(new ApiError('Timeout'));
  await store.dispatch(pullOnce(2000));

  pullChanges.mockReturnValue(new Promise(() => {}));
  const onResolved = vi.fn();
  store.dispatch(pullOnce(2000)).then(onResolved);
  await advanceTimers(1999);
  expect(onResolved).not.toHaveBeenCalled();
  await advanceTimers(1);
  expect(onResolved).toHaveBeenCalled();
});

function setForeground({ network, device }, isActive) {
  network.setActive(isActive);
  if (isActive) device.emitForeground();
}

it('holds a waiting pull only in the foreground, and is up to date only with it', async () => {
  const { store, services, pullChanges } = await launchSubscriber();
  setForeground(services, true);
  expect(selectSyncNotice(store.getState())).toBe('connecting');
  await advanceTimers(MS_PER_HOUR);
  const [, { waitSeconds, signal }] = pullChanges.mock.lastCall;
  expect([waitSeconds, signal.aborted]).toEqual([25, false]);
  expect(selectSyncSummary(store.getState())).toBe('upToDate');

  setForeground(services, false);
  await advanceTimers(0);
  expect([signal.aborted, vi.getTimerCount()]).toEqual([true, 0]);
  expect(selectSyncSummary(store.getState())).toBe('aboutToSync');
});

it('polls while a proxy ends each waiting pull, and reports only a server that is down', async () => {
  const { store, services, pullChanges } = await launchSubscriber();
  const page = await services.api.pullChanges(null);
  pullChanges.mockImplementation(async (_cursor, { waitSeconds }) => {
    if (waitSeconds) throw new ApiError('Gateway timeout', { status: 504 });
    return page;
  });
  setForeground(services, true);
  await advanceTimers(59_000);
  expect(pullChanges.mock.calls.filter(([, options]) => options?.waitSeconds)).toHaveLength(12);
  expect(selectSyncNotice(store.getState())).toBeNull();

  pullChanges.mockRejectedValue(new ApiError('Timeout'));
  await advanceTimers(5000);
  expect(selectSyncNotice(store.getState())).toBe('outOfContact');
  pullChanges.mockReset();
  await advanceTimers(MS_PER_HOUR);
  expect(selectSyncSummary(store.getState())).toBe('upToDate');
  expect(pullChanges.mock.lastCall[1].waitSeconds).toBe(25);
});
