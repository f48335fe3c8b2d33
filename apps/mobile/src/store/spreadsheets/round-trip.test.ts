import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { listLookupOptions } from '@pet-records/domain/lookups/labels';
import { ENGLISH_CATALOG, loadCatalog } from '@pet-records/domain/messages/catalogs';
import { LANGUAGES } from '@pet-records/domain/messages/languages';
import { IMPORT_TABLE_NAMES } from '@pet-records/domain/spreadsheets/columns';
import { MEDIA_TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { expect, it } from 'vitest';

import { createFakeClock } from '../../../../../dev/fakes/fake-device';
import { listTableRows } from '../../../../../test/support/backup';
import { buildCompleteHousehold } from '../../../../../test/support/complete-household';
import {
  describeHousehold,
  exportFile,
  importFile,
  listPetRecords,
  previewFile,
} from '../../../../../test/support/spreadsheets';
import { launchStore } from '../../../../../test/support/store';
import { selectHouseholdSettings, updateHouseholdSettings } from '../household/household-settings';
import { catalogLoaded } from '../language/catalog-slice';
import { selectLookupIndex } from '../lookups/lookup-selectors';
import { updateRow } from '../tables/row-thunks';
import { undoImport } from './save-import';

const { rows, pet } = buildCompleteHousehold();
const NOTHING_IMPORTED = { count: 0, issues: [] };

/** With this policy, a row that differs from the saved one in any way would be imported. */
const importAgain = (device, bytes) => importFile(device, bytes, { differencePolicy: 'add' });

it.each(LANGUAGES)('imports a workbook in %s as the same household, once', async (language) => {
  const [source, target] = [await launchStore({ rows }), await launchStore()];
  const expectedHousehold = describeHousehold(source);
  const areas = Object.entries((await loadCatalog(language)).messages);
  const translatedAreas = areas.filter(([, area]) => Object.keys(area).length > 0);
  const messages = { ...ENGLISH_CATALOG.messages, ...Object.fromEntries(translatedAreas) };
  source.store.dispatch(catalogLoaded({ language, messages }));
  const bytes = await exportFile(source);

  expect((await importFile(target, bytes)).issues).toEqual([]);
  expect(describeHousehold(target)).toEqual(expectedHousehold);
  expect(JSON.stringify(expectedHousehold)).toContain('2027-01-01T09:00 overdue');
  expect(await importAgain(target, bytes)).toMatchObject(NOTHING_IMPORTED);
  expect(await importAgain(source, bytes)).toMatchObject(NOTHING_IMPORTED);
});

it('imports the CSV files, one by one, as the same household', async () => {
  const [source, target] = [await launchStore({ rows }), await launchStore()];
  for (const table of IMPORT_TABLE_NAMES) {
    const bytes = await exportFile(source, table);
    expect(await importFile(target, bytes)).toMatchObject({ outcomes: [{ table }], issues: [] });
    expect(await importAgain(target, bytes)).toMatchObject(NOTHING_IMPORTED);
  }
  expect(describeHousehold(target)).toEqual(describeHousehold(source));
});

it.each(MEDIA_TABLE_NAMES)('does not offer the export of %s as another table', async (table) => {
  const device = await launchStore({ rows });
  expect(await previewFile(device, await exportFile(device, table))).toMatchObject({
    selectedSheet: { table },
    includedSheets: [],
  });
});

async function exportCustomizedWorkbook() {
  const source = await launchStore({ rows, clock: createFakeClock(undefined, 'Asia/Tokyo') });
  const id = getDefaultItemId('healthType', 'Medication');
  await source.store.dispatch(updateRow('lookupItems', { id }, { label: 'Meds' }));
  await source.store.dispatch(updateHouseholdSettings({ currency: '¥' }));
  return { source, bytes: await exportFile(source), renamedItemId: id };
}

it('gives an empty household the settings and the renamed items of the file, and undoes it all', async () => {
  const { source, bytes, renamedItemId } = await exportCustomizedWorkbook();
  const target = await launchStore();
  const listContents = () =>
    listTableRows(target).flatMap(({ row: { updatedAt, fieldUpdatedAt, ...row } }) =>
      row.deleted ? [] : row,
    );
  const contentsBefore = listContents();

  const plan = await importFile(target, bytes);
  expect(selectHouseholdSettings(target.store.getState())).toMatchObject({
    currency: '¥',
    timeZone: 'Asia/Tokyo',
  });
  expect(listContents()).toContainEqual(
    expect.objectContaining({ details: 'Insulin', typeId: renamedItemId }),
  );
  await target.store.dispatch(undoImport(plan));
  expect(listContents()).toEqual(contentsBefore);

  await importFile(target, bytes);
  expect(describeHousehold(target)).toEqual(describeHousehold(source));
});

it('gives an empty household the order of the lists, also of a renamed item', async () => {
  const { source, renamedItemId: id } = await exportCustomizedWorkbook();
  await source.store.dispatch(updateRow('lookupItems', { id }, { sortIndex: 1e9 }));
  await importFile(source, 'Pet,Date,Health type,Dose\nHop,2027-01-01,Drops,1');
  const { row: addedItem } = listTableRows(source).find(({ row }) => row.label === 'Drops');
  await source.store.dispatch(updateRow('lookupItems', addedItem, { sortIndex: -1 }));
  const target = await launchStore();
  await importFile(target, await exportFile(source));

  const listLabels = ({ store }) =>
    listLookupOptions(selectLookupIndex(store.getState()), 'healthType').map(({ label }) => label);
  expect(listLabels(target).join()).toMatch(/^Drops,.+,Meds$/);
  expect(listLabels(target)).toEqual(listLabels(source));
});

it('drops the instant of a dose whose time was edited in the sheet', async () => {
  const device = await launchStore({ rows });
  const text = new TextDecoder().decode(await exportFile(device, 'healthLogs'));
  expect(text).toContain('2027-01-02T08:10:05.250-03:30');
  await importFile(device, text.replace('02 08:10', '02 09:10'), { differencePolicy: 'update' });
  expect(listPetRecords(device).flatMap(({ healthLogs }) => healthLogs)).toContainEqual(
    expect.objectContaining({ completedLocalDateTime: '2027-01-02T09:10', completedAt: null }),
  );
});

it('keeps the settings and the lists of a household that has pets', async () => {
  const target = await launchStore();
  await importFile(target, 'Name,Species\nBo,Cat');
  const plan = await importFile(target, (await exportCustomizedWorkbook()).bytes);
  expect(plan.updates.map(({ changes }) => changes)).toEqual([{}]);
  expect(plan.newRows.lookupItems.map(({ fields }) => fields.label)).toContain('Meds');
});

it('gives the records of a pet over the limit to no other pet of its name', async () => {
  const [source, target] = [await launchStore({ rows }), await launchStore()];
  await importFile(target, 'Name,Species\nA,Cat\nB,Cat');
  const { issues } = await importFile(target, await exportFile(source));
  expect(issues.map(({ reason }) => reason.key)).toEqual([
    'spreadsheets.row.petLimit',
    'spreadsheets.row.leftOut',
  ]);
  expect(listPetRecords(target).flatMap(({ weights }) => weights)).toHaveLength(1);
});

it('recognizes a pet that was renamed after the export', async () => {
  const device = await launchStore({ rows });
  const bytes = await exportFile(device);
  await device.store.dispatch(updateRow('pets', pet, { name: 'Maximilian' }));
  expect(await importFile(device, bytes)).toMatchObject(NOTHING_IMPORTED);
});

it('shows no treatment without its doses after a failed write, and completes on a retry', async () => {
  const source = await launchStore({ rows });
  const bytes = await exportFile(source);
  for (let failingWriteNumber = 1; failingWriteNumber <= 10; failingWriteNumber += 1) {
    const target = await launchStore();
    const { writeEntry } = target.services.storage;
    let writeCount = 0;
    target.services.storage.writeEntry = (...args) =>
      (writeCount += 1) === failingWriteNumber
        ? Promise.reject(new Error('Disk full'))
        : writeEntry(...args);

    await expect(importFile(target, bytes)).rejects.toThrow('Disk full');
    for (const { healthEntries, healthLogs } of listPetRecords(target)) {
      expect(healthEntries.length === 0 || healthLogs.length === 4).toBe(true);
    }
    await importFile(target, bytes);
    expect(describeHousehold(target)).toEqual(describeHousehold(source));
  }
});
