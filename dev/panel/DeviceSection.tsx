import type { ReactNode } from 'react';

import { DEFAULT_POSITION, useFakeLocationStore } from '../services/fakeLocation';
import { FAKE_CONNECTIONS, useFakeNetworkStore } from '../services/fakeNetwork';
import { useFakeSystemStore } from '../services/fakeSystem';
import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

const POSITION_PRESETS = {
  'At the live show': DEFAULT_POSITION,
  '2 km away': { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + 0.018 },
  London: { lat: 51.5072, lng: -0.1276 },
};

export function DeviceSection(): ReactNode {
  const location = useFakeLocationStore();
  const { connection } = useFakeNetworkStore();
  const lastSystemCall = useFakeSystemStore((state) => state.calls.at(-1));
  const setLocation = useFakeLocationStore.setState;

  return (
    <PanelSection title="Device">
      <PanelSelect
        label="Network"
        options={FAKE_CONNECTIONS}
        value={connection}
        onChange={(value) => useFakeNetworkStore.setState({ connection: value })}
      />
      <PanelSelect
        label="Location permission"
        options={['precise', 'approximate', 'denied', 'undetermined']}
        value={location.permission}
        onChange={(permission) => setLocation({ permission })}
      />
      <div className="row">
        {Object.entries(POSITION_PRESETS).map(([name, position]) => (
          <button key={name} onClick={() => setLocation(position)}>
            {name}
          </button>
        ))}
      </div>
      {(['lat', 'lng'] as const).map((axis) => (
        <label key={axis}>
          {axis === 'lat' ? 'Latitude' : 'Longitude'}
          <input
            type="number"
            step="0.001"
            value={location[axis]}
            onChange={(event) => setLocation({ [axis]: Number(event.target.value) })}
          />
        </label>
      ))}
      <PanelCheckbox
        label="Has a GPS fix"
        value={location.hasFix}
        onChange={(hasFix) => setLocation({ hasFix })}
      />
      <PanelCheckbox
        label="Position is mocked"
        value={location.isMocked}
        onChange={(isMocked) => setLocation({ isMocked })}
      />
      {lastSystemCall && (
        <p>
          Last system call: {lastSystemCall.method} {lastSystemCall.argument}
        </p>
      )}
    </PanelSection>
  );
}
