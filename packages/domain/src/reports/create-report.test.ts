import { beforeEach, expect, it } from 'vitest';

import { createReportFixture, JANUARY, time } from '../../../../test/support/report-fixture';
import { addDays } from '../calendar/calendar-date';
import { runToCompletion } from '../utilities/incremental-task';
import { renderReportHtml } from './html/render-html';
import { REPORT_SECTIONS } from './report-sections';

let builder,
  addRecord,
  addEvent,
  addInsulin,
  addPhase,
  addObservation,
  createTask,
  buildReport,
  readTables;
beforeEach(() => {
  ({
    builder,
    addRecord,
    addEvent,
    addInsulin,
    addPhase,
    addObservation,
    createTask,
    buildReport,
    readTables,
  } = createReportFixture());
});

it('includes both ends of the range, newest first, with an exact total', () => {
  addEvent('2026-12-31', 5);
  addEvent('2027-01-01', 0.1);
  addEvent('2027-01-31', 0.2);
  expect(readTables('events', { range: JANUARY })).toEqual({
    Events: ['31 Jan 2027|Food||£0.20', '1 Jan 2027|Food||£0.10', 'Total|||£0.30'],
  });
});

it('uses the chosen clock, weight unit and currency', () => {
  const typeId = builder.getLookupId('apptType', 'Check-up');
  addRecord('appointments', {
    typeId,
    start: '2027-01-31T15:00',
    durationMin: 30,
    location: 'Riverside',
    cost: 80,
  });
  addRecord('trainingEntries', {
    date: '2027-01-02',
    type: 'Recall',
    rating: 4,
    score: 0,
    cost: 20,
  });
  addRecord('weights', { date: '2027-01-01', valueKg: 10 });
  addRecord('weights', { date: '2027-01-05', valueKg: 12 });

  expect(readTables('appointments', { range: JANUARY }).Appointments[0]).toBe(
    '31 Jan 2027 15:00|Check-up|Riverside · 30 min|£80.00',
  );
  expect(readTables('training').Training[0]).toBe('2 Jan 2027|Recall|4 of 5 stars Score 0||£20.00');
  expect(readTables('weights').Weights).toEqual([
    '5 Jan 2027|26.5 lb|+4.5 lb',
    '1 Jan 2027|22.0 lb|',
  ]);
  expect(readTables('costs')['Costs by type']).toEqual([
    'Check-up|1|£80.00',
    'Training|0.25|£20.00',
    'Total||£100.00',
  ]);
});

it('omits the cost column from a table without costs', () => {
  addEvent('2027-01-01');
  expect(buildReport('events').pages[0][1].columns).toMatchObject([
    { label: 'Date', widthPercent: 18 },
    { label: 'Type', widthPercent: 22 },
    { label: 'Details', widthPercent: 60 },
  ]);
});

it.each(REPORT_SECTIONS)('explains an empty %s report on one page', (section) => {
  expect(buildReport(section, { range: JANUARY }).pages).toMatchObject([
    [{ kind: 'identity', name: 'Miso' }, { kind: 'note' }],
  ]);
});

it.each(REPORT_SECTIONS)("escapes every user's text in the %s report", (section) => {
  const text = '<img src=x onerror=alert(1)>';
  builder.addPet(text, text, {
    breed: text,
    microchip: text,
    medicalAlerts: text,
    vetContact: text,
    careInstructions: text,
  });
  const fields = { typeId: builder.getLookupId('eventType', text), details: text, cost: 1 };
  addRecord('events', { ...fields, date: time.today });
  addRecord('appointments', { ...fields, start: time.now, durationMin: 5, location: text });
  addRecord('trainingEntries', { date: time.today, type: text, comments: text });
  builder.addDoseLog(addInsulin(time.now, fields), time.now, { notes: text });
  addObservation(text, time.now, { value: 1, unit: text, notes: text });

  const html = runToCompletion(
    renderReportHtml(buildReport(section, { range: JANUARY, listsDoses: true })),
  );
  expect(html).not.toContain('<img');
  expect(html).toContain('<h1>&lt;img src=x onerror=alert(1)&gt;</h1>');
});

it.each([
  ['Miso', 'Miso Health report 2027-01-07'],
  ['../Mr. "B" 100%', 'Mr B 100 Health report 2027-01-07'],
  ['🐕'.repeat(100), `${'🐕'.repeat(24)}… Health report 2027-01-07`],
])('derives a valid file name from pet name %#', (name, expectedFileName) => {
  builder.addPet(name, 'Dog');
  expect(buildReport('health').fileName).toBe(expectedFileName);
});

it('shows what was paid back, and the rest, for the costs in the range', () => {
  addEvent('2026-12-31', 500, { reimbursedAmount: 400 });
  addEvent('2027-01-02', 100, { reimbursedAmount: 30.1 });
  addEvent('2027-01-03', 20);
  expect(readTables('costs', { range: JANUARY })['All costs']).toEqual([
    '3 Jan 2027|Food|Event|£20.00|',
    '2 Jan 2027|Food|Event|£100.00|£30.10',
    'Total|||£120.00|£30.10',
    'Out of pocket|||£89.90|',
  ]);
});

it("lists weights in the pet's unit, with the treatment changes between them", () => {
  builder.addPet('Pip', 'Bird', { weightUnit: 'g' });
  addRecord('weights', { date: '2027-01-01', valueKg: 0.034 });
  addRecord('weights', { date: '2027-01-06', valueKg: 0.036 });
  addPhase(addInsulin('2026-12-01T08:00'), '2027-01-03T08:00', {
    doseAmounts: { '08:00': 3, '20:00': 3 },
  });
  expect(readTables('weights').Weights).toEqual([
    '6 Jan 2027|Insulin 3 units (3 Jan 2027)|36 g|+2 g',
    '1 Jan 2027||34 g|',
  ]);
  expect(buildReport('weights').pages[0].slice(0, 2)).toMatchObject([
    { facts: [{ value: '36 g on 6 Jan 2027' }] },
    { series: { unit: 'g', annotations: [{ time: '2027-01-03', label: 'Insulin 3 units' }] } },
  ]);
});

it.each(['vetSummary', 'observations', 'health', 'weights', 'costs'])(
  'makes a long %s report in many steps, whose progress never falls',
  (section) => {
    const insulin = addInsulin('2025-01-01T08:00');
    for (let index = 0; index < 700; index += 1) {
      const date = addDays('2025-01-01', index);
      builder.addDoseLog(insulin, `${date}T08:00`, { cost: 1 });
      addObservation('Glucose', `${date}T12:00`, { value: index });
      addRecord('weights', { date, valueKg: 4 });
    }
    const fractions = [0, ...createTask(section, { listsDoses: true }), 1];
    expect(fractions.length).toBeGreaterThan(100);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  },
);
