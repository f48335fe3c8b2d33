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

export const system = createSystemState();

export function resetSystem() {
  Object.assign(system, createSystemState());
}

function displayRequest(request) {
  if (system.permission === 'granted') system.displayedRequests.set(request.identifier, request);
}

/** Delivers what is due at `instant`, as the system does while the app is closed. */
export function deliverUntil(instant) {
  system.nowMs = Date.parse(instant);
  for (const request of system.pendingRequests.values()) {
    if (request.trigger.date > system.nowMs) continue;
    system.pendingRequests.delete(request.identifier);
    displayRequest(request);
  }
  return [...system.displayedRequests.values()];
}

/** Presses a displayed notification, or its button `buttonTitle`. */
export function pressNotification(request, buttonTitle) {
  const actions = system.categories.get(request.content.categoryIdentifier);
  const action = buttonTitle && actions.find((item) => item.buttonTitle === buttonTitle);
  if (!isAndroid || !buttonTitle) system.displayedRequests.delete(request.identifier);
  if (buttonTitle && !action.options.opensAppToForeground) return;
  const actionIdentifier = action?.identifier ?? DEFAULT_ACTION_IDENTIFIER;
  const response = { actionIdentifier, notification: { request } };
  system.lastResponse = response;
  for (const listener of system.responseListeners) listener(response);
}

export async function getPermissionsAsync() {
  const granted = system.permission === 'granted';
  const status = isAndroid && !granted ? 'denied' : system.permission;
  return { status, granted, canAskAgain: system.permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  if (system.permission === 'undetermined' && (!isAndroid || system.channels.size > 0)) {
    system.promptCount += 1;
    system.permission = system.promptAnswer;
  }
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = jest.fn(async (input) => {
  const request = JSON.parse(JSON.stringify(input));
  const { identifier, trigger } = request;
  if (trigger.type === undefined) {
    const behavior = await system.foregroundHandler?.handleNotification({ request });
    if (behavior?.shouldShowBanner) displayRequest(request);
  } else if (trigger.date <= system.nowMs) {
    if (!isAndroid) throw new Error('time interval must be greater than 0');
    system.pendingRequests.delete(identifier);
  } else if (
    system.pendingRequests.has(identifier) ||
    system.pendingRequests.size < MAX_PENDING_COUNT
  ) {
    system.pendingRequests.set(identifier, request);
  } else if (isAndroid) {
    throw new Error(`Maximum limit of concurrent alarms ${MAX_PENDING_COUNT} reached`);
  }
  return identifier;
});

export function addNotificationResponseReceivedListener(listener) {
  system.responseListeners.add(listener);
  return { remove: () => system.responseListeners.delete(listener) };
}

export const setNotificationHandler = (handler) => (system.foregroundHandler = handler);
export const setNotificationChannelAsync = async (id, channel) => system.channels.set(id, channel);
export const getNotificationChannelAsync = async (id) => system.channels.get(id) ?? null;
export const setNotificationCategoryAsync = async (id, actions) =>
  system.categories.set(id, actions);
export const getAllScheduledNotificationsAsync = async () => [...system.pendingRequests.values()];
export const cancelScheduledNotificationAsync = async (id) => system.pendingRequests.delete(id);
export const getPresentedNotificationsAsync = async () =>
  [...system.displayedRequests.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (id) => system.displayedRequests.delete(id);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);
