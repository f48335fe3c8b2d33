import {
  parseReminderData,
  type PlannedNotification,
} from '@pet-records/domain/reminders/notifications';
import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationScheduler } from '../../services/notification-scheduler';
import { registerBackgroundTask } from './notification-background-task';
import { addResponseListener } from './notification-responses';
import {
  CHANNEL_ID,
  DOSE_CATEGORY_ID,
  readPermission,
  registerChannelAndCategory,
} from './notification-setup';

/** Below the systems' limits of 64 and 500, which also count requests that await delivery. */
const IOS_CAPACITY = 60;
const ANDROID_CAPACITY = 400;
/** From Android 14, a new install may not set exact alarms until the user allows it. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

function toRequest(notification: PlannedNotification): Notifications.NotificationRequestInput {
  const { identifier, triggerMs, title, body, data } = notification;
  return {
    identifier,
    content: {
      title,
      body,
      sound: true,
      // iOS does not return the time of a date trigger.
      data: { ...data, triggerMs },
      ...(data?.table === 'healthEntries' && { categoryIdentifier: DOSE_CATEGORY_ID }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerMs,
      channelId: CHANNEL_ID,
    },
  };
}

function fromRequest(request: Notifications.NotificationRequest): PlannedNotification {
  const { title, body, data } = request.content;
  return {
    identifier: request.identifier,
    triggerMs: Number(data?.triggerMs),
    title: title ?? '',
    body: body ?? '',
    data: parseReminderData(data),
  };
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that is due while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  let isRegistered = false;
  async function ensureRegistered(): Promise<void> {
    if (!isRegistered) await registerChannelAndCategory();
    isRegistered = true;
  }

  const needsExactAlarmOptIn =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;
  return {
    capacity: Platform.OS === 'android' ? ANDROID_CAPACITY : IOS_CAPACITY,
    requiresOpenApp: false,
    getPermission: readPermission,
    async requestPermission() {
      await ensureRegistered();
      await Notifications.requestPermissionsAsync();
    },
    listScheduledNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(fromRequest),
    async scheduleNotification(notification) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync(toRequest(notification));
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    async displayNotification(notification) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync({
        ...toRequest({ ...notification, triggerMs: Date.now() }),
        trigger: { channelId: CHANNEL_ID },
      });
    },
    async dismissNotifications(predicate) {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        const { identifier, data } = fromRequest(request);
        if (data && predicate(data)) await Notifications.dismissNotificationAsync(identifier);
      }
    },
    addListener: addResponseListener,
    openSystemSettings: () => Linking.openSettings(),
    openExactAlarmSettings: needsExactAlarmOptIn ? openExactAlarmSettings : undefined,
    registerBackgroundTask,
  };
}
