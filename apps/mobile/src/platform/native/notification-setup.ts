import type { HealthLog } from '@pet-records/domain/tables/tables';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission } from '../../services/notification-scheduler';

export const CHANNEL_ID = 'reminders';
export const DOSE_CATEGORY_ID = 'dose';
export const DOSE_ACTIONS: readonly { identifier: HealthLog['status']; buttonTitle: string }[] = [
  { identifier: 'done', buttonTitle: 'Done' },
  { identifier: 'skipped', buttonTitle: 'Skip' },
];

/** Idempotent. Android 13 shows no permission prompt until a channel exists. */
export async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      description: 'Appointments, medication and other care that is due',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    DOSE_CATEGORY_ID,
    // If the app is not running, an action that does not open it reaches no listener.
    DOSE_ACTIONS.map((action) => ({ ...action, options: { opensAppToForeground: true } })),
  );
}

/** Android lets the user turn off one channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export async function readPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) {
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  }
  // Android reports `status` as denied before the first prompt too.
  return canAskAgain && !granted ? 'prompt' : 'denied';
}
