// An email's subject, people, body and attachment names.
import { getBOMEncoding } from '@exodus/bytes/encoding.js';
import PostalMime, { type Address } from 'postal-mime';
import { decodeText } from '../../text/decodeText';
import { readHtml } from '../markup/readHtml';
import type { AppendText } from '../markup/textHandler';

function formatAddress({ name, address, group }: Address): string {
  if (group) return group.map(formatAddress).join(', ');
  return name && address ? `${name} <${address}>` : name || address;
}

export async function readEmail(bytes: Uint8Array, appendText: AppendText): Promise<void> {
  // A byte-order mark, or the absence of any line feed, means that a text editor saved the message.
  const isEditorFile = getBOMEncoding(bytes) !== null || !bytes.includes(0x0a);
  const message = isEditorFile ? decodeText(bytes).replace(/\r\n?/g, '\n') : bytes;
  const { subject, from, to = [], cc = [], text, html, attachments } = await PostalMime.parse(message);
  const appendLines = (lines: (string | null | undefined)[]): void =>
    appendText(`\n\n${lines.filter(Boolean).join('\n')}\n\n`);
  appendLines([subject, from && formatAddress(from), [...to, ...cc].map(formatAddress).join(', ')]);
  // The plain alternative of a receipt or a newsletter is often only a link to the HTML version.
  if (html) await readHtml(html, appendText);
  else appendText(text ?? '');
  appendLines(attachments.map(({ filename }) => filename));
}
