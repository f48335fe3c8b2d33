import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { RECORD_TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import {
  createSharedPetBytes,
  launchDevice,
  listTableRows,
  restoreBytes,
} from '../../../../../test/support/backup';
import {
  buildFullHousehold,
  createPhotoBytes,
  indexRowContents,
} from '../../../../../test/support/backup-household';
import { updateHouseholdSettings } from '../household/household-settings';
import { removeLookupItem, renameLookupItem } from '../lookups/edit-lookup-items';
import { selectLookupLabel } from '../lookups/lookup-selectors';
import { selectRecordsByPetId } from '../pets/pet-selectors';
import { updateRow } from '../tables/row-thunks';

async function launchHouseholds() {
  const household = buildFullHousehold();
  const { addPet, addRow, getLookupId, pet, event, document } = household;
  const otherPet = addPet('Biscuit', 'Alpaca');
  addRow('events', {
    petId: otherPet.id,
    date: event.date,
    typeId: getLookupId('eventType', 'Shearing'),
  });
  const otherPhoto = addRow('photos', { petId: otherPet.id, takenAt: pet.createdAt });
  Object.assign(event, { reimbursedAmount: 7.25 });
  Object.assign(document, { remoteKey: 'sender-user-id/file.pdf' });
  const photoFiles = new Map([...household.photoFiles, [otherPhoto.id, createPhotoBytes('Other')]]);
  const sender = await launchDevice({ rows: household.rows, photoFiles });
  await sender.store.dispatch(
    updateHouseholdSettings({ currency: '€', timeZone: 'Europe/Berlin' }),
  );

  const builder = createHouseholdBuilder(1);
  builder.addPet('Rex', 'Dog');
  builder.getLookupId('eventType', 'Show');
  const recipient = await launchDevice(builder);
  const getRecords = () => selectRecordsByPetId(recipient.store.getState(), pet.id);
  const transferPet = async (includesCosts) =>
    restoreBytes(recipient, await createSharedPetBytes(sender, pet, includesCosts));
  return { ...household, otherPet, sender, recipient, getRecords, transferPet };
}

it('writes nothing of another pet, a list, the account or the costs', async () => {
  const { sender, pet, otherPet } = await launchHouseholds();
  const entries = unzipSync(await createSharedPetBytes(sender, pet));
  const text = strFromU8(entries['backup.json']);
  const privateTexts = [
    otherPet.id,
    pet.groupId,
    'Biscuit',
    'sender-user-id',
    '€',
    ':12.5',
    ':7.25',
  ];
  expect(privateTexts.filter((privateText) => text.includes(privateText))).toEqual([]);
  expect(
    JSON.parse(text)
      .tables.lookupItems.map(({ label }) => label)
      .sort(),
  ).toEqual(['Cat', 'Check-up', 'Glucose', 'Medication', 'Show']);
  expect(Object.keys(entries)).toHaveLength(4);
  expect(sender.services.files.sharedFiles[0].name).toBe('Miso pet record 2027-01-07.zip');
});

it('adds the pet with its files, and changes no row of the recipient', async () => {
  const { rows, photoFiles, recipient, getRecords, transferPet } = await launchHouseholds();
  const previousRows = listTableRows(recipient);
  await transferPet();

  const recordCount = rows.filter(({ row }) => row.petId === getRecords().pet.id).length;
  expect(listTableRows(recipient)).toEqual(expect.arrayContaining(previousRows));
  expect(listTableRows(recipient)).toHaveLength(previousRows.length + recordCount + 1);
  expect(RECORD_TABLE_NAMES.filter((table) => getRecords()[table].length === 0)).toEqual([]);
  expect(recipient.services.mediaStorage.files).toEqual(photoFiles);
});

it('keeps the sender’s labels and the recipient’s lists, whoever edited a default item', async () => {
  const { sender, recipient, getRecords, transferPet } = await launchHouseholds();
  await sender.store.dispatch(renameLookupItem({ kind: 'species', label: 'Cat' }, 'Kitten'));
  await sender.store.dispatch(removeLookupItem({ kind: 'observationType', label: 'Glucose' }));
  await recipient.store.dispatch(
    renameLookupItem({ kind: 'healthType', label: 'Medication' }, 'Herbs'),
  );
  await recipient.store.dispatch(removeLookupItem({ kind: 'apptType', label: 'Check-up' }));
  const previousRows = listTableRows(recipient);
  await transferPet();

  const { pet, healthEntries, appointments, observations } = getRecords();
  const ids = [
    pet.speciesId,
    ...[healthEntries, appointments, observations].map(([row]) => row.typeId),
  ];
  expect(ids.map((id) => selectLookupLabel(recipient.store.getState(), id))).toEqual([
    'Kitten',
    'Medication',
    'Check-up',
    'Glucose',
  ]);
  expect(listTableRows(recipient)).toEqual(expect.arrayContaining(previousRows));

  const expectedRows = indexRowContents(listTableRows(recipient));
  await transferPet();
  expect(indexRowContents(listTableRows(recipient))).toEqual(expectedRows);
});

it('keeps a vaccination a vaccination under a renamed type', async () => {
  const { sender, entry, getRecords, transferPet } = await launchHouseholds();
  const typeId = getDefaultItemId('healthType', 'Vaccination');
  await sender.store.dispatch(updateRow('healthEntries', entry, { typeId }));
  await sender.store.dispatch(
    renameLookupItem({ kind: 'healthType', label: 'Vaccination' }, 'Shots'),
  );
  await transferPet();
  expect(getRecords().healthEntries).toMatchObject([{ typeId }]);
});

it('adds the costs of a second copy, which does not archive the recipient’s pet', async () => {
  const { sender, pet, getRecords, transferPet } = await launchHouseholds();
  await transferPet();
  expect(getRecords().events).toMatchObject([{ cost: null, reimbursedAmount: null }]);
  await sender.store.dispatch(updateRow('pets', pet, { archivedOn: '2027-01-07' }));
  await transferPet(true);
  expect(getRecords().events).toMatchObject([{ cost: 12.5, reimbursedAmount: 7.25 }]);
  expect(getRecords().pet.archivedOn).toBeNull();
});

it('erases nothing when the sender restores the file', async () => {
  const { sender, pet, event } = await launchHouseholds();
  await sender.store.dispatch(updateRow('events', event, { cost: 20 }));
  const expectedRows = indexRowContents(listTableRows(sender));
  await restoreBytes(sender, await createSharedPetBytes(sender, pet));
  expect(indexRowContents(listTableRows(sender))).toEqual(expectedRows);
});

it('adds no document whose file the sender lacks', async () => {
  const { sender, document, getRecords, transferPet } = await launchHouseholds();
  sender.services.mediaStorage.files.delete(document.id);
  await transferPet();
  expect(getRecords().attachments).toEqual([]);
});
