import { getCanonicalUrl, getDomain, parseWebUrl } from './urls';

test.each([
  'example.com',
  'ftp://example.com',
  'javascript:alert(1)',
  'https://',
  'https:example.com',
  'https://[',
])('%s is not a web URL', (text) => expect(parseWebUrl(text)).toBeNull());

test('the domain has no www, port or credentials', () => {
  expect(getDomain('https://ana@WWW.Example.com:8443/a')).toBe('example.com');
});

test.each([
  ['https://example.com/a', 'https://EXAMPLE.com:443/a/'],
  ['https://example.com/a?id=1', 'https://example.com/a/?utm_source=mail&id=1&fbclid=x'],
  ['https://youtu.be/abc', 'https://youtu.be/abc?si=sender'],
  ['https://x.com/ana/status/1', 'https://x.com/ana/status/1?s=46&t=sender'],
])('%s is the same page as %s', (first, second) => {
  expect(getCanonicalUrl(first)).toBe(getCanonicalUrl(second));
});

test.each([
  ['https://example.com/a', 'https://example.com/A'],
  ['https://example.com/?id=1', 'https://example.com/?id=2'],
  ['https://example.com/#/inbox', 'https://example.com/#/sent'],
  ['https://example.com/?s=soup', 'https://example.com/?s=stew'],
  ['https://example.com/?si=1', 'https://example.com/?si=2'],
  ['https://youtu.be/abc', 'https://youtu.be/abc?t=90'],
])('%s is another page than %s', (first, second) => {
  expect(getCanonicalUrl(first)).not.toBe(getCanonicalUrl(second));
});
