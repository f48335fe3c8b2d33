import type { NotificationScheduler } from '../../services/notification-scheduler';

export function createNotificationScheduler(): NotificationScheduler {
  return {};
}
