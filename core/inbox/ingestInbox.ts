// Moves what the iOS share extension saved into the queue. A run can be interrupted at any step and repeated.
import { Mutex } from 'async-mutex';
import type { CaptureFailure } from '../capture/itemDrafts';
import type { CoreContext } from '../context';
import { joinUri } from '../files/locations';
import type { FileService } from '../services';
import { addTags } from '../tags/tagItems';
import {
  COMMITTED_DIRECTORY_NAME,
  readJsonFile,
  STAGING_DIRECTORY_NAME,
  TYPED_TAGS_SUFFIX,
  typedTagsSchema,
} from './inboxFormat';
import { ingestCapture, type IngestionResult } from './ingestCapture';
import { deleteExpiredReceipts, listCapturedItemIds } from './receipts';

const STAGING_LIFETIME_MS = 24 * 60 * 60 * 1000;
const UNREADABLE_CAPTURE: IngestionResult = {
  isStored: false,
  failures: [{ name: null, reason: 'unreadable' }],
};

const ingestionMutexes = new WeakMap<CoreContext, Mutex>();

/** For a step that leaves its file in place when it fails, so that the next run repeats it. */
const ignoreError = (): void => undefined;

async function applyTypedTags(context: CoreContext, captureId: string, uri: string): Promise<void> {
  const { files } = context.services;
  const { text } = await readJsonFile(files, uri, typedTagsSchema);
  await addTags(context, await listCapturedItemIds(context, captureId), [text]);
  await files.deletePath(uri);
}

/** The extension never confirmed these captures. A recent one may still be written to. */
async function deleteAbandonedStaging(files: FileService, stagingDirectory: string): Promise<void> {
  for (const { name, modifiedAt } of await files.listDirectory(stagingDirectory)) {
    if (modifiedAt !== null && Date.now() - modifiedAt > STAGING_LIFETIME_MS)
      await files.deletePath(joinUri(stagingDirectory, name));
  }
}

async function ingestCommittedCaptures(context: CoreContext, directory: string): Promise<CaptureFailure[]> {
  const { files } = context.services;
  const entries = await files.listDirectory(directory);
  if (entries.length === 0) return [];
  const failures: CaptureFailure[] = [];
  const retainedIds = new Set<string>();
  // A capture id starts with its creation time, so name order is capture order.
  for (const captureId of entries.flatMap(({ name, isDirectory }) => (isDirectory ? name : [])).sort()) {
    const captureDirectory = joinUri(directory, captureId);
    const result = await ingestCapture(context, captureId, captureDirectory).catch(() => UNREADABLE_CAPTURE);
    failures.push(...result.failures);
    if (result.isStored) await files.deletePath(captureDirectory).catch(ignoreError);
    else retainedIds.add(captureId);
  }
  for (const { name } of entries.filter((entry) => entry.name.endsWith(TYPED_TAGS_SUFFIX))) {
    const captureId = name.slice(0, -TYPED_TAGS_SUFFIX.length);
    if (!retainedIds.has(captureId))
      await applyTypedTags(context, captureId, joinUri(directory, name)).catch(ignoreError);
  }
  if ((await files.listDirectory(directory)).length === 0)
    await deleteExpiredReceipts(context).catch(ignoreError);
  return failures;
}

/** Returns the entries that are not in the queue. One that can still be saved stays in the inbox. */
export async function ingestInbox(context: CoreContext): Promise<CaptureFailure[]> {
  const { files, shareTarget } = context.services;
  const { inboxDirectory } = shareTarget;
  if (inboxDirectory === null) return [];
  const mutex = ingestionMutexes.get(context) ?? new Mutex();
  ingestionMutexes.set(context, mutex);
  return mutex.runExclusive(async () => {
    await deleteAbandonedStaging(files, joinUri(inboxDirectory, STAGING_DIRECTORY_NAME)).catch(ignoreError);
    return ingestCommittedCaptures(context, joinUri(inboxDirectory, COMMITTED_DIRECTORY_NAME));
  });
}
