// Turns bytes into text. A byte-order mark overrides any declared charset and is removed.
import {
  getBOMEncoding,
  isomorphicDecode,
  legacyHookDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

const HTML_HEAD_BYTE_COUNT = 64 * 1024;

/** UTF-8 when `charset` is absent or unknown. */
export function decodeText(bytes: Uint8Array, charset = 'utf-8'): string {
  return legacyHookDecode(bytes, normalizeEncoding(charset) ?? 'utf-8');
}

/** Throws a TypeError unless the bytes are valid UTF-8, or valid in the encoding of their byte-order mark. */
export function decodeUnicodeText(bytes: Uint8Array): string {
  return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
}

/** Uses `headerCharset`, then the document's own declaration, then UTF-8. */
export function decodeHtml(bytes: Uint8Array, headerCharset?: string): string {
  // The sniffer reads 1,024 bytes. Browsers also honour a later meta element and an XML declaration.
  const head = isomorphicDecode(bytes.subarray(0, HTML_HEAD_BYTE_COUNT));
  const metaOffset = Math.max(0, head.search(/<meta\s[^<>]*charset\s*=/i));
  const defaultEncoding = sniffHtmlEncoding(bytes.subarray(metaOffset), {
    defaultEncoding: /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(head)?.[1] ?? 'utf-8',
  });
  return decodeText(
    bytes,
    sniffHtmlEncoding(bytes, { transportLayerEncodingLabel: headerCharset, defaultEncoding }),
  );
}
