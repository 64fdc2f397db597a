// Gives the iOS share extension, which never opens the database, the tags to complete and the tag limits.
import { Mutex } from 'async-mutex';
import type { CoreContext } from '../context';
import { joinUri } from '../files/locations';
import { LIMITS } from '../models';
import { listTagCompletions } from '../tags/tagCompletions';
import { TAG_SNAPSHOT_FILE_NAME } from './inboxFormat';

const snapshotMutex = new Mutex();

/** Lists the most recently used tag first. Does nothing where there is no inbox. */
export async function writeTagSnapshot(context: CoreContext): Promise<void> {
  const { files, shareTarget } = context.services;
  const { inboxDirectory } = shareTarget;
  if (inboxDirectory === null) return;
  await snapshotMutex.runExclusive(async () => {
    const snapshot = {
      maxNameLength: LIMITS.tagNameLength,
      maxTagCount: LIMITS.tagsPerItem,
      tags: (await listTagCompletions(context, [])).map(({ name }) => name),
    };
    const snapshotUri = joinUri(inboxDirectory, TAG_SNAPSHOT_FILE_NAME);
    await files.createDirectory(inboxDirectory);
    const writer = await files.openWriter(`${snapshotUri}.partial`);
    await writer.writeChunk(new TextEncoder().encode(JSON.stringify(snapshot))).finally(() => writer.close());
    await files.moveFile(`${snapshotUri}.partial`, snapshotUri);
  });
}
