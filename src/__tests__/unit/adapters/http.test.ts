import { deviceHttpTransport } from '@/services/adapters/http';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiBaseUrl: 'https://api.test' } } }));

it('takes the address from the app config', () => {
  expect(deviceHttpTransport.baseUrl).toBe('https://api.test');
});
