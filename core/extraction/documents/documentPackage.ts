// The parts of a document that is a zip file, read within the unzip limit.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { LIMITS } from '../../models';
import type { RangeReader } from '../../services';
import { openZip } from '../../zip/zipReader';

/** Part names are matched as Office matches them: without regard to case or percent-encoding. */
export interface DocumentPackage {
  partNames: string[];
  hasPart(name: string): boolean;
  /** The part's text in chunks; none when the part is absent. */
  readPart(name: string): AsyncGenerator<string>;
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
  reader: RangeReader,
  checkCancellation: () => Promise<void>,
): Promise<DocumentPackage> {
  const archive = await openZip(reader, LIMITS.unzippedDocumentBytes);
  const entriesByKey = new Map([...archive.entries].map(([name, entry]) => [getPartKey(name), entry]));

  async function* readPart(name: string): AsyncGenerator<string> {
    const entry = entriesByKey.get(getPartKey(name));
    if (!entry) return;
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    for await (const chunk of archive.readChunks(entry)) {
      await checkCancellation();
      decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8');
      yield decoder.decode(chunk, { stream: true });
    }
  }

  return {
    partNames: [...archive.entries.keys()],
    hasPart: (name) => entriesByKey.has(getPartKey(name)),
    readPart,
  };
}
