import { expect, it } from 'vitest';

import { createReportFixture, JANUARY } from '../../../../../test/support/report-fixture';

it('keeps "2 units" until the details change, and "3 units" after', () => {
  const { builder, addEntry, addPhase, readTables } = createReportFixture();
  const entry = addEntry('Insulin 2 units', '2027-01-05T08:00', { repeat: 'daily' });
  addPhase(entry, '2027-01-06T12:00', { details: 'Insulin 3 units' });
  for (const day of [5, 6, 7]) builder.addDoseLog(entry, `2027-01-0${day}T08:00`);
  expect(readTables('health', { listsDoses: true })).toEqual({
    'Health entries': ['5 Jan 2027 08:00|Medication|Insulin 2 units'],
    'Treatment history': [
      'Medication: Insulin 3 units|Daily · 08:00|Since 7 Jan 2027|1 of 1 dose given',
      'Medication: Insulin 2 units|Daily · 08:00|5 Jan 2027 – 6 Jan 2027|2 of 2 doses given',
    ],
    'Dose history': [
      'Insulin 3 units|7 Jan 2027, 08:00|Done at 08:00',
      'Insulin 2 units|6 Jan 2027, 08:00|Done at 08:00',
      'Insulin 2 units|5 Jan 2027, 08:00|Done at 08:00',
    ],
  });
  expect(readTables('vetSummary')['Current treatments'][0]).toContain(
    'Insulin 3 units|Daily · 08:00 Since 7 Jan 2027 Before (5 Jan 2027 – 6 Jan 2027): Insulin 2 units',
  );
});

it('counts the doses of each phase, and lists none unless asked', () => {
  const { builder, addInsulin, addPhase, readTables } = createReportFixture();
  const insulin = addInsulin('2026-12-01T08:00', { trackedFrom: '2027-01-01T00:00' });
  addPhase(insulin, '2027-01-03T07:00', { kind: 'pause' });
  addPhase(insulin, '2027-01-07T07:00', { kind: 'resume' });
  builder.addDoseLog(insulin, '2027-01-01T08:00');
  builder.addDoseLog(insulin, '2027-01-01T20:00', { amount: 1, doseUnit: 'unit' });
  builder.addDoseLog(insulin, '2027-01-02T08:00', { status: 'skipped' });
  builder.addDoseLog(insulin, '2027-01-02T14:00', { occurrenceStart: null });
  const tables = readTables('health');
  expect(Object.keys(tables)).toEqual(['Health entries', 'Treatment history']);
  expect(tables['Treatment history']).toEqual([
    'Medication: Insulin|2 units at 08:00 and 20:00|Since 7 Jan 2027|0 of 1 dose given 1 not marked',
    'Medication: Insulin|Paused|3 Jan 2027 – 7 Jan 2027|',
    'Medication: Insulin|2 units at 08:00 and 20:00|1 Dec 2026 – 2 Jan 2027|2 of 4 doses given 1 skipped · 1 not marked · 1 extra dose · 1 with a different amount Counted: 1 Jan 2027 – 2 Jan 2027',
  ]);
});

it('counts the doses before a recurrenceStart as scheduled ones, since the start', () => {
  const { builder, addEntry, readTables } = createReportFixture();
  const entry = addEntry('Wormer', '2026-10-05T08:00', {
    repeat: 'monthly',
    recurrenceStart: '2026-11-20T08:00',
  });
  builder.addDoseLog(entry, '2026-10-05T08:00');
  builder.addDoseLog(entry, '2026-11-05T08:00', { completedLocalDateTime: '2026-11-20T10:00' });
  builder.addDoseLog(entry, '2026-12-20T08:00');
  expect(readTables('health')['Treatment history']).toEqual([
    'Medication: Wormer|Monthly|Since 5 Oct 2026|3 of 3 doses given Last given: 20 Dec 2026',
  ]);
});

it('lists a course that began before the range without its cost, with the doses in the range', () => {
  const { builder, addEntry, addInsulin, readTables } = createReportFixture();
  addEntry('Dental', '2026-06-01T09:00');
  const insulin = addInsulin('2026-12-01T08:00', { end: '2027-01-02', cost: 62 });
  builder.addDoseLog(insulin, '2026-12-31T20:00');
  builder.addDoseLog(insulin, '2027-01-01T20:00', { completedLocalDateTime: null });
  builder.addDoseLog(insulin, '2027-01-02T08:00', { status: 'skipped', notes: 'Not eating' });
  builder.addDoseLog(insulin, '2027-01-02T20:00', {
    completedLocalDateTime: '2027-01-02T20:15',
    cost: 3,
  });
  expect(readTables('health', { range: JANUARY, listsDoses: true })).toMatchObject({
    'Health entries': ['1 Dec 2026 08:00|Medication|Insulin'],
    'Total health costs': ['£3.00, of which £3.00 was entered with doses'],
    'Dose history': [
      'Insulin · 2 units|2 Jan 2027, 20:00|Done at 20:15|£3.00',
      'Insulin · 2 units|2 Jan 2027, 08:00|Skipped Not eating|',
      'Insulin · 2 units|1 Jan 2027, 20:00|Done (time not recorded)|',
      'Insulin · 2 units|1 Jan 2027, 08:00|Not marked|',
      'Total|||£3.00',
    ],
  });
});

it('counts the doses of an as-needed medicine, years apart', () => {
  const { builder, addEntry, readTables } = createReportFixture();
  const entry = addEntry('Cerenia', '2021-01-01T12:00', { repeat: 'asNeeded' });
  for (const start of ['2021-02-01T10:00', '2026-11-01T10:00']) {
    builder.addDoseLog(entry, start, { occurrenceStart: null });
  }
  expect(readTables('health')['Treatment history']).toEqual([
    'Medication: Cerenia|As needed|Since 1 Jan 2021|2 doses given',
  ]);
});
