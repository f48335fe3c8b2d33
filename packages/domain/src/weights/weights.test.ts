import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTestFormatter } from '../../../../test/support/test-formatter';
import { fromKilograms, inferInputUnit, MASS_UNITS, toKilograms } from '../numbers/mass-units';
import { describeWeightChange, formatWeightChange } from './weight-change';
import { findContradictedWeight } from './weight-checks';

it('reads a typed amount back unchanged in every unit', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 1_000_000 }),
    fc.constantFrom(...MASS_UNITS),
    (thousandths, unit) => {
      expect(fromKilograms(toKilograms(thousandths / 1000, unit), unit)).toBe(thousandths / 1000);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it.each([
  [26.5, 'lb'],
  [4.25, 'kg'],
  [35, 'g'],
  [1.2, 'oz'],
])('infers that %d %s was typed, whatever the setting', (amount, unit) => {
  const valueKg = toKilograms(amount, unit);
  expect([inferInputUnit(valueKg, 'kg'), inferInputUnit(valueKg, 'lb')]).toEqual([unit, unit]);
});

it.each([
  [4.2, 4.25, 'kg', '+0.05 kg', 'Up 0.05 kg since Jan 2'],
  [0.035, 0.031, 'kg', '−4 g', 'Down 4 g since Jan 2'],
  [0.95, 1.1, 'kg', '+0.15 kg', 'Up 0.15 kg since Jan 2'],
  [9.98, 10, 'kg', '+0.02 kg', 'Up 0.02 kg since Jan 2'],
  // Shown as 22.0 lb and 26.5 lb, although the exact difference is 4.41 lb.
  [10, 12, 'lb', '+4.5 lb', 'Up 4.5 lb since Jan 2'],
  [5, 5, 'kg', 'No change', 'No change since Jan 2'],
])(
  'states the change from %d kg to %d kg in %s',
  (previousKg, valueKg, weightUnit, expectedChange, expectedDescription) => {
    const weights = [
      { date: '2027-01-07', valueKg },
      { date: '2027-01-02', valueKg: previousKg },
    ];
    const formatter = createTestFormatter({ weightUnit });
    expect(formatWeightChange(...weights, formatter)).toBe(expectedChange);
    expect(describeWeightChange(...weights, '2027-01-07', formatter)).toBe(expectedDescription);
  },
);

it('rounds every half up, so that equal steps show equal changes', () => {
  const formatter = createTestFormatter();
  const weights = [12.25, 12.75, 13.25].map((pounds) => ({ valueKg: toKilograms(pounds, 'lb') }));
  expect(weights.map(({ valueKg }) => formatter.formatWeight(valueKg, 'lb'))).toEqual([
    '12.3 lb',
    '12.8 lb',
    '13.3 lb',
  ]);
  expect(
    [1, 2].map((index) => formatWeightChange(weights[index], weights[index - 1], formatter, 'lb')),
  ).toEqual(['+0.5 lb', '+0.5 lb']);
});

it.each([
  ['2027-01-07', 20, undefined],
  ['2027-01-07', 20.1, '2027-01-01'],
  ['2027-01-07', 5, undefined],
  ['2027-01-07', 4.9, '2027-01-01'],
  ['2026-03-02', 3, undefined],
  ['2026-03-02', 10, '2026-03-01'],
  ['2026-02-01', 0.5, undefined],
])('on %s, %d lb contradicts the weight of %s', (date, pounds, expectedDate) => {
  const weights = [
    { date: '2027-01-01', valueKg: toKilograms(10, 'lb') },
    { date: '2026-03-01', valueKg: toKilograms(2, 'lb') },
  ];
  expect(findContradictedWeight(weights, { date, valueKg: toKilograms(pounds, 'lb') })?.date).toBe(
    expectedDate,
  );
});
