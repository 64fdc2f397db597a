// Returns the app to its first launch.
import { deleteApiKey } from '../ai/keyStore';
import type { CoreContext } from '../context';
import { UserFacingError } from '../errors';
import { abandonItemFiles, removeAbandonedFiles } from '../files/journal';
import { joinUri } from '../files/locations';
import type { FileService } from '../services';

async function listNames(files: FileService, directory: string): Promise<string[]> {
  return (await files.listDirectory(directory)).map(({ name }) => name);
}

/**
 * Safe while jobs run: a job commits only if its row still exists. A removal that fails does not stop the others.
 */
export async function deleteAllData(context: CoreContext): Promise<void> {
  const { database, events, services } = context;
  const { files, secrets, preferences, shareTarget } = services;
  const itemsDirectory = joinUri(files.documentDirectory, 'items');
  let itemIds = new Set<string>();
  let failureCount = 0;
  const countFailure = (): void => void failureCount++;

  async function emptyDirectory(directory: string): Promise<void> {
    for (const name of await listNames(files, directory)) {
      const uri = joinUri(directory, name);
      if (uri !== itemsDirectory) await files.deletePath(uri).catch(countFailure);
    }
  }

  try {
    await database.recreateDatabase(async () => {
      await deleteApiKey(secrets).catch(countFailure);
      preferences.clearValues();
      for (const directory of [shareTarget.inboxDirectory, files.documentDirectory, files.cacheDirectory])
        if (directory !== null) await emptyDirectory(directory).catch(countFailure);
      itemIds = new Set(await listNames(files, itemsDirectory));
    });
  } finally {
    events.emitEvent({ type: 'reset' });
  }

  // Item files take longest, so they go through the journal: after a kill, the next start removes the rest.
  await database.runWrite((sql) => abandonItemFiles(sql, [...itemIds]));
  await removeAbandonedFiles(context);
  if (failureCount > 0 || (await listNames(files, itemsDirectory)).some((name) => itemIds.has(name)))
    throw new UserFacingError('Some data couldn’t be deleted. Try again.');
}
