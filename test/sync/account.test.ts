import { once } from 'node:events';

import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { expect, it, vi } from 'vitest';

import { deleteAccount } from '../../apps/mobile/src/store/account/delete-account';
import { signIn } from '../../apps/mobile/src/store/account/sign-in';
import { signOut } from '../../apps/mobile/src/store/account/sign-out';
import {
  manageSubscription,
  purchasePlan,
  restorePurchases,
} from '../../apps/mobile/src/store/entitlement/billing-thunks';
import { checkEntitlement } from '../../apps/mobile/src/store/entitlement/check-entitlement';
import { updateSettings } from '../../apps/mobile/src/store/settings/settings';
import { selectSyncNotice } from '../../apps/mobile/src/store/sync/sync-notices';
import { selectSyncSummary } from '../../apps/mobile/src/store/sync/sync-summary';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { submitForm } from '../support/server/http-client';
import {
  createSinglePetBuilder,
  dropRequest,
  dropResponse,
  respondWithError,
  runBeforeRequest,
  useSyncServer,
} from './use-sync-server';

const { server, addDevice, startSyncedPair } = await useSyncServer();
const { rows, pet } = createSinglePetBuilder();

const getAccount = (device) => device.getState().documents.account;
const getEntitlement = (device) => device.getState().documents.entitlement;

/** A page on which the user submits `fields` and which they then close. */
const submitOnPage = (fields) => async (loadUrl) => submitForm(await loadUrl(), fields);

async function waitForAbort(_sendRequest, { signal }) {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

async function startWithPendingEdit() {
  const { user, deviceA: device } = await startSyncedPair(rows);
  await device.dispatch(updateRow('pets', pet, { notes: 'Unsent' }));
  return { user, device };
}

function expectPendingEdit(device) {
  expect(device.getRow('pets', pet).notes).toBe('Unsent');
  expect(device.getPendingCount()).toBe(1);
}

it('sends no request while signed out', async () => {
  const device = await addDevice(null, { rows, isConnected: true });
  await device.dispatch(updateRow('pets', pet, { notes: 'Local' }));
  device.services.device.emitForeground();
  device.services.network.setConnected(false);
  device.services.network.setConnected(true);
  await device.trySync();
  await device.restart();
  expect(device.requests).toEqual([]);
});

it('stays signed out after a wrong code', async () => {
  const device = await addDevice(null);
  await expect(device.dispatch(signIn('owner@example.com', '123456'))).rejects.toMatchObject({
    status: 401,
    code: 'invalid_code',
  });
  expect(getAccount(device).session).toBeNull();
});

it('signs out after a 401, keeps the queue, and sends it after the next sign-in', async () => {
  const { user, device } = await startWithPendingEdit();
  await device.services.api.revokeToken(await device.services.tokenStorage.readToken());
  await device.trySync();
  expect(getAccount(device)).toMatchObject({ session: null, expiredEmail: user.email });
  expect(selectSyncNotice(device.getState())).toBe('sessionExpired');
  expect(await device.services.tokenStorage.readToken()).toBeNull();
  expectPendingEdit(device);

  await device.signIn(user.email, () => expect.unreachable('The account is unchanged'));
  await device.sync();
  expect((await user.pullAllChanges()).at(-1).row.notes).toBe('Unsent');
});

it('extends the session at launch, and signs out once the server refuses it', async () => {
  const { device } = await startWithPendingEdit();
  for (const [dayCount, isSignedIn] of [
    [89, true],
    [89, true],
    [91, false],
  ]) {
    server.clock.advanceByMs(dayCount * MS_PER_DAY);
    device.services.clock.epochMs += dayCount * MS_PER_DAY;
    const { lastChecked } = getEntitlement(device);
    await device.restart();
    await vi.waitUntil(() => getEntitlement(device).lastChecked !== lastChecked, 10_000);
    expect(getAccount(device).session !== null).toBe(isSignedIn);
  }
  expectPendingEdit(device);
});

it('ignores a 401 that answers a request of an earlier session', async () => {
  const { user, device } = await startWithPendingEdit();
  device.interceptRequests('GET /auth/session', async () => {
    await device.dispatch(signOut());
    await device.signIn(user.email);
    return respondWithError(401)();
  });
  device.interceptRequests('POST /auth/signout', dropRequest);
  await device.dispatch(checkEntitlement());
  expect(getAccount(device).session).toMatchObject({ email: user.email });
});

it('switches sync off after a 402, and on again after a restore', async () => {
  const { user, device } = await startWithPendingEdit();
  await user.manageSubscription('cancel');
  server.clock.advanceByMs(32 * MS_PER_DAY);
  expect(await device.trySync()).toBe('denied');
  expect(getEntitlement(device).active).toBe(false);
  expect(selectSyncNotice(device.getState())).toBe('subscriptionEnded');
  expectPendingEdit(device);

  await user.subscribe('yearly');
  device.services.network.setConnected(true);
  expect(await device.dispatch(restorePurchases())).toBe(true);
  await vi.waitUntil(() => device.getPendingCount() === 0, 10_000);
});

it.each([
  ['a 403', respondWithError(403), 'denied', 'off'],
  ['a 503', respondWithError(503), 'server', 'error'],
  ["a proxy's 502", async () => new Response('Bad gateway', { status: 502 }), 'server', 'error'],
  ["a captive portal's page", async () => new Response('<html>'), 'unreachable', 'error'],
])('keeps the session and the queue after %s', async (_name, handleRequest, failure, status) => {
  const { device } = await startWithPendingEdit();
  device.interceptRequests('POST /sync/push', handleRequest);
  expect(await device.trySync()).toBe(failure);
  expect(device.getSyncStatus()).toBe(status);
  expectPendingEdit(device);
  await device.sync();
  expect(device.getPendingCount()).toBe(0);
});

it('aborts a running cycle at sign-out, and revokes the token', async () => {
  const { device } = await startWithPendingEdit();
  const token = await device.services.tokenStorage.readToken();
  device.interceptRequests('POST /sync/push', async (...request) => {
    await device.dispatch(signOut());
    return waitForAbort(...request);
  });
  expect(await device.trySync()).toBeNull();
  expect(getEntitlement(device).plan).toBe('none');
  expectPendingEdit(device);
  const isRevoked = async () =>
    (await server.request('GET', '/auth/session', { token })).status === 401;
  await vi.waitUntil(isRevoked, 10_000);
});

it('pushes rows that the server has lost after the next sign-in', async () => {
  const { user, deviceA } = await startSyncedPair(rows);
  await server.storage.query(`DELETE FROM pets WHERE user_id = '${user.userId}'`);
  await deviceA.dispatch(signOut());
  await deviceA.signIn(user.email);
  await deviceA.sync();
  expect(await user.pullAllChanges()).toHaveLength(rows.length);
});

it('changes the entitlement only after a payment', async () => {
  const showPage = vi.fn();
  const device = await addDevice(await server.signIn(), { showPage });
  const initialEntitlement = getEntitlement(device);
  for (const outcome of ['declined', 'canceled']) {
    showPage.mockImplementation(submitOnPage({ outcome }));
    expect(await device.dispatch(purchasePlan('yearly'))).toBe(false);
  }
  device.interceptRequests('POST /billing/checkout', dropRequest);
  await expect(device.dispatch(purchasePlan('yearly'))).rejects.toMatchObject({ status: null });
  expect(getEntitlement(device)).toBe(initialEntitlement);

  showPage.mockReset().mockImplementation(submitOnPage({ outcome: 'paid' }));
  const purchase = device.dispatch(purchasePlan('sixMonthly'));
  // A popup blocker allows only a page that opens within the user's gesture.
  expect(showPage).toHaveBeenCalledOnce();
  expect(await purchase).toBe(true);
  const expiresAt = '2027-07-07T12:00:00.000Z';
  expect(getEntitlement(device)).toMatchObject({ plan: 'sixMonthly', expiresAt, willRenew: true });

  showPage.mockImplementation(submitOnPage({ action: 'cancel' }));
  await device.dispatch(manageSubscription());
  expect(getEntitlement(device)).toMatchObject({ active: true, expiresAt, willRenew: false });
});

it('discards a subscription status that arrives after sign-out', async () => {
  const { device } = await startWithPendingEdit();
  device.interceptRequests('POST /auth/signout', dropRequest);
  const signOutBeforeRequest = runBeforeRequest(() => device.dispatch(signOut()));
  device.interceptRequests('GET /billing/subscription', signOutBeforeRequest);
  await device.dispatch(checkEntitlement());
  expect(getEntitlement(device).active).toBe(false);
});

it('revokes the token of an offline sign-out on reconnect, also after a restart', async () => {
  const { device } = await startWithPendingEdit();
  const { tokenStorage, network } = device.services;
  const token = await tokenStorage.readToken();
  const getSessionStatus = async () =>
    (await server.request('GET', '/auth/session', { token })).status;
  const stopIntercepting = device.interceptRequests('', dropRequest, Infinity);
  await device.dispatch(signOut());
  await device.restart();
  expect(await getSessionStatus()).toBe(200);

  stopIntercepting();
  network.setConnected(true);
  await vi.waitUntil(async () => (await tokenStorage.readToken()) === null, 10_000);
  expect(await getSessionStatus()).toBe(401);
});

it('reports a deleted account although the response is lost, and on its other devices', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  deviceA.interceptRequests('DELETE /account', dropResponse);
  await deviceA.dispatch(deleteAccount());
  expect(getAccount(deviceA)).toMatchObject({
    session: null,
    expiredEmail: null,
    isOwnerDeleted: true,
  });

  await deviceB.trySync();
  expect(selectSyncNotice(deviceB.getState())).toBe('accountDeleted');
  for (const device of [deviceA, deviceB]) expect(device.getRow('pets', pet)).toEqual(pet);
});

