import { createFileNameAllocator } from './fileNames';

const PDF_PATH = 'items/1/original.pdf';

test.each([
  ['Lease.pdf', PDF_PATH, 'Lease.pdf'],
  ['Lease.PDF', PDF_PATH, 'Lease.PDF'],
  ['Lease v1.2', PDF_PATH, 'Lease v1.2.pdf'],
  ['../../etc/passwd', PDF_PATH, 'etc passwd.pdf'],
  ['a:b*c?"d"<e>|f\\g', PDF_PATH, 'a b c d e f g.pdf'],
  ['con', PDF_PATH, 'con_.pdf'],
  ['...', PDF_PATH, 'Untitled.pdf'],
  ['README', 'items/1/original', 'README'],
])('names the title %j at %s as %j', (title, uri, expected) => {
  expect(createFileNameAllocator()({ title, uri })).toBe(expected);
});

test.each(['a', 'я', '語', '😀'])('keeps a title of 200 × %s within 255 bytes', (character) => {
  const allocateFileName = createFileNameAllocator();
  const item = { title: character.repeat(200), uri: 'items/1/original.properties' };
  const names = Array.from({ length: 1000 }, () => allocateFileName(item));
  expect(new Set(names).size).toBe(1000);
  expect(Buffer.byteLength(names.at(-1))).toBeLessThanOrEqual(255);
});

test('numbers names that differ only in letter case, past a title that has a number already', () => {
  const allocateFileName = createFileNameAllocator();
  expect(['a (2)', 'a', 'A', 'a (3)'].map((title) => allocateFileName({ title, uri: PDF_PATH }))).toEqual([
    'a (2).pdf',
    'a.pdf',
    'A (3).pdf',
    'a (3) (2).pdf',
  ]);
});
