import { createHash } from 'node:crypto';
import { createZip } from '../../tests/extraction/documentFixtures';
import { openZip, ZipError } from './zipReader';

const openBytes = (bytes) =>
  openZip({
    sizeBytes: bytes.length,
    readRange: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  });
const findDirectoryOffset = (bytes) => bytes.lastIndexOf('PK\x01\x02');

async function readFirstEntry(bytes) {
  const archive = await openBytes(bytes);
  const [entry] = archive.entries.values();
  return Buffer.from(await archive.readBytes(entry));
}

test.each([0, 1])('streams a zip inside a zip at compression level %i', async (level) => {
  const content = createZip(
    { noise: createHash('shake256', { outputLength: 700_000 }).digest(), zeros: Buffer.alloc(900_000) },
    0,
  );
  const archive = await openBytes(createZip({ 'files/': '', 'files\\Grüße.docx': content }, level));
  expect([...archive.entries.keys()]).toEqual(['files/Grüße.docx']);
  const chunks = [];
  for await (const chunk of archive.readChunks(archive.entries.get('files/Grüße.docx'))) chunks.push(chunk);
  expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThanOrEqual(256 * 1024);
  expect(Buffer.concat(chunks).equals(content)).toBe(true);
});

test('reads ZIP64 records', async () => {
  const bytes = createZip({ a: 'content' }, 0);
  const directoryOffset = findDirectoryOffset(bytes);
  const directory = Buffer.concat([
    bytes.subarray(directoryOffset, -22),
    Buffer.from('010008000700000000000000', 'hex'),
  ]);
  directory.fill(0xff, 24, 28).writeUInt16LE(12, 30);
  const records = Buffer.alloc(56 + 20);
  records.write('PK\x06\x06');
  records.writeUInt32LE(directory.length, 40);
  records.writeUInt32LE(directoryOffset, 48);
  records.write('PK\x06\x07', 56);
  records.writeUInt32LE(directoryOffset + directory.length, 64);
  const endRecord = bytes.subarray(-22).fill(0xff, 8, 20);
  const content = await readFirstEntry(
    Buffer.concat([bytes.subarray(0, directoryOffset), directory, records, endRecord]),
  );
  expect(content.toString()).toBe('content');
});

test('gives no more bytes than an entry declares', async () => {
  const bytes = createZip({ a: Buffer.alloc(5_000_000) });
  bytes.writeUInt32LE(10, findDirectoryOffset(bytes) + 24);
  const archive = await openBytes(bytes);
  await expect(archive.readChunks(archive.entries.get('a')).next()).rejects.toMatchObject({
    reason: 'damaged',
  });
});

test('reports an encrypted entry', async () => {
  const bytes = createZip({ a: 'content' });
  bytes[findDirectoryOffset(bytes) + 8] |= 1;
  await expect(readFirstEntry(bytes)).rejects.toMatchObject({ reason: 'encrypted' });
});

test('gives the right content or a ZipError for every truncation and every changed byte', async () => {
  const content = 'Locker 4471. '.repeat(20);
  const bytes = createZip({ 'a.txt': content });
  for (let offset = 0; offset < bytes.length; offset++) {
    await expect(readFirstEntry(bytes.subarray(0, offset))).rejects.toThrow(ZipError);
    const result = await readFirstEntry(
      bytes.map((value, index) => (index === offset ? ~value : value)),
    ).catch((error) => error);
    if (!(result instanceof ZipError)) expect(result.toString()).toBe(content);
  }
});
