import { deviceSecureStorage } from '@/services/adapters/secureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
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
