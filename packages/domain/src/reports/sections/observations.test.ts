import { expect, it } from 'vitest';

import { createReportFixture } from '../../../../../test/support/report-fixture';
import { addMinutes } from '../../calendar/calendar-date';

it('keeps units apart, and limits the report to the requested type', () => {
  const { builder, addObservation, readTables } = createReportFixture();
  addObservation('Glucose', '2027-01-04T08:00', { value: 200, unit: 'mg/dL' });
  addObservation('Glucose', '2027-01-05T08:00', { value: 300, unit: 'mg/dL', notes: 'Ate late' });
  addObservation('Glucose', '2027-01-06T08:00', { value: 9.5, unit: 'mmol/L' });
  addObservation('Seizure', '2027-01-06T09:00', { durationSec: 45 });
  expect(
    readTables('observations', { typeId: builder.getLookupId('observationType', 'Glucose') }),
  ).toEqual({
    'Glucose (mmol/L): summary': ['4 Jan 2027 – 6 Jan 2027|1|9.5|9.5|9.5'],
    'Glucose (mg/dL): summary': ['4 Jan 2027 – 6 Jan 2027|2|200|250|300'],
    'Glucose: all records': [
      '6 Jan 2027, 08:00|9.5 mmol/L|',
      '5 Jan 2027, 08:00|300 mg/dL|Ate late',
      '4 Jan 2027, 08:00|200 mg/dL|',
    ],
  });
  expect(readTables('observations')['Seizure: all records']).toEqual(['6 Jan 2027, 09:00|45 s|']);
});

it('counts no seizure-free days before the first recorded one, and gives the time since a dose', () => {
  const { builder, addInsulin, addObservation, readTables } = createReportFixture();
  builder.addDoseLog(addInsulin('2026-11-01T08:00'), '2027-01-01T08:00');
  addObservation('Seizure', '2027-01-01T11:00');
  expect(readTables('observations')).toEqual({
    'Seizure: before and after treatment changes': [
      'Insulin 2 units|1 Jan 2027 – 7 Jan 2027|6|1|–|–',
    ],
    'Seizure: all records': ['1 Jan 2027, 11:00|3 h after Insulin|'],
  });
});

it('keeps the extremes and both ends in the chart of a long series', () => {
  const { addObservation, buildReport } = createReportFixture();
  const values = Array.from(
    { length: 1500 },
    (_value, index) => ({ 0: 101, 700: 30, 701: 600, 1499: 102 })[index] ?? 100 + (index % 5),
  );
  values.forEach((value, index) =>
    addObservation('Glucose', addMinutes('2026-10-01T00:00', 60 * index), { value }),
  );
  const samples = buildReport('observations').pages[0][1].series.samples.map(({ value }) => value);
  expect(samples.length).toBeLessThan(610);
  expect([samples[0], Math.min(...samples), Math.max(...samples), samples.at(-1)]).toEqual([
    101, 30, 600, 102,
  ]);
});
