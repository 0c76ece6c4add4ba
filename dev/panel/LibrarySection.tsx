import { focusManager } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { LibraryPermission } from '@/services/mediaLibrary';

import { chooseFiles, convertFileToAsset } from '../library/browserFiles';
import type { FakeAsset } from '../library/sampleAssets';
import { useFakeLocationStore } from '../services/fakeLocation';
import { addFakeAssets, useFakeMediaLibraryStore } from '../services/fakeMediaLibrary';
import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

/** On a phone, a permission changes in Settings, and the app then returns to the foreground. */
function changePermission(changes: Partial<LibraryPermission>): void {
  focusManager.setFocused(false);
  useFakeMediaLibraryStore.setState(changes);
  focusManager.setFocused(true);
}

function captureAsset(overrides: Partial<FakeAsset> = {}): void {
  const { lat, lng } = useFakeLocationStore.getState();
  const takenAt = Date.now();
  const scene = { type: 'stage', hue: takenAt % 360 } as const;
  addFakeAssets([
    { id: `camera-${takenAt}`, takenAt, position: { lat, lng }, scene, ...overrides },
  ]);
}

async function addFilesFromDisk(): Promise<void> {
  addFakeAssets(await Promise.all((await chooseFiles()).map(convertFileToAsset)));
}

export function LibrarySection(): ReactNode {
  const { access, canReadPositions, assets, savedFileNames } = useFakeMediaLibraryStore();

  return (
    <PanelSection title="Photo library">
      <PanelSelect
        label="Photo permission"
        options={['full', 'limited', 'denied', 'undetermined']}
        value={access}
        onChange={(value) => changePermission({ access: value })}
      />
      <PanelCheckbox
        label="Can read photo locations"
        value={canReadPositions}
        onChange={(value) => changePermission({ canReadPositions: value })}
      />
      <div className="row">
        <button onClick={() => captureAsset()}>Take a photo here</button>
        <button onClick={() => captureAsset({ position: null })}>Take a photo without GPS</button>
        <button
          onClick={() =>
            captureAsset({ kind: 'video', durationS: 90, fileUri: '/sample-clip-90s.mp4' })
          }
        >
          Record 90 s here
        </button>
        <button onClick={() => void addFilesFromDisk()}>Add files from disk</button>
      </div>
      <p>
        {assets.length} items, {savedFileNames.length} originals saved
      </p>
    </PanelSection>
  );
}
