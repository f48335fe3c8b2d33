import { describe, expect, it } from 'vitest';

import {
  buildEntry,
  buildLocalTime,
  buildLog,
  buildObservation,
  buildPetRecords,
  buildPhase,
  formatter,
  lookupIndex,
  summaryContext,
} from '../../../../test/support/row-builders';
import { getDefaultItemId } from '../lookups/default-items';
import { planStep } from '../treatments/plan-change';
import { findPrecedingDose, formatPrecedingDose } from './preceding-dose';
import { listTreatmentChanges } from './treatment-changes';

const insulin = buildEntry({ details: 'Insulin', doseUnit: 'unit', doseAmounts: { '08:00': 2 } });

describe('listTreatmentChanges', () => {
  const buildChange = (day, kind, fields) =>
    buildPhase(insulin, {
      ...planStep({ ...insulin, start: `2027-01-${day}T08:00`, ...fields }),
      kind,
    });

  function describeChanges(schedulePhases, healthEntries = [insulin]) {
    const records = buildPetRecords({ healthEntries, schedulePhases });
    return listTreatmentChanges(records, '2027-01-20T12:00', summaryContext).map(
      ({ time, label }) => `${time.slice(8)} ${label}`,
    );
  }

  it('marks each change at its first dose, and none that is still planned', () => {
    expect(
      describeChanges([
        buildChange('05', 'change', { doseAmounts: { '08:00': 3 } }),
        buildChange('08', 'pause'),
        buildChange('10', 'resume'),
        buildChange('12', 'step', { repeatInterval: 2, end: '2027-01-16' }),
        buildChange('25', 'step'),
      ]),
    ).toEqual([
      '01T08:00 Insulin 2 units',
      '05T08:00 Insulin 3 units',
      '08T00:00 Insulin paused',
      '10T08:00 Insulin 2 units',
      '12T08:00 Insulin · Every 2 days · 2 units at 8:00 AM',
      '16T23:59 Insulin ended',
    ]);
  });

  it('marks neither a new end date nor a step after a stop', () => {
    expect(
      describeChanges([
        buildChange('03', 'change', { end: '2027-01-09' }),
        buildChange('05', 'stop', { end: '2027-01-09' }),
        buildChange('10', 'step', { doseAmounts: { '08:00': 1 } }),
      ]),
    ).toEqual(['01T08:00 Insulin 2 units', '05T00:00 Insulin stopped']);
  });

  it('ignores vaccinations, single doses and as-needed medicines', () => {
    const entries = [
      buildEntry({ typeId: getDefaultItemId('healthType', 'Vaccination'), repeat: 'yearly' }),
      buildEntry({ repeat: 'none' }),
      buildEntry({ repeat: 'asNeeded' }),
    ];
    expect(describeChanges([], entries)).toEqual([]);
  });
});

describe('findPrecedingDose', () => {
  const tablet = buildEntry({ details: 'Methimazole', start: '2027-01-01T16:00' });
  const twiceDaily = { ...insulin, additionalTimes: ['20:00'] };
  const morningLog = buildLog(insulin, '2027-01-05T08:00', {
    completedLocalDateTime: '2027-01-05T08:10',
    doseUnit: 'unit',
  });
  const tabletLog = buildLog(tablet, '2027-01-05T16:00', {
    completedLocalDateTime: '2027-01-05T16:45',
  });

  it.each([
    ['counts from the time given', { start: '2027-01-05T08:40' }, [], '30 min after Insulin'],
    ['ignores a dose given later', { start: '2027-01-05T08:05' }, [], null],
    [
      'prefers insulin for glucose',
      { start: '2027-01-05T17:10' },
      [tabletLog],
      '9 h after Insulin',
    ],
    [
      'takes the last dose for another type',
      { start: '2027-01-05T17:10', typeId: getDefaultItemId('observationType', 'Vomiting') },
      [tabletLog],
      '25 min after Methimazole',
    ],
    [
      'counts past a skipped dose',
      { start: '2027-01-05T22:10' },
      [buildLog(insulin, '2027-01-05T20:00', { status: 'skipped' })],
      '14 h after Insulin',
    ],
    ['says nothing after an unmarked dose', { start: '2027-01-05T22:10' }, [], null],
    [
      'says nothing after a dose without a time',
      { start: '2027-01-05T22:10' },
      [buildLog(insulin, '2027-01-05T20:00')],
      null,
    ],
  ])('%s', (_name, fields, otherLogs, expectedText) => {
    const records = buildPetRecords({
      healthEntries: [twiceDaily, tablet],
      healthLogs: [morningLog, ...otherLogs],
    });
    const dose = findPrecedingDose(records, buildObservation(fields), buildLocalTime());
    expect(dose && formatPrecedingDose(dose, lookupIndex, formatter)).toBe(expectedText);
  });
});
