import type { Services } from '@/services';

import { fakeDialogs } from './fakeDialogs';
import { fakeLocation } from './fakeLocation';
import { fakeNetwork } from './fakeNetwork';
import { fakeSystem } from './fakeSystem';
import { accountFakes } from './groups/account';
import { browseFakes } from './groups/browse';
import { documentFakes } from './groups/document';
import { libraryFakes } from './groups/library';
import { playbackFakes } from './groups/playback';
import { realtimeFakes } from './groups/realtime';
import { spotifyFakes } from './groups/spotify';

/** The fakes that the preview and the Jest tests share. Each adds its own transport and storage. */
export const fakeServices: Omit<
  Services,
  'http' | 'keyValueStorage' | 'navigation' | 'secureStorage'
> = {
  ...accountFakes,
  ...browseFakes,
  ...documentFakes,
  ...libraryFakes,
  ...playbackFakes,
  ...realtimeFakes,
  ...spotifyFakes,
  dialogs: fakeDialogs,
  location: fakeLocation,
  network: fakeNetwork,
  system: fakeSystem,
};
