// Completes what an update, a reinstall or an interrupted process left undone.
import { reconcileApiKey } from './ai/aiConnection';
import type { CoreContext } from './context';
import { removeStaleFiles } from './files/cleanup';
import { rebuildOutdatedIndex } from './search/indexMaintenance';
import { resumeDeletion } from './storage/deletionList';

/** Call once per start, after a launch share is confirmed and the inbox is ingested. */
export async function runStartupMaintenance(context: CoreContext): Promise<void> {
  await rebuildOutdatedIndex(context);
  await resumeDeletion(context);
  await removeStaleFiles(context);
  await reconcileApiKey(context);
}
