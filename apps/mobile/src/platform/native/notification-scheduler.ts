import { MS_PER_HOUR } from '@pet-records/domain/calendar/calendar-date';
import { findNotificationAction } from '@pet-records/domain/reminders/notification-actions';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Clock } from '../../services/device';
import type {
  NotificationEvent,
  NotificationScheduler,
} from '../../services/notification-scheduler';
import { systemClock } from '../common/device';
import { createEventBuffer } from '../common/event-buffer';
import { registerBackgroundTask } from './notification-background-task';
import { createDeliverySettings } from './notification-delivery-settings';
import { fromRequest, toContent } from './notification-requests';
import { addResponseListener } from './notification-responses';
import {
  CHANNEL_ID,
  readPermission,
  registerChannelAndCategories,
  registerForegroundHandler,
} from './notification-setup';
import { createRebootDetector, getSystemUptimeMs } from './reboot-detector';

/** Below the systems' limits of 64 and 500, which also count requests that await delivery. */
const IOS_CAPACITY = 60;
const ANDROID_CAPACITY = 400;

export function createNotificationScheduler(
  clock: Clock = systemClock,
  getUptimeMs = getSystemUptimeMs,
): NotificationScheduler {
  const deliverySettings = createDeliverySettings(clock);
  const { emitEvent, setListener } = createEventBuffer<NotificationEvent>();

  async function recordDelivery(notification: Notifications.Notification): Promise<void> {
    await deliverySettings
      ?.recordDelivery(notification)
      .catch((error: unknown) => console.warn('Recording a late delivery failed', error));
  }

  registerForegroundHandler();
  addResponseListener(({ notification, actionIdentifier }) => {
    void recordDelivery(notification);
    emitEvent({
      type: 'response',
      reminders: fromRequest(notification.request).reminders,
      action: findNotificationAction(actionIdentifier),
      pressedAtMs: clock.getEpochMs(),
    });
  });

  return {
    capacity: Platform.OS === 'android' ? ANDROID_CAPACITY : IOS_CAPACITY,
    // The window of an inexact alarm on Android.
    maxDeliveryDelayMs: MS_PER_HOUR,
    requiresOpenApp: false,
    registerLabels: registerChannelAndCategories,
    getPermission: readPermission,
    requestPermission: async () => void (await Notifications.requestPermissionsAsync()),
    listScheduledNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(fromRequest),
    async scheduleNotification(notification) {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.identifier,
        content: toContent(notification),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notification.triggerMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    async listDisplayedNotifications() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      for (const notification of notifications) await recordDelivery(notification);
      return notifications.map(({ request }) => fromRequest(request));
    },
    async displayNotification(notification, options) {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.identifier,
        content: toContent(notification, options?.isSilent),
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissNotification: Notifications.dismissNotificationAsync,
    setListener,
    openSystemSettings: () => Linking.openSettings(),
    deliverySettings,
    detectReboot: Platform.OS === 'android' ? createRebootDetector(clock, getUptimeMs) : undefined,
    registerBackgroundTask,
  };
}
