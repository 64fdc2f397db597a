// Merges the parts of exports into the library by item id. A first pass validates every record and changes
// nothing; a second pass restores them in short transactions.
import type { CoreContext } from '../context';
import { assertFreeSpace } from './freeSpace';
import type { InputFile } from './inspectFile';
import { type Archive, readRecordBatches } from './openArchive';
import {
  findRestoreTasks,
  type RestoreState,
  type RestoreSummary,
  type RestoreTask,
  runRestoreTasks,
} from './restoreBatch';
import { findFileCandidates } from './restoreFiles';
import { restoreTags } from './restoreTags';
import { BATCH_ITEM_COUNT, RECORD_PROGRESS_FACTOR, type Transfer } from './transfer';

/** A record's rows and index take about this many times the bytes of its line. */
const RECORD_STORAGE_FACTOR = 3;

export interface RestoreSources {
  archives: Archive[];
  otherFiles: InputFile[];
}

interface TaskBatch {
  tasks: RestoreTask[];
  skippedCount: number;
  newRecordBytes: number;
}

function readTaskBatches(
  context: CoreContext,
  archive: Archive,
  { otherFiles }: RestoreSources,
  transfer: Transfer,
  consumeBatch: (batch: TaskBatch) => Promise<void>,
): Promise<void> {
  return readRecordBatches(archive, transfer, async (records, byteCount) => {
    const tasks = await findRestoreTasks(context, records, ({ file }) =>
      findFileCandidates(context, archive, otherFiles, file),
    );
    const newItemCount = tasks.filter(({ isStored }) => !isStored).length;
    const newRecordBytes = (byteCount * newItemCount) / records.length;
    await consumeBatch({ tasks, skippedCount: records.length - newItemCount, newRecordBytes });
  });
}

/** Rejects unless every record is valid and the restore fits. */
export async function validateArchives(
  context: CoreContext,
  sources: RestoreSources,
  transfer: Transfer,
): Promise<void> {
  let fileBytes = 0;
  let recordBytes = 0;
  for (const archive of sources.archives) {
    await readTaskBatches(context, archive, sources, transfer, async ({ tasks, newRecordBytes }) => {
      for (const { candidates } of tasks) fileBytes += candidates[0]?.sizeBytes ?? 0;
      recordBytes += newRecordBytes;
    });
  }
  await assertFreeSpace(context.services.files, fileBytes + RECORD_STORAGE_FACTOR * recordBytes, 'restore');
  transfer.addTotalBytes(fileBytes + RECORD_PROGRESS_FACTOR * recordBytes);
}

/** A tag that had items is restored with them, so one that was deleted or merged since does not return empty. */
async function restoreUnusedTags(
  context: CoreContext,
  { tagsByName, transfer }: RestoreState,
): Promise<void> {
  const names = [...tagsByName.values()].flatMap(({ name, isUnused }) => (isUnused ? name : []));
  while (names.length > 0) {
    await context.database.runWrite(async (sql) => {
      await restoreTags(context, sql, names.splice(0, BATCH_ITEM_COUNT), tagsByName);
      await transfer.checkCancellation();
    });
  }
}

/** Call `validateArchives` first. `summary` is updated after each commit, so it is valid after a rejection. */
export async function restoreArchives(
  context: CoreContext,
  sources: RestoreSources,
  transfer: Transfer,
  summary: RestoreSummary,
): Promise<void> {
  const archives = [...sources.archives].sort(
    // The first record of an id wins, so the latest export comes first.
    ({ manifest: first }, { manifest: second }) =>
      second.exportedAt - first.exportedAt || first.partNumber - second.partNumber,
  );
  for (const archive of archives) {
    const tagsByName = new Map(archive.manifest.tags.map((tag) => [tag.name, tag]));
    const state: RestoreState = { transfer, summary, tagsByName, previousRowId: 0 };
    try {
      await readTaskBatches(context, archive, sources, transfer, async (batch) => {
        await runRestoreTasks(context, batch.tasks, state);
        summary.skippedCount += batch.skippedCount;
        transfer.addCompletedBytes(RECORD_PROGRESS_FACTOR * batch.newRecordBytes);
      });
      await restoreUnusedTags(context, state);
    } finally {
      // One event per part: each event makes the screens query again and starts the jobs.
      context.events.emitEvent({ type: 'changed' });
    }
  }
}

/** The numbers of the parts that belong to the exports of `archives` and are not among them. */
export function findOmittedPartNumbers(archives: readonly Archive[]): number[] {
  const manifests = archives.map(({ manifest }) => manifest);
  const omittedNumbers = manifests.flatMap(({ exportedAt, partCount }) =>
    Array.from({ length: partCount }, (_, index) => index + 1).filter(
      (partNumber) =>
        !manifests.some((other) => other.exportedAt === exportedAt && other.partNumber === partNumber),
    ),
  );
  return [...new Set(omittedNumbers)];
}
