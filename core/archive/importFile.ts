// "Restore or import": restores the parts of an export with the large files beside them, and passes any other
// file to the bookmark importer.
import type { CoreContext } from '../context';
import { isDiskFullError, UserFacingError } from '../errors';
import type { SharedFile } from '../models';
import type { RangeReader } from '../services';
import { type BookmarkSummary, createBookmarkImport } from './bookmarkImports';
import { SourceReadError } from './chunkSources';
import { inspectFile } from './inspectFile';
import { createRefusal } from './refusals';
import {
  findOmittedPartNumbers,
  restoreArchives,
  type RestoreSources,
  validateArchives,
} from './restoreArchives';
import type { RestoreSummary } from './restoreBatch';
import { runTransfer, type Transfer, type TransferOptions } from './transfer';

export interface ImportResult extends RestoreSummary, BookmarkSummary {
  /** The other parts of a restored export, which were not among the files. */
  omittedPartNumbers: number[];
  /** When several files were given: the bookmark files that were refused. */
  refusedFiles: { name: string | null; message: string }[];
  /** True after an abort. What was saved until then is whole and stays. */
  isCancelled: boolean;
}

async function importSources(
  context: CoreContext,
  sources: RestoreSources,
  transfer: Transfer,
): Promise<ImportResult> {
  const result: ImportResult = {
    importedCount: 0,
    skippedCount: 0,
    repairedCount: 0,
    shortenedCount: 0,
    hasBookmarks: false,
    missingTitles: [],
    omittedPartNumbers: findOmittedPartNumbers(sources.archives),
    refusedFiles: [],
    isCancelled: false,
  };
  const hasSeveralFiles = sources.archives.length + sources.otherFiles.length > 1;
  const externalFiles = sources.archives.flatMap(({ manifest }) => manifest.externalFiles);
  try {
    await validateArchives(context, sources, transfer);
    const bookmarkImports = sources.otherFiles
      .filter(({ sizeBytes }) => !externalFiles.some((file) => file.sizeBytes === sizeBytes))
      .map((file) => ({ name: file.name, runImport: createBookmarkImport(context, file, transfer) }));
    await restoreArchives(context, sources, transfer, result);
    for (const { name, runImport } of bookmarkImports) {
      await runImport(result).catch((error: unknown) => {
        if (!hasSeveralFiles || !(error instanceof UserFacingError)) throw error;
        result.refusedFiles.push({ name, message: error.message });
      });
    }
  } catch (error) {
    if (!transfer.signal.aborted) throw error;
  }
  return { ...result, isCancelled: transfer.signal.aborted };
}

function describeInterruption(error: unknown): string | null {
  if (error instanceof SourceReadError) return 'A file couldn’t be read to its end.';
  const isDiskFull = !(error instanceof UserFacingError) && isDiskFullError(error);
  return isDiskFull ? 'Your phone ran out of storage, so free up some space.' : null;
}

/** A damaged, foreign or newer zip rejects with a UserFacingError before anything changes. */
export async function importFiles(
  context: CoreContext,
  pickedFiles: readonly SharedFile[],
  options: TransferOptions = {},
): Promise<ImportResult> {
  const { files } = context.services;
  const readers: RangeReader[] = [];
  try {
    return await runTransfer(context, options, async (transfer) => {
      const sources: RestoreSources = { archives: [], otherFiles: [] };
      for (const file of pickedFiles) {
        const reader = await files.openReader(file.uri).catch(() => {
          throw createRefusal(file.name, 'unavailable');
        });
        readers.push(reader);
        const source = await inspectFile(file, reader);
        if ('manifest' in source) sources.archives.push(source);
        else sources.otherFiles.push(source);
      }
      return importSources(context, sources, transfer);
    });
  } catch (error) {
    const cause = describeInterruption(error);
    throw cause
      ? new UserFacingError(`${cause} What was added so far is safe. Pick the same files to continue.`)
      : error;
  } finally {
    await Promise.allSettled(readers.map((reader) => reader.close()));
    const temporaryFiles = pickedFiles.filter(({ isTemporary }) => isTemporary);
    await Promise.allSettled(temporaryFiles.map(({ uri }) => files.deletePath(uri)));
  }
}

export function importFile(
  context: CoreContext,
  file: SharedFile,
  options?: TransferOptions,
): Promise<ImportResult> {
  return importFiles(context, [file], options);
}
