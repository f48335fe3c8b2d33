import { planStep } from '@pet-records/domain/treatments/plan-change';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';

/** One pet with rows in every table. `getText` supplies each name, label and note. */
export function createHouseholdRows(getText = (text) => text, cost = 48.5) {
  const { rows, addPet, addRow, addDoseLog, getLookupId } = createHouseholdBuilder();
  const { id: petId, createdAt } = addPet(getText('Miso'), getText('Cat'), {
    breed: getText('Siamese'),
    birthDate: '2015-09-07',
    microchip: getText('900 000 123 456 789'),
    groupId: getLookupId('group', getText('Indoor')),
    medicalAlerts: getText('Diabetic'),
    vetContact: getText('Riverside Vets, 12 Mill Road, (555) 010-0142 '),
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
    doseUnit: 'unit',
    doseAmounts: { '08:00': 2, '20:00': 2 },
    supplyAmount: 30,
    supplyCountedAt: '2027-01-05T00:00:00.000Z',
  });
  addRow('schedulePhases', {
    ...planStep({ ...entry, start: '2027-01-06T08:00', doseAmounts: { '08:00': 3, '20:00': 3 } }),
    petId,
    healthEntryId: entry.id,
  });
  addDoseLog(entry, entry.start, { notes: getText('With food'), cost });
  const vaccination = {
    petId,
    typeId: getLookupId('healthType', 'Vaccination'),
    repeat: 'yearly',
    start: '2026-05-14T10:00',
  };
  const rabies = addRow('healthEntries', { ...vaccination, details: getText('Rabies') });
  addDoseLog(rabies, rabies.start);
  addRow('healthEntries', {
    ...vaccination,
    details: getText('FeLV'),
    trackedFrom: '2027-01-01T00:00',
  });
  addRow('attachments', {
    petId,
    recordTable: 'healthEntries',
    recordId: rabies.id,
    title: getText('Rabies certificate'),
    date: '2026-05-14',
    mediaType: 'application/pdf',
  });
  const reading = {
    petId,
    typeId: getLookupId('observationType', 'Glucose'),
    unit: getText('mg/dL'),
  };
  addRow('observations', {
    ...reading,
    start: '2027-01-05T17:00',
    value: 240,
    notes: getText('Before dinner'),
  });
  addRow('observations', { ...reading, start: '2027-01-07T07:50', value: cost });
  const typeId = getLookupId('observationType', getText('Seizure'));
  addRow('observations', { petId, typeId, start: '2026-12-15T05:10', durationSec: 95 });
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
  const { rows, addPet, getLookupId } = createHouseholdBuilder();
  addPet('Miso', 'Cat', { groupId: getLookupId('group', 'Indoor') });
  return rows;
}
