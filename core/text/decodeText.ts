// Turns bytes into text. A byte-order mark overrides any declared charset and is removed.
import { getBOMEncoding, legacyHookDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

/** UTF-8 when `charset` is absent or unknown. */
export function decodeText(bytes: Uint8Array, charset = 'utf-8'): string {
  return legacyHookDecode(bytes, normalizeEncoding(charset) ?? 'utf-8');
}

/** Throws a TypeError unless the bytes are valid UTF-8, or valid in the encoding of their byte-order mark. */
export function decodeUnicodeText(bytes: Uint8Array): string {
  return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
}
