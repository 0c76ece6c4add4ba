import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { webSocketPush } from '@/api/webSocketPush';
import { webSocketTransport } from '@/api/webSocketTransport';
import type { Services } from '@/services';

import { deviceDateTimePicker } from './dateTimePicker';
import { deviceDocumentPicker } from './documentPicker';
import { deviceFileDownloader } from './fileDownloader';
import { deviceHttpTransport } from './http';
import { deviceImagePicker } from './imagePicker';
import { deviceLocation } from './location';
import { createMapboxService } from './map';
import { deviceMediaLibrary } from './mediaLibrary';
import { deviceNavigation } from './navigation';
import { deviceNetwork } from './network';
import { deviceOptionPicker } from './optionPicker';
import { deviceRecordStore } from './recordStore';
import { deviceReminders } from './reminders';
import { deviceSecureStorage } from './secureStorage';
import { deviceSpotifyAuthorization } from './spotifyAuthorization';
import { deviceDialogs, deviceSystem } from './system';
import { deviceUploader } from './uploader';
import { DeviceVideoPlayer } from './videoPlayer';

export const deviceServices: Services = {
  dateTimePicker: deviceDateTimePicker,
  dialogs: deviceDialogs,
  documentPicker: deviceDocumentPicker,
  fileDownloader: deviceFileDownloader,
  http: deviceHttpTransport,
  imagePicker: deviceImagePicker,
  keyValueStorage: AsyncStorage,
  location: deviceLocation,
  map: createMapboxService(Constants.expoConfig?.extra?.mapboxAccessToken),
  mediaLibrary: deviceMediaLibrary,
  navigation: deviceNavigation,
  network: deviceNetwork,
  optionPicker: deviceOptionPicker,
  push: webSocketPush,
  recordStore: deviceRecordStore,
  reminders: deviceReminders,
  secureStorage: deviceSecureStorage,
  spotifyAuthorization: deviceSpotifyAuthorization,
  system: deviceSystem,
  uploader: deviceUploader,
  VideoPlayer: DeviceVideoPlayer,
  webSocket: webSocketTransport,
};
