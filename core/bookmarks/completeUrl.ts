// Gives a scheme to an address that was typed without one.
import { test as isLink } from 'linkifyjs';

const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
// Keeps long cells that are not addresses away from the link tokenizer.
const BARE_ADDRESS_PATTERN = /^\S{4,2000}$/;

export function hasUrlScheme(text: string): boolean {
  return SCHEME_PATTERN.test(text);
}

/** "example.com/a" becomes "https://example.com/a". Any other text is returned unchanged. */
export function completeUrl(text: string): string {
  return !hasUrlScheme(text) && BARE_ADDRESS_PATTERN.test(text) && isLink(text, 'url')
    ? `https://${text}`
    : text;
}
