import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import type { Notification } from 'expo-notifications';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Clock } from '../../services/device';
import type {
  DeliveryRisk,
  DeliverySetting,
  DeliverySettings,
} from '../../services/notification-scheduler';
import { fromRequest } from './notification-requests';

/** Android 12 added both hibernation and the exact-alarm permission. */
const MIN_API_LEVEL = 31;
/** From Android 14, a new install may not set exact alarms until the user allows it. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;
/** In Doze, Android can space even exact alarms 9 minutes apart. */
const MAX_EXACT_DELAY_MS = 10 * MS_PER_MINUTE;

type TimestampName = `${DeliverySetting}.openedAt` | 'lastLateTrigger';

interface AndroidDeliverySettings extends DeliverySettings {
  recordDelivery: (notification: Notification) => Promise<void>;
}

// A restored phone has neither setting, so the timestamps are in the store that backups exclude.
async function readTimestampMs(name: TimestampName): Promise<number> {
  return Number(await getItemAsync(`reminders.${name}`));
}

function writeTimestampMs(name: TimestampName, epochMs: number): Promise<void> {
  return setItemAsync(`reminders.${name}`, String(epochMs));
}

/** `undefined` on a system that has no such settings. */
export function createDeliverySettings(clock: Clock): AndroidDeliverySettings | undefined {
  if (Platform.OS !== 'android' || Platform.Version < MIN_API_LEVEL) return undefined;
  const needsOptIn = Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;
  return {
    async listRisks() {
      const risks: DeliveryRisk[] = [];
      const openedAtMs = await readTimestampMs('exactAlarms.openedAt');
      if (needsOptIn && openedAtMs === 0) risks.push('inexact');
      if ((await readTimestampMs('lastLateTrigger')) > openedAtMs) risks.push('late');
      if ((await readTimestampMs('hibernation.openedAt')) === 0) risks.push('hibernation');
      return risks;
    },
    async openSetting(setting) {
      const action =
        setting === 'exactAlarms'
          ? ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM
          : ActivityAction.APPLICATION_DETAILS_SETTINGS;
      await startActivityAsync(action, { data: `package:${applicationId}` });
      await writeTimestampMs(`${setting}.openedAt`, clock.getEpochMs());
    },
    async recordDelivery({ date, request }) {
      const { triggerMs } = fromRequest(request);
      const isLate = date - triggerMs > MAX_EXACT_DELAY_MS;
      if (isLate && triggerMs > (await readTimestampMs('lastLateTrigger'))) {
        await writeTimestampMs('lastLateTrigger', triggerMs);
      }
    },
  };
}
