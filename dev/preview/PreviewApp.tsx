import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { AppRoot } from '@/AppRoot';

import { DevPanel } from '../panel/DevPanel';
import { FakeDialogHost } from '../services/fakeDialogs';
import { DEV_PANEL_ELEMENT_ID } from './DesktopFrame';
import { previewServices } from './previewServices';
import { PreviewStatusBar } from './PreviewStatusBar';

// The panel is drawn in the parent page but runs here, where the fakes' state is.
const panelElement = window.parent.document.getElementById(DEV_PANEL_ELEMENT_ID);

export function PreviewApp(): ReactNode {
  return (
    <>
      <AppRoot services={previewServices} />
      <PreviewStatusBar />
      <FakeDialogHost />
      {panelElement && createPortal(<DevPanel />, panelElement)}
    </>
  );
}
