// Returns the app to its first launch.
import { deleteApiKey } from '../ai/keyStore';
import type { CoreContext } from '../context';
import { joinUri } from '../files/locations';

/** Safe while jobs run: a job commits only if its row still exists. */
export async function deleteAllData({ database, services, events }: CoreContext): Promise<void> {
  const { files, secrets, preferences, shareTarget } = services;
  try {
    await database.recreateDatabase(async () => {
      await deleteApiKey(secrets);
      preferences.clearValues();
      for (const directory of [files.documentDirectory, files.cacheDirectory, shareTarget.inboxDirectory]) {
        if (directory === null) continue;
        for (const { name } of await files.listDirectory(directory))
          await files.deletePath(joinUri(directory, name));
      }
    });
  } finally {
    events.emitEvent({ type: 'reset' });
  }
}
