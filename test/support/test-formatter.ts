import { createFormatter } from '@pet-records/domain/formatting/formatter';
import { ENGLISH_CATALOG } from '@pet-records/domain/messages/catalogs';

export function createTestFormatter(overrides = {}) {
  return createFormatter({
    catalog: ENGLISH_CATALOG,
    firstWeekday: 1,
    locale: 'en-US',
    clock: '12h',
    weightUnit: 'kg',
    currency: '$',
    ...overrides,
  });
}
