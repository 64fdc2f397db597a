import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { LIMITS } from '../../core/models';
import { openTestCore } from '../support/testCore';
import {
  createDocx,
  createEpub,
  createOpenDocument,
  createParagraph,
  createPass,
  createPptx,
  createXlsx,
  createZip,
  encodeUtf16,
} from './documentFixtures';
import { extractFile } from './extractFile';

// The readers run with the phone's limits: no Blob from bytes, and a TextDecoder for UTF-8 only.
beforeAll(async () => {
  // The charset library loads first, because on Node it assumes a complete TextDecoder.
  await import('../../core/text/decodeText');
  globalThis.Blob = class {
    constructor() {
      throw new Error('Blob cannot be created from bytes');
    }
  };
  globalThis.TextDecoder = class extends TextDecoder {
    constructor(label = 'utf-8', options) {
      if (!/^utf-?8$/i.test(label)) throw new RangeError(`label=${label}`);
      super(label, options);
    }
  };
});

const EMAIL = [
  'From: Harbour Ferries <tickets@example.com>',
  'Subject: =?iso-8859-1?Q?F=E4hre?=',
  'MIME-Version: 1.0',
  'Content-Type: multipart/mixed; boundary=part',
  '',
  '--part',
  'Content-Type: text/html; charset=koi8-r',
  'Content-Transfer-Encoding: quoted-printable',
  '',
  '<style>p {}</style><p>=E2=C9=CC=C5=D4 44=',
  '71</p>',
  '--part',
  'Content-Type: application/pdf; name=ticket.pdf',
  'Content-Transfer-Encoding: base64',
  '',
  'JVBERi0=',
  '--part--',
].join('\r\n');
const EMAIL_TEXT = 'Fähre\nHarbour Ferries <tickets@example.com>\n\nБилет 4471\n\nticket.pdf';
const ALTERNATIVES_EMAIL = [
  'Subject: Voucher\nContent-Type: multipart/alternative; boundary=part\n',
  '--part\nContent-Type: text/plain\n\nEnjoy your *trip* <https://example.com/track>\nCode ZX4471',
  '--part\nContent-Type: text/html\n\nEnjoy your <b>trip</b><img src="code.png">',
  '--part--',
].join('\n');
const PASS_TEXT = 'Harbour Ferries\nDeck: 7';
const LEASE = createDocx(createParagraph('Lease'));

function createCompoundFile(streamName) {
  const bytes = Buffer.alloc(1024);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.write(streamName, 640, 'utf16le');
  return bytes;
}

test.each([
  ['utf-8.txt', '\ufeffGrüße\r\n東京\0', 'Grüße\n東京'],
  ['utf-16-le.csv', encodeUtf16('Grüße;4471'), 'Grüße;4471'],
  ['utf-16-be.txt', encodeUtf16('Grüße 😀').swap16(), 'Grüße 😀'],
  ['no-extension', 'Locker 4471', 'Locker 4471'],
  [
    'page.html',
    Buffer.from(
      '<meta charset=latin1><title>Caf\xe9</title><script>hide()</script><p>Re<b>ceipt</b><table><tr><td>Tea<td>3&euro;</table>',
      'latin1',
    ),
    'Café\nReceipt\nTea\t3€',
  ],
  ['plan.svg', '<svg><style>text {}</style><text>Gate</text><text>B12</text></svg>', 'Gate\nB12'],
  [
    'runs.docx',
    createDocx(
      `${createParagraph('Ten', 'ancy ', '&amp; keys')}<w:p><w:delText>old</w:delText><w:instrText>PAGE</w:instrText><w:t>Rent</w:t><w:tab/><w:t>900</w:t></w:p><mc:Fallback>${createParagraph('copy')}</mc:Fallback>`,
      'Footer',
    ),
    'Tenancy & keys\nRent\t900\nFooter',
  ],
  ['slides.pptx', createPptx(), 'Opening\nSpeak slowly\n\nClosing'],
  ['costs.xlsx', createXlsx(), 'Costs\nFerryboat\t東京\tCabin\n2024-03-15\t1.1\t148.80\t7%\t00471'],
  [
    'list.odt',
    createOpenDocument('<text:h>Pack<text:span>ing</text:span></text:h><text:p>Two<text:s/>maps</text:p>'),
    'Packing\nTwo maps',
  ],
  ['book.epub', createEpub(), 'Tides\n\nFlood\n\nEbb'],
  ['multipart.eml', EMAIL, EMAIL_TEXT],
  ['utf-16.eml', encodeUtf16(EMAIL), EMAIL_TEXT],
  ['carriage-returns.eml', EMAIL.replaceAll('\n', ''), EMAIL_TEXT],
  ['plain.eml', 'Subject: Keys\n\nUnder the mat', 'Keys\n\nUnder the mat'],
  ['alternatives.eml', ALTERNATIVES_EMAIL, 'Voucher\n\nEnjoy your trip\n\nCode ZX4471'],
  ['text-named.eml', 'Note: buy milk\nand eggs', 'Note: buy milk\nand eggs'],
  ['ledger.txt', 'Received: from Anna\nPaid: rent\n\nMarch', 'Received: from Anna\nPaid: rent\n\nMarch'],
  ['about-html.txt', '<html> is the root, <script> is code', '<html> is the root, <script> is code'],
  ['unclosed-tags.html', `${'<p><font size=2>'.repeat(5000)}Ending`, 'Ending'],
  [
    'line-break.pkpass',
    createZip({ 'pass.json': '{"description": "Deck 7\r\nCabin 12"}' }),
    'Deck 7\nCabin 12',
  ],
  [
    'escapes.pkpass',
    createZip({
      'pass.json': '{"description": "key"}',
      'de.lproj/pass.strings': '/* Boat */ "key" = "F\\U00e4hre";',
    }),
    'Fähre',
  ],
  ['ferry.pkpass', createPass('TICKET-4471'), PASS_TEXT],
  ['docx-named.pdf', LEASE, 'Lease'],
  ['docx-named.txt', LEASE, 'Lease'],
  ['text-named.docx', 'Locker 4471', 'Locker 4471'],
  ['html-named.pdf', '<!DOCTYPE html><p>Session expired', 'Session expired'],
  ['email-named.bin', EMAIL, EMAIL_TEXT],
])('reads %s', async (name, content, extractedText) => {
  expect(await extractFile(name, content)).toMatchObject({
    extractionState: 'done',
    extractionReason: null,
    extractedText,
  });
});

