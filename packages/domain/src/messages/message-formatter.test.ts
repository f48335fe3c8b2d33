import { expect, it } from 'vitest';

import { formatter } from '../../../../test/support/row-builders';
import { combineLocale, negotiateLanguage } from './languages';
import { decodeMessage, encodeMessage } from './message';

const { formatMessage } = formatter;

it('chooses the plural form and formats numbers for the locale', () => {
  expect(formatMessage('tables.weights.count', { count: 1 })).toBe('1 weight');
  expect(formatMessage('tables.weights.count', { count: 1200 })).toBe('1,200 weights');
});

it.each(['{{item}}', '$t(common.save)', "$& $1 $'", '<b>'])(
  'keeps the parameter %s as text',
  (text) => {
    expect(formatter.formatList([text, 'Bo'])).toBe(`${text} and Bo`);
  },
);

it('formats an encoded message, and hides a technical one', () => {
  const encodedMessage = encodeMessage('validation.numberRange', { min: 1, max: 999 });
  expect(formatMessage(decodeMessage(encodedMessage))).toBe('Enter a number from 1 to 999.');
  expect(formatMessage(decodeMessage('Invalid type: Expected string'))).toBe(
    'This value isn’t valid.',
  );
});

it('takes the first supported language, and the region of the device', () => {
  expect(negotiateLanguage(['sv-SE', 'pt-BR', 'en-US'])).toBe('pt');
  expect(negotiateLanguage(['th-TH'])).toBe('en');
  expect(combineLocale('de', 'zh-Hans-CH')).toBe('de-CH');
});
