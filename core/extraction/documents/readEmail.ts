// An email's subject, people, body and attachment names.
import { getBOMEncoding } from '@exodus/bytes/encoding.js';
import PostalMime, { type Address } from 'postal-mime';
import { createYieldPoint } from '../../scheduling';
import { decodeText } from '../../text/decodeText';
import { readHtml } from '../markup/readHtml';
import type { AppendText } from '../markup/textHandler';

function formatAddress({ name, address, group }: Address): string {
  if (group) return group.map(formatAddress).join(', ');
  return name && address ? `${name} <${address}>` : name || address;
}

/** Without URLs, which a plain alternative spells out for every link of the HTML version. */
function listWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/(https?|mailto):\S+/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Either alternative can lack content, so the HTML text is followed by the plain lines that add a word. */
async function readAlternatives(html: string, plainText: string, appendText: AppendText): Promise<void> {
  let htmlText = '';
  await readHtml(html, (text) => {
    htmlText += text;
    appendText(text);
  });
  const htmlWords = new Set(listWords(htmlText));
  const yieldIfDue = createYieldPoint();
  appendText('\n');
  for (const line of plainText.split('\n')) {
    if (listWords(line).some((word) => !htmlWords.has(word))) appendText(`\n${line.trim()}`);
    await yieldIfDue();
  }
}

export async function readEmail(bytes: Uint8Array, appendText: AppendText): Promise<void> {
  // A byte-order mark, or the absence of any line feed, means that a text editor saved the message.
  const isEditorFile = getBOMEncoding(bytes) !== null || !bytes.includes(0x0a);
  const message = isEditorFile ? decodeText(bytes).replace(/\r\n?/g, '\n') : bytes;
  const { subject, from, to = [], cc = [], text = '', html, attachments } = await PostalMime.parse(message);
  const appendLines = (lines: (string | null | undefined)[]): void =>
    appendText(`\n\n${lines.filter(Boolean).join('\n')}\n\n`);
  appendLines([subject, from && formatAddress(from), [...to, ...cc].map(formatAddress).join(', ')]);
  if (html) await readAlternatives(html, text, appendText);
  else appendText(text);
  appendLines(attachments.map(({ filename }) => filename));
}
