// Locates the entries of a zip file without loading it. Offsets follow PKWARE's APPNOTE, section 4.3.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { createYieldPoint } from '../scheduling';
import type { RangeReader } from '../services';

export type ZipSource = Pick<RangeReader, 'sizeBytes' | 'readRange'>;

export interface ZipEntry {
  /** As stored, with forward slashes. It is untrusted: never use it as a path. */
  name: string;
  sizeBytes: number;
  compressedBytes: number;
  compressionMethod: number;
  checksum: number;
  isEncrypted: boolean;
  headerOffset: number;
}

export class ZipError extends Error {
  override readonly name = 'ZipError';
  readonly reason: 'damaged' | 'encrypted' | 'size_limit';

  constructor(reason: ZipError['reason'], detail: string) {
    super(`Zip read failed with reason=${reason}: ${detail}`);
    this.reason = reason;
  }
}

interface RecordType {
  signature: number;
  length: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const ENTRY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const ZIP64_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;

const getUint64 = (view: DataView, offset: number): number =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

async function readView(source: ZipSource, offset: number, length: number): Promise<DataView> {
  if (offset < 0 || offset + length > source.sizeBytes)
    throw new ZipError('damaged', `offset=${offset} and length=${length} lie outside the file`);
  const bytes = await source.readRange(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function readRecord(source: ZipSource, offset: number, type: RecordType): Promise<DataView> {
  const view = await readView(source, offset, type.length);
  if (view.getUint32(0, true) !== type.signature)
    throw new ZipError('damaged', `no record at offset=${offset}`);
  return view;
}

async function locateDirectory(source: ZipSource): Promise<{ offset: number; length: number }> {
  const tailOffset = Math.max(0, source.sizeBytes - END_RECORD.length - MAX_COMMENT_BYTES);
  const tail = await readView(source, tailOffset, source.sizeBytes - tailOffset);
  let index = tail.byteLength - END_RECORD.length;
  while (index >= 0 && tail.getUint32(index, true) !== END_RECORD.signature) index--;
  if (index < 0) throw new ZipError('damaged', 'no end of central directory record');
  const length = tail.getUint32(index + 12, true);
  const offset = tail.getUint32(index + 16, true);
  if (length !== ZIP64_MARKER && offset !== ZIP64_MARKER) return { offset, length };
  const locator = await readRecord(source, tailOffset + index - ZIP64_LOCATOR.length, ZIP64_LOCATOR);
  const record = await readRecord(source, getUint64(locator, 8), ZIP64_END_RECORD);
  return { length: getUint64(record, 40), offset: getUint64(record, 48) };
}

/** Throws a RangeError when a field lies outside `directory`. */
function parseEntry(directory: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  if (directory.getUint32(offset, true) !== ENTRY_HEADER.signature)
    throw new ZipError('damaged', `no entry header at directory offset=${offset}`);
  const nameOffset = offset + ENTRY_HEADER.length;
  const nameLength = directory.getUint16(offset + 28, true);
  let fieldOffset = nameOffset + nameLength;
  const commentOffset = fieldOffset + directory.getUint16(offset + 30, true);
  while (fieldOffset + 4 <= commentOffset && directory.getUint16(fieldOffset, true) !== ZIP64_FIELD_ID)
    fieldOffset += 4 + directory.getUint16(fieldOffset + 2, true);

  // The ZIP64 field holds only the marked values, in the order in which they are read below.
  let markedCount = 0;
  const readValue = (valueOffset: number): number => {
    const value = directory.getUint32(offset + valueOffset, true);
    return value === ZIP64_MARKER ? getUint64(directory, fieldOffset + 4 + 8 * markedCount++) : value;
  };
  const nameBytes = new Uint8Array(directory.buffer, directory.byteOffset + nameOffset, nameLength);
  const entry = {
    name: utf8toStringLoose(nameBytes).replaceAll('\\', '/'),
    sizeBytes: readValue(24),
    compressedBytes: readValue(20),
    headerOffset: readValue(42),
    compressionMethod: directory.getUint16(offset + 10, true),
    checksum: directory.getInt32(offset + 16, true),
    isEncrypted: (directory.getUint16(offset + 8, true) & 1) === 1,
  };
  return { entry, nextOffset: commentOffset + directory.getUint16(offset + 32, true) };
}

/** The files by name, in stored order, without directories. */
export async function readCentralDirectory(source: ZipSource): Promise<Map<string, ZipEntry>> {
  const { offset, length } = await locateDirectory(source);
  if (length > MAX_DIRECTORY_BYTES) throw new ZipError('size_limit', `central directory length=${length}`);
  const directory = await readView(source, offset, length);
  const entries = new Map<string, ZipEntry>();
  const yieldIfDue = createYieldPoint();
  try {
    for (let entryOffset = 0; entryOffset < length;) {
      const { entry, nextOffset } = parseEntry(directory, entryOffset);
      if (!entry.name.endsWith('/')) entries.set(entry.name, entry);
      entryOffset = nextOffset;
      await yieldIfDue();
    }
  } catch (error) {
    throw error instanceof ZipError ? error : new ZipError('damaged', String(error));
  }
  return entries;
}

export async function readDataOffset(source: ZipSource, { headerOffset }: ZipEntry): Promise<number> {
  const header = await readRecord(source, headerOffset, LOCAL_HEADER);
  return headerOffset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
}
