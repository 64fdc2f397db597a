// Imports a bookmark file into the library. Imported links get no job, so they are never fetched or sent.
import type { CoreContext } from '../context';
import type { SharedFile } from '../models';
import { createYieldPoint } from '../scheduling';
import { saveBookmarks, splitIntoBatches } from './saveBookmarks';

export interface BookmarkImportOptions {
  /** An abort keeps the batches that are saved, and the import resolves with their counts. */
  signal?: AbortSignal;
  /** Counts distinct links. The first call comes when the whole file has been checked. */
  onProgress?: (completedCount: number, totalCount: number) => void;
}

interface BookmarkImportResult {
  importedCount: number;
  /** Entries that are no web link, or whose URL is earlier in the file or already saved. */
  skippedCount: number;
  /** Bookmarks whose title, note or tags were cut to fit the limits. */
  shortenedCount: number;
}

class ImportCancelledError extends Error {}

/** A file that cannot be read is refused with a UserFacingError before anything changes. */
export async function importBookmarks(
  context: CoreContext,
  file: SharedFile,
  { signal, onProgress }: BookmarkImportOptions = {},
): Promise<BookmarkImportResult> {
  const result = { importedCount: 0, skippedCount: 0, shortenedCount: 0 };
  let completedCount = 0;
  const throwIfCancelled = (): void => {
    if (signal?.aborted) throw new ImportCancelledError();
  };
  const yieldIfDue = createYieldPoint();

  try {
    const { readBookmarkFile } = await import('./readBookmarkFile');
    const { bookmarks, entryCount } = await readBookmarkFile(context.services.files, file, () => {
      throwIfCancelled();
      return yieldIfDue();
    });
    result.skippedCount = entryCount - bookmarks.length;
    onProgress?.(0, bookmarks.length);
    let minRowId = 0;
    for (const batch of splitIntoBatches(bookmarks)) {
      await yieldIfDue();
      const { importedCount, shortenedCount, nextRowId } = await context.database.runWrite((sql) => {
        throwIfCancelled();
        return saveBookmarks(context, sql, batch, minRowId);
      });
      minRowId = nextRowId;
      result.importedCount += importedCount;
      result.skippedCount += batch.length - importedCount;
      result.shortenedCount += shortenedCount;
      completedCount += batch.length;
      onProgress?.(completedCount, bookmarks.length);
    }
  } catch (error) {
    if (!(error instanceof ImportCancelledError)) throw error;
  } finally {
    // One event for the whole import: one per batch would reload every list hundreds of times.
    if (completedCount > 0) context.events.emitEvent({ type: 'changed' });
  }
  return result;
}
