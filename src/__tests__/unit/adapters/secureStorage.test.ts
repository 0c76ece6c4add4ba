import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { deviceSecureStorage } from '@/services/adapters/secureStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

it('reads a stored value', async () => {
  await deviceSecureStorage.setItem('session', 'token');

  expect(await deviceSecureStorage.getItem('session')).toBe('token');
});

it('reads null after a removal', async () => {
  await deviceSecureStorage.setItem('session', 'token');

  await deviceSecureStorage.removeItem('session');

  expect(await deviceSecureStorage.getItem('session')).toBeNull();
});

it('deletes a value that the Keychain kept through a reinstall', async () => {
  await deviceSecureStorage.setItem('session', 'token');
  await AsyncStorage.clear();

  expect(await deviceSecureStorage.getItem('session')).toBeNull();
  expect(await SecureStore.getItemAsync('session')).toBeNull();
});

it('stores a value that is readable on a locked phone and absent from backups', async () => {
  await deviceSecureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
    keychainAccessible: 'after-first-unlock',
  });
});
