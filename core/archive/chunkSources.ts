// Moves content of any size through memory one chunk at a time.
import CRC32 from 'crc-32';
import { joinUri } from '../files/locations';
import { runWithReader } from '../files/readRange';
import type { FileService } from '../services';
import { type ZipArchive, type ZipEntry, ZipError } from '../zip/zipReader';
import type { Transfer } from './transfer';

const CHUNK_BYTES = 128 * 1024;

export type ChunkConsumer = (chunk: Uint8Array) => Promise<void>;
/** Calls `consumeChunk` for each chunk in order, and awaits it before reading the next. */
export type ChunkSource = (consumeChunk: ChunkConsumer) => Promise<void>;

/** A failure of the source, as opposed to a failure of the consumer. */
export class SourceReadError extends Error {
  override readonly name = 'SourceReadError';
}

/** The source's bytes are wrong, so that reading it again cannot succeed. */
export class CorruptSourceError extends SourceReadError {}

/** The returned source rejects with SourceReadError, unless the consumer rejected. */
function wrapReadErrors(source: ChunkSource): ChunkSource {
  return async (consumeChunk) => {
    let isConsuming = false;
    try {
      await source(async (chunk) => {
        isConsuming = true;
        await consumeChunk(chunk);
        isConsuming = false;
      });
    } catch (error) {
      if (isConsuming) throw error;
      throw error instanceof ZipError
        ? new CorruptSourceError(error.message)
        : new SourceReadError(String(error));
    }
  };
}

export function createFileSource(files: FileService, uri: string): ChunkSource {
  return wrapReadErrors((consumeChunk) =>
    runWithReader(files, uri, async (reader) => {
      for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_BYTES)
        await consumeChunk(await reader.readRange(offset, CHUNK_BYTES));
    }),
  );
}

export function createEntrySource(zip: ZipArchive, entry: ZipEntry): ChunkSource {
  return wrapReadErrors(async (consumeChunk) => {
    for await (const chunk of zip.readChunks(entry)) await consumeChunk(chunk);
  });
}

/** Counts each chunk as progress and makes the read cancellable. */
export function trackSource(source: ChunkSource, transfer: Transfer): ChunkSource {
  return (consumeChunk) =>
    source(async (chunk) => {
      await transfer.checkCancellation();
      await consumeChunk(chunk);
      transfer.addCompletedBytes(chunk.length);
    });
}

/** Calls `onChecksum` with the unsigned CRC-32 of the content after the last chunk. */
export function checksumSource(source: ChunkSource, onChecksum: (crc32: number) => void): ChunkSource {
  return async (consumeChunk) => {
    let crc32 = 0;
    await source((chunk) => {
      crc32 = CRC32.buf(chunk, crc32);
      return consumeChunk(chunk);
    });
    onChecksum(crc32 >>> 0);
  };
}

export function verifySource(source: ChunkSource, expectedCrc32: number): ChunkSource {
  return checksumSource(source, (crc32) => {
    if (crc32 !== expectedCrc32)
      throw new CorruptSourceError(`Read crc32=${crc32}, expected ${expectedCrc32}`);
  });
}

export async function writeSourceToFile(files: FileService, source: ChunkSource, uri: string): Promise<void> {
  const writer = await files.openWriter(uri);
  try {
    await source((chunk) => writer.writeChunk(chunk));
  } finally {
    await writer.close();
  }
}

/** Returns the URI of a file that the next call replaces. */
export async function writeTemporaryFile(
  files: FileService,
  source: ChunkSource,
  transfer: Transfer,
): Promise<string> {
  const uri = joinUri(await transfer.createTemporaryDirectory(), 'content');
  await writeSourceToFile(files, source, uri);
  return uri;
}
