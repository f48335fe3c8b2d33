import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '../../services/key-value-storage';

/**
 * iOS keeps shorter values in one shared manifest, and deletes the file of a value that shrinks
 * before it saves the manifest. Padding gives every value its own file, which is replaced
 * atomically. All values are JSON, which ignores trailing spaces.
 */
const IOS_MIN_VALUE_LENGTH = 1025;

export function createKeyValueStorage(): KeyValueStorage {
  return {
    // A phone runs one process per app, so there is no other writer to wait for.
    openStorage: () => Promise.resolve(),
    async readEntries(requestedKeys) {
      const keys = requestedKeys ?? (await AsyncStorage.getAllKeys());
      // One unreadable value fails the whole batch; reading each key on its own isolates it.
      const entries = await AsyncStorage.multiGet(keys).catch(() =>
        Promise.all(
          keys.map(
            async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)] as const,
          ),
        ),
      );
      return new Map(entries);
    },
    writeEntry: (key, value) =>
      AsyncStorage.setItem(key, Platform.OS === 'ios' ? value.padEnd(IOS_MIN_VALUE_LENGTH) : value),
    removeEntries: (keys) => AsyncStorage.multiRemove(keys),
  };
}
