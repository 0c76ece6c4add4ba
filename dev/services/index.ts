import type { Services } from '@/services';

import { fakeDateTimePicker } from './fakeDateTimePicker';
import { fakeDialogs } from './fakeDialogs';
import { fakeDocumentPicker } from './fakeDocumentPicker';
import { fakeFileDownloader } from './fakeFileDownloader';
import { fakeImagePicker } from './fakeImagePicker';
import { fakeLocation } from './fakeLocation';
import { fakeMap } from './fakeMap';
import { fakeMediaLibrary } from './fakeMediaLibrary';
import { fakeNetwork } from './fakeNetwork';
import { fakeOptionPicker } from './fakeOptionPicker';
import { fakePush } from './fakePush';
import { fakeRecordStore } from './fakeRecordStore';
import { fakeReminders } from './fakeReminders';
import { fakeSpotifyAuthorization } from './fakeSpotifyAuthorization';
import { fakeSystem } from './fakeSystem';
import { fakeUploader } from './fakeUploader';
import { FakeVideoPlayer } from './fakeVideoPlayer';
import { fakeWebSocket } from './fakeWebSocket';

/** The fakes that the preview and the Jest tests share. Each adds its own transport and storage. */
export const fakeServices: Omit<
  Services,
  'http' | 'keyValueStorage' | 'navigation' | 'secureStorage'
> = {
  dateTimePicker: fakeDateTimePicker,
  dialogs: fakeDialogs,
  documentPicker: fakeDocumentPicker,
  fileDownloader: fakeFileDownloader,
  imagePicker: fakeImagePicker,
  location: fakeLocation,
  map: fakeMap,
  mediaLibrary: fakeMediaLibrary,
  network: fakeNetwork,
  optionPicker: fakeOptionPicker,
  push: fakePush,
  recordStore: fakeRecordStore,
  reminders: fakeReminders,
  spotifyAuthorization: fakeSpotifyAuthorization,
  system: fakeSystem,
  uploader: fakeUploader,
  VideoPlayer: FakeVideoPlayer,
  webSocket: fakeWebSocket,
};
