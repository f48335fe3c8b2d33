import { Platform } from 'react-native';

const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;

const values = new Map();
const unreadableKeys = new Set();

function readValue(key) {
  const value = values.get(key) ?? null;
  if (unreadableKeys.has(key)) throw new Error('Failed to read storage file.');
  if (Platform.OS === 'android' && Buffer.byteLength(value ?? '') > ANDROID_MAX_READABLE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

/** As on a device, an oversized value is written but not readable, and fails a whole `multiGet`. */
export const asyncStorageDouble = {
  values,
  unreadableKeys,
  getAllKeys: async () => [...values.keys()],
  getItem: async (key) => readValue(key),
  multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
  setItem: async (key, value) => void values.set(key, value),
  multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  resetStorage() {
    values.clear();
    unreadableKeys.clear();
  },
};
