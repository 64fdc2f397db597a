// Writes one part of an export. Files come first, so that the records name only the files that were read whole.
import type { CoreContext } from '../context';
import { hasStoredFile } from '../models';
import {
  BOOKMARKS_ENTRY_NAME,
  type FileRecord,
  getFileEntryName,
  ITEMS_ENTRY_NAME,
  type Manifest,
  MANIFEST_ENTRY_NAME,
} from './archiveFormat';
import { BOOKMARKS_FOOTER, BOOKMARKS_HEADER, formatBookmark } from './bookmarksHtml';
import {
  checksumSource,
  type ChunkConsumer,
  createFileSource,
  SourceReadError,
  trackSource,
} from './chunkSources';
import type { ExportOutput } from './exportOutput';
import type { PlannedFile, PlannedPart } from './planExport';
import { readItemRecords } from './readRecords';
import type { Transfer } from './transfer';
import { createZipSource, type ZipInput } from './zipWriter';

export interface PartSummary {
  itemCount: number;
  /** The items that were exported without their file, because it is missing or unreadable. */
  missingTitles: string[];
}

interface PartRequest {
  part: PlannedPart;
  manifest: Manifest;
  archiveName: string;
}

const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

function ignoreReadError(error: unknown): void {
  if (!(error instanceof SourceReadError)) throw error;
}

export async function writePart(
  { database, services }: CoreContext,
  { part, manifest, archiveName }: PartRequest,
  output: ExportOutput,
  transfer: Transfer,
): Promise<PartSummary> {
  const summary: PartSummary = { itemCount: 0, missingTitles: [] };
  const fileRecordsByItemId = new Map<string, FileRecord>();
  const createSource = ({ sourceUri }: PlannedFile) =>
    trackSource(createFileSource(services.files, sourceUri), transfer);

  async function writeExternalFile(file: PlannedFile): Promise<void> {
    let crc32 = 0;
    const source = checksumSource(createSource(file), (checksum) => (crc32 = checksum));
    const sizeBytes = await output.writeFile(file.name, null, source);
    fileRecordsByItemId.set(file.id, { location: 'external', name: file.name, sizeBytes, crc32 });
  }

  async function readArchivedFile(file: PlannedFile, consumeChunk: ChunkConsumer): Promise<void> {
    await createSource(file)(consumeChunk);
    fileRecordsByItemId.set(file.id, { location: 'archive', name: file.name });
  }

  async function readItemLines(consumeChunk: ChunkConsumer): Promise<void> {
    for (const { rowIds, recordBytes } of part.batches) {
      const records = await database.runRead((sql) => readItemRecords(sql, rowIds, { includeText: true }));
      for (const record of records) {
        record.file = fileRecordsByItemId.get(record.id) ?? null;
        if (hasStoredFile(record.kind) && !record.file) summary.missingTitles.push(record.title);
      }
      summary.itemCount += records.length;
      await consumeChunk(encodeText(records.map((record) => `${JSON.stringify(record)}\n`).join('')));
      transfer.addCompletedBytes(recordBytes);
      await transfer.checkCancellation();
    }
  }

  async function readBookmarks(consumeChunk: ChunkConsumer): Promise<void> {
    await consumeChunk(encodeText(BOOKMARKS_HEADER));
    for (const { linkRowIds } of part.batches) {
      const links = await database.runRead((sql) => readItemRecords(sql, linkRowIds, { includeText: false }));
      await consumeChunk(encodeText(links.map(formatBookmark).join('')));
      await transfer.checkCancellation();
    }
    await consumeChunk(encodeText(BOOKMARKS_FOOTER));
  }

  const inputs: ZipInput[] = [];
  for (const file of part.files) {
    if (file.isExternal) await writeExternalFile(file).catch(ignoreReadError);
    else {
      inputs.push({
        name: getFileEntryName(file.name),
        modifiedAt: file.createdAt,
        source: (consumeChunk) => readArchivedFile(file, consumeChunk).catch(ignoreReadError),
      });
    }
  }
  const modifiedAt = manifest.exportedAt;
  const manifestBytes = encodeText(`${JSON.stringify(manifest, null, 2)}\n`);
  inputs.push(
    { name: BOOKMARKS_ENTRY_NAME, modifiedAt, source: readBookmarks },
    { name: ITEMS_ENTRY_NAME, modifiedAt, source: readItemLines },
    { name: MANIFEST_ENTRY_NAME, modifiedAt, source: (consumeChunk) => consumeChunk(manifestBytes) },
  );
  await output.writeFile(archiveName, 'application/zip', createZipSource(inputs));
  return summary;
}
