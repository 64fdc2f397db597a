// Shares text, a link or files into the app, as another app would.
import { type ReactElement, useState } from 'react';
import type { Share } from '../../core/models';
import { chooseFiles } from '../browser/pickers';
import { createSharedFile } from '../browser/sharedFile';
import { SettingCheckbox } from './SettingControls';

export function ShareSection({ onShare }: { onShare(share: Share): void }): ReactElement {
  const [text, setText] = useState('');

  function shareText(): void {
    onShare({ text });
    setText('');
  }

  async function shareFiles(): Promise<void> {
    const files = await chooseFiles();
    if (files.length > 0) onShare({ sourceApp: 'Files', files: files.map(createSharedFile) });
  }

  return (
    <section>
      <h3>Share from another app</h3>
      <textarea
        aria-label="Text or link"
        placeholder="Type some text, or paste a link"
        rows={3}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button className="dev-primary" onClick={shareText}>
        Share text or link
      </button>
      <button className="dev-drop-zone" onClick={shareFiles}>
        Share files…
        <small>or drop them anywhere</small>
      </button>
      <SettingCheckbox name="isColdStart" label="Cold start: the share launches the app" />
    </section>
  );
}
