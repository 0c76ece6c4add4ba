import { getAdapter } from 'axios';

import type { Services } from '@/services';
import type { KeyValueStorage } from '@/services/storage';

import { API_BASE_URL } from '../apiBaseUrl';
import { fakeServices } from '../services';
import { applyFakeNetwork } from '../services/fakeNetwork';
import { previewDocumentPicker } from './previewDocumentPicker';
import { previewLibraryServices } from './previewLibraryServices';
import { PreviewStack } from './PreviewStack';
import { PreviewTabs } from './PreviewTabs';
import { PreviewVideoPlayer } from './PreviewVideoPlayer';
import { previewWebSocket } from './previewWebSocket';

const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const previewServices: Services = {
  ...fakeServices,
  ...previewLibraryServices,
  http: { baseUrl: API_BASE_URL, adapter: applyFakeNetwork(getAdapter('xhr')) },
  documentPicker: previewDocumentPicker,
  VideoPlayer: PreviewVideoPlayer,
  keyValueStorage: browserStorage,
  webSocket: previewWebSocket,
  secureStorage: browserStorage,
  navigation: { StackNavigator: PreviewStack, TabNavigator: PreviewTabs },
};
