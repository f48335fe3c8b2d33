import type {
  PlannedNotification,
  ReminderData,
} from '@pet-records/domain/reminders/notifications';
import type { HealthLog } from '@pet-records/domain/tables/tables';

/**
 * `prompt`: the app may ask. `denied`: only the system's or browser's settings can grant it.
 * `unsupported`: the browser has no notifications, so each one is a `displayFailed` event.
 */
export type NotificationPermission = 'granted' | 'prompt' | 'denied' | 'unsupported';

export type ImmediateNotification = Omit<PlannedNotification, 'triggerMs'>;

export type NotificationEvent =
  | { type: 'opened'; data: ReminderData | null }
  | { type: 'doseAction'; data: ReminderData; status: HealthLog['status'] }
  /** The notification is due and the platform cannot display it, so the app must. */
  | { type: 'displayFailed'; notification: ImmediateNotification };

export interface NotificationScheduler {
  /** How many notifications a plan may hold. */
  capacity: number;
  /** True if notifications are delivered only while the app runs. */
  requiresOpenApp: boolean;
  getPermission: () => Promise<NotificationPermission>;
  /** Resolves when the user has answered, which in a browser may be never. */
  requestPermission: () => Promise<void>;
  listScheduledNotifications: () => Promise<PlannedNotification[]>;
  /** Replaces a pending notification that has the same identifier. */
  scheduleNotification: (notification: PlannedNotification) => Promise<void>;
  cancelNotification: (identifier: string) => Promise<void>;
  displayNotification: (notification: ImmediateNotification) => Promise<void>;
  /** Removes matching notifications that are already on display. */
  dismissNotifications: (predicate: (data: ReminderData) => boolean) => Promise<void>;
  /** Also reports the event that launched the app, once. Returns a function that unsubscribes. */
  addListener: (listener: (event: NotificationEvent) => void) => () => void;
  /** Absent in a browser. */
  openSystemSettings?: () => Promise<void>;
  /** Present where the user must allow exact alarms. Resolves on return to the app. */
  openExactAlarmSettings?: () => Promise<void>;
  /** Lets the system run `task` while the app is closed. Must be called during module load. */
  registerBackgroundTask?: (task: () => Promise<void>) => Promise<void>;
}
