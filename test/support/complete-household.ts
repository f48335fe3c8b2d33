import { normalizePrescription } from '@pet-records/domain/treatments/prescriptions';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';

/** Texts that a spreadsheet program would evaluate, or an import trim. */
const VALUE_LIKE_TEXTS = [
  ...['1/2', '8/10', '80%', '1-2', '3:4', '2.50', '007', '1e5', '$5', '(5)', '1 1/2', '8 AM'],
  ...['Mar 5', '5. Mai', '2020-05-07', 'true', 'WAHR', '=1+1', '+49 30 1234', '@home', '- dry'],
  ...["'1/2", ' padded ', 'two\nlines', 'N/A', '12', 'Zoé 味噌 🐈', '<b>&amp;"a",b;c'],
];

function addTreatments({ addRow, addDoseLog, getLookupId }, pet) {
  const addEntry = (type, fields) =>
    addRow('healthEntries', { petId: pet.id, typeId: getLookupId('healthType', type), ...fields });
  const addPhase = (entry, kind, effectiveFrom, changes) =>
    addRow('schedulePhases', {
      ...normalizePrescription({ ...entry, recurrenceStart: null, ...changes }),
      ...{ petId: pet.id, healthEntryId: entry.id, kind, effectiveFrom, firstDose: effectiveFrom },
    });

  const insulin = addEntry('Medication', {
    ...{
      details: 'Insulin',
      start: '2027-01-01T08:00',
      additionalTimes: ['20:00'],
      repeat: 'daily',
    },
    ...{ doseUnit: 'unit', doseAmounts: { '08:00': 2, '20:00': 2 }, reminderOffsetMin: 0 },
    ...{ supplyAmount: 400, supplyCountedAt: '2027-01-02T15:00:41.500Z', hasFollowUp: false },
    trackedFrom: '2027-01-01T12:00',
  });
  addPhase(insulin, 'change', '2027-01-03T12:00', { doseAmounts: { '08:00': 3, '20:00': 2.125 } });
  // Only their order of creation tells these apart.
  for (const kind of ['pause', 'resume', 'stop', 'resume'])
    addPhase(insulin, kind, '2027-01-04T12:00');
  const dose = { amount: 2, doseUnit: 'unit', caregiverName: 'Sam', cost: 1.5 };
  addDoseLog(insulin, '2027-01-02T08:00', {
    ...dose,
    completedLocalDateTime: '2027-01-02T08:10',
    completedAt: '2027-01-02T11:40:05.250Z',
  });
  addDoseLog(insulin, '2027-01-02T20:00', { status: 'skipped', completedLocalDateTime: null });
  addDoseLog(insulin, '2027-01-03T08:00', { completedLocalDateTime: null, notes: '1/2' });

  addEntry('Medication', {
    details: 'Insulin',
    start: '2026-06-01T08:00',
    end: '2026-06-03',
    repeat: 'daily',
  });
  addEntry('Parasite control', { details: 'Wormer', start: '2026-12-01T09:00', repeat: 'monthly' });
  addEntry('Supplement', { start: '2027-01-07T09:00', repeat: 'weekly', weekdays: [1, 3, 5] });
  const painkiller = addEntry('Medication', {
    ...{
      details: 'Meloxicam',
      start: '2027-01-01T09:00',
      repeat: 'asNeeded',
      minIntervalHours: 24,
    },
    ...{ doseUnit: 'tablet', doseAmounts: { '09:00': 0.333333 } },
  });
  addDoseLog(painkiller, '2027-01-05T00:00', { occurrenceStart: null });
}

/** Has a row in every table of a pet, two dogs named Max, and an overdue treatment on 2027-01-07. */
export function buildCompleteHousehold() {
  const builder = createHouseholdBuilder();
  const { rows, addRow, addPet, getLookupId } = builder;
  const pet = addPet('Max', 'Dog', {
    ...{ sex: 'male', neutered: true, birthDate: '2019-03-01', birthDateEstimated: true },
    ...{ microchip: '085112004567890', groupId: getLookupId('group', 'Fosters'), weightUnit: 'lb' },
  });
  addPet('Hop', 'Rabbit', { sex: 'female' });
  const sameNamePet = addPet('Max', 'Dog', { archivedOn: '2026-05-01', archivedTime: '14:30' });
  const addRecord = (table, fields) => addRow(table, { petId: pet.id, ...fields });

  addTreatments(builder, pet);
  for (const details of VALUE_LIKE_TEXTS) {
    addRecord('events', { date: '2026-05-07', typeId: getLookupId('eventType', 'Food'), details });
  }
  addRecord('appointments', {
    ...{ start: '2027-01-12T15:00', typeId: getLookupId('apptType', 'Check-up'), durationMin: 45 },
    ...{ location: 'Riverside Vets', cost: 1234.5, reimbursedAmount: 3.125 },
  });
  const addObservation = (type, fields) =>
    addRecord('observations', { typeId: getLookupId('observationType', type), ...fields });
  addObservation('Glucose', { start: '2027-01-05T07:50', value: 11.875, unit: 'mmol/L' });
  addObservation('Seizure', { start: '2027-01-06T00:00', durationSec: 95, notes: '8/10' });
  addRecord('trainingEntries', { date: '2026-05-07', type: 'Sit', rating: 4, score: -2.5 });
  addRecord('weights', { date: '2027-01-04', valueKg: 12.020212 });
  addRecord('weights', { petId: sameNamePet.id, date: '2026-01-04', valueKg: 30.25 });
  const mediaRows = [
    addRecord('photos', { caption: 'Asleep', takenAt: '2026-05-07T22:30:00.000Z' }),
    addRecord('attachments', { title: 'Lab results', date: '2026-05-07', mediaType: 'image/jpeg' }),
  ];
  const photoFiles = new Map(
    mediaRows.map(({ id }) => [id, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)]),
  );
  return { rows, pet, photoFiles };
}
