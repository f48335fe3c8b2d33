import { expect, it } from 'vitest';

import { createTestFormatter } from '../../../../test/support/test-formatter';
import { loadCatalog } from '../messages/catalogs';
import { toKilograms } from '../numbers/mass-units';

it.each([
  ['00:05', '12h', '12:05 AM'],
  ['12:05', '12h', '12:05 PM'],
  ['15:00', '12h', '3:00 PM'],
  ['15:00', '24h', '15:00'],
])('formats %s on the %s clock as %s', (time, clock, expected) => {
  expect(createTestFormatter({ clock }).formatTime(time)).toBe(expected);
});

it.each([
  ['00:05', '午前0:05'],
  ['12:05', '午後0:05'],
  ['15:00', '午後3:00'],
])('formats %s on the Japanese 12h clock as %s', async (time, expected) => {
  expect(createTestFormatter({ catalog: await loadCatalog('ja') }).formatTime(time)).toBe(expected);
});

it.each([
  [4.25, 'kg', '4.25 kg'],
  [9.999, 'kg', '10.0 kg'],
  [0.035, 'kg', '35 g'],
  [0.0315, 'kg', '31.5 g'],
  [10, 'lb', '22.0 lb'],
  [12, 'lb', '26.5 lb'],
  [toKilograms(1, 'lb'), 'lb', '1.00 lb'],
  [0.035, 'lb', '1.23 oz'],
])('formats %d kg with the unit %s as %s', (valueKg, weightUnit, expected) => {
  expect(createTestFormatter({ weightUnit }).formatWeight(valueKg)).toBe(expected);
});

it("follows the locale's separators and field order", () => {
  const formatter = createTestFormatter({ locale: 'de-DE', currency: '€' });
  expect(formatter.formatCost(1284.5)).toBe('1.284,50 €');
  expect(formatter.formatDate('2027-01-07')).toBe('7 Jan 2027');
  expect(createTestFormatter().formatCost(1284.5)).toBe('$1,284.50');
  expect(createTestFormatter({ currency: 'CHF' }).formatCost(5)).toBe('CHF 5.00');
});

it.each([
  [1, 'en-US', '1 weight'],
  [20_000, 'en-US', '20,000 weights'],
  [20_000, 'de-DE', '20.000 weights'],
])('formats a count of %d in %s as %s', (count, locale, expected) => {
  expect(createTestFormatter({ locale }).formatMessage('tables.weights.count', { count })).toBe(
    expected,
  );
});

it.each([
  [4800, '￥', '￥4,800'],
  [35_000, '₩', '₩35,000'],
  [48.5, '¥', '¥48.50'],
])('formats %d in %s as %s, with decimals only if it has any', (cost, currency, expected) => {
  expect(createTestFormatter({ currency }).formatCost(cost)).toBe(expected);
});
