import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Clock } from '../../services/device';

/** In the store that backups exclude, since another phone has another uptime. */
const LAST_CHECK_KEY = 'reminders.lastRebootCheck';

interface RebootCheck {
  epochMs: number;
  uptimeMs: number;
}

/** React Native counts `performance.now()` from the system's boot, not from the app's launch. */
export function getSystemUptimeMs(): number {
  return performance.now();
}

/** It misses a reboot after which the uptime has already passed that of the previous check. */
export function createRebootDetector(
  clock: Clock,
  getUptimeMs: () => number,
): () => Promise<number | null> {
  return async () => {
    const check: RebootCheck = { epochMs: clock.getEpochMs(), uptimeMs: getUptimeMs() };
    const storedValue = await getItemAsync(LAST_CHECK_KEY);
    await setItemAsync(LAST_CHECK_KEY, JSON.stringify(check));
    const lastCheck = storedValue === null ? check : (JSON.parse(storedValue) as RebootCheck);
    return check.uptimeMs < lastCheck.uptimeMs ? lastCheck.epochMs : null;
  };
}
