// In-app add: pictures, files, or a pasted link or text. Each takes the same path as a share.
import { type ReactElement, useState } from 'react';
import { ActionRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Card, Separator } from '../../components/Stack';
import type { Share, SharedFile } from '../../core/models';
import { startCapture } from '../../hooks/useCaptures';
import { useRuntime } from '../../hooks/useRuntime';

export function AddSheet({ onClose }: { onClose: () => void }): ReactElement {
  const runtime = useRuntime();
  const { pickers, clipboard, externalApps } = runtime.services;
  const [problem, setProblem] = useState<'photosDenied' | 'clipboardEmpty' | null>(null);

  function saveShare(share: Share): void {
    onClose();
    void startCapture(runtime, share, 'app');
  }

  function saveFiles(files: SharedFile[] | 'denied'): void {
    if (files === 'denied') setProblem('photosDenied');
    else if (files.length > 0) saveShare({ files });
  }

  async function saveClipboard(): Promise<void> {
    const text = await clipboard.readText();
    if (text.trim() === '') setProblem('clipboardEmpty');
    else saveShare({ text });
  }

  return (
    <Sheet title="Add to Tagnook" onClose={onClose}>
      {problem === 'photosDenied' && (
        <Notice
          icon="lock-closed-outline"
          tone="chip"
          message="Tagnook isn’t allowed to see your photos."
          action={{ label: 'Open settings', onPress: () => externalApps.openSystemSettings() }}
        />
      )}
      {problem === 'clipboardEmpty' && (
        <Notice
          icon="clipboard-outline"
          tone="chip"
          message="There’s nothing to paste. Copy a link or some text first."
        />
      )}
      <Card>
        <ActionRow
          icon="images-outline"
          iconFill="confirm"
          label="Pick images"
          description="Screenshots and photos"
          onPress={async () => saveFiles(await pickers.pickImages())}
        />
        <Separator />
        <ActionRow
          icon="document-outline"
          label="Pick files"
          description="PDFs, tickets and any other file"
          onPress={async () => saveFiles(await pickers.pickFiles())}
        />
        <Separator />
        <ActionRow
          icon="link-outline"
          iconFill="neutral"
          label="Paste a link"
          description="Or any text that you copied"
          onPress={saveClipboard}
        />
      </Card>
    </Sheet>
  );
}
