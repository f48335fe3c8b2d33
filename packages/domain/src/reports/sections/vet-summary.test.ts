import { describe, expect, it } from 'vitest';

import { createSampleHousehold } from '../../../../../dev/sample-data/sample-household';
import { buildHousehold } from '../../../../../test/support/household-rows';
import {
  createReportFixture,
  createReportTask,
  readBlocks,
  time,
} from '../../../../../test/support/report-fixture';
import { addDays } from '../../calendar/calendar-date';
import { runToCompletion } from '../../utilities/incremental-task';

describe('the first page', () => {
  const { pets, lookupIndex } = buildHousehold(createSampleHousehold(time.now).rows);
  function getFirstPage(name) {
    const household = { lookupIndex, pets: pets.filter(({ pet }) => pet.name === name) };
    return runToCompletion(createReportTask('vetSummary', household)).pages[0];
  }

  it("gives the diabetic cat's dose, its change, the adherence and the readings on each side", () => {
    const page = getFirstPage('Miso');
    const tables = readBlocks(page);
    expect(tables['Current treatments'][0].split('|')).toEqual([
      'Medication: Insulin',
      '3 units at 08:00 and 20:00 Since 28 Dec 2026 Before (8 Nov 2026 – 27 Dec 2026): 2 units at 08:00 and 20:00',
      '7 Jan 2027, 08:00 27 of 27 doses given in the last 14 days',
      '7 Jan 2027, 20:00',
    ]);
    expect(page.find(({ kind }) => kind === 'chart').series.annotations).toEqual([
      { time: '2026-12-28T08:00', label: 'Insulin 3 units' },
    ]);
    // The reading at 07:50 on December 28 precedes the first dose of 3 units.
    expect(tables['Glucose (mg/dL): before and after treatment changes']).toEqual([
      'Insulin 2 units|28 Nov 2026 – 28 Dec 2026|16|284|353|420',
      'Insulin 3 units|28 Dec 2026 – 7 Jan 2027|10|141|205|262',
    ]);
  });

  it("gives the epileptic dog's medicines, the rest of its taper and its seizures on each side", () => {
    const tables = readBlocks(getFirstPage('Biscuit'));
    expect(tables['Current treatments'].slice(0, 2)).toEqual([
      expect.stringMatching(
        /Phenobarbital\|60 mg at 07:30 and 19:30 Since 9 Sept? 2026\|.* 27 of 27 /,
      ),
      expect.stringMatching(
        /Prednisone\|Daily · 10 mg .* Before .* 20 mg .* Planned \(11 Jan 2027 – 15 Jan 2027\): Every 2 days/,
      ),
    ]);
    expect(
      tables['Seizure: before and after treatment changes'].map((row) =>
        row.replace(/\|.*?\|/, '|'),
      ),
    ).toEqual([
      'Before the changes below|92|5|1.6|3 min 5 s',
      'Phenobarbital 60 mg|114|2|0.5|1 min 10 s',
      'Prednisone 20 mg|5|0|–|–',
      'Prednisone 10 mg|1|0|–|–',
    ]);
  });
});

it.each([
  ['a late dose has moved', null, 'Since 1 Oct 2026'],
  ['had ended', '2026-11-01', 'Since 1 Jan 2027 Before (1 Oct 2026 – 1 Nov 2026): Monthly'],
])('dates an unchanged schedule that %s', (_description, end, expectedDates) => {
  const { addEntry, addPhase, readTables } = createReportFixture();
  const entry = addEntry('Wormer', '2026-10-01T09:00', { repeat: 'monthly', end });
  addPhase(entry, '2026-12-20T09:00', { end: null });
  expect(readTables('vetSummary')['Current treatments'][0].split('|')[1]).toBe(
    `Monthly ${expectedDates}`,
  );
});

it('lists current, overdue, unknown and paused treatments, but no finished course', () => {
  const { builder, addEntry, addInsulin, addPhase, readTables } = createReportFixture();
  const insulin = addInsulin('2027-01-05T08:00');
  for (const start of ['2027-01-05T08:00', '2027-01-05T20:00']) builder.addDoseLog(insulin, start);
  builder.addDoseLog(insulin, '2027-01-06T08:00', { status: 'skipped' });
  builder.addDoseLog(insulin, '2027-01-07T08:00', { completedLocalDateTime: null });
  addEntry('Flea', '2026-10-11T09:00', { repeat: 'weekly', repeatInterval: 12 });
  addEntry('Wormer', '2026-11-01T09:00', { repeat: 'monthly', trackedFrom: time.now });
  addEntry('Antibiotic', '2026-05-01T09:00', { repeat: 'daily', end: '2026-05-10' });
  addPhase(addEntry('Drops', '2026-05-01T09:00', { repeat: 'daily' }), '2026-05-03T10:00', {
    kind: 'pause',
  });

  const tables = readTables('vetSummary');
  expect(tables['Current treatments']).toEqual([
    'Medication: Insulin|2 units at 08:00 and 20:00 Since 5 Jan 2027|7 Jan 2027 (time not recorded) 3 of 5 doses given in the last 14 days 1 skipped · 1 not marked|7 Jan 2027, 20:00',
    'Medication: Flea|Every 12 weeks Since 11 Oct 2026|Not recorded 0 of 2 doses given in the last 12 months 2 not marked|Overdue since 11 Oct 2026',
    'Medication: Wormer|Monthly Since 1 Nov 2026|Not recorded|Unknown',
    'Medication: Drops|Paused since 3 May 2026 Daily · 09:00 1 May 2026 – 3 May 2026|Not recorded|–',
  ]);
  expect(tables['Skipped doses and dose notes']).toEqual([
    '6 Jan 2027|Medication|Insulin · 2 units: skipped',
  ]);
});

