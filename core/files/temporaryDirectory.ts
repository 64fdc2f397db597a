// A cache directory that lasts as long as one callback. Start-up cleanup removes what a killed process left.
import type { CoreContext } from '../context';
import { getJobCacheDirectory, joinUri } from './locations';

/** `createDirectory` creates the directory on demand and returns its URI. */
export async function runWithTemporaryDirectory<Result>(
  { services, processId }: CoreContext,
  callback: (createDirectory: () => Promise<string>) => Promise<Result>,
): Promise<Result> {
  const { files } = services;
  let directory: string | undefined;
  try {
    return await callback(async () => {
      directory ??= joinUri(getJobCacheDirectory(files), processId, services.createUuid());
      await files.createDirectory(directory);
      return directory;
    });
  } finally {
    // A failed removal must not replace the callback's result.
    if (directory) await files.deletePath(directory).catch(() => undefined);
  }
}
