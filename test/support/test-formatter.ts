import { createFormatter } from '@pet-records/domain/formatting/formatter';

export function createTestFormatter(overrides = {}) {
  return createFormatter({
    locale: 'en-US',
    clock: '12h',
    weightUnit: 'kg',
    currency: '$',
    ...overrides,
  });
}
