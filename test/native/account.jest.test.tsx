import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ApiError } from '../../apps/mobile/src/services/api-client';
import { selectPets } from '../../apps/mobile/src/store/pets/pet-selectors';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { advanceTimers, enterText, pressControl, renderApp } from './support/render-app';

const { rows, addPet, addRow } = createHouseholdBuilder();
const [pet] = ['Miso', 'Biscuit', 'Pip', 'Clover'].map((name) => addPet(name, 'Cat'));
const photoFields = { petId: pet.id, remoteKey: 'key', takenAt: '2027-01-01T00:00:00.000Z' };
const photos = [addRow('photos', photoFields), addRow('photos', photoFields)];

const expectText = (text) => expect(screen.getByText(text)).toBeVisible();

async function signIn(email = 'sam@example.com') {
  await enterText('Email', email);
  await pressControl('Send code');
  await enterText('Code', '123 \u0664\u0665\u0666');
  await pressControl('Sign in');
}

async function openAccountAsSubscriber() {
  const app = await renderApp({ url: '/settings/account', rows });
  await app.services.billing.purchase('yearly');
  await signIn();
  return app;
}

it('leads from the pet limit through sign-in to a purchase and its cancellation', async () => {
  const { services } = await renderApp({ rows });
  jest.spyOn(services.billing, 'getProducts').mockRejectedValueOnce(new ApiError('Timeout'));
  await pressControl('Add pet');
  expectText(/The free plan holds 4 pets/);
  expectText(/Subscriptions can’t be reached/);
  await pressControl('Try again');

  await pressControl(/6 months/, 'radio');
  await pressControl('Buy');
  await signIn();
  expect(screen).toHavePathname('/subscriptions');
  await pressControl('Restore');
  expectText('This account has no active subscription.');
  jest.spyOn(services.billing, 'purchase').mockResolvedValueOnce(null);
  await pressControl('Buy');
  expectText(/The purchase wasn’t completed/);
  expectText('Free');

  await pressControl('Buy');
  expectText('Renews on Jul 7, 2027.');
  expect(screen.queryByText(/The free plan holds/)).toBeNull();
  await pressControl('Manage subscription');
  expectText('Stays active until Jul 7, 2027.');
  expectText(/It starts when the time you’ve paid for ends/);
});

it('shows a message for each sign-in failure', async () => {
  const { services } = await renderApp({ url: '/settings/account' });
  const requestCode = jest
    .spyOn(services.api, 'requestCode')
    .mockRejectedValueOnce(new ApiError('Timeout'))
    .mockRejectedValueOnce(new ApiError('Limited', { status: 429, retryAfterMs: 90_000 }));
  await enterText('Email', 'sam');
  await pressControl('Send code');
  expectText(/Enter an email address/);
  await enterText('Email', ' Sam@Example.com ');
  await pressControl('Send code');
  expectText(/Can’t sign in right now/);
  await pressControl('Send code');
  expectText('Too many tries. Try again in 2 minutes.');
  expect(requestCode).toHaveBeenLastCalledWith('sam@example.com');

  const wrongCodeError = new ApiError('Wrong code', { status: 401 });
  jest.spyOn(services.api, 'verifyCode').mockRejectedValueOnce(wrongCodeError);
  await signIn();
  expectText(/That code is wrong or has expired/);
  await pressControl('Send a new code');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  await enterText('Code', '654321');
  await pressControl('Sign in');
  expectText(/Sync needs a subscription/);
  expect(screen.queryByText(/Waiting to sync/)).toBeNull();
});

