import * as Notifications from 'expo-notifications';

/** Reports each response once, including the one that launched the app. */
export function addResponseListener(
  listener: (response: Notifications.NotificationResponse) => void,
): void {
  // The module stores each response before it emits the event. Reading and clearing the stored one
  // reports a response once, whether it arrives before or after the subscription.
  function consumeLastResponse(): void {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response);
  }

  Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
}
