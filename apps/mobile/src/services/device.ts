import type { DisplaySettings } from '@pet-records/domain/schemas/settings';

export interface Clock {
  getEpochMs: () => number;
  /** The IANA name of the current zone, which can change while the app runs. */
  getTimeZone: () => string;
}

export interface Device {
  /** BCP 47 tag. */
  getLocale: () => string;
  /** BCP 47 tags of the user's languages, the preferred one first. */
  listPreferredLocales: () => string[];
  /** 1 is Monday and 7 is Sunday. */
  getFirstWeekday: () => number;
  /** The defaults that the device's region and settings imply. */
  getDisplaySettings: () => DisplaySettings;
  addForegroundListener: (listener: () => void) => void;
}
