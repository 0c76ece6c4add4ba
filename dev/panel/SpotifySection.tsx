import type { ReactNode } from 'react';

import { useFakeSpotifyStore } from '../services/fakeSpotifyAuthorization';
import { PanelSection, PanelSelect } from './controls';

export function SpotifySection(): ReactNode {
  const { consentAnswer } = useFakeSpotifyStore();

  return (
    <PanelSection title="Spotify">
      <PanelSelect
        label="Consent page"
        options={['approve', 'decline']}
        value={consentAnswer}
        onChange={(value) => useFakeSpotifyStore.setState({ consentAnswer: value })}
      />
    </PanelSection>
  );
}
