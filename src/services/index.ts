import { createContext, use, type ComponentType } from 'react';

import type { DocumentPickerService } from './documentPicker';
import type { FileDownloader } from './fileDownloader';
import type { HttpTransport } from './http';
import type { ImagePickerService } from './imagePicker';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { MediaLibraryService } from './mediaLibrary';
import type { NavigationService } from './navigation';
import type { NetworkService } from './network';
import type { DateTimePickerProps, OptionPickerProps, PickerService } from './pickers';
import type { PushService } from './push';
import type { RecordStore } from './recordStore';
import type { ReminderService } from './reminders';
import type { SpotifyAuthorizationService } from './spotifyAuthorization';
import type { KeyValueStorage } from './storage';
import type { DialogService, SystemService } from './system';
import type { UploaderService } from './uploader';
import type { VideoPlayerProps } from './videoPlayer';
import type { WebSocketTransport } from './webSocket';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  dateTimePicker: PickerService<DateTimePickerProps>;
  dialogs: DialogService;
  documentPicker: DocumentPickerService;
  fileDownloader: FileDownloader;
  http: HttpTransport;
  imagePicker: ImagePickerService;
  keyValueStorage: KeyValueStorage;
  location: LocationService;
  map: MapService;
  mediaLibrary: MediaLibraryService;
  navigation: NavigationService;
  network: NetworkService;
  optionPicker: PickerService<OptionPickerProps>;
  push: PushService;
  recordStore: RecordStore;
  reminders: ReminderService;
  secureStorage: KeyValueStorage;
  spotifyAuthorization: SpotifyAuthorizationService;
  system: SystemService;
  uploader: UploaderService;
  /** Fills its parent and plays a video in a loop, with sound and the system's controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  webSocket: WebSocketTransport;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
