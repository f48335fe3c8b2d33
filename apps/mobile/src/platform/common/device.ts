import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Clock } from '../../services/device';

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  // Hermes caches the zone of `Intl` until restart; expo-localization asks the system each time.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

/** Uses the device's region, which sets number and date formats, in place of the language's. */
export function getLocale(): string {
  const { languageCode, regionCode, languageTag } = getLocales()[0];
  return languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
}

export function addForegroundListener(listener: () => void): void {
  AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
}

export function listPreferredLocales(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** expo-localization counts from Sunday. */
export function getFirstWeekday(): number {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday === null ? 1 : firstWeekday - 1 || 7;
}
