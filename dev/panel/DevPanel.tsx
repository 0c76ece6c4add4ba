import type { ReactNode } from 'react';

import { AccountsSection } from './AccountsSection';
import { DeviceSection } from './DeviceSection';
import { LibrarySection } from './LibrarySection';
import { PushSection } from './PushSection';
import { SpotifySection } from './SpotifySection';

export function DevPanel(): ReactNode {
  return (
    <>
      <AccountsSection />
      <DeviceSection />
      <LibrarySection />
      <PushSection />
      <SpotifySection />
    </>
  );
}
