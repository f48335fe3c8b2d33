import type { NotificationScheduler } from '../../apps/mobile/src/services/notification-scheduler';

export type FakeNotificationScheduler = NotificationScheduler;

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  return {};
}
