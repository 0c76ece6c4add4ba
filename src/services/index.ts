import { createContext, use } from 'react';

import type { AccountServices } from './groups/account';
import type { BrowseServices } from './groups/browse';
import type { DocumentServices } from './groups/document';
import type { LibraryServices } from './groups/library';
import type { PlaybackServices } from './groups/playback';
import type { RealtimeServices } from './groups/realtime';
import type { SpotifyServices } from './groups/spotify';
import type { HttpTransport } from './http';
import type { LocationService } from './location';
import type { NavigationService } from './navigation';
import type { NetworkService } from './network';
import type { KeyValueStorage } from './storage';
import type { DialogService, SystemService } from './system';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services
  extends
    AccountServices,
    BrowseServices,
    DocumentServices,
    LibraryServices,
    PlaybackServices,
    RealtimeServices,
    SpotifyServices {
  dialogs: DialogService;
  http: HttpTransport;
  keyValueStorage: KeyValueStorage;
  location: LocationService;
  navigation: NavigationService;
  network: NetworkService;
  secureStorage: KeyValueStorage;
  system: SystemService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
