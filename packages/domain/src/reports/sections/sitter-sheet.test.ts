import { expect, it } from 'vitest';

import { createReportFixture, time } from '../../../../../test/support/report-fixture';

const range = { startDate: '2027-01-07', endDate: '2027-01-15' };

it('has one box per dose with its amount, and none for a skipped dose, whose note it shows', () => {
  const { builder, addEntry, addInsulin, addPhase, readTables } = createReportFixture();
  const insulin = addInsulin('2027-01-01T08:00', { end: '2027-01-10' });
  addPhase(insulin, '2027-01-09T12:00', {
    kind: 'step',
    doseAmounts: { '08:00': 2, '20:00': 1.5 },
  });
  builder.addDoseLog(insulin, '2027-01-07T08:00');
  builder.addDoseLog(insulin, '2027-01-08T20:00', { status: 'skipped', notes: 'Fasting' });
  addEntry('Wormer', '2027-01-08T12:00', { repeat: 'weekly' });
  expect(readTables('sitterSheet', { range })).toEqual({
    'Doses for Miso, 7 Jan – 13 Jan': [
      'Medication: Insulin · 2 units|08:00|[x]|[ ]|[ ]|[ ]|||',
      'Medication: Wormer|12:00||[ ]|||||',
      'Medication: Insulin · 2 units|20:00|[ ]|✕|||||',
      'Medication: Insulin · 1.5 units|20:00|||[ ]|[ ]|||',
    ],
    '✕ Skipped: do not give': ['Insulin · 2 units|8 Jan 2027, 20:00|Fasting'],
    'Doses for Miso, 14 Jan – 15 Jan': ['Medication: Wormer|12:00||[ ]|||||'],
  });
});

it('puts the amount beside the name, ahead of the instructions', () => {
  const { addInsulin, readTables } = createReportFixture();
  addInsulin('2027-01-01T08:00', { details: 'Insulin\nSkip if not eating.' });
  expect(readTables('sitterSheet', { range })['Doses for Miso, 7 Jan – 13 Jan'][0]).toContain(
    'Medication: Insulin · 2 units Skip if not eating.|08:00',
  );
});

it('names an overdue dose, a course without a repeat, and as-needed and paused medicines', () => {
  const { builder, addEntry, addInsulin, addPhase, readTables } = createReportFixture();
  addEntry('Heartworm', '2026-12-01T09:00', { repeat: 'monthly' });
  addEntry('Eye drops, twice a day', '2027-01-04T09:00', {
    end: '2027-01-12',
    trackedFrom: time.now,
  });
  addEntry('Old ointment', '2027-01-01T09:00', { end: '2027-01-06', trackedFrom: time.now });
  const asNeeded = {
    repeat: 'asNeeded',
    minIntervalHours: 24,
    doseUnit: 'mg',
    doseAmounts: { '12:00': 8 },
  };
  const cerenia = addEntry('Cerenia', '2026-12-01T12:00', asNeeded);
  addPhase(cerenia, '2027-01-07T08:00', { doseAmounts: { '12:00': 4 } });
  builder.addDoseLog(cerenia, '2027-01-06T22:00', { occurrenceStart: null });
  addPhase(addEntry('Gabapentin', '2026-12-01T12:00', asNeeded), '2027-01-07T08:00', {
    kind: 'stop',
  });
  addPhase(addInsulin('2027-01-01T08:00'), '2027-01-05T10:00', { kind: 'pause' });
  expect(readTables('sitterSheet', { range })).toEqual({
    'Overdue when this sheet was made (7 Jan 2027, 09:00)': [
      'Heartworm · Overdue since 1 Dec 2026',
      'Ask the owner whether anything here is still to be given.',
    ],
    'Treatments with no set times': [
      'Medication: Eye drops, twice a day|4 Jan 2027 – 12 Jan 2027|',
    ],
    'Only when needed': [
      'Medication: Cerenia|As needed · 4 mg · At least 24 hours apart Last given: 6 Jan 2027, 22:00|',
    ],
    'Paused: do not give': ['Insulin'],
  });
});

it('has no box for a symptom, or for a dose that a later one has overtaken', () => {
  const { addEntry, readTables } = createReportFixture();
  addEntry('Vomited twice', '2027-01-07T10:00', { type: 'Symptom' });
  expect(readTables('sitterSheet', { range })).toEqual({
    Doses: ['No doses are scheduled on these dates.'],
  });
  addEntry('Drops', '2027-01-07T02:00', {
    repeat: 'daily',
    additionalTimes: ['08:00'],
    end: '2027-01-08',
  });
  expect(readTables('sitterSheet', { range })['Doses for Miso, 7 Jan – 13 Jan']).toEqual([
    'Medication: Drops|02:00|–|[ ]|||||',
    'Medication: Drops|08:00|[ ]|[ ]|||||',
  ]);
});

it('starts with a list of every pet', () => {
  const { builder, addInsulin, buildReport } = createReportFixture();
  addInsulin('2027-01-01T08:00');
  builder.addPet('Pip', 'Bird');
  expect(buildReport('sitterSheet', { range, petCount: 2 }).pages[0][0].rows).toEqual([
    { cells: ['Miso · Cat', 'Insulin'] },
    { cells: ['Pip · Bird', '–'] },
  ]);
});
