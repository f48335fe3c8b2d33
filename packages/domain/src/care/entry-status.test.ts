import { describe, expect, it } from 'vitest';

import {
  buildEntry,
  buildEntryRecords,
  buildLocalTime,
} from '../../../../test/support/row-builders';
import { getEntryStatus } from './entry-status';

function getStatus(fields, markedOccurrences = [], time = buildLocalTime()) {
  const entry = buildEntry(fields);
  return getEntryStatus(buildEntryRecords(entry, ...markedOccurrences), entry, time);
}

describe('getEntryStatus', () => {
  it('considers only the latest past occurrence overdue', () => {
    expect(getStatus({}).overdueOccurrence).toBe('2027-01-07T08:00');
    expect(getStatus({}, ['2027-01-07T08:00']).overdueOccurrence).toBeNull();
  });

  it('treats an occurrence in the current minute as next', () => {
    expect(getStatus({ start: '2027-01-07T12:00' })).toMatchObject({
      overdueOccurrence: null,
      nextOccurrence: '2027-01-07T12:00',
    });
  });

  it.each([
    ['Europe/Berlin', '2027-01-07T06:59:59.000Z', '2027-01-07T08:00'],
    ['Europe/Berlin', '2027-01-07T07:00:20.000Z', null],
    ['Pacific/Kiritimati', '2027-01-06T18:00:00.000Z', null],
    ['Pacific/Pago_Pago', '2027-01-07T18:59:00.000Z', '2027-01-07T08:00'],
  ])(
    'in %s, for an entry created at %s, reports %s as overdue',
    (timeZone, createdAt, expected) => {
      const time = buildLocalTime('2027-01-07T12:00', timeZone);
      expect(getStatus({ createdAt }, [], time).overdueOccurrence).toBe(expected);
    },
  );

  it('stops reporting a course as overdue 7 days after its end date', () => {
    const start = '2026-12-01T08:00';
    expect(getStatus({ start, end: '2026-12-31' }).overdueOccurrence).toBe('2026-12-31T08:00');
    expect(getStatus({ start, end: '2026-12-30' }).overdueOccurrence).toBeNull();
  });

  it('skips occurrences that were marked in advance', () => {
    const markedOccurrences = ['08', '09', '10', '11'].map((day) => `2027-01-${day}T08:00`);
    expect(getStatus({}, markedOccurrences).nextOccurrence).toBe('2027-01-12T08:00');
    expect(getStatus({ end: '2027-01-11' }, markedOccurrences).nextOccurrence).toBeNull();
  });
});
