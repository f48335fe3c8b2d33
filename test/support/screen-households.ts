import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';

/** One pet with one row in every table. `getText` supplies each name, label and note. */
export function createHouseholdRows(getText = (text) => text, cost = 48.5) {
  const { rows, addPet, addRow, addDoseLog, getLookupId } = createHouseholdBuilder();
  const { id: petId, createdAt } = addPet(getText('Miso'), getText('Cat'), {
    breed: getText('Siamese'),
    birthDate: '2015-09-07',
    microchip: getText('900 000 123 456 789'),
    groupId: getLookupId('group', getText('Indoor')),
    medicalAlerts: getText('Diabetic'),
    vetContact: getText('Riverside Vets'),
    careInstructions: getText('Feed first'),
  });
  const getFields = (kind, label) => ({
    petId,
    typeId: getLookupId(kind, getText(label)),
    details: getText('Details'),
    cost,
  });
  addRow('events', { ...getFields('eventType', 'Food'), date: '2027-01-02' });
  addRow('appointments', {
    ...getFields('apptType', 'Check-up'),
    start: '2027-01-08T15:00',
    durationMin: 30,
    location: getText('Riverside Vets'),
    reminderOffsetMin: 60,
  });
  const entry = addRow('healthEntries', {
    ...getFields('healthType', 'Medication'),
    start: '2027-01-05T08:00',
    repeat: 'daily',
    additionalTimes: ['20:00'],
    reminderOffsetMin: 0,
  });
  addDoseLog(entry, entry.start, { notes: getText('With food'), cost });
  addRow('trainingEntries', { petId, date: '2027-01-03', type: getText('Sit'), rating: 4, cost });
  addRow('weights', { petId, date: '2026-11-20', valueKg: 4.2 });
  addRow('weights', { petId, date: '2027-01-04', valueKg: 4.25 });
  addRow('photos', { petId, caption: getText('Asleep'), takenAt: createdAt });
  addPet(getText('Biscuit'), 'Dog', { archivedOn: '2026-05-01' });
  return rows;
}

/** Every text is a 60-character word followed by short ones, and every cost is the greatest. */
export function createLongTextRows() {
  const padText = (text) => text.padEnd(60, 'w').padEnd(199, ' and more');
  return createHouseholdRows(padText, 999_999_999.99);
}

export function createRecordlessRows() {
  const { rows, addPet } = createHouseholdBuilder();
  addPet('Miso', 'Cat');
  return rows;
}
