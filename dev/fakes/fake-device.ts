import type { Clock, Device } from '../../apps/mobile/src/services/device';

/** Returns constant values until `epochMs` or `timeZone` is assigned. */
interface FakeClock extends Clock {
  epochMs: number;
  timeZone: string;
}

export function createFakeClock(instant = '2027-01-07T09:00:00Z', timeZone = 'UTC'): FakeClock {
  const clock: FakeClock = {
    epochMs: Date.parse(instant),
    timeZone,
    getEpochMs: () => clock.epochMs,
    getTimeZone: () => clock.timeZone,
  };
  return clock;
}

interface FakeDevice extends Device {
  emitForeground: () => void;
}

export function createFakeDevice(locale = 'en-US'): FakeDevice {
  let foregroundListener: (() => void) | undefined;
  return {
    getLocale: () => locale,
    listPreferredLocales: () => [locale],
    getFirstWeekday: () => 1,
    getDisplaySettings: () => ({ clock: '12h', weightUnit: 'kg', currency: '$' }),
    // A restarted store replaces the listener of the store before it.
    addForegroundListener: (listener) => void (foregroundListener = listener),
    emitForeground: () => foregroundListener?.(),
  };
}
