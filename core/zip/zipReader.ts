// Streams the entries of a zip file in bounded memory, and verifies each one's size and CRC-32.
import { concatBytes } from '@noble/hashes/utils.js';
import { buf as updateChecksum } from 'crc-32';
import { Inflate } from 'fflate';
import { createYieldPoint } from '../scheduling';
import {
  readCentralDirectory,
  readDataOffset,
  type ZipEntry,
  ZipError,
  type ZipSource,
} from './centralDirectory';

export { type ZipEntry, ZipError };

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const CHUNK_BYTES = 256 * 1024;
// Deflate expands at most 1,032 times, so one step allocates at most about 8 MB.
const INFLATE_STEP_BYTES = 8 * 1024;

/** A fault in the file rejects with a ZipError. */
export interface ZipArchive {
  /** The files by name, in stored order, without directories. */
  entries: ReadonlyMap<string, ZipEntry>;
  /** Chunks of at most 256 KB, and never more than `entry.sizeBytes` in all. The CRC is checked after the last. */
  readChunks(entry: ZipEntry): AsyncGenerator<Uint8Array>;
  /** The whole entry. Check `entry.sizeBytes` first. */
  readBytes(entry: ZipEntry): Promise<Uint8Array>;
}

function* splitBytes(bytes: Uint8Array, chunkLength: number): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += chunkLength)
    yield bytes.subarray(offset, offset + chunkLength);
}

async function* readStoredChunks(source: ZipSource, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const startOffset = await readDataOffset(source, entry);
  const endOffset = startOffset + entry.compressedBytes;
  if (endOffset > source.sizeBytes)
    throw new ZipError('damaged', `endOffset=${endOffset} lies outside the file`);
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES)
    yield await source.readRange(offset, Math.min(CHUNK_BYTES, endOffset - offset));
}

async function* readDeflatedChunks(source: ZipSource, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((bytes) => outputChunks.push(...splitBytes(bytes, CHUNK_BYTES)));
  for await (const chunk of readStoredChunks(source, entry)) {
    for (const input of splitBytes(chunk, INFLATE_STEP_BYTES)) {
      try {
        inflater.push(input);
      } catch (error) {
        throw new ZipError('damaged', String(error));
      }
      for (const output of outputChunks.splice(0)) yield output;
    }
  }
}

function decompressEntry(source: ZipSource, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  if (entry.isEncrypted) throw new ZipError('encrypted', `entry at headerOffset=${entry.headerOffset}`);
  if (entry.compressionMethod === STORED_METHOD) return readStoredChunks(source, entry);
  if (entry.compressionMethod === DEFLATE_METHOD) return readDeflatedChunks(source, entry);
  throw new ZipError('damaged', `unsupported compressionMethod=${entry.compressionMethod}`);
}

/** The caller closes `source`. */
export async function openZip(source: ZipSource): Promise<ZipArchive> {
  const entries = await readCentralDirectory(source);
  const yieldIfDue = createYieldPoint();

  async function* readChunks(entry: ZipEntry): AsyncGenerator<Uint8Array> {
    let byteCount = 0;
    let checksum = 0;
    for await (const chunk of decompressEntry(source, entry)) {
      byteCount += chunk.length;
      if (byteCount > entry.sizeBytes) break;
      checksum = updateChecksum(chunk, checksum);
      yield chunk;
      await yieldIfDue();
    }
    if (byteCount !== entry.sizeBytes || checksum !== entry.checksum)
      throw new ZipError('damaged', `size or CRC mismatch at headerOffset=${entry.headerOffset}`);
  }

  async function readBytes(entry: ZipEntry): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    for await (const chunk of readChunks(entry)) chunks.push(chunk);
    return concatBytes(...chunks);
  }

  return { entries, readChunks, readBytes };
}
