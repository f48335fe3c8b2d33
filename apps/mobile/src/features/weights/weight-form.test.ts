import * as v from 'valibot';
import { expect, it } from 'vitest';

import { weightForm } from './weight-form';

const context = {
  locale: 'en-US',
  weightUnit: 'kg',
  clock: '12h',
  currency: '$',
  today: '2027-01-07',
};

function parseAmount(amount, unit, locale = 'en-US') {
  const result = v.safeParse(weightForm.createSchema({ ...context, locale }), {
    amount,
    unit,
    date: context.today,
  });
  return result.success ? result.output.valueKg : v.flatten(result.issues).nested.amount[0];
}

it.each([
  ['0', 'kg', 'Enter a weight above 0 and up to 1,000 kg.'],
  ['1000.01', 'kg', 'Enter a weight above 0 and up to 1,000 kg.'],
  ['2205', 'lb', 'Enter a weight above 0 and up to 2,204.62 lb.'],
  ['-3', 'g', 'Enter a weight above 0 and up to 1,000,000 g.'],
  ['', 'kg', 'Enter a weight, such as 4.25.'],
  ['12abc', 'kg', 'Enter a weight, such as 4.25.'],
  ['1e3', 'kg', 'Enter a weight, such as 4.25.'],
  ['1,2,3', 'kg', 'Enter a weight, such as 4.25.'],
  ['2,204.62', 'lb', 1000],
  ['0,035', 'kg', 0.035],
  ['16', 'oz', 0.453593],
])('parses "%s" %s', (amount, unit, expected) => {
  expect(parseAmount(amount, unit)).toBe(expected);
});

it("reads an ambiguous separator by the locale's convention", () => {
  expect(parseAmount('1,234', 'kg', 'de-DE')).toBe(1.234);
  expect(parseAmount('1,234', 'g', 'en-US')).toBe(1.234);
});

it('reopens 26.5 lb as typed, and saves the same valueKg', () => {
  const valueKg = parseAmount('26.5', 'lb');
  const { amount, unit } = weightForm.getInitialValues({ ...context, record: { valueKg } });
  expect([amount, unit]).toEqual(['26.5', 'lb']);
  expect(parseAmount(amount, unit)).toBe(valueKg);
});

it.each([
  [undefined, 'lb', 'lb'],
  [{ valueKg: 4.25 }, 'lb', 'lb'],
  [{ valueKg: 0.035 }, 'kg', 'g'],
  [{ valueKg: 0.035 }, 'lb', 'oz'],
])('after %j, with the setting %s, offers %s', (newestRecord, weightUnit, expectedUnit) => {
  expect(weightForm.getInitialValues({ ...context, newestRecord, weightUnit })).toEqual({
    amount: '',
    unit: expectedUnit,
    date: '2027-01-07',
  });
});
