// Returns the app to its first launch. Item files go last and through the journal, so that after an interruption
// the library is either still whole, or gone with its files removed at the next start.
import { deleteApiKey } from '../ai/keyStore';
import type { CoreContext } from '../context';
import { UserFacingError } from '../errors';
import { removeAbandonedFiles } from '../files/journal';
import { joinUri } from '../files/locations';
import { abandonListedFiles, writeDeletionList } from './deletionList';

/** Safe while jobs run: a job commits only if its row still exists. A failed removal does not stop the others. */
export async function deleteAllData(context: CoreContext): Promise<void> {
  const { database, events, services } = context;
  const { files, secrets, preferences, shareTarget } = services;
  const itemsDirectory = joinUri(files.documentDirectory, 'items');
  const listNames = async (directory: string): Promise<string[]> =>
    (await files.listDirectory(directory)).map(({ name }) => name);
  let failureCount = 0;
  const countFailure = (): void => void failureCount++;

  async function emptyDirectory(directory: string): Promise<void> {
    for (const name of await listNames(directory)) {
      const uri = joinUri(directory, name);
      if (uri !== itemsDirectory) await files.deletePath(uri).catch(countFailure);
    }
  }

  await deleteApiKey(secrets).catch(countFailure);
  preferences.clearValues();
  for (const directory of [shareTarget.inboxDirectory, files.documentDirectory, files.cacheDirectory])
    if (directory !== null) await emptyDirectory(directory).catch(countFailure);

  let itemIds = await listNames(itemsDirectory);
  // A full disk must not prevent the deletion that frees it.
  await writeDeletionList(files, itemIds).catch(() => undefined);
  try {
    // A capture can commit until the mutex is held.
    await database.recreateDatabase(async () => void (itemIds = await listNames(itemsDirectory)));
  } finally {
    events.emitEvent({ type: 'reset' });
  }
  await abandonListedFiles(context, itemIds);
  await removeAbandonedFiles(context);

  const remainingIds = new Set(await listNames(itemsDirectory));
  if (failureCount > 0 || itemIds.some((id) => remainingIds.has(id)))
    throw new UserFacingError('Some data couldn’t be deleted. Try again.');
}
