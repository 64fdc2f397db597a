// The controls for everything outside the app: other apps, the device and the network.
import type { ReactElement } from 'react';
import type { Share } from '../../core/models';
import { NetworkSection } from './NetworkSection';
import { SampleButton } from './SampleButton';
import { SettingCheckbox } from './SettingControls';
import { ShareSection } from './ShareSection';

interface DevPanelProps {
  onShare(share: Share): void;
  /** Null when the panel cannot collapse. */
  onClose: (() => void) | null;
}

export function DevPanel({ onShare, onClose }: DevPanelProps): ReactElement {
  return (
    <aside className="dev-panel dev-controls" aria-label="Dev panel">
      <header>
        <h2>Dev panel</h2>
        <SampleButton />
        {onClose && <button onClick={onClose}>Close</button>}
      </header>
      <ShareSection onShare={onShare} />
      <section>
        <h3>Phone</h3>
        <div className="dev-grid">
          <SettingCheckbox name="isOffline" label="Offline" />
          <SettingCheckbox name="isPhotoAccessDenied" label="Deny photo access" />
          <SettingCheckbox name="isScreenReaderEnabled" label="Screen reader" />
          <SettingCheckbox name="isHandleHidden" label="Hide panel handle" />
        </div>
      </section>
      <NetworkSection />
    </aside>
  );
}
