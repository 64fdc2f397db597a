import fc from 'fast-check';
import { filterTagsByText, isTagNameTooLong, normalizeTagName, parseTagNames } from './tagNames';

test.each([
  [' Garden ', 'garden'],
  ['#expo26', 'expo26'],
  ['## expo26', 'expo26'],
  ['＃旅行', '旅行'],
  ['To \u00a0 Read', 'to read'],
  ['CAFE\u0301', 'café'],
  ['C++', 'c++'],
  ['C#', 'c#'],
  ['#️⃣', '#️⃣'],
  ['👩‍👩‍👧', '👩‍👩‍👧'],
  ['Счёт', 'счёт'],
  ['ΟΔΟΣ', 'οδος'],
  ['İzmir', 'izmir'],
  ['\u200fسفر\u200f', 'سفر'],
  ['کتاب\u200cها', 'کتاب\u200cها'],
  ['#', ''],
])('normalizes %j to %j', (typedName, expected) => {
  expect(normalizeTagName(typedName)).toBe(expected);
});

test('parses a stored name to itself, so that choosing a tag never creates another', () => {
  const unit = fc.constantFrom(...'aİΣß#＃ ,\u0301\u0307\u200b\u200d\ufe0f\u20e3\0😀');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      for (const name of parseTagNames(text)) expect(parseTagNames(name)).toEqual([name]);
    }),
    { seed: 1, numRuns: 5000, examples: [['##️⃣ #a'], ['\u200b#️⃣ #a']] },
  );
});

test.each([
  ['a, B,,a\nc\td', ['a', 'b', 'c', 'd']],
  ['#road trip #Food', ['road trip', 'food']],
  ['＃旅行　＃料理', ['旅行', '料理']],
  ['旅行、料理，سفر،طعام', ['旅行', '料理', 'سفر', 'طعام']],
  ['room #12', ['room #12']],
  [' , # ', []],
])('splits %j into %j', (text, expected) => {
  expect(parseTagNames(text)).toEqual(expected);
});

test('allows 40 code points', () => {
  expect(['a'.repeat(40), '😀'.repeat(40), 'a'.repeat(41)].map(isTagNameTooLong)).toEqual([
    false,
    false,
    true,
  ]);
});

test.each([
  ['cafe', ['decafeine', 'best cafés', 'café', 'cafe', 'tea'], ['cafe', 'café', 'best cafés', 'decafeine']],
  ['#STRASSE', ['straße', 'street'], ['straße']],
  ['c+', ['c', 'c#', 'c++'], ['c++']],
  ['여해', ['여행', '음식'], ['여행']],
  ['', ['b', 'a'], ['b', 'a']],
])('completes %j among %j', (typedText, names, expected) => {
  const tags = names.map((name) => ({ name }));
  expect(filterTagsByText(tags, typedText).map(({ name }) => name)).toEqual(expected);
});
