import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseDecimal } from '../index';
import { formatDecimalInput } from './decimal';

describe.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'es-ES', 'en-IN'])('in %s', (locale) => {
  it.each([
    ['93,5', 93.5],
    ['93.5', 93.5],
    [' 93.50 ', 93.5],
    ['0,035', 0.035],
    ['0.035', 0.035],
    [',5', 0.5],
    ['-2', -2],
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    ['1 234,50', 1234.5],
    ['1\u202f234,50', 1234.5],
    ['1’234.50', 1234.5],
    ['1,234,567', 1234567],
    ['1,23,456.50', 123456.5],
    ['1234,567', 1234.567],
    ['４．５', 4.5],
    ['－１，２３４．５', -1234.5],
    ['٤٫٢٥٠', 4.25],
    ['١٬٢٣٤٫٥', 1234.5],
    ['۴.۵', 4.5],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  it.each(['', '.', '-', '12abc', '1e3', '1,2,3', '1,234,5', '1 2', '0x10', '2²', 'Infinity'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text, locale)).toBeNull();
    },
  );

  it('parses what formatDecimalInput produces', () => {
    fc.assert(
      fc.property(fc.nat(), (thousandths) => {
        const value = thousandths / 1000;
        expect(parseDecimal(formatDecimalInput(value, locale), locale)).toBe(value);
      }),
      { seed: 1 },
    );
  });
});

it('resolves 1,234 by the locale', () => {
  expect(parseDecimal('1,234', 'en-US')).toBe(1234);
  expect(parseDecimal('1,234', 'de-DE')).toBe(1.234);
});

it('rejects 200,000 digits', () => {
  expect(parseDecimal(`${'1'.repeat(200_000)}x1`, 'en-US')).toBeNull();
});
