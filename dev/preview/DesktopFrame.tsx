import type { ReactNode } from 'react';

export const DEV_PANEL_ELEMENT_ID = 'dev-panel';

export function DesktopFrame(): ReactNode {
  return (
    <div className="desktop">
      <iframe className="phone" title="Houselights" src={window.location.href} />
      <aside id={DEV_PANEL_ELEMENT_ID} />
    </div>
  );
}
