import { beforeEach, expect, it } from 'vitest';

import { createHouseholdBuilder } from '../../../../dev/sample-data/household-builder';
import { buildHousehold } from '../../../../test/support/household-rows';
import { addDays, UNBOUNDED_RANGE } from '../calendar/calendar-date';
import { createFormatter } from '../formatting/formatter';
import { createReport, REPORT_SECTIONS } from './create-report';
import { renderReportHtml } from './html/render-html';

const time = { now: '2027-01-07T09:00', today: '2027-01-07', timeZone: 'UTC' };
const formatter = createFormatter({
  locale: 'en-GB',
  clock: '24h',
  currency: '£',
  weightUnit: 'lb',
});
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

let builder, pet;
beforeEach(() => {
  builder = createHouseholdBuilder();
  pet = builder.addPet('Miso', 'Cat');
});

const addRecord = (table, fields) => builder.addRow(table, { petId: pet.id, ...fields });
const addEvent = (date, cost) =>
  addRecord('events', { date, cost, typeId: builder.getLookupId('eventType', 'Food') });
const addEntry = (details, start, fields) =>
  addRecord('healthEntries', {
    details,
    start,
    repeat: 'none',
    typeId: builder.getLookupId('healthType', 'Medication'),
    ...fields,
  });
const addInsulin = (start, fields) =>
  addEntry('Insulin', start, { repeat: 'daily', additionalTimes: ['20:00'], ...fields });

function buildReport(section, range = UNBOUNDED_RANGE) {
  const { pets, lookupIndex } = buildHousehold(builder.rows);
  return createReport(section, pets.slice(-1), { lookupIndex, formatter, time, range });
}

function formatCell(cell) {
  if (typeof cell === 'string') return cell.replace(/\s/g, ' ');
  return cell.barFraction ?? (cell.isChecked ? '[x]' : '[ ]');
}

/** The rows of each table as text, by heading. */
function readTables(section, range) {
  const tables = buildReport(section, range)
    .pages.flat()
    .filter(({ kind }) => kind === 'table');
  return Object.fromEntries(
    tables.map(({ heading, rows }) => [
      heading,
      rows.map(({ cells }) => cells.map(formatCell).join('|')),
    ]),
  );
}

