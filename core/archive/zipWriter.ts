// Produces a zip with jszip, holding one chunk of one entry in memory at a time.
import { Buffer } from 'buffer';
import type JSZip from 'jszip';
import type { ChunkSource } from './chunkSources';

const MIN_DOS_TIME = Date.UTC(1980, 0, 1);
const MAX_DOS_TIME = Date.UTC(2107, 0, 1);

export interface ZipInput {
  name: string;
  modifiedAt: number;
  source: ChunkSource;
}

/** jszip accepts streams only if a global Buffer exists when it is evaluated, and Hermes has none. */
async function createZip(): Promise<JSZip> {
  globalThis.Buffer ??= Buffer;
  const { default: Zip } = await import('jszip');
  return new Zip();
}

/** The part of a Node stream that jszip uses. It calls `resume` when the entry's header is written. */
function createInputStream() {
  const listeners = new Map<string, (chunk?: Uint8Array) => void>();
  let resolveResumed: () => void;
  const stream = {
    resumed: new Promise<void>((resolve) => (resolveResumed = resolve)),
    resume: () => resolveResumed(),
    pause: () => undefined,
    emit: (event: 'data' | 'end', chunk?: Uint8Array) => listeners.get(event)?.(chunk),
    on(event: string, listener: (chunk?: Uint8Array) => void) {
      listeners.set(event, listener);
      return stream;
    },
  };
  return stream;
}

/** A zip stores local time, and jszip writes a date's UTC fields. */
function getEntryDate(time: number): Date {
  const localTime = time - new Date(time).getTimezoneOffset() * 60_000;
  return new Date(Math.min(Math.max(localTime, MIN_DOS_TIME), MAX_DOS_TIME));
}

/** Entries are stored uncompressed: media does not shrink, and deflate is slow on Hermes. */
export function createZipSource(inputs: readonly ZipInput[]): ChunkSource {
  return async (consumeChunk) => {
    const zip = await createZip();
    const entries = inputs.map(({ name, modifiedAt, source }) => {
      const stream = createInputStream();
      // With the default DOS platform, Info-ZIP's unzip reads names in a DOS code page.
      const options = { date: getEntryDate(modifiedAt), createFolders: false, unixPermissions: 0o100644 };
      zip.file(name, stream as unknown as NodeJS.ReadableStream, options);
      return { stream, source };
    });

    const outputChunks: Uint8Array[] = [];
    const flushOutput = async (): Promise<void> => {
      for (const chunk of outputChunks.splice(0)) await consumeChunk(chunk);
    };
    const finished = new Promise<void>((resolve, reject) => {
      zip
        .generateInternalStream({ type: 'uint8array', streamFiles: true, platform: 'UNIX' })
        .on('data', (chunk) => outputChunks.push(chunk))
        .on('error', reject)
        .on('end', resolve)
        .resume();
    });

    for (const { stream, source } of entries) {
      await Promise.race([stream.resumed, finished]);
      await source(async (chunk) => {
        // jszip resets an entry's CRC-32 on an empty chunk.
        if (chunk.length > 0) stream.emit('data', chunk);
        await flushOutput();
      });
      stream.emit('end');
    }
    await finished;
    await flushOutput();
  };
}
