import { describeExtraction } from './describeExtraction';
import { countFittingChips } from './fitChips';
import { formatRelativeDate } from './formatDate';
import { limitTextEdit } from './limitTextEdit';
import { quoteNames } from './quoteNames';
import { splitTextBlocks } from './splitTextBlocks';

test.each([
  [-60, 'now'],
  [59, 'now'],
  [300, '5m ago'],
  [23 * 3600, '23h ago'],
  [3 * 86_400, '3d ago'],
  [70 * 86_400, '2mo ago'],
  [800 * 86_400, '2y ago'],
])('formatRelativeDate gives an age of %d seconds as "%s"', (ageSeconds, expected) => {
  const now = Date.UTC(2027, 5, 20, 12);
  expect(formatRelativeDate(now - ageSeconds * 1000, now)).toBe(expected);
});

test.each([
  ['within the limit', 'abc', 'abcd', 'abcd'],
  ['at the end', 'abcd', 'abcdXYZ', 'abcdX'],
  ['in the middle', 'abcd', 'abXYZcd', 'abXcd'],
  ['at the start of a full text', 'abcde', 'Xabcde', 'abcde'],
  ['of an emoji that does not fit whole', 'abcd', 'ab🇵🇹cd', 'abcd'],
])('limitTextEdit shortens only an insertion %s', (_, previousText, editedText, expected) => {
  expect(limitTextEdit(previousText, editedText, 5)).toBe(expected);
});

test.each(['word '.repeat(2000), 'line\n'.repeat(2000), `a${'🧾'.repeat(2000)}`])(
  'splitTextBlocks loses nothing and splits no character: case %#',
  (text) => {
    const { blocks } = splitTextBlocks(text, []);
    expect(blocks.join('')).toBe(text.trim());
    expect(blocks.filter((block) => block.length > 701 || !block.isWellFormed())).toEqual([]);
  },
);

test('countFittingChips leaves room for "+N" and always shows one chip', () => {
  expect(countFittingChips([], 200)).toBe(0);
  expect(countFittingChips(['aaaa', 'aaaa'], 100)).toBe(2);
  expect(countFittingChips(['aaaa', 'aaaa', 'aaaa'], 100)).toBe(1);
  expect(countFittingChips(['a'.repeat(40)], 100)).toBe(1);
});

test('quoteNames lists three names and counts the rest', () => {
  expect(quoteNames(['a', 'b', 'c', 'd', 'e'])).toBe('“a”, “b”, “c” and 2 more');
});

test.each([
  ['pending', null, null, /^Reading/],
  ['n/a', 'locked', null, /locked with a password/],
  ['n/a', 'file_too_large', null, /50 MB/],
  ['done', 'ocr_page_limit', 'text', /first 50 scanned pages/],
  ['done', null, ' ', /No text/],
  ['done', null, 'M\ufffdller', /UTF-8/],
  ['failed', null, null, /couldn’t be read/],
])(
  'describeExtraction words state=%s with reason=%s',
  (extractionState, extractionReason, extractedText, expected) => {
    expect(describeExtraction({ kind: 'file', extractionState, extractionReason, extractedText })).toMatch(
      expected,
    );
  },
);
