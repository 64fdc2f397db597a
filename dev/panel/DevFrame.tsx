// Surrounds the app: a phone frame beside the dev panel or, at phone width, only a handle that opens the panel.
import { type DragEvent, type PropsWithChildren, type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Share } from '../../core/models';
import { useDeviceActivity, useDeviceSettings } from '../browser/deviceState';
import { createSharedFile } from '../browser/sharedFile';
import type { BrowserShareTarget } from '../browser/shareTarget';
import { DevPanel } from './DevPanel';
import { SystemSheet } from './SystemSheet';
import './frame.css';
import './panel.css';

const MIN_WIDE_WINDOW_WIDTH = 780;

function hasFiles(event: DragEvent): boolean {
  return event.dataTransfer.types.includes('Files');
}

export function DevFrame({
  shareTarget,
  children,
}: PropsWithChildren<{ shareTarget: BrowserShareTarget }>): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isHandleHidden = useDeviceSettings((settings) => settings.isHandleHidden);
  const systemSheet = useDeviceActivity((activity) => activity.systemSheet);

  function sendShare(share: Share): void {
    setIsPanelOpen(false);
    if (useDeviceSettings.getState().isColdStart) void shareTarget.restartWithShare(share);
    else shareTarget.deliverShare(share);
  }

  function handleDrop(event: DragEvent): void {
    if (!hasFiles(event)) return;
    event.preventDefault();
    sendShare({ sourceApp: 'Files', files: Array.from(event.dataTransfer.files, createSharedFile) });
  }

  return (
    <div
      className={isWide ? 'dev-frame dev-wide' : 'dev-frame'}
      onDragOver={(event) => hasFiles(event) && event.preventDefault()}
      onDrop={handleDrop}
    >
      {/* Dragging a thumbnail would cancel a swipe and then drop as a share. */}
      <div className="dev-phone" data-testid="phone" onDragStart={(event) => event.preventDefault()}>
        <div className="dev-source-app" aria-hidden />
        <div className="dev-app" inert={systemSheet !== null}>
          {children}
        </div>
        {systemSheet && <SystemSheet content={systemSheet} />}
      </div>
      {isWide || isPanelOpen ? (
        <DevPanel onShare={sendShare} onClose={isWide ? null : () => setIsPanelOpen(false)} />
      ) : (
        !isHandleHidden && (
          <button className="dev-handle" aria-label="Open dev panel" onClick={() => setIsPanelOpen(true)} />
        )
      )}
    </div>
  );
}
