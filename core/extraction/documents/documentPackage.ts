// The parts of a document that is a zip file, read within the unzip limit.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { LIMITS } from '../../models';
import type { ZipSource } from '../../zip/centralDirectory';
import { openZip } from '../../zip/zipReader';
import { ExtractionStopError } from '../contentCollector';

/** Part names are matched as Office matches them: without regard to case or percent-encoding. */
export interface DocumentPackage {
  partNames: string[];
  hasPart(name: string): boolean;
  /** The part's text in chunks; none when the part is absent. */
  readPart(name: string): AsyncGenerator<string>;
  /** Opens a part that is itself a zip file. It counts against the same limit. */
  openNestedPackage(name: string): Promise<DocumentPackage>;
}

function getPartKey(name: string): string {
  try {
    return decodeURIComponent(name).normalize('NFC').toLowerCase();
  } catch {
    return name.toLowerCase();
  }
}

/** The name of the part that `reference` points to from the part `baseName`. */
export function resolvePartName(baseName: string, reference: string): string {
  return new URL(reference, `file:///${baseName}`).pathname.slice(1);
}

export async function openPackage(
  source: ZipSource,
  checkCancellation: () => Promise<void>,
  usage = { unzippedBytes: 0 },
): Promise<DocumentPackage> {
  const archive = await openZip(source);
  const entriesByKey = new Map([...archive.entries].map(([name, entry]) => [getPartKey(name), entry]));

  async function countUnzippedBytes(byteCount: number): Promise<void> {
    usage.unzippedBytes += byteCount;
    if (usage.unzippedBytes > LIMITS.unzippedDocumentBytes) throw new ExtractionStopError('unzip_limit');
    await checkCancellation();
  }

  async function* readPart(name: string): AsyncGenerator<string> {
    const entry = entriesByKey.get(getPartKey(name));
    if (!entry) return;
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    for await (const chunk of archive.readChunks(entry)) {
      await countUnzippedBytes(chunk.length);
      decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8');
      yield decoder.decode(chunk, { stream: true });
    }
  }

  async function openNestedPackage(name: string): Promise<DocumentPackage> {
    const entry = entriesByKey.get(getPartKey(name));
    if (!entry || entry.sizeBytes > LIMITS.extractionFileBytes) throw new ExtractionStopError('unreadable');
    await countUnzippedBytes(entry.sizeBytes);
    const bytes = await archive.readBytes(entry);
    const readRange: ZipSource['readRange'] = async (offset, length) =>
      bytes.subarray(offset, offset + length);
    return openPackage({ sizeBytes: bytes.length, readRange }, checkCancellation, usage);
  }

  return {
    partNames: [...archive.entries.keys()],
    hasPart: (name) => entriesByKey.has(getPartKey(name)),
    readPart,
    openNestedPackage,
  };
}
