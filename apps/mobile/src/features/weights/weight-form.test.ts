import { decodeMessage } from '@pet-records/domain/messages/message';
import * as v from 'valibot';
import { expect, it } from 'vitest';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { launchStore } from '../../../../../test/support/store';
import { createTestFormatter } from '../../../../../test/support/test-formatter';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import { weightForm } from './weight-form';

const formatter = createTestFormatter();
const context = {
  ...formatter.options,
  formatter,
  records: { pet: {}, weights: [] },
  today: '2027-01-07',
};

function parseAmount(amount, unit, locale = 'en-US') {
  const result = v.safeParse(weightForm.createSchema({ ...context, locale }), {
    amount,
    unit,
    date: context.today,
  });
  return result.success
    ? result.output.valueKg
    : formatter.formatMessage(decodeMessage(v.flatten(result.issues).nested.amount[0]));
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
  const records = { pet: {}, weights: newestRecord ? [newestRecord] : [] };
  expect(weightForm.getInitialValues({ ...context, records, weightUnit })).toEqual({
    amount: '',
    unit: expectedUnit,
    date: '2027-01-07',
  });
});

it('refuses a future date, unless it is the stored one', () => {
  const values = { amount: '4', unit: 'kg', date: '2027-12-01' };
  expect(v.is(weightForm.createSchema(context), values)).toBe(false);
  expect(v.is(weightForm.createSchema({ ...context, savedRecord: values }), values)).toBe(true);
});

it("keeps the unit of each pet's first weight, and asks about 35 oz for a budgie", async () => {
  const { rows, addPet } = createHouseholdBuilder();
  const [dog, budgie] = [addPet('Rex', 'Dog'), addPet('Pip', 'Bird')];
  const { store, services } = await launchStore({ rows });
  function getContext({ id }) {
    const records = selectRecordsByPetId(store.getState(), id);
    return { ...context, weightUnit: 'lb', pet: records.pet, records };
  }
  const parseFields = (amount, unit) =>
    v.parse(weightForm.createSchema(context), { amount, unit, date: context.today });
  for (const [pet, amount, unit] of [
    [dog, '40', 'lb'],
    [dog, '18.5', 'kg'],
    [budgie, '35', 'g'],
  ]) {
    const fields = { ...parseFields(amount, unit), petId: pet.id };
    await store.dispatch(weightForm.createRecords([{ id: services.generateId(), fields }], fields));
  }

  expect([dog, budgie].map((pet) => weightForm.getInitialValues(getContext(pet)).unit)).toEqual([
    'lb',
    'g',
  ]);
  expect(weightForm.getConfirmation(parseFields('36', 'g'), getContext(budgie))).toBeNull();
  expect(weightForm.getConfirmation(parseFields('35', 'oz'), getContext(budgie)).message).toBe(
    'Pip weighed 35 g on Jan 7, 2027. 35.0 oz is more than twice that.',
  );
});
