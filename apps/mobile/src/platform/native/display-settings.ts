import type { DisplaySettings } from '@pet-records/domain/schemas/settings';
import { getCalendars, getLocales } from 'expo-localization';

export function getDisplaySettings(): DisplaySettings {
  const { measurementSystem, currencySymbol } = getLocales()[0];
  return {
    clock: getCalendars()[0].uses24hourClock ? '24h' : '12h',
    weightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
    currency: currencySymbol ?? '$',
  };
}
