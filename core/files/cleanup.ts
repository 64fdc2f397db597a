// Start-up removal of what interrupted work left, and of old copies that were handed to other apps.
import type { CoreContext } from '../context';
import { removeAbandonedFiles } from './journal';
import { getJobCacheDirectory, getOutgoingDirectory, joinUri } from './locations';

export const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export async function removeStaleFiles(context: CoreContext): Promise<void> {
  const { files } = context.services;
  await removeAbandonedFiles(context);

  const jobCacheDirectory = getJobCacheDirectory(files);
  for (const { name } of await files.listDirectory(jobCacheDirectory)) {
    if (name !== context.processId) await files.deletePath(joinUri(jobCacheDirectory, name));
  }

  // The layout is outgoing/<item id>/<copy time>/<file name>.
  for (const { name: itemId } of await files.listDirectory(getOutgoingDirectory(files))) {
    const itemDirectory = joinUri(getOutgoingDirectory(files), itemId);
    const copies = await files.listDirectory(itemDirectory);
    const expiredCopies = copies.filter(({ name }) => Date.now() - Number(name) > CACHE_LIFETIME_MS);
    if (expiredCopies.length === copies.length) await files.deletePath(itemDirectory);
    else for (const { name } of expiredCopies) await files.deletePath(joinUri(itemDirectory, name));
  }
}
