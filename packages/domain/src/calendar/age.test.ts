import { afterEach, expect, it, vi } from 'vitest';

import { createFormatter } from '../formatting/formatter';
import { formatAge } from './age';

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
  expect(formatAge(birthDate, '2027-01-07')).toBe(expected);
});

it('gives an estimated age in its largest unit', () => {
  expect(formatAge('2024-09-01', '2027-01-07', true)).toBe('about 2 years');
});

it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('keeps the birth date in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  const formatter = createFormatter({ locale: 'en-US', currency: '$' });
  expect(formatter.formatDate('2020-05-07')).toBe('May 7, 2020');
  expect(formatAge('2020-05-07', '2027-01-07')).toBe('6 years 8 months');
});
