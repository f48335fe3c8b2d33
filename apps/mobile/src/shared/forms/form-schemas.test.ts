import * as v from 'valibot';
import { expect, it } from 'vitest';

import { fromDecimalText } from './form-schemas';

it.each([
  ['٤٠٫٩٥', 'ar-SA'],
  ['۴۰٫۹۵', 'fa-IR'],
])('parses %s from the keypad of %s', (text, locale) => {
  expect(v.parse(fromDecimalText(v.number(), locale), text)).toBe(40.95);
});
