import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { selectRecordsNewestFirst } from '../../apps/mobile/src/store/pets/pet-selectors';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { advanceTimers, enterText, pressControl, renderApp } from './support/render-app';

async function renderOverview({ query = '', observations = [], ...fields } = {}) {
  const { rows, addPet, addRow } = createHouseholdBuilder();
  const petId = addPet('Miso', 'Cat', fields).id;
  for (const observation of observations) addRow('observations', { petId, ...observation });
  const { store, services } = await renderApp({ url: `/pets/${petId}${query}`, rows });
  return {
    services,
    listObservations: () => selectRecordsNewestFirst(store.getState(), 'observations', petId),
  };
}

it('opens a reading in the unit last used, and charts another unit apart from it', async () => {
  const typeId = getDefaultItemId('observationType', 'Glucose');
  await renderOverview({
    observations: [{ typeId, start: '2027-01-05T08:00', value: 12.5, unit: 'mmol/L' }],
  });
  await pressControl('Add: Glucose');
  expect(screen.getByRole('radio', { name: 'mmol/L' })).toBeChecked();
  await pressControl('mg/dL', 'radio');
  await enterText('Value', '190');
  await pressControl('Save');

  await pressControl(/^Glucose · just now/);
  expect(screen.getByLabelText(/^Glucose chart: 1 reading, 190 mg\/dL/)).toBeVisible();
  expect(screen.getByLabelText(/^Glucose chart: 1 reading, 12.5 mmol\/L/)).toBeVisible();
});

it('times a first seizure, and keeps its result until it is saved', async () => {
  const { services, listObservations } = await renderOverview();
  expect(screen.getByText('First steps')).toBeVisible();
  await pressControl('Add');
  await pressControl('Time a seizure');
  services.clock.epochMs += 95_000;
  await advanceTimers(500);
  await pressControl('Save');
  expect(screen.getByText('Stop the timer, then save.')).toBeVisible();
  await pressControl('Stop');
  await pressControl('Cancel');

  services.clock.epochMs += 600_000;
  await advanceTimers(500);
  expect(screen.getByText('1:35')).toBeVisible();
  await pressControl('Review');
  await pressControl('Save');
  expect(listObservations()).toMatchObject([{ durationSec: 95, value: null, unit: null }]);
  expect(screen.queryByText('1:35')).toBeNull();
});

it('opens the vet’s address and phone number, and says so if the device cannot', async () => {
  const openUrl = jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No handler'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await renderOverview({
    microchip: '900 000 123 456 789',
    vetContact: '12 Mill Road\n(555) 010-0142',
  });
  await pressControl('Profile and care notes');
  expect(screen.getByText('900 000 123 456 789')).toBeVisible();
  await pressControl('Show on map: 12 Mill Road');
  await pressControl('Call (555) 010-0142');

  const mapUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
  expect(openUrl.mock.calls).toEqual([[`${mapUrl}?q=12%20Mill%20Road`], ['tel:5550100142']]);
  expect(screen.getByText('No app on this device can open this.')).toBeVisible();
});

it.each([
  ['', { section: 'vetSummary' }],
  ['?tab=weights', { section: 'weights' }],
  ['?tab=costs&range=thisYear', { section: 'costs', period: 'thisYear' }],
])('prints the report of the tab at "%s"', async (query, expectedParameters) => {
  await renderOverview({ query });
  await pressControl('Print a report');
  expect(screen.getSearchParams()).toEqual({ petId: expect.any(String), ...expectedParameters });
});
