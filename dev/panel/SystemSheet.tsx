// Shows what the app handed to the share sheet, a file viewer or the browser.
import type { ReactElement } from 'react';
import { parseWebUrl } from '../../core/text/urls';
import type { Attachment, SystemSheetContent } from '../browser/deviceState';
import { readBlob } from '../browser/opfs';

// A download does not pass through the service worker, so it needs a blob: URL.
async function downloadAttachment({ uri, name }: Attachment): Promise<void> {
  const href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function SystemSheet({ content }: { content: SystemSheetContent }): ReactElement {
  const { title, attachments, text, close } = content;
  const url = text === null || /\s/.test(text) ? null : parseWebUrl(text);
  return (
    <div className="dev-backdrop" onClick={(event) => event.target === event.currentTarget && close()}>
      <div className="dev-sheet dev-controls" role="dialog" aria-modal aria-label={title}>
        <header>
          <h2>
            {title}
            <small>Stands in for the phone’s own</small>
          </h2>
          <button autoFocus onClick={close}>
            Close
          </button>
        </header>
        {text !== null && (
          <p>
            {url ? (
              <a href={url.href} target="_blank" rel="noreferrer">
                {text}
              </a>
            ) : (
              text
            )}
          </p>
        )}
        <ul>
          {attachments.map((attachment) => (
            <li key={attachment.uri}>
              {attachment.mimeType?.startsWith('image/') && <img src={attachment.uri} alt="" />}
              <span>
                {attachment.name}
                <small>
                  {attachment.mimeType ?? 'Unknown type'} · {attachment.sizeBytes.toLocaleString('en')} bytes
                </small>
              </span>
              <button onClick={() => downloadAttachment(attachment)}>Download</button>
            </li>
          ))}
        </ul>
      </div>
    </div>
  );
}
