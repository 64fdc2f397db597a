// Lets one tab at a time use the stored data.

const LOCK_NAME = 'tagnook-storage';

/**
 * Resolves to true when this tab has the lock, which it keeps until it unloads, or to false when a live tab
 * answers that it has it. A page that is being reloaded cannot answer, so no timeout is involved.
 */
export function acquireTabLock(): Promise<boolean> {
  const channel = new BroadcastChannel(LOCK_NAME);
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    channel.onmessage = ({ data }) => {
      if (data !== 'held') return;
      resolve(false);
      controller.abort();
      channel.close();
    };
    const holdLock = (): Promise<never> => {
      channel.onmessage = () => channel.postMessage('held');
      // A tab that started at the same time has already sent its query.
      channel.postMessage('held');
      resolve(true);
      return new Promise(() => undefined);
    };
    navigator.locks.request(LOCK_NAME, { signal: controller.signal }, holdLock).catch(reject);
    channel.postMessage('query');
  });
}
