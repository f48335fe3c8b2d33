import { afterEach, expect, it, vi } from 'vitest';

import { createTestFormatter } from '../../../../test/support/test-formatter';
import { createLocalTime } from '../calendar/local-time';
import { formatAge } from './age';

const { formatMessage } = createTestFormatter();

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['2026-01-07', '1 year'],
  ['2026-01-08', '11 months'],
  ['2026-10-07', '3 months'],
  ['2026-11-19', '1 month (7 weeks)'],
  ['2026-12-20', '2 weeks'],
  ['2027-01-06', '1 day'],
  ['2027-01-08', '0 days'],
])('formats the age for a birth on %s as %s', (birthDate, expected) => {
  expect(formatAge(birthDate, '2027-01-07', formatMessage)).toBe(expected);
});

it('gives an estimated age in its largest unit', () => {
  expect(formatAge('2024-09-01', '2027-01-07', formatMessage, true)).toBe('about 2 years');
});

it.each([
  ['Pacific/Pago_Pago', '2027-01-08T10:59:00Z'],
  ['Pacific/Kiritimati', '2027-01-06T10:00:00Z'],
])('keeps the birth date and the age in %s at %s', (timeZone, instant) => {
  vi.stubEnv('TZ', timeZone);
  const { today } = createLocalTime(Date.parse(instant), timeZone);
  expect(createTestFormatter().formatDate('2020-05-07')).toBe('May 7, 2020');
  expect(formatAge('2020-05-07', today, formatMessage)).toBe('6 years 8 months');
});