it('requests one new code for two taps within one render', async () => {
  const { services } = await renderApp({ url: '/settings/account' });
  await enterText('Email', 'sam@example.com');
  await pressControl('Send code');
  const requestCode = jest.spyOn(services.api, 'requestCode');
  const button = screen.getByRole('button', { name: 'Send a new code' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(requestCode).toHaveBeenCalledTimes(1);
});

it('shows the last sync, pending changes, failures and rejected rows', async () => {
  const { store, services } = await openAccountAsSubscriber();
  expectText('Up to date');
  expectText('Last synced: Jan 7, 2027, 9:00 AM');

  const push = jest.spyOn(services.api, 'pushChanges');
  push.mockRejectedValue(new ApiError('Down', { status: 503 }));
  await act(() => store.dispatch(updateRow('pets', pet, { notes: 'Shy' })));
  await advanceTimers(1000);
  expectText(/The server has a problem/);
  expectText('Waiting to sync: 1 change');

  push.mockResolvedValue({
    results: [
      { status: 'invalid', issue: { path: 'name', reason: { key: 'validation.nameRequired' } } },
    ],
  });
  await pressControl('Sync now');
  expectText('Miso · Pet');
  expectText('The server didn’t accept it. Enter a name.');

  push.mockRejectedValue(new ApiError('Revoked', { status: 401 }));
  await pressControl('Sync now');
  expectText(/You’ve been signed out/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

it('shows the progress of an upload', async () => {
  const { store, services } = await openAccountAsSubscriber();
  const upload = jest.spyOn(services.api, 'uploadMedia');
  upload.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000, 'key')));
  for (const photo of photos) {
    services.mediaStorage.files.set(photo.id, Uint8Array.of(1));
    await act(() => store.dispatch(updateRow('photos', photo, { remoteKey: null })));
  }
  await advanceTimers(1000);
  expectText('Uploading files: 1 of 2');
  await advanceTimers(5000);
  expectText('Up to date');
});

it('asks before it copies the records to another account', async () => {
  await openAccountAsSubscriber();
  await pressControl('Sign out');
  expectText(/you won’t see 2 photos/);
  await pressControl('Sign out and keep records');

  await signIn('alex@example.com');
  expectText(/They belong to sam@example.com/);
  expectText(/leaves out 2 photos/);
  await pressControl('Copy them to my account');
  expectText('alex@example.com');
});

it('offers a backup before it removes records that exist only on the device', async () => {
  const { store } = await renderApp({ url: '/settings/account', rows });
  await signIn();
  for (const [answer, expectedPetCount] of [
    ['Cancel', 4],
    ['Remove anyway', 0],
  ]) {
    await pressControl('Sign out');
    await pressControl('Sign out and remove records');
    expectText(/exist only on this device/);
    expectText('Make a backup');
    await pressControl(answer);
    expect(selectPets(store.getState())).toHaveLength(expectedPetCount);
  }
});

it('downloads the photos only once the deletion is confirmed, then deletes the account', async () => {
  const { services } = await openAccountAsSubscriber();
  for (const { id } of photos) await services.api.uploadMedia(id, Uint8Array.of(1));
  const deleteAccount = jest.spyOn(services.api, 'deleteAccount');
  await pressControl('Delete account');
  expect(services.mediaStorage.files.size).toBe(0);

  await pressControl('Delete permanently');
  expect(services.mediaStorage.files.size).toBe(2);
  expect(deleteAccount).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});

it('asks again before it deletes an account that this device could not copy', async () => {
  const { services } = await openAccountAsSubscriber();
  await services.api.uploadMedia(photos[0].id, Uint8Array.of(1));
  jest.spyOn(services.api, 'pullChanges').mockRejectedValue(new ApiError('Timeout'));
  const deleteAccount = jest.spyOn(services.api, 'deleteAccount');
  for (const [answer, expectedCount] of [
    ['Cancel', 0],
    ['Delete anyway', 1],
  ]) {
    await pressControl('Delete account');
    await pressControl('Delete permanently');
    expectText(/couldn’t sync just now.*1 photo or document couldn’t be downloaded/s);
    await pressControl(answer);
    expect(deleteAccount).toHaveBeenCalledTimes(expectedCount);
  }
});