it('includes both ends of the range, newest first, with an exact total', () => {
  addEvent('2026-12-31', 5);
  addEvent('2027-01-01', 0.1);
  addEvent('2027-01-31', 0.2);
  expect(readTables('events', JANUARY)).toEqual({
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

  expect(readTables('appointments', JANUARY).Appointments[0]).toBe(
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

it('lists a course that began before the range without its cost, with the doses in the range', () => {
  addEntry('Dental', '2026-06-01T09:00');
  const insulin = addInsulin('2026-12-01T08:00', { cost: 62 });
  builder.addDoseLog(insulin, '2026-12-31T20:00');
  builder.addDoseLog(insulin, '2027-01-02T08:00', { status: 'skipped', notes: 'Not eating' });
  builder.addDoseLog(insulin, '2027-01-02T20:00', {
    completedLocalDateTime: '2027-01-02T20:15',
    cost: 3,
  });
  expect(readTables('health', JANUARY)).toEqual({
    'Health entries': ['1 Dec 2026 08:00|Medication|Insulin Daily, 08:00 and 20:00'],
    'Dose history': [
      'Medication: Insulin|2 Jan 2027, 20:00|Done at 20:15|£3.00',
      'Medication: Insulin|2 Jan 2027, 08:00|Skipped Not eating|',
      'Total|||£3.00',
    ],
  });
});

it('lists current treatments, most urgent first, and skipped doses in the vet summary', () => {
  const insulin = addInsulin('2027-01-05T08:00');
  for (const start of ['2027-01-05T08:00', '2027-01-05T20:00', '2027-01-07T08:00']) {
    builder.addDoseLog(insulin, start);
  }
  builder.addDoseLog(insulin, '2027-01-06T08:00', { status: 'skipped' });
  addEntry('Flea', '2026-10-11T09:00', { repeat: 'weekly', repeatInterval: 12 });
  addEntry('Antibiotic', '2026-05-01T09:00', { repeat: 'daily', end: '2026-05-10' });

  const tables = readTables('vetSummary');
  expect(tables['Current treatments']).toEqual([
    'Medication: Flea|Every 12 weeks From 11 Oct 2026|Not recorded|Overdue since 3 Jan 2027',
    'Medication: Insulin|Daily, 08:00 and 20:00 From 5 Jan 2027|7 Jan 2027, 08:00 3 of 5 doses in the last 14 days|7 Jan 2027, 20:00',
  ]);
  expect(tables['Skipped doses and dose notes']).toEqual([
    '6 Jan 2027|Medication|Insulin: skipped',
  ]);
});

it('distinguishes done, skipped and unmarked doses in the vet summary', () => {
  const addSingleDose = (details, day) => addEntry(details, `2026-12-0${day}T09:00`);
  builder.addDoseLog(addSingleDose('Late', 1), '2026-12-01T09:00', {
    completedLocalDateTime: '2026-12-20T10:00',
  });
  builder.addDoseLog(addSingleDose('Refused', 2), '2026-12-02T09:00', { status: 'skipped' });
  addSingleDose('Forgotten', 3);
  const course = addEntry('Kitten shots', '2026-10-01T09:00', {
    repeat: 'monthly',
    end: '2026-12-05',
  });
  builder.addDoseLog(course, '2026-12-01T09:00');
  const typeId = builder.getLookupId('apptType', 'Surgery');
  addRecord('appointments', { typeId, start: '2027-01-07T15:00', durationMin: 30 });

  const range = { startDate: '2026-12-02', endDate: time.today };
  expect(readTables('vetSummary', range)['Recent history']).toEqual([
    '20 Dec 2026|Medication|Late',
    '3 Dec 2026|Medication|Forgotten · Not marked as done',
    '2 Dec 2026|Medication|Refused · Skipped',
    '1 Oct 2026|Medication|Kitten shots · Monthly, until 5 Dec 2026 · Last done 1 Dec 2026',
  ]);
});

it('omits the cost column from a table without costs', () => {
  addEvent('2027-01-01');
  expect(buildReport('events').pages[0][1].columns).toMatchObject([
    { label: 'Date', widthPercent: 16 },
    { label: 'Type', widthPercent: 19 },
    { label: 'Details', widthPercent: 65 },
  ]);
});

it('keeps an old operation in the vet summary after many newer events', () => {
  addEntry('Splenectomy', '2019-03-02T09:00');
  for (let index = 0; index < 50; index += 1) addEvent(addDays(time.today, -index));
  const tables = readTables('vetSummary');
  expect(tables['Recent history']).toEqual(['2 Mar 2019|Medication|Splenectomy']);
  expect(tables['Recent events (latest 5 of 50)']).toHaveLength(5);
});

it('has one checkbox per dose in the sitter sheet, and no unchecked one for a marked dose', () => {
  const insulin = addInsulin('2027-01-01T08:00', { end: '2027-01-09' });
  builder.addDoseLog(insulin, '2027-01-07T08:00');
  builder.addDoseLog(insulin, '2027-01-08T20:00', { status: 'skipped' });
  addEntry('Wormer', '2027-01-01T12:00', { repeat: 'weekly' });
  expect(readTables('sitterSheet', { startDate: '2027-01-07', endDate: '2027-01-15' })).toEqual({
    'Doses for Miso, 7 Jan – 13 Jan': [
      'Medication: Insulin|08:00|[x]|[ ]|[ ]||||',
      'Medication: Wormer|12:00||[ ]|||||',
      'Medication: Insulin|20:00|[ ]|Skip|[ ]||||',
    ],
    'Doses for Miso, 14 Jan – 15 Jan': ['Medication: Wormer|12:00||[ ]|||||'],
  });
});

it.each(REPORT_SECTIONS)('explains an empty %s report on one page', (section) => {
  expect(buildReport(section, JANUARY).pages).toMatchObject([
    [{ kind: 'identity', name: 'Miso' }, { kind: 'note' }],
  ]);
});

it.each(REPORT_SECTIONS)("escapes every user's text in the %s report", (section) => {
  const text = '<img src=x onerror=alert(1)>';
  pet = builder.addPet(text, text, {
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

  const html = renderReportHtml(buildReport(section, JANUARY), formatter);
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
