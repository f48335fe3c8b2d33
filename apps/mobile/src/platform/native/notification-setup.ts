import type { MessageFormatter } from '@pet-records/domain/messages/message-formatter';
import { ACTIONS_BY_CATEGORY } from '@pet-records/domain/reminders/notification-actions';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission } from '../../services/notification-scheduler';

export const CHANNEL_ID = 'reminders';

/** Expo Go rejects the channel calls. A request for an unknown channel uses the library's own. */
function hasOwnChannel(): boolean {
  return Platform.OS === 'android' && !isRunningInExpoGo();
}

/** A repeated call only renames. Android 13 shows no permission prompt until a channel exists. */
export async function registerChannelAndCategories(formatMessage: MessageFormatter): Promise<void> {
  if (hasOwnChannel()) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: formatMessage('reminders.title'),
      description: formatMessage('reminders.channelDescription'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  for (const [category, actions] of Object.entries(ACTIONS_BY_CATEGORY)) {
    await Notifications.setNotificationCategoryAsync(
      category,
      actions.map((identifier) => ({
        identifier,
        buttonTitle: formatMessage(`reminders.action.${identifier}`),
        // If the app is not running, an action that does not open it reaches no listener.
        options: { opensAppToForeground: true },
      })),
    );
  }
}

/** Android lets the user turn off one channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (!hasOwnChannel()) return false;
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

/** Without a handler, a notification that is due while the app is in the foreground is discarded. */
export function registerForegroundHandler(): void {
  Notifications.setNotificationHandler({
    handleNotification({ request }) {
      const isAudible = !request.content.data?.isSilent;
      return Promise.resolve({
        shouldShowBanner: isAudible,
        shouldShowList: true,
        shouldPlaySound: isAudible,
        shouldSetBadge: false,
      });
    },
  });
}
