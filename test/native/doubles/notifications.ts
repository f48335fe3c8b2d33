import { Platform } from 'react-native';

// Replaces expo-notifications, with the limits and permission states of each operating system.

export { PermissionStatus } from 'expo';
export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const isAndroid = Platform.OS === 'android';
const MAX_PENDING_COUNT = isAndroid ? 500 : 64;
const MAX_DISPLAYED_COUNT = isAndroid ? 50 : Infinity;
const INEXACT_ALARM_DELAY_MS = 40 * 60_000;

function createSystemState() {
  return {
    nowMs: Date.parse('2027-01-07T09:00Z'),
    bootedAtMs: Date.parse('2027-01-01T09:00Z'),
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    isExpoGo: false,
    isFocusOn: false,
    allowsExactAlarms: true,
    /** Android's backups exclude it. */
    secureStore: new Map(),
    channels: new Map(),
    categories: new Map(),
    pendingRequests: new Map(),
    displayedRequests: new Map(),
    deliveryTimes: new WeakMap(),
    soundCount: 0,
    responseListeners: new Set(),
    lastResponse: null,
    foregroundHandler: null,
  };
}

export const systemState = createSystemState();

export function resetSystemState() {
  Object.assign(systemState, createSystemState());
}

function toNotification(request) {
  const deliveredAtMs = systemState.deliveryTimes.get(request);
  return { request, date: isAndroid ? deliveredAtMs : deliveredAtMs / 1000 };
}

function displayRequest(request, deliveredAtMs, allowsSound = true) {
  const { permission, displayedRequests, isFocusOn } = systemState;
  const { identifier, content } = request;
  const isFull =
    displayedRequests.size >= MAX_DISPLAYED_COUNT && !displayedRequests.has(identifier);
  const isHeldBack = isFocusOn && content.interruptionLevel !== 'timeSensitive';
  if (permission !== 'granted' || isFull || isHeldBack) return;
  displayedRequests.set(identifier, request);
  systemState.deliveryTimes.set(request, deliveredAtMs);
  if (allowsSound && content.sound) systemState.soundCount += 1;
}

/** Delivers what is due at `instant`, as the system does while the app is closed. */
export function deliverUntil(instant) {
  systemState.nowMs = Date.parse(instant);
  const delayMs = systemState.allowsExactAlarms ? 0 : INEXACT_ALARM_DELAY_MS;
  const dueRequests = [...systemState.pendingRequests.values()]
    .filter(({ trigger }) => trigger.date + delayMs <= systemState.nowMs)
    .sort((first, second) => first.trigger.date - second.trigger.date);
  for (const request of dueRequests) {
    systemState.pendingRequests.delete(request.identifier);
    displayRequest(request, request.trigger.date + delayMs);
  }
  return [...systemState.displayedRequests.values()];
}

export function killProcess() {
  systemState.responseListeners.clear();
  Object.assign(systemState, { lastResponse: null, foregroundHandler: null });
}

/** At boot, Android has no notification displayed, and the library restores only future alarms. */
export function rebootAt(instant) {
  killProcess();
  systemState.nowMs = systemState.bootedAtMs = Date.parse(instant);
  if (!isAndroid) return;
  systemState.displayedRequests.clear();
  for (const { identifier, trigger } of systemState.pendingRequests.values()) {
    if (trigger.date <= systemState.nowMs) systemState.pendingRequests.delete(identifier);
  }
}

/** Presses a displayed notification, or its button `buttonTitle`. */
export function pressNotification(request, buttonTitle) {
  const actions = systemState.categories.get(request.content.categoryIdentifier);
  const action = buttonTitle && actions.find((item) => item.buttonTitle === buttonTitle);
  if (!isAndroid || !buttonTitle) systemState.displayedRequests.delete(request.identifier);
  if (buttonTitle && !action.options.opensAppToForeground) return;
  const actionIdentifier = action?.identifier ?? DEFAULT_ACTION_IDENTIFIER;
  const response = { actionIdentifier, notification: toNotification(request) };
  systemState.lastResponse = response;
  for (const listener of systemState.responseListeners) listener(response);
}

export async function getPermissionsAsync() {
  const granted = systemState.permission === 'granted';
  const status = isAndroid && !granted ? 'denied' : systemState.permission;
  return { status, granted, canAskAgain: systemState.permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  if (systemState.permission === 'undetermined' && (!isAndroid || systemState.channels.size > 0)) {
    systemState.promptCount += 1;
    systemState.permission = systemState.promptAnswer;
  }
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = jest.fn(async (input) => {
  const request = JSON.parse(JSON.stringify(input));
  const { identifier, trigger } = request;
  if (trigger.type === undefined) {
    const behavior = await systemState.foregroundHandler?.handleNotification({ request });
    if (behavior?.shouldShowList)
      displayRequest(request, systemState.nowMs, behavior.shouldPlaySound);
  } else if (trigger.date <= systemState.nowMs) {
    if (!isAndroid) throw new Error('time interval must be greater than 0');
    systemState.pendingRequests.delete(identifier);
  } else if (
    systemState.pendingRequests.has(identifier) ||
    systemState.pendingRequests.size < MAX_PENDING_COUNT
  ) {
    systemState.pendingRequests.set(identifier, request);
  } else if (isAndroid) {
    throw new Error(`Maximum limit of concurrent alarms ${MAX_PENDING_COUNT} reached`);
  }
  return identifier;
});

export function addNotificationResponseReceivedListener(listener) {
  systemState.responseListeners.add(listener);
  return { remove: () => systemState.responseListeners.delete(listener) };
}

function getChannels() {
  if (systemState.isExpoGo)
    throw new Error('The call to ExpoNotificationChannelManager was rejected');
  return systemState.channels;
}

/** Android never raises the importance of an existing channel. */
export async function setNotificationChannelAsync(id, channel) {
  const importance = Math.min(channel.importance, getChannels().get(id)?.importance ?? Infinity);
  getChannels().set(id, { ...channel, importance });
}

export const setNotificationHandler = (handler) => (systemState.foregroundHandler = handler);
export const getNotificationChannelAsync = async (id) => getChannels().get(id) ?? null;
export const setNotificationCategoryAsync = async (id, actions) =>
  systemState.categories.set(id, actions);
export const getAllScheduledNotificationsAsync = async () => [
  ...systemState.pendingRequests.values(),
];
export const cancelScheduledNotificationAsync = async (id) =>
  systemState.pendingRequests.delete(id);
export const getPresentedNotificationsAsync = async () =>
  [...systemState.displayedRequests.values()].map(toNotification);
export const dismissNotificationAsync = async (id) => systemState.displayedRequests.delete(id);
export const getLastNotificationResponse = () => systemState.lastResponse;
export const clearLastNotificationResponse = () => (systemState.lastResponse = null);
