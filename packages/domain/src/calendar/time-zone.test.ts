import { afterEach, expect, it, vi } from 'vitest';

import { toEpochMs, toInstant, toLocalDateTime } from './time-zone';

afterEach(() => vi.restoreAllMocks());

it.each([
  ['2027-03-21T20:00', 'Europe/Berlin', '2027-03-21T19:00'],
  ['2027-03-28T20:00', 'Europe/Berlin', '2027-03-28T18:00'],
  ['2027-03-28T02:30', 'Europe/Berlin', '2027-03-28T01:30'],
  ['2027-03-28T03:00', 'Europe/Berlin', '2027-03-28T01:00'],
  ['2027-10-31T02:30', 'Europe/Berlin', '2027-10-31T00:30'],
  ['2027-10-31T03:00', 'Europe/Berlin', '2027-10-31T02:00'],
  ['2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30'],
  ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30'],
  ['2027-04-04T02:30', 'Pacific/Auckland', '2027-04-03T13:30'],
  ['2027-01-07T08:00', 'Asia/Kolkata', '2027-01-07T02:30'],
])('resolves %s in %s to %sZ', (dateTime, timeZone, expected) => {
  expect(toInstant(toEpochMs(dateTime, timeZone))).toBe(`${expected}:00.000Z`);
});

it('reads the local date on both sides of the date line', () => {
  const epochMs = Date.parse('2027-01-07T10:30:00Z');
  expect(toLocalDateTime(epochMs, 'Pacific/Pago_Pago')).toBe('2027-01-06T23:30');
  expect(toLocalDateTime(epochMs, 'Pacific/Kiritimati')).toBe('2027-01-08T00:30');
});

it("uses the engine's offset if Intl rejects the device's zone name", () => {
  vi.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);
  expect(toLocalDateTime(Date.parse('2027-01-07T02:30:00Z'), 'Asia/Unlisted')).toBe(
    '2027-01-07T08:00',
  );
});

it("reads a household's zone by its other name, not as the device's, if Intl rejects it", () => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timeZone');
    return new DateTimeFormat(locale, options);
  });
  expect(toLocalDateTime(Date.parse('2027-01-07T06:00:00Z'), 'Europe/Kyiv')).toBe(
    '2027-01-07T08:00',
  );
});
