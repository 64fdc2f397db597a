import { countCodePoints, normalizeTitle, sanitizeText, truncateText } from './limits';

test('counts an astral character once', () => {
  expect(countCodePoints('a😀𠮷')).toBe(3);
});

test.each([
  ['abc', 3, 'abc'],
  ['abcd', 3, 'abc'],
  ['😀😀😀', 3, '😀😀😀'],
  ['ab👩‍👩‍👧', 6, 'ab'],
  ['ab🇵🇹', 3, 'ab'],
  ['ab👍🏽', 3, 'ab'],
  ['abe\u0301', 3, 'ab'],
])('cuts %s at %d code points to %s', (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

test('removes NUL and unpaired surrogates only', () => {
  expect(sanitizeText('a\0\ud83d😀\ude00\n')).toBe('a😀\n');
});

test('makes a title one NFC line of at most 200 code points', () => {
  expect(normalizeTitle(' Cafe\u0301\r\n\tmenu ')).toBe('Café menu');
  expect(normalizeTitle(`${'a'.repeat(199)} b`)).toBe('a'.repeat(199));
});
