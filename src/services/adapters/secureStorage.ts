import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '@/services/storage';

// iOS can start the app to finish an upload while the phone is locked. A backup holds no token.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS Keychain outlives the app and AsyncStorage does not, so a marker shows a reinstall. */
function getMarkerKey(key: string): string {
  return `secure-storage:${key}`;
}

export const deviceSecureStorage: KeyValueStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) {
      await SecureStore.deleteItemAsync(key);
      return null;
    }
    return SecureStore.getItemAsync(key);
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, WRITE_OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'stored');
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
