// The share target: delivers shares to the running app, or reloads the page with one pending.
import { joinUri } from '../../core/files/locations';
import type { Share } from '../../core/models';
import type { FileService, ShareTargetService } from '../../core/services';
import { useDeviceActivity } from './deviceState';
import { LAUNCH_SHARE_KEY } from './launchShareKey';

export interface BrowserShareTarget extends ShareTargetService {
  deliverShare(share: Share): void;
  /** Simulates a share that starts the app. */
  restartWithShare(share: Share): Promise<void>;
}

/** A blob: URL does not survive a reload, so each file is copied to the cache, as a phone's share library does. */
async function cacheSharedFiles(files: FileService, share: Share): Promise<Share> {
  const cachedFiles = [];
  const unreadableNames = [...(share.unreadableNames ?? [])];
  for (const file of share.files ?? []) {
    const uri = joinUri(files.cacheDirectory, crypto.randomUUID());
    try {
      await files.copyFile(file.uri, uri);
      cachedFiles.push({ ...file, uri, isTemporary: true });
    } catch {
      await files.deletePath(uri);
      unreadableNames.push(file.name);
    }
  }
  return { ...share, files: cachedFiles, unreadableNames };
}

export function createBrowserShareTarget(files: FileService): BrowserShareTarget {
  const launchShareJson = sessionStorage.getItem(LAUNCH_SHARE_KEY);
  sessionStorage.removeItem(LAUNCH_SHARE_KEY);
  const pendingShares = launchShareJson === null ? [] : [JSON.parse(launchShareJson) as Share];
  const listeners = new Set<(share: Promise<Share>) => void>();
  let hasLaunchShare = pendingShares.length > 0;

  function deliverShare(share: Share): void {
    if (listeners.size === 0) pendingShares.push(share);
    listeners.forEach((listener) => listener(Promise.resolve(share)));
  }

  return {
    inboxDirectory: null,
    hasLaunchShare: () => hasLaunchShare,
    subscribeToShares(listener) {
      listeners.add(listener);
      pendingShares.splice(0).forEach(deliverShare);
      return () => void listeners.delete(listener);
    },
    returnToSourceApp() {
      hasLaunchShare = false;
      useDeviceActivity.setState(({ returnCount }) => ({ returnCount: returnCount + 1 }));
    },
    deliverShare,
    async restartWithShare(share) {
      sessionStorage.setItem(LAUNCH_SHARE_KEY, JSON.stringify(await cacheSharedFiles(files, share)));
      location.reload();
    },
  };
}