it('stays signed in if the request to delete the account never arrives', async () => {
  const { user, deviceA } = await startSyncedPair(rows);
  deviceA.interceptRequests('DELETE /account', dropRequest, Infinity);
  await expect(deviceA.dispatch(deleteAccount())).rejects.toMatchObject({ status: null });
  expect(getAccount(deviceA)).toMatchObject({
    session: { email: user.email },
    isOwnerDeleted: false,
  });
});

it.each([
  ['overdue', false, 'paymentOverdue', 'paymentOverdue'],
  ['processing', true, 'offline', 'outOfContact'],
])(
  '10 days after its due date, reports a payment that is %s',
  async (pendingPayment, active, summary, notice) => {
    const { device } = await startWithPendingEdit();
    const expiresAt = '2026-12-28T00:00:00.000Z';
    const status = { productId: 'monthly', expiresAt, active, willRenew: true, pendingPayment };
    device.interceptRequests('GET /billing/subscription', async () => Response.json(status));
    await device.dispatch(checkEntitlement());
    expect(selectSyncSummary(device.getState())).toBe(summary);
    expect(selectSyncNotice(device.getState())).toBe(notice);
  },
);

it('sends the language that the user has chosen', async () => {
  const device = await addDevice(null);
  await device.dispatch(updateSettings({ language: 'de' }));
  await device.restart();
  const handleRequest = vi.fn((sendRequest) => sendRequest());
  device.interceptRequests('POST /auth/request-code', handleRequest);
  await device.services.api.requestCode('owner@example.com');
  expect(handleRequest.mock.calls[0][1].headers['accept-language']).toBe('de');
});
