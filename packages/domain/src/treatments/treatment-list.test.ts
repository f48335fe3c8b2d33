import { expect, it } from 'vitest';

import { buildEntry, buildPetRecords } from '../../../../test/support/row-builders';
import { createLocalTime } from '../calendar/local-time';
import { listTreatmentsBySection } from './treatment-list';

it('lists current, planned and past entries, each newest first', () => {
  const healthEntries = [
    { details: 'Insulin', start: '2026-09-01T08:00' },
    { details: 'Surgery', start: '2015-06-01T08:00', repeat: 'none' },
    { details: 'Booster', start: '2027-03-01T08:00', repeat: 'none' },
    { details: 'Course with an overdue last dose', start: '2027-01-01T08:00', end: '2027-01-07' },
    { details: 'Cerenia', start: '2026-12-01T08:00', repeat: 'asNeeded' },
  ].map((fields) => buildEntry(fields));
  const time = createLocalTime(Date.parse('2027-01-08T09:00Z'), 'UTC');
  expect(
    listTreatmentsBySection(buildPetRecords({ healthEntries }), time).map(
      ({ section, treatment }) => `${section}: ${treatment.entry.details}`,
    ),
  ).toEqual([
    'current: Cerenia',
    'current: Insulin',
    'planned: Booster',
    'past: Course with an overdue last dose',
    'past: Surgery',
  ]);
});
