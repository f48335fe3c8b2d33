import { BackgroundTaskStatus, getStatusAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createNotificationScheduler } from '../../../apps/mobile/src/platform/native/notification-scheduler';
import { createHouseholdBuilder } from '../../../dev/sample-data/household-builder';
import { resetSystemState, systemState } from '../doubles/notifications';

// Import this module before any that it mocks.

jest.mock('expo-notifications', () => jest.requireActual('../doubles/notifications'));
jest.mock('expo-application', () => ({ applicationId: 'app.petrecordmanager' }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APPLICATION_DETAILS_SETTINGS: 'android.settings.APPLICATION_DETAILS_SETTINGS',
    REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const { systemState } = jest.requireActual('../doubles/notifications');
  return {
    getItemAsync: async (key) => systemState.secureStore.get(key) ?? null,
    setItemAsync: async (key, value) => void systemState.secureStore.set(key, value),
  };
});
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => jest.requireActual('../doubles/notifications').systemState.isExpoGo,
}));

export const isAndroid = Platform.OS === 'android';
export const CAPACITY = isAndroid ? 400 : 60;

const builder = createHouseholdBuilder();
export const { rows } = builder;
export const pet = builder.addPet('Miso', 'Cat');
export const rowsWithoutReminders = [...rows];
export const entry = builder.addRow('healthEntries', {
  petId: pet.id,
  typeId: builder.getLookupId('healthType', 'Medication'),
  details: 'Insulin',
  start: '2027-01-01T08:00',
  additionalTimes: ['20:00'],
  repeat: 'daily',
  reminderOffsetMin: 0,
});

/** The native scheduler of a new process, and the system's clock. */
export function createPhoneServices(timeZone = 'UTC') {
  const clock = { getEpochMs: () => systemState.nowMs, getTimeZone: () => timeZone };
  const getUptimeMs = () => systemState.nowMs - systemState.bootedAtMs;
  return { clock, notifications: createNotificationScheduler(clock, getUptimeMs) };
}

export function runBackgroundTask() {
  return defineTask.mock.lastCall[1]();
}

beforeAll(() => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  if (isAndroid) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

beforeEach(() => {
  jest.clearAllMocks();
  resetSystemState();
  systemState.permission = 'granted';
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
});
