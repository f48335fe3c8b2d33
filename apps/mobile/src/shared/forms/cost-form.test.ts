import * as v from 'valibot';
import { expect, it } from 'vitest';

import { createTestFormatter } from '../../../../../test/support/test-formatter';
import { createCostEntries, getCostValues } from './cost-form';

it.each([
  ['3.125', 'KD', 'en-KW', 3.125],
  ['3.125', 'د.ك.\u200F', 'ar-KW', 3.125],
  ['3.125', '$', 'en-US', undefined],
  ['3.125', '€', 'de-DE', 3125],
  ['４．５', '$', 'en-US', 4.5],
  ['1,200', '￥', 'ja-JP', 1200],
  ['12.5', '￥', 'ja-JP', undefined],
  ['12.5', '¥', 'zh-CN', 12.5],
  [' ', '$', 'en-US', null],
])('parses %j %s in %s as %s', (text, currency, locale, expected) => {
  const { success, output } = v.safeParse(createCostEntries({ currency, locale }).cost, text);
  expect(success ? output : undefined).toBe(expected);
});

it.each([
  [3.125, '$', '3.125', '$3.125'],
  [12.5, '¥', '12.50', '¥12.50'],
  [1200, '¥', '1200', '¥1,200'],
  [3, 'KWD', '3.000', 'KWD 3.000'],
])(
  'shows a stored %d in %s exactly, and accepts it again',
  (cost, currency, expectedInput, expectedText) => {
    const context = { currency, locale: 'en-US', record: { cost, reimbursedAmount: null } };
    const values = getCostValues(context);
    expect(values.cost).toBe(expectedInput);
    expect(v.parse(v.object(createCostEntries(context)), values)).toEqual(context.record);
    expect(createTestFormatter({ currency }).formatCost(cost)).toBe(expectedText);
  },
);
