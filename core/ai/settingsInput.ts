// Normalizes a typed or pasted key, model name and base URL, and refuses what cannot work.
import { UserFacingError } from '../errors';
import { parseWebUrl } from '../text/urls';

/** Removes whitespace and invisible characters anywhere, and the quotes of a configuration file. */
export function normalizePastedValue(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cf}]/gu, '').replace(/^["'`“‘]|["'`”’]$/g, '');
}

export function parseApiKey(text: string): string {
  const apiKey = normalizePastedValue(text.replace(/^\s*Bearer\s/i, ''));
  // An HTTP header value is printable ASCII.
  if (/[^!-~]/.test(apiKey))
    throw new UserFacingError('This key has characters that don’t belong in a key. Copy it again.');
  return apiKey;
}

/** Empty for empty `text`. A missing scheme means https. */
export function parseBaseUrl(text: string): string {
  const address = normalizePastedValue(text);
  if (address === '') return '';
  const url = parseWebUrl(/^[a-z][a-z\d+.-]*:(?!\d)/i.test(address) ? address : `https://${address}`);
  if (!url) throw new UserFacingError('Enter an address such as https://example.com/v1.');
  if (url.protocol !== 'https:')
    throw new UserFacingError('Use an https:// address. Over http:// your key and text aren’t encrypted.');
  if (url.username || url.password)
    throw new UserFacingError('Leave the name and password out of the address, and use the key field.');
  return `${url.origin}${url.pathname.replace(/\/+$/, '')}${url.search}`;
}
