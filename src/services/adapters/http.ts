import Constants from 'expo-constants';

import type { HttpTransport } from '@/services/http';

export const deviceHttpTransport: HttpTransport = {
  baseUrl: String(Constants.expoConfig?.extra?.apiBaseUrl),
  adapter: 'xhr',
};
