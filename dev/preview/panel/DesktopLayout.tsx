import { useRef, type ReactElement } from 'react';

import { DeviceControls } from './DeviceControls';
import { ServerControls } from './ServerControls';

/** Runs the app in an iframe, so that its window dimensions and modals are those of a phone. */
export function DesktopLayout({
  appUrl,
  apiUrl,
}: {
  appUrl: string;
  apiUrl: string;
}): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <main className="desktop-layout">
      <iframe ref={frameRef} title="Tumako" src={appUrl} />
      <aside className="panel">
        <h1>Tumako preview</h1>
        <p>Each browser tab is a separate phone.</p>
        <DeviceControls getHandle={() => frameRef.current?.contentWindow?.tumakoPreview} />
        <ServerControls apiUrl={apiUrl} />
      </aside>
    </main>
  );
}
