import type { MessageFormatter } from '@pet-records/domain/messages/message-formatter';
import type { NotificationAction } from '@pet-records/domain/reminders/notification-actions';
import type {
  PlannedNotification,
  ReminderData,
} from '@pet-records/domain/reminders/reminder-data';

/**
 * `prompt`: the app may ask. `denied`: only the system's or browser's settings can grant it.
 * `unsupported`: the browser has no notifications, so the app displays each one itself.
 */
export type NotificationPermission = 'granted' | 'prompt' | 'denied' | 'unsupported';

export interface NotificationResponse {
  type: 'response';
  reminders: ReminderData[];
  /** `undefined` if the notification itself was pressed. */
  action: NotificationAction | undefined;
  pressedAtMs: number;
}

export type NotificationEvent =
  | NotificationResponse
  /** All notifications that the platform has refused, which the app displays until dismissed. */
  | { type: 'inAppNotifications'; notifications: PlannedNotification[] };

export const DELIVERY_SETTINGS = ['exactAlarms', 'hibernation'] as const;
export type DeliverySetting = (typeof DELIVERY_SETTINGS)[number];

/** `inexact`, `hibernation`: the setting was never opened. `late`: a delivery since then was late. */
export type DeliveryRisk = 'inexact' | 'late' | 'hibernation';

/** Android settings that delay or cancel reminders, and that the app can open but not read. */
export interface DeliverySettings {
  listRisks: () => Promise<DeliveryRisk[]>;
  /** Resolves on return to the app. */
  openSetting: (setting: DeliverySetting) => Promise<void>;
}

export interface NotificationScheduler {
  /** How many notifications a plan may hold. */
  capacity: number;
  /** A notification that is still scheduled this long after its time will not be delivered. */
  maxDeliveryDelayMs: number;
  /** True if notifications are delivered only while the app runs. */
  requiresOpenApp: boolean;
  /** Names the buttons and Android's channel. It must precede any request or notification. */
  registerLabels: (formatMessage: MessageFormatter) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** Resolves when the user has answered, which in a browser may be never. */
  requestPermission: () => Promise<void>;
  listScheduledNotifications: () => Promise<PlannedNotification[]>;
  /** Replaces a pending notification that has the same identifier. */
  scheduleNotification: (notification: PlannedNotification) => Promise<void>;
  cancelNotification: (identifier: string) => Promise<void>;
  listDisplayedNotifications: () => Promise<PlannedNotification[]>;
  /** Replaces a displayed notification that has the same identifier. */
  displayNotification: (
    notification: PlannedNotification,
    options?: { isSilent: boolean },
  ) => Promise<void>;
  dismissNotification: (identifier: string) => Promise<void>;
  /** Also reports the event that launched the app. Returns a function that removes the listener. */
  setListener: (listener: (event: NotificationEvent) => void) => () => void;
  /** Absent in a browser. */
  openSystemSettings?: () => Promise<void>;
  deliverySettings?: DeliverySettings;
  /**
   * If the system has restarted since the previous call, resolves to the epoch milliseconds of that
   * call. Present on Android, which at boot discards what is displayed or past its time.
   */
  detectReboot?: () => Promise<number | null>;
  /** Lets the system run `task` while the app is closed. Must be called during module load. */
  registerBackgroundTask?: (task: () => Promise<void>) => Promise<void>;
}
