import { parseApiKey, parseBaseUrl } from './settingsInput';

test.each(['  sk-abc.1\n', '\ufeffsk-abc.1\u200b', 'sk-\r\nabc.1', '"sk-abc.1"', 'Bearer sk-abc.1'])(
  'cleans the pasted key %j',
  (text) => expect(parseApiKey(text)).toBe('sk-abc.1'),
);

test('refuses a key that was copied in its masked form', () => {
  expect(() => parseApiKey('sk-…abc')).toThrow('Copy it again');
});

test.each([
  [' https://example.com/v1//\n', 'https://example.com/v1'],
  ['HTTPS://Example.com:443/', 'https://example.com'],
  ['example.com:8443/v1', 'https://example.com:8443/v1'],
  ['https://example.com/ai/?version=2#top', 'https://example.com/ai?version=2'],
  [' ', ''],
])('cleans the base URL %j', (text, expected) => expect(parseBaseUrl(text)).toBe(expected));

test.each([
  ['http://example.com/v1', 'aren’t encrypted'],
  [' HTTP://example.com:11434', 'aren’t encrypted'],
  ['ftp://example.com', 'Enter an address'],
  ['https://', 'Enter an address'],
  ['https://user:secret@example.com', 'name and password'],
])('refuses the base URL %j', (text, message) => expect(() => parseBaseUrl(text)).toThrow(message));
