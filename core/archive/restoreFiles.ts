// Finds the file of a record, in the zip or among the files that were picked with it, and stores it.
import type { CoreContext } from '../context';
import { getItemDirectory, getStoredFileUri } from '../files/locations';
import type { Item } from '../models';
import { type FileRecord, getFileEntryName } from './archiveFormat';
import {
  type ChunkSource,
  createEntrySource,
  createFileSource,
  CorruptSourceError,
  trackSource,
  verifySource,
  writeTemporaryFile,
} from './chunkSources';
import type { InputFile } from './inspectFile';
import type { Archive } from './openArchive';
import type { Transfer } from './transfer';

export interface FileCandidate {
  source: ChunkSource;
  sizeBytes: number;
}

/** An external file is identified by size and checksum, because saving or downloading can rename it. */
export function findFileCandidates(
  { services }: CoreContext,
  archive: Archive,
  otherFiles: readonly InputFile[],
  file: FileRecord | null,
): FileCandidate[] {
  if (file?.location === 'external') {
    return otherFiles
      .filter(({ sizeBytes }) => sizeBytes === file.sizeBytes)
      .sort((first, second) => Number(second.name === file.name) - Number(first.name === file.name))
      .map(({ uri, sizeBytes }) => ({
        source: verifySource(createFileSource(services.files, uri), file.crc32),
        sizeBytes,
      }));
  }
  const entry = file && archive.findEntry(getFileEntryName(file.name));
  return entry ? [{ source: createEntrySource(archive.zip, entry), sizeBytes: entry.sizeBytes }] : [];
}

/** Returns false when no candidate passes its checksum. The caller has reserved `item.id` in the file journal. */
export async function storeItemFile(
  context: CoreContext,
  item: Pick<Item, 'id' | 'uri'>,
  candidates: readonly FileCandidate[],
  transfer: Transfer,
): Promise<boolean> {
  const { files } = context.services;
  for (const { source } of candidates) {
    try {
      const temporaryUri = await writeTemporaryFile(files, trackSource(source, transfer), transfer);
      await files.createDirectory(getItemDirectory(files, item.id));
      await files.moveFile(temporaryUri, getStoredFileUri(files, item.uri));
      return true;
    } catch (error) {
      if (!(error instanceof CorruptSourceError)) throw error;
    }
  }
  return false;
}
