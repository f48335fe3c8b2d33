import { Platform } from 'react-native';

// Replaces expo-notifications, with the limits and permission states of each operating system.

export { PermissionStatus } from 'expo';
export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const isAndroid = Platform.OS === 'android';
const MAX_PENDING_COUNT = isAndroid ? 500 : 64;

function createSystemState() {
  return {
    nowMs: Date.parse('2027-01-07T09:00Z'),
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    channels: new Map(),
    categories: new Map(),
    pendingRequests: new Map(),
    displayedRequests: new Map(),
    responseListeners: new Set(),
    lastResponse: null,
    foregroundHandler: null,
  };
}

export const systemState = createSystemState();

export function resetSystemState() {
  Object.assign(systemState, createSystemState());
}

function displayRequest(request) {
  if (systemState.permission === 'granted')
    systemState.displayedRequests.set(request.identifier, request);
}

/** Delivers what is due at `instant`, as the system does while the app is closed. */
export function deliverUntil(instant) {
  systemState.nowMs = Date.parse(instant);
  for (const request of systemState.pendingRequests.values()) {
    if (request.trigger.date > systemState.nowMs) continue;
    systemState.pendingRequests.delete(request.identifier);
    displayRequest(request);
  }
  return [...systemState.displayedRequests.values()];
}

/** Presses a displayed notification, or its button `buttonTitle`. */
export function pressNotification(request, buttonTitle) {
  const actions = systemState.categories.get(request.content.categoryIdentifier);
  const action = buttonTitle && actions.find((item) => item.buttonTitle === buttonTitle);
  if (!isAndroid || !buttonTitle) systemState.displayedRequests.delete(request.identifier);
  if (buttonTitle && !action.options.opensAppToForeground) return;
  const actionIdentifier = action?.identifier ?? DEFAULT_ACTION_IDENTIFIER;
  const response = { actionIdentifier, notification: { request } };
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
    if (behavior?.shouldShowBanner) displayRequest(request);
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

export const setNotificationHandler = (handler) => (systemState.foregroundHandler = handler);
export const setNotificationChannelAsync = async (id, channel) =>
  systemState.channels.set(id, channel);
export const getNotificationChannelAsync = async (id) => systemState.channels.get(id) ?? null;
export const setNotificationCategoryAsync = async (id, actions) =>
  systemState.categories.set(id, actions);
export const getAllScheduledNotificationsAsync = async () => [
  ...systemState.pendingRequests.values(),
];
export const cancelScheduledNotificationAsync = async (id) =>
  systemState.pendingRequests.delete(id);
export const getPresentedNotificationsAsync = async () =>
  [...systemState.displayedRequests.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (id) => systemState.displayedRequests.delete(id);
export const getLastNotificationResponse = () => systemState.lastResponse;
export const clearLastNotificationResponse = () => (systemState.lastResponse = null);
