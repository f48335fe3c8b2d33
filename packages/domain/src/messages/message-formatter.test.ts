import { expect, it } from 'vitest';

import { formatter } from '../../../../test/support/row-builders';
import { loadCatalog } from './catalogs';
import { combineLocale, negotiateLanguage } from './languages';
import { decodeMessage, encodeMessage } from './message';
import { createMessageFormatter } from './message-formatter';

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

it.each([
  ['es', 'schedule.doneAt', { time: '1:00 p. m.' }, 'Completada a la 1:00 p. m.'],
  ['es', 'schedule.doneAt', { time: '11:00' }, 'Completada a las 11:00'],
  ['es', 'schedule.overdueSinceTime', { time: '01:30' }, 'Atrasada desde la 01:30'],
  ['pt', 'schedule.amountAtTimes', { amount: '1 mg', times: '01:00' }, '1 mg à 01:00'],
  ['pt', 'schedule.amountAtTimes', { amount: '1 mg', times: '10:00' }, '1 mg às 10:00'],
  ['it', 'schedule.doneOn', { date: '8 gen', time: '1:00 PM' }, 'Effettuata l’8 gen all’1:00 PM'],
  ['it', 'schedule.doneOn', { date: '18 gen', time: '11:00' }, 'Effettuata il 18 gen alle 11:00'],
  ['it', 'reports.dates.since', { date: '11 gen' }, 'Dall’11 gen'],
  ['it', 'reports.dates.until', { date: '1 gen' }, 'Fino all’1 gen'],
])('inflects the article in %s %s for %j', async (language, key, parameters, expectedText) => {
  expect(createMessageFormatter(await loadCatalog(language))(key, parameters)).toBe(expectedText);
});

it.each([
  ['8 de jan.', 'Step 2 starts on 8 de jan.'],
  ['8 de jan. de 2027', 'Step 2 starts on 8 de jan. de 2027.'],
])('ends a sentence with one period after %s', (date, expectedText) => {
  expect(formatMessage('treatments.preview.step', { number: 2, date })).toBe(expectedText);
});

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
