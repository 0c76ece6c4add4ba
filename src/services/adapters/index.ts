import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';

import { accountAdapters } from './groups/account';
import { browseAdapters } from './groups/browse';
import { documentAdapters } from './groups/document';
import { libraryAdapters } from './groups/library';
import { playbackAdapters } from './groups/playback';
import { realtimeAdapters } from './groups/realtime';
import { spotifyAdapters } from './groups/spotify';
import { deviceHttpTransport } from './http';
import { deviceLocation } from './location';
import { deviceNavigation } from './navigation';
import { deviceNetwork } from './network';
import { deviceSecureStorage } from './secureStorage';
import { deviceDialogs, deviceSystem } from './system';

export const deviceServices: Services = {
  ...accountAdapters,
  ...browseAdapters,
  ...documentAdapters,
  ...libraryAdapters,
  ...playbackAdapters,
  ...realtimeAdapters,
  ...spotifyAdapters,
  dialogs: deviceDialogs,
  http: deviceHttpTransport,
  keyValueStorage: AsyncStorage,
  location: deviceLocation,
  navigation: deviceNavigation,
  network: deviceNetwork,
  secureStorage: deviceSecureStorage,
  system: deviceSystem,
};
