// Chooses a file's reader from its first bytes. The declared type only decides between kinds of text.
import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { detectFileType, SIGNATURE_BYTE_COUNT } from '../../capture/detectFileType';
import type { RangeReader } from '../../services';
import { decodeText } from '../../text/decodeText';

type DocumentFormat = 'zip' | 'compound' | 'email' | 'html' | 'xhtml' | 'svg' | 'text' | 'binary';

export const HEADER_BYTE_COUNT = 4096;

const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0e-\x19]/g;
// About 8% of compressed data, and more of other binary data, decodes to such characters.
const MAX_CONTROL_CHARACTER_RATIO = 0.02;
const EMAIL_TYPE_PATTERN = /^(message\/rfc822|multipart\/related|application\/x-mimearchive)$/;
const EMAIL_HEADER_PATTERN =
  /^(from|to|subject|received|mime-version|content-type|dkim-signature|(arc|x)-[\w-]+):/im;
const TRANSPORT_HEADER_PATTERN = /^(mime-version: 1\.0|message-id: <|received: (from|by) \S+[.:]\w)/im;

function isBinary(text: string): boolean {
  return (
    (text.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0) >
    Math.max(1, text.length * MAX_CONTROL_CHARACTER_RATIO)
  );
}

/** Without a declared type, only a transport header tells a message from a list of notes. */
function isEmail(text: string, mimeType: string | null): boolean {
  const [headers = ''] = text.trimStart().split(/\r?\n\r?\n/, 1);
  if (EMAIL_TYPE_PATTERN.test(mimeType ?? ''))
    return /^(From |[\w-]+:)/.test(headers) && EMAIL_HEADER_PATTERN.test(headers);
  return /^[\w-]+:/.test(headers) && TRANSPORT_HEADER_PATTERN.test(headers);
}

function hasHtmlRoot(text: string): boolean {
  return /^\s*<(!doctype html[\s>]|html(\s[^>]*)?>\s*<)/i.test(
    text.replace(/<\?xml[^>]*>|<!--[^]*?-->/g, ''),
  );
}

export function detectDocumentFormat(
  header: Uint8Array,
  mimeType: string | null,
  charset?: string,
): DocumentFormat {
  const signature = isomorphicDecode(header.subarray(0, 4));
  if (signature === 'PK\x03\x04') return 'zip';
  if (signature === '\xd0\xcf\x11\xe0') return 'compound';
  const text = decodeText(header, charset);
  if (isBinary(text) || /^(\{\\rtf|%!PS)/.test(text)) return 'binary';
  if (isEmail(text, mimeType)) return 'email';
  if (mimeType === 'application/xhtml+xml') return 'xhtml';
  if (mimeType === 'text/html' || hasHtmlRoot(text)) return 'html';
  return mimeType === 'image/svg+xml' ? 'svg' : 'text';
}

/** False for a PDF or a picture, even one that consists of printable characters. */
export async function isTextFile(reader: RangeReader): Promise<boolean> {
  const header = await reader.readRange(0, SIGNATURE_BYTE_COUNT);
  return (
    detectFileType(header, { name: null, mimeType: null }).kind === 'file' && !isBinary(decodeText(header))
  );
}
