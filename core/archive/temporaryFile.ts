// Writes a source to a file that is removed after use or, after a kill, by start-up cleanup.
import type { CoreContext } from '../context';
import { getJobCacheDirectory, joinUri } from '../files/locations';
import { type ChunkSource, writeSourceToFile } from './chunkSources';

/** `callback` may move the file. */
export async function runWithTemporaryFile<Result>(
  { services: { files, createUuid }, processId }: CoreContext,
  source: ChunkSource,
  callback: (uri: string) => Promise<Result>,
): Promise<Result> {
  const directory = joinUri(getJobCacheDirectory(files), processId);
  const uri = joinUri(directory, createUuid());
  try {
    await files.createDirectory(directory);
    await writeSourceToFile(files, source, uri);
    return await callback(uri);
  } finally {
    await files.deletePath(uri);
  }
}
