// The work that no screen asks for: the iOS inbox, start-up cleanup and the job queue.
import { AppState } from 'react-native';
import type { CaptureFailure } from '../core/capture/itemDrafts';
import type { CoreContext } from '../core/context';
import { compactIndex } from '../core/search/indexMaintenance';
import type { Unsubscribe } from '../core/services';
import { runStartupMaintenance } from '../core/startupMaintenance';
import type { Runtime } from '../hooks/useRuntime';
import { showError, showToast } from '../hooks/useToast';
import { quoteNames } from '../utils/quoteNames';

/** Lets the first rows be read and drawn before any job competes for the database. */
const STARTUP_DELAY_MS = 300;

// Only iOS has an inbox. Its modules evaluate zod, so the other platforms do not load them.
const hasInbox = ({ services }: CoreContext): boolean => services.shareTarget.inboxDirectory !== null;

async function ingestInbox(context: CoreContext): Promise<CaptureFailure[]> {
  return hasInbox(context) ? (await import('../core/inbox/ingestInbox')).ingestInbox(context) : [];
}

async function writeTagSnapshot(context: CoreContext): Promise<void> {
  if (hasInbox(context)) await (await import('../core/inbox/tagSnapshot')).writeTagSnapshot(context);
}

export async function runBackgroundTask({ context, jobRunner }: Runtime, signal: AbortSignal): Promise<void> {
  await ingestInbox(context);
  await jobRunner.drainJobs({ signal });
  await writeTagSnapshot(context);
  await compactIndex(context, signal);
}

export function startForegroundWork({ context, jobRunner }: Runtime): Unsubscribe {
  async function synchronizeInbox(): Promise<void> {
    const failures = await ingestInbox(context);
    const names = quoteNames(failures.map(({ name }) => name ?? 'Unnamed file'));
    if (failures.some(({ reason }) => reason === 'disk_full'))
      showToast(`Free some storage to finish saving ${names}`);
    else if (failures.length > 0) showToast(`Couldn’t save ${names}`);
    await writeTagSnapshot(context);
  }

  let stopJobs: Unsubscribe | undefined;
  const startupTimer = setTimeout(() => {
    stopJobs = jobRunner.startJobs(showError);
    runStartupMaintenance(context).catch(showError);
  }, STARTUP_DELAY_MS);
  synchronizeInbox().catch(showError);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') synchronizeInbox().catch(showError);
  });
  const unsubscribeFromEvents = context.events.subscribe(({ type }) => {
    if (type === 'changed') writeTagSnapshot(context).catch(showError);
  });
  return () => {
    clearTimeout(startupTimer);
    stopJobs?.();
    appStateSubscription.remove();
    unsubscribeFromEvents();
  };
}
