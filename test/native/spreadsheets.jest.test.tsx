import { screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { selectPetRecords } from '../../apps/mobile/src/store/pets/pet-selectors';
import { createFakeFileExchange, createPickedFile } from '../../dev/fakes/fake-file-exchange';
import { listTableRows } from '../support/backup';
import { buildSmallHousehold } from '../support/backup-household';
import { pressControl, renderApp } from './support/render-app';

it('imports a UTF-16 file once its questions are answered, and undoes it', async () => {
  const { rows, pet } = buildSmallHousehold();
  const files = createFakeFileExchange();
  const { store } = await renderApp({ url: '/settings/import', rows, files });
  const listNewEvents = () => selectPetRecords(store.getState(), pet).events.slice(1);
  const text = '\uFEFFDate\tType\tCost\n03/04/2020\tCafé\t5\n03/04/2020\tFood\tfree lunch';
  files.filesToPick.push(
    createPickedFile('diary.txt', new Uint8Array(Buffer.from(text, 'utf16le'))),
  );
  await pressControl('Choose file');
  expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
  await pressControl('Date order: Automatic');
  await pressControl('Month first', 'radio');
  await pressControl('Pet: Choose');
  await pressControl('Miso (Cat)', 'radio');
  await screen.findByRole('button', { name: 'Import 2 rows', disabled: false });
  expect(screen.getByText('Line 3')).toBeVisible();
  await pressControl('Import 2 rows');
  expect(await screen.findByText('Imported 2 rows')).toBeVisible();
  expect(listNewEvents()).toMatchObject([
    { date: '2020-03-04', cost: 5 },
    { cost: null, details: 'Cost: free lunch' },
  ]);
  expect(listTableRows({ store }).map(({ row }) => row.label)).toContain('Café');

  await pressControl('Undo import');
  expect(await screen.findByText('The import is undone.')).toBeOnTheScreen();
  expect(listNewEvents()).toEqual([]);
});

it('shares a table, the calendar and the workbook', async () => {
  const files = createFakeFileExchange();
  await renderApp({ url: '/settings/export', rows: buildSmallHousehold().rows, files });
  for (const [index, name] of [/^Weights/, /^Calendar file/, /^Workbook/].entries()) {
    await pressControl(name);
    await waitFor(() => expect(files.sharedFiles).toHaveLength(index + 1));
  }
  expect(
    files.sharedFiles.map(({ mimeType, bytes }) => [mimeType, Buffer.from(bytes).toString()]),
  ).toEqual([
    ['text/csv', '\uFEFFPet,Date,Weight,Unit\r\nMiso,2027-01-04,4.25,kg\r\n'],
    ['text/calendar', expect.stringContaining('RRULE:FREQ=DAILY')],
    [expect.stringContaining('spreadsheetml'), expect.stringContaining('xl/workbook.xml')],
  ]);
  expect(screen.queryAllByText(/open it in Mail/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
