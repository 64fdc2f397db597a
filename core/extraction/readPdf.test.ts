import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { extractFile } from '../../tests/extraction/extractFile';
import { openTestCore } from '../../tests/support/testCore';
import { deleteItems } from '../items/deleteItems';
import { retryExtraction } from '../jobs/jobQueue';
import { LIMITS } from '../models';

const LAYER_TEXT =
  'The tenant returns every key and leaves the apartment clean on the final day of the lease.';

/** Each page is { layerText, visibleText }. A rendered page is a file that holds its index. */
function createEngines(pages) {
  const pdfDocument = {
    pageCount: pages.length,
    readPageText: jest.fn(async (pageIndex) => pages[pageIndex].layerText ?? ''),
    renderPage: jest.fn((pageIndex, uri) => writeFile(fileURLToPath(uri), String(pageIndex))),
    close: jest.fn(async () => undefined),
  };
  const images = {
    createThumbnail: (_, uri) => writeFile(fileURLToPath(uri), ''),
    recognizeText: jest.fn(
      async (uri) => pages[await readFile(fileURLToPath(uri), 'utf8')].visibleText ?? '',
    ),
    decodeBarcodes: jest.fn(async () => []),
  };
  return { pdfDocument, images, pdf: { openDocument: jest.fn(async () => pdfDocument) } };
}

const extractPdf = ({ images, pdf }) => extractFile('lease.pdf', '%PDF-1.7', { images, pdf });

test('recognizes the first page and the scanned pages, and renders each once', async () => {
  const engines = createEngines([
    { layerText: LAYER_TEXT, visibleText: `Harbour Lettings\n${LAYER_TEXT}` },
    { layerText: LAYER_TEXT },
    { layerText: 'Scanned with a phone', visibleText: 'Deposit 4471\nScanned with a phone' },
  ]);
  const { extractedText } = await extractPdf(engines);
  expect(extractedText.split('\n\n')).toEqual([
    LAYER_TEXT,
    'Harbour Lettings',
    LAYER_TEXT,
    'Scanned with a phone',
    'Deposit 4471',
  ]);
  expect(engines.pdfDocument.renderPage.mock.calls.map(([pageIndex]) => pageIndex)).toEqual([0, 2]);
  expect(engines.images.decodeBarcodes).toHaveBeenCalledTimes(1);
});

test.each([
  ['a misread letter', 'leaves the apartmant clean', ''],
  ['other spacing and case', 'THE TENANTRETURNS ev ery key', ''],
  ['a logo beside layer text', 'Lettings The tenant returns', '\n\nLettings'],
])('adds only new words for %s', async (_, visibleText, expectedSuffix) => {
  const { extractedText } = await extractPdf(createEngines([{ layerText: LAYER_TEXT, visibleText }]));
  expect(extractedText).toBe(LAYER_TEXT + expectedSuffix);
});

test('finds a word that is hyphenated across lines', async () => {
  const { core } = await extractPdf(createEngines([{ layerText: 'some flexi-\nbility' }]));
  expect(await core.listTitles({ text: 'flexibility' })).toEqual(['lease.pdf']);
});

test.each([
  [LIMITS.ocrPages, null],
  [LIMITS.ocrPages + 1, 'ocr_page_limit'],
])('%i scanned pages give reason %s, and later text layers are read', async (scanCount, extractionReason) => {
  const engines = createEngines([
    ...Array(scanCount).fill({ visibleText: 'Scan' }),
    { layerText: LAYER_TEXT },
  ]);
  expect(await extractPdf(engines)).toMatchObject({
    extractionState: 'done',
    extractionReason,
    extractedText: 'Scan\n\n'.repeat(LIMITS.ocrPages) + LAYER_TEXT,
  });
});

test('reports a locked file', async () => {
  const engines = createEngines([]);
  engines.pdf.openDocument.mockResolvedValue('locked');
  expect(await extractPdf(engines)).toMatchObject({ extractionState: 'n/a', extractionReason: 'locked' });
});

test('keeps the readable pages after three failed attempts, and completes on a retry', async () => {
  const engines = createEngines([{}, { layerText: LAYER_TEXT }]);
  engines.images.recognizeText.mockRejectedValue(new Error('Out of memory'));
  const { core, ...item } = await extractPdf(engines);
  expect(item).toMatchObject({
    extractionState: 'failed',
    extractionReason: 'unreadable',
    extractedText: LAYER_TEXT,
  });
  expect(engines.images.recognizeText).toHaveBeenCalledTimes(LIMITS.jobAttempts);
  expect(engines.pdfDocument.close).toHaveBeenCalledTimes(engines.pdf.openDocument.mock.calls.length);

  engines.images.recognizeText.mockResolvedValue('Deposit 4471');
  await retryExtraction(core.context, item.id);
  await core.runJobs();
  expect(await core.getItem(item.id)).toMatchObject({
    extractionState: 'done',
    extractedText: `Deposit 4471\n\n${LAYER_TEXT}`,
  });
});

test('stops at the next page and leaves nothing when the item is deleted', async () => {
  const { images, pdf, pdfDocument } = createEngines([{}, {}, {}]);
  const core = await openTestCore({ images, pdf });
  const { id } = await core.captureFile('lease.pdf', '%PDF-1.7');
  images.recognizeText.mockResolvedValueOnce('Deposit').mockImplementationOnce(async () => {
    await deleteItems(core.context, [id]);
    return 'Keys';
  });
  await core.runJobs();
  expect(pdfDocument.readPageText).toHaveBeenCalledTimes(2);
  expect(core.listStoredFiles()).toEqual([]);
  expect(
    await core.context.database.runRead((sql) => sql.queryNumber('SELECT count(*) FROM item_text')),
  ).toBe(0);
});