test('stores the barcode of each pass, and marks Latin-1 content as lossy', async () => {
  const content = createZip({
    'outward.pkpass': createPass('TICKET-4471'),
    'return.pkpass': createPass('FÄHRE'),
  });
  const { barcodes, core } = await extractFile('trip.pkpasses', content);
  expect(barcodes).toEqual([
    { format: 'aztec', payload: 'TICKET-4471', isLossless: true },
    { format: 'aztec', payload: 'FÄHRE', isLossless: false },
  ]);
  expect(await core.listTitles({ text: '4471' })).toEqual(['trip.pkpasses']);
});

test.each([
  ['empty.pdf', 'n/a', 'empty_file', ''],
  ['large.txt', 'n/a', 'file_too_large', Buffer.alloc(LIMITS.extractionFileBytes + 1, 'a')],
  ['binary.txt', 'n/a', 'unsupported_type', Buffer.alloc(100, 1)],
  ['photos.zip', 'n/a', 'unsupported_type', createZip({ 'a.jpg': 'a' })],
  ['legacy.doc', 'n/a', 'unsupported_type', createCompoundFile('WordDocument')],
  ['password.docx', 'n/a', 'locked', createCompoundFile('EncryptedPackage')],
  ['password.odt', 'n/a', 'locked', createOpenDocument('ciphertext', '<manifest:encryption-data/>')],
  [
    'protected.epub',
    'n/a',
    'locked',
    createEpub({ 'META-INF/encryption.xml': '<enc:CipherReference URI="book/h%C3%B6he.xhtml"/>' }),
  ],
  ['truncated.docx', 'failed', 'unreadable', LEASE.subarray(0, 200)],
  ['zeroed.xlsx', 'failed', 'unreadable', Buffer.alloc(100)],
  ['truncated.pdf', 'failed', 'unreadable', '%PDF-1.7\n1 0 obj'],
  ['invalid.pkpass', 'failed', 'unreadable', createZip({ 'pass.json': '{' })],
  ['nested.html', 'failed', 'unreadable', '<div>'.repeat(500_000)],
])(
  'keeps %s as %s with reason %s, and runs the next job',
  async (name, extractionState, extractionReason, content) => {
    const core = await openTestCore();
    await core.captureFile('next', 'Locker 4471');
    const { id } = await core.captureFile(name, content);
    await core.runJobs();
    const item = await core.getItem(id);
    expect(item).toMatchObject({ extractionState, extractionReason });
    expect(readFileSync(fileURLToPath(item.fileUri)).equals(Buffer.from(content))).toBe(true);
    expect(await core.listTitles({ text: name })).toEqual([name]);
    expect(await core.listTitles({ text: '4471' })).toEqual(['next']);
  },
);

test('reports a missing file', async () => {
  const core = await openTestCore();
  const { id } = await core.captureFile('note.txt', 'Locker 4471');
  rmSync(fileURLToPath((await core.getItem(id)).fileUri));
  await core.runJobs();
  expect(await core.getItem(id)).toMatchObject({
    extractionState: 'failed',
    extractionReason: 'file_missing',
  });
});

test.each([
  [0, null],
  [1, 'character_limit'],
])('text %i code points past the character limit has reason %s', async (excessCount, extractionReason) => {
  const fullText = 'tea 😀'.repeat(LIMITS.extractedTextLength / 5);
  const item = await extractFile('long.txt', fullText + 'x'.repeat(excessCount));
  expect([item.extractionState, item.extractionReason]).toEqual(['done', extractionReason]);
  expect(item.extractedText === fullText).toBe(true);
});

test('keeps the text that was read before the unzip limit', async () => {
  const limit = jest.replaceProperty(LIMITS, 'unzippedDocumentBytes', 500_000);
  const content = createDocx(createParagraph('Before') + '<w:p/>'.repeat(200_000) + createParagraph('After'));
  const item = await extractFile('padded.docx', content);
  limit.restore();
  expect(item).toMatchObject({
    extractionState: 'done',
    extractionReason: 'unzip_limit',
    extractedText: 'Before',
  });
});
