// Passes a picked file to the bookmark importer. Pocket's export is a zip, whose CSV files are passed in turn.
import type { CoreContext } from '../context';
import { LIMITS, type SharedFile } from '../models';
import { createEntrySource, CorruptSourceError, writeTemporaryFile } from './chunkSources';
import type { InputFile } from './inspectFile';
import { createRefusal } from './refusals';
import { RECORD_PROGRESS_FACTOR, type Transfer } from './transfer';

// No other CSV is taken from a zip: the one in a browser's data export holds passwords.
const POCKET_ENTRY_PATTERN = /(^|\/)part_\d{6}\.csv$/;

export interface BookmarkSummary {
  importedCount: number;
  skippedCount: number;
  /** Bookmarks whose title, note or tags were cut to the limits. */
  shortenedCount: number;
  /** True when the counts include a bookmark file. */
  hasBookmarks: boolean;
}

/** Throws at once for a zip that is not Pocket's. The returned function imports and adds to `summary`. */
export function createBookmarkImport(
  context: CoreContext,
  file: InputFile,
  transfer: Transfer,
): (summary: BookmarkSummary) => Promise<void> {
  async function importBookmarkFile(source: SharedFile, sizeBytes: number, summary: BookmarkSummary) {
    const { importBookmarks } = await import('../bookmarks/importBookmarks');
    await transfer.checkCancellation();
    let reportedFraction = 0;
    const counts = await importBookmarks(context, source, {
      signal: transfer.signal,
      onProgress(doneCount, totalCount) {
        const fraction = doneCount / Math.max(1, totalCount);
        transfer.addCompletedBytes(RECORD_PROGRESS_FACTOR * sizeBytes * (fraction - reportedFraction));
        reportedFraction = fraction;
      },
    });
    summary.importedCount += counts.importedCount;
    summary.skippedCount += counts.skippedCount;
    summary.shortenedCount += counts.shortenedCount;
    summary.hasBookmarks = true;
  }

  const { zip } = file;
  if (zip instanceof Error) throw zip;
  if (zip === null) {
    transfer.addTotalBytes(RECORD_PROGRESS_FACTOR * file.sizeBytes);
    return (summary) => importBookmarkFile(file, file.sizeBytes, summary);
  }

  const entries = [...zip.entries.values()].filter(({ name }) => POCKET_ENTRY_PATTERN.test(name));
  const totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  if (entries.length === 0 || totalBytes > LIMITS.bookmarkFileBytes)
    throw createRefusal(file.name, 'foreign');
  transfer.addTotalBytes(RECORD_PROGRESS_FACTOR * totalBytes);
  return async (summary) => {
    for (const entry of entries) {
      const source = createEntrySource(zip, entry);
      const uri = await writeTemporaryFile(context.services.files, source, transfer).catch(
        (error: unknown) => {
          throw error instanceof CorruptSourceError ? createRefusal(file.name, 'damaged') : error;
        },
      );
      const csvFile = { uri, name: entry.name, mimeType: 'text/csv', isTemporary: true };
      await importBookmarkFile(csvFile, entry.sizeBytes, summary);
    }
  };
}
