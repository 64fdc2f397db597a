// Decodes HTML in the charset that its response or the document declares.
import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';
import { decodeText } from '../../text/decodeText';

const HEAD_BYTE_COUNT = 64 * 1024;
const COMMENT_OR_SCRIPT_PATTERN = /<!--[^]*?(-->|$)|<script(\s[^<>]*[^/<>])?>[^]*?(<\/script|$)/gi;
const CHARSET_META_PATTERN = /<meta\s(?=[^<>]*charset\s*=)[^<>]*>/gi;

/** `headerCharset` when it is a known label, else the document's own declaration. Empty without either. */
export function findHtmlCharset(bytes: Uint8Array, headerCharset?: string): string {
  // The sniffer reads 1,024 bytes. Browsers also honour a later meta element and an XML declaration.
  const head = isomorphicDecode(bytes.subarray(0, HEAD_BYTE_COUNT));
  const metaElements = head.replace(COMMENT_OR_SCRIPT_PATTERN, '').match(CHARSET_META_PATTERN) ?? [];
  return sniffHtmlEncoding(isomorphicEncode(metaElements.join('')), {
    transportLayerEncodingLabel: headerCharset,
    defaultEncoding: /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(head)?.[1] ?? '',
  });
}

/** A byte-order mark overrides every declaration. The default is UTF-8. */
export function decodeHtml(bytes: Uint8Array, headerCharset?: string): string {
  return decodeText(bytes, findHtmlCharset(bytes, headerCharset));
}
