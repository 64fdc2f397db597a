import fc from 'fast-check';
import { parseSharedLinks } from './parseSharedText';

const URL_A = 'https://example.com/a';
const URL_B = 'https://example.org/b?x=1&y=2';

test.each([
  'https://example.com',
  'HTTPS://EXAMPLE.COM/Path',
  'http://192.168.1.20:8123/dashboard',
  'http://nas/photos',
  'https://en.wikipedia.org/wiki/Yahoo!',
  'https://de.wikipedia.org/wiki/Köln',
  'https://bücher.example/聊天',
  'https://web.archive.org/web/2020/https://example.com/',
  'https://example.com/#:~:text=first%20word,last',
])('takes the lone URL %s whole', (url) => {
  expect(parseSharedLinks(` ${url}\r\n`)).toEqual([{ url, caption: '' }]);
});

test.each([
  'https://en.wikipedia.org/wiki/Mercury_(planet)',
  'https://youtu.be/a1B2c3D4e5-',
  'https://youtu.be/a1B2c3D4e5_?si=Zz_',
  'https://www.instagram.com/p/C1a/?igsh=MTc4Mm==',
  'https://www.google.com/maps/place/Cafe/@38.7,-9.1,17z/data=!3m1!4b1',
  'https://example.com/search?tags[]=a&tags[]=b|c',
  "https://fr.wikipedia.org/wiki/L'Étranger",
  'https://ja.wikipedia.org/wiki/東京タワー',
  'https://hi.wikipedia.org/wiki/भारत',
  'https://th.wikipedia.org/wiki/กรุงเทพ',
  'https://web.archive.org/web/2020/https://example.com/',
  'http://192.168.1.20:8123/dashboard',
  'https://wiki.internal/~ana/page',
])('finds %s inside a sentence', (url) => {
  expect(parseSharedLinks(`Read ${url} tonight`)).toEqual([{ url, caption: 'Read tonight' }]);
});

test.each([
  ['a headline and a dash', `Ten Useful Knots - ${URL_A}`, 'Ten Useful Knots'],
  ['a full stop', `Have a look at ${URL_A}.`, 'Have a look at'],
  ['parentheses', `The menu (${URL_A}) is new`, 'The menu is new'],
  ['angle brackets', `Docs <${URL_A}>`, 'Docs'],
  ['quotation marks', `Open "${URL_A}" later`, 'Open later'],
  ['a colon without a space', `Source:${URL_A}`, 'Source'],
  ['Markdown', `[Ten knots](${URL_A})`, 'Ten knots'],
  ['a place card', `Café Aurora\n12 Rua Nova, Lisboa\n${URL_A}`, 'Café Aurora\n12 Rua Nova, Lisboa'],
  ['a quoted selection', `"Knead for ten minutes."\n ${URL_A}`, '"Knead for ten minutes."'],
  ['a signature', `${URL_A}\n\nSent from my phone`, 'Sent from my phone'],
  ['Chinese punctuation', `看看这个：${URL_A}，很有用`, '看看这个 很有用'],
  ['direction marks', `\u202a${URL_A}\u202c`, ''],
  ['an emoji', `😂 ${URL_A}`, '😂'],
  ['a name that starts with a dot', `.NET release notes ${URL_A}`, '.NET release notes'],
  ['a negative number', `${URL_A} -20% today`, '-20% today'],
  ['a grade that ends in a dash', `Rated A-\n${URL_A}`, 'Rated A-'],
])('separates one URL from %s', (_, text, caption) => {
  expect(parseSharedLinks(text)).toEqual([{ url: URL_A, caption }]);
});

test.each([
  ['lines', `${URL_A}\r\n${URL_B}`, ['', '']],
  ['numbered browser tabs', `1. ${URL_A}\n2. ${URL_B}\n`, ['', '']],
  ['spaces', `${URL_A} ${URL_B}`, ['', '']],
  ['commas', `${URL_A},${URL_B}`, ['', '']],
  ['bullets with labels', `• Hotel: ${URL_A}\n• Train: ${URL_B}`, ['Hotel', 'Train']],
  ['labels after the URLs', `${URL_A} - Hotel\n${URL_B} - Train`, ['Hotel', 'Train']],
  ['titles above the URLs', `Hotel\n${URL_A}\n\n---\nTrain\n${URL_B}`, ['Hotel', 'Train']],
])('splits a list of URLs written as %s', (_, text, captions) => {
  expect(parseSharedLinks(text)).toEqual([
    { url: URL_A, caption: captions[0] },
    { url: URL_B, caption: captions[1] },
  ]);
});

test.each([
  ['a word and a colon', 'gate: 4821'],
  ['a bare domain', 'example.com'],
  ['an address of another scheme', 'mailto:ana@example.com'],
  ['a script URL', 'javascript:alert(1)'],
  ['a scheme alone', 'https://'],
  ['long prose with one URL', `${'A sentence of an article. '.repeat(20)}${URL_A}`],
  ['a sentence with two URLs', `Compare ${URL_A} with ${URL_B} first`],
  ['URLs followed by a remark', `${URL_A}\n${URL_B}\nBook both by Friday`],
])('keeps %s as prose', (_, text) => {
  expect(parseSharedLinks(text)).toBeNull();
});

test('drops no word and no URL', () => {
  const token = fc.constantFrom('alpha', 'бета', '東京', '4821x', URL_A, URL_B);
  const separator = fc.constantFrom(' ', '\n', '\r\n', ' - ', ': ', ', ', '\n\n• ', ' (', ') ');
  fc.assert(
    fc.property(fc.array(fc.tuple(token, separator)), (pairs) => {
      const text = pairs.flat().join('');
      const savedText = parseSharedLinks(text)?.flatMap(Object.values).join(' ') ?? text;
      for (const [value] of pairs) expect(savedText.split(value)).toHaveLength(text.split(value).length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  '「URL」を見て',
  'Lisez «URL» vite',
  'Read URL…',
  'Read *URL* now',
  'Read **URL**.',
  'Read _URL_ now',
  'Run `URL`',
])('quotes and emphasis marks are not part of the URL: %s', (template) => {
  const url = 'https://example.com/a_b';
  expect(parseSharedLinks(template.replace('URL', url))).toMatchObject([{ url }]);
});
