import { expect, it } from 'vitest';

import { listPlanOffers } from './plan-offers';

it('orders the plans by length and compares each with the monthly one', () => {
  const products = Object.entries({ yearly: 2499, monthly: 299, sixMonthly: 1900 }).map(
    ([productId, priceMinorUnits]) => ({ productId, priceMinorUnits, currency: 'USD' }),
  );
  expect(listPlanOffers(products, 'en-US')).toMatchObject([
    { plan: 'monthly', price: '$2.99', monthlyPrice: '$2.99', savingPercent: 0 },
    { plan: 'sixMonthly', price: '$19.00', monthlyPrice: '$3.17', savingPercent: 0 },
    { plan: 'yearly', price: '$24.99', monthlyPrice: '$2.08', savingPercent: 30 },
  ]);
});

it.each([
  ['JPY', 500, 'en-US', '¥500'],
  ['ISK', 50_000, 'en-US', 'ISK\u00a0500'],
  ['KWD', 1250, 'en-US', 'KWD\u00a01.250'],
  ['EUR', 299, 'de-DE', '2,99\u00a0€'],
])('formats %s %d in %s', (currency, priceMinorUnits, locale, expectedPrice) => {
  const [offer] = listPlanOffers([{ productId: 'monthly', priceMinorUnits, currency }], locale);
  expect(offer.price).toBe(expectedPrice);
});
