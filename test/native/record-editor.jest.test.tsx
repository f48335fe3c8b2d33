import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { selectRecordsNewestFirst } from '../../apps/mobile/src/store/pets/pet-selectors';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { enterText, pressControl, renderApp } from './support/render-app';

async function openNewEvent() {
  const { rows, addPet } = createHouseholdBuilder();
  const pet = addPet('Miso', 'Cat');
  const { store, services } = await renderApp({ url: `/pets/${pet.id}`, rows });
  await pressControl('Add event');
  await pressControl('Type: Choose');
  await pressControl('Grooming', 'radio');
  return {
    services,
    listEvents: () => selectRecordsNewestFirst(store.getState(), 'events', pet.id),
  };
}

afterEach(() => jest.restoreAllMocks());

it("saves the date chosen in the platform's picker", async () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const { listEvents } = await openNewEvent();
  await pressControl('Date: Jan 7, 2027');

  const pickerProps =
    Platform.OS === 'android'
      ? openDialog.mock.calls[0][0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(pickerProps).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-01-07T12:00Z') });
  await act(async () => pickerProps.onValueChange({}, new Date('2026-12-24T12:00Z')));
  if (Platform.OS === 'ios') await pressControl('Done');
  await pressControl('Save');

  expect(listEvents()).toMatchObject([{ date: '2026-12-24' }]);
  expect(screen.getByText('Dec 24, 2026')).toBeVisible();
});

it('keeps the input after a failed write, and saves one row on retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { services, listEvents } = await openNewEvent();
  await enterText('Details', 'Summer clip');
  jest.spyOn(services.storage, 'write').mockRejectedValueOnce(new Error('Disk full'));

  await pressControl('Save');
  expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Summer clip');
  expect(listEvents()).toEqual([]);

  await pressControl('Save');
  expect(listEvents()).toMatchObject([{ details: 'Summer clip' }]);
});
