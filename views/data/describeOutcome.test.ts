import { describeOutcome } from './describeOutcome';

const EMPTY_IMPORT = {
  importedCount: 0,
  skippedCount: 0,
  shortenedCount: 0,
  repairedCount: 0,
  missingTitles: [],
  omittedPartNumbers: [],
  refusedFiles: [],
  hasBookmarks: false,
  isCancelled: false,
};

const formatMessages = (outcome) =>
  describeOutcome(outcome).map(({ severity, text }) => `${severity}: ${text}`);

test('describes an export in several files', () => {
  const result = {
    itemCount: 12_000,
    missingTitles: [],
    files: [{ sizeBytes: 2 ** 30 }, { sizeBytes: 2 ** 29 }],
  };
  expect(formatMessages({ phase: 'exported', result })).toEqual([
    'success: Exported 12,000 items (1.5 GB) in 2 files. Keep them together.',
  ]);
});

test.each([
  [
    { importedCount: 1200, skippedCount: 3, shortenedCount: 2, hasBookmarks: true },
    [
      'success: Added 1,200 items. Skipped 3 (already saved or not a web link). Shortened the title, note or tags of 2.',
    ],
  ],
  [
    { skippedCount: 4, repairedCount: 1 },
    ['success: No items were added. Skipped 4 (already here). Brought back 1 missing file.'],
  ],
  [
    { importedCount: 250, isCancelled: true },
    ['info: Stopped. Added 250 items. Pick the same files to continue.'],
  ],
  [
    {
      importedCount: 1,
      omittedPartNumbers: [2, 3],
      refusedFiles: [{ name: 'a.csv', message: 'This file is empty.' }],
    },
    [
      'success: Added 1 item.',
      'info: This export has several parts. If you haven’t yet, restore parts 2, 3 too.',
      'error: “a.csv”: This file is empty.',
    ],
  ],
])('describes the import %j', (fields, expected) => {
  expect(formatMessages({ phase: 'imported', result: { ...EMPTY_IMPORT, ...fields } })).toEqual(expected);
});
