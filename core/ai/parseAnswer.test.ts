import { parseAnswer } from './parseAnswer';

const ANSWER = '{"tags":[{"tag":"garden","confidence":0.9}]}';
const parseEntries = (tags) => parseAnswer(JSON.stringify({ tags }));
const parseNames = (names) =>
  parseEntries(names.map((tag) => ({ tag, confidence: 1 }))).map(({ tag }) => tag);

test('normalizes and deduplicates names before it keeps five', () => {
  const names = [
    ' Garden',
    'GARDEN',
    ' ',
    'x'.repeat(41),
    '#Été',
    'y'.repeat(40),
    'seed  list',
    '🌱',
    'sixth',
  ];
  expect(parseNames(names)).toEqual(['garden', 'été', 'y'.repeat(40), 'seed list', '🌱']);
});

test('splits a name at a comma, as the tag field does', () => {
  expect(parseNames(['paris, france'])).toEqual(['paris', 'france']);
});

test('drops malformed entries and keeps the rest', () => {
  expect(parseEntries([null, 'text', { tag: 7 }, { tag: 'kept', confidence: 0.5 }])).toEqual([
    { tag: 'kept', confidence: 0.5 },
  ]);
});

test.each([95, 1.01, -0.1, '0.9', null, undefined])('confidence %p becomes 0', (confidence) => {
  expect(parseEntries([{ tag: 'garden', confidence }])).toEqual([{ tag: 'garden', confidence: 0 }]);
});

test.each([
  `\`\`\`json\n${ANSWER}\n\`\`\``,
  `Here are the tags: ${ANSWER} Anything else?`,
  `<think>{"tags":[]}</think>${ANSWER}`,
  `maybe {"tags":[]}</think>\n${ANSWER}`,
])('finds the object in %j', (text) => {
  expect(parseAnswer(text)).toEqual([{ tag: 'garden', confidence: 0.9 }]);
});

test.each(['', 'garden', 'null', '[]', '{}', '{"tags":"garden"}', ANSWER.slice(0, -2), `<think>${ANSWER}`])(
  'rejects %j',
  (text) => expect(parseAnswer(text)).toBeNull(),
);

test('accepts an empty list', () => {
  expect(parseAnswer('{"tags":[]}')).toEqual([]);
});
