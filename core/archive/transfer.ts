// Progress, cancellation and yielding for an export or a restore.
import type { CoreContext } from '../context';
import { runWithTemporaryDirectory } from '../files/temporaryDirectory';
import { createYieldPoint } from '../scheduling';

/** A batch of records ends at either bound, which limits both memory and the time that the mutex is held. */
export const BATCH_ITEM_COUNT = 250;
export const BATCH_BYTES = 160 * 1024;
/** Indexing one byte of a record takes about as long as copying this many bytes of a file. */
export const RECORD_PROGRESS_FACTOR = 30;

export interface TransferOptions {
  signal?: AbortSignal;
  /** Called with a rising value from 0 to 1, at most once per percent. */
  onProgress?: (fraction: number) => void;
}

export class TransferCancelledError extends Error {
  override readonly name = 'TransferCancelledError';
}

export interface Transfer {
  /** Aborts with the caller's signal, and when all data is deleted. */
  signal: AbortSignal;
  /** Await it between steps. It yields to the event loop when due, and rejects once `signal` is aborted. */
  checkCancellation(): Promise<void>;
  /** Creates and returns a directory that is removed after the transfer. */
  createTemporaryDirectory(): Promise<string>;
  addTotalBytes(byteCount: number): void;
  addCompletedBytes(byteCount: number): void;
}

export async function runTransfer<Result>(
  context: CoreContext,
  { signal, onProgress }: TransferOptions,
  callback: (transfer: Transfer) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const unsubscribe = context.events.subscribe(({ type }) => type === 'reset' && abortTransfer());
  signal?.addEventListener('abort', abortTransfer);
  if (signal?.aborted) abortTransfer();

  const yieldIfDue = createYieldPoint();
  let totalBytes = 0;
  let completedBytes = 0;
  let reportedPercent = 0;
  try {
    return await runWithTemporaryDirectory(context, (createTemporaryDirectory) =>
      callback({
        signal: controller.signal,
        createTemporaryDirectory,
        async checkCancellation() {
          await yieldIfDue();
          if (controller.signal.aborted) throw new TransferCancelledError('Transfer signal was aborted');
        },
        addTotalBytes: (byteCount) => void (totalBytes += byteCount),
        addCompletedBytes(byteCount) {
          completedBytes += byteCount;
          const percent = Math.min(100, Math.floor((100 * completedBytes) / totalBytes));
          if (percent > reportedPercent) onProgress?.((reportedPercent = percent) / 100);
        },
      }),
    );
  } finally {
    unsubscribe();
    signal?.removeEventListener('abort', abortTransfer);
  }
}
