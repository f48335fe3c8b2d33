import { describe, expect, it } from 'vitest';

import {
  buildAppointment,
  buildEntry,
  buildEntryRecords,
  buildLocalTime,
  buildLog,
  buildPet,
  buildPetRecords,
} from '../../../../test/support/row-builders';
import { findMostUrgentItem, findNextDueItem } from './due-items';
import { listUpcomingSections } from './upcoming';

const insulin = buildEntry({ details: 'Insulin', additionalTimes: ['20:00'] });
const fleaTreatment = buildEntry({
  details: 'Fleas',
  start: '2026-10-11T09:00',
  repeat: 'weekly',
  repeatInterval: 12,
});
const records = buildPetRecords({
  healthEntries: [insulin, fleaTreatment],
  healthLogs: [buildLog(insulin, '2027-01-07T08:00'), buildLog(insulin, '2027-01-09T08:00')],
  appointments: [buildAppointment({ details: 'Vet' })],
});

function summarizeSections(petRecords, now) {
  return listUpcomingSections([petRecords], buildLocalTime(now)).map(({ kind, date, items }) => [
    `${kind} ${date}`,
    ...items.map(({ row, times, log }) => [row.details, ...times, log?.status].join(' ').trim()),
  ]);
}

describe('listUpcomingSections', () => {
  it('lists overdue items, then single doses today, then merged times through day 30', () => {
    const sections = summarizeSections(records);
    expect(sections.slice(0, 4)).toEqual([
      ['overdue 2027-01-07', 'Fleas 09:00'],
      ['today 2027-01-07', 'Insulin 08:00 done', 'Insulin 20:00'],
      ['later 2027-01-08', 'Insulin 08:00 20:00', 'Vet 15:00'],
      ['later 2027-01-09', 'Insulin 08:00 done', 'Insulin 20:00'],
    ]);
    expect(sections.at(-1)[0]).toBe('later 2027-02-06');
  });

  it('lists a dose missed today only as overdue', () => {
    expect(summarizeSections(buildEntryRecords(insulin)).slice(0, 2)).toEqual([
      ['overdue 2027-01-07', 'Insulin 08:00'],
      ['today 2027-01-07', 'Insulin 20:00'],
    ]);
  });

  it('lists a late dose under the day on which it was given', () => {
    const log = buildLog(fleaTreatment, '2027-01-03T09:00', {
      completedLocalDateTime: '2027-01-07T10:00',
    });
    const petRecords = buildPetRecords({ healthEntries: [fleaTreatment], healthLogs: [log] });
    expect(summarizeSections(petRecords)).toEqual([['today 2027-01-07', 'Fleas 09:00 done']]);
    expect(summarizeSections(petRecords, '2027-01-08T00:00')).toEqual([]);
  });

  it('ends a weekly entry on its end date', () => {
    const entry = buildEntry({ start: '2027-01-07T20:00', repeat: 'weekly', end: '2027-01-28' });
    const sections = summarizeSections(buildEntryRecords(entry));
    expect(sections.map(([heading]) => heading.slice(-2))).toEqual(['07', '14', '21', '28']);
  });

  it('moves the range of appointments with the date', () => {
    const starts = ['2027-01-06T23:59', '2027-01-07T00:00', '2027-02-06T23:59', '2027-02-07T00:00'];
    const petRecords = buildPetRecords({
      appointments: starts.map((start) => buildAppointment({ start })),
    });
    expect(summarizeSections(petRecords)).toEqual([
      ['today 2027-01-07', '00:00'],
      ['later 2027-02-06', '23:59'],
    ]);
    expect(summarizeSections(petRecords, '2027-01-08T00:00')).toEqual([
      ['later 2027-02-06', '23:59'],
      ['later 2027-02-07', '00:00'],
    ]);
  });

  it('omits an archived pet', () => {
    const archivedRecords = { ...records, pet: buildPet({ archivedOn: '2027-01-01' }) };
    expect(summarizeSections(archivedRecords)).toEqual([]);
    expect(findMostUrgentItem(archivedRecords, buildLocalTime())).toBeNull();
  });
});

describe('due items', () => {
  const time = buildLocalTime();

  it('ranks an overdue item as most urgent, but not as next due', () => {
    expect(findMostUrgentItem(records, time)).toMatchObject({
      row: fleaTreatment,
      isOverdue: true,
    });
    expect(findNextDueItem(records, time)).toMatchObject({
      occurrenceStart: '2027-01-07T20:00',
      isOverdue: false,
    });
  });

  it('reports an item beyond 30 days as next due, but not as urgent', () => {
    const petRecords = buildEntryRecords(buildEntry({ start: '2027-05-14T09:00' }));
    expect(findMostUrgentItem(petRecords, time)).toBeNull();
    expect(findNextDueItem(petRecords, time).occurrenceStart).toBe('2027-05-14T09:00');
  });
});