it("does not count tonight's dose, skipped in advance, as due", () => {
  const { builder, addInsulin, readTables } = createReportFixture();
  const insulin = addInsulin('2027-01-05T20:00', { additionalTimes: ['08:00'] });
  for (const start of ['05T20:00', '06T08:00', '06T20:00', '07T08:00'])
    builder.addDoseLog(insulin, `2027-01-${start}`);
  builder.addDoseLog(insulin, '2027-01-07T20:00', {
    status: 'skipped',
    completedLocalDateTime: null,
  });
  const tables = readTables('vetSummary');
  expect(tables['Current treatments'][0]).toContain(
    '4 of 4 doses given in the last 14 days|8 Jan 2027, 08:00',
  );
  expect(tables['Treatment history'][0]).toMatch(/\|4 of 4 doses given$/);
});

it('keeps a vaccination and a surgery after 21 later notes and 50 events', () => {
  const { builder, addEntry, addEvent, addRecord, readTables } = createReportFixture();
  addEntry('Splenectomy', '2019-03-02T09:00', { type: 'Surgery' });
  addEntry('Rabies', '2019-04-02T09:00', { type: 'Vaccination' });
  const typeId = builder.getLookupId('apptType', 'Vaccination');
  addRecord('appointments', { typeId, start: '2018-05-02T15:00', durationMin: 30 });
  for (let index = 1; index <= 21; index += 1)
    addEntry('Sneezed', `${addDays(time.today, -index)}T09:00`, { type: 'Symptom' });
  for (let index = 0; index < 50; index += 1) addEvent(addDays(time.today, -index));
  expect(readTables('vetSummary')).toMatchObject({
    Surgeries: ['2 Mar 2019|Surgery|Splenectomy'],
    Vaccinations: ['Rabies||No repeat set|2 Apr 2019|–'],
    'Vaccination appointments': ['2 May 2018|Vaccination|'],
    'Recent history (latest 20 of 21)': { length: 20, 0: '6 Jan 2027|Symptom|Sneezed' },
    'Recent events (latest 5 of 50)': { length: 5 },
  });
});

it('distinguishes given, skipped and unmarked single doses, and omits a planned visit', () => {
  const { builder, addEntry, addRecord, readTables } = createReportFixture();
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

  const tables = readTables('vetSummary', {
    range: { startDate: '2026-12-02', endDate: time.today },
  });
  expect(tables['Recent history']).toEqual([
    '20 Dec 2026|Medication|Late',
    '3 Dec 2026|Medication|Forgotten · Overdue',
    '2 Dec 2026|Medication|Refused · Skipped',
  ]);
  expect(tables).not.toHaveProperty('Surgeries');
  expect(readTables('vetSummary')['Treatment history']).toEqual([
    'Medication: Kitten shots|Monthly|1 Oct 2026 – 1 Dec 2026|1 of 3 doses given 2 not marked Last given: 1 Dec 2026',
  ]);
});

it('gives a kennel each vaccine with its status on one page', () => {
  const { builder, addEntry, buildReport, readTables } = createReportFixture();
  const addVaccine = (name, start, fields) =>
    addEntry(name, start, { type: 'Vaccination', repeat: 'yearly', ...fields });
  builder.addDoseLog(addVaccine('Lepto', '2025-12-08T10:00'), '2025-12-08T10:00');
  const rabies = addVaccine('Rabies', '2025-05-14T10:00');
  for (const year of [2025, 2026]) builder.addDoseLog(rabies, `${year}-05-14T10:00`);
  addVaccine('FeLV', '2026-05-01T10:00', { trackedFrom: time.now });
  expect(readTables('vaccinationRecord').Vaccinations).toEqual([
    'Lepto|Yearly|Overdue|8 Dec 2025|8 Dec 2026',
    'Rabies|Yearly Earlier: 14 May 2025|Up to date|14 May 2026|14 May 2027',
    'FeLV|Yearly|Last dose not recorded|–|–',
  ]);
  expect(buildReport('vaccinationRecord').pages).toMatchObject([
    { 0: { period: 'As of 7 Jan 2027' } },
  ]);
});
