// Reads the manifest and the item records of an export, or refuses the file with its cause.
import { utf8toString } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { ZodType } from 'zod/v3';
import type { ZipArchive, ZipEntry } from '../zip/zipReader';
import {
  ARCHIVE_VERSION,
  archiveHeaderSchema,
  type ItemRecord,
  itemRecordSchema,
  ITEMS_ENTRY_NAME,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
} from './archiveFormat';
import { createEntrySource, CorruptSourceError } from './chunkSources';
import { createRefusal } from './refusals';
import { BATCH_BYTES, BATCH_ITEM_COUNT, type Transfer } from './transfer';

const MAX_JSON_BYTES = 64 * 1024 * 1024;
const LINE_FEED = 0x0a;

export interface Archive {
  fileName: string | null;
  zip: ZipArchive;
  manifest: Manifest;
  itemsEntry: ZipEntry;
  /** `name` is relative to the manifest. */
  findEntry(name: string): ZipEntry | undefined;
}

/** Undefined for invalid UTF-8, invalid JSON or a value that does not match `schema`. */
function parseJsonBytes<Value>(bytes: Uint8Array, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(utf8toString(bytes)));
  } catch {
    return undefined;
  }
}

/** Null for a zip that is no export. Rejects with ZipError when the manifest cannot be read. */
export async function openArchive(zip: ZipArchive, fileName: string | null): Promise<Archive | null> {
  // An export that was unzipped and zipped again can have a root directory, and names in NFD.
  const entries = new Map([...zip.entries].map(([name, entry]) => [name.normalize('NFC'), entry]));
  const [manifestEntry] = [...entries.values()]
    .filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`))
    .sort((first, second) => first.name.length - second.name.length);
  if (!manifestEntry || manifestEntry.sizeBytes > MAX_JSON_BYTES) return null;
  const rootDirectory = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const findEntry = (name: string) => entries.get(`${rootDirectory}${name}`.normalize('NFC'));

  const manifestBytes = await zip.readBytes(manifestEntry);
  const header = parseJsonBytes(manifestBytes, archiveHeaderSchema);
  if (!header) return null;
  if (header.version > ARCHIVE_VERSION) throw createRefusal(fileName, 'newer');
  const manifest = parseJsonBytes(manifestBytes, manifestSchema);
  const itemsEntry = findEntry(ITEMS_ENTRY_NAME);
  if (!manifest || !itemsEntry) throw createRefusal(fileName, 'damaged');
  return { fileName, zip, manifest, itemsEntry, findEntry };
}

/** Passes the records to `consumeBatch` in stored order, with the byte count of their lines. */
export async function readRecordBatches(
  { zip, itemsEntry, fileName }: Archive,
  transfer: Transfer,
  consumeBatch: (records: ItemRecord[], byteCount: number) => Promise<void>,
): Promise<void> {
  const records: ItemRecord[] = [];
  const lineChunks: Uint8Array[] = [];
  let batchBytes = 0;

  function appendToLine(bytes: Uint8Array): void {
    if (bytes.length > 0) lineChunks.push(bytes);
    batchBytes += bytes.length;
    if (batchBytes > MAX_JSON_BYTES) throw createRefusal(fileName, 'damaged');
  }

  function parseLine(): void {
    if (lineChunks.length === 0) return;
    const record = parseJsonBytes(concatBytes(...lineChunks.splice(0)), itemRecordSchema);
    if (!record) throw createRefusal(fileName, 'damaged');
    records.push(record);
  }

  async function flushBatch(): Promise<void> {
    if (records.length > 0) await consumeBatch(records.splice(0), batchBytes);
    batchBytes = 0;
  }

  const readItemChunks = createEntrySource(zip, itemsEntry);
  try {
    await readItemChunks(async (chunk) => {
      let startIndex = 0;
      for (let endIndex; (endIndex = chunk.indexOf(LINE_FEED, startIndex)) >= 0; startIndex = endIndex + 1) {
        appendToLine(chunk.subarray(startIndex, endIndex));
        parseLine();
        if (records.length >= BATCH_ITEM_COUNT || batchBytes >= BATCH_BYTES) await flushBatch();
        await transfer.checkCancellation();
      }
      appendToLine(chunk.subarray(startIndex));
    });
  } catch (error) {
    throw error instanceof CorruptSourceError ? createRefusal(fileName, 'damaged') : error;
  }
  parseLine();
  await flushBatch();
}
