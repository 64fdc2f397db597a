// Opens a file for range reads and always closes it.
import type { FileService, RangeReader } from '../services';

export async function runWithReader<Result>(
  files: FileService,
  uri: string,
  callback: (reader: RangeReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(uri);
  try {
    return await callback(reader);
  } finally {
    await reader.close();
  }
}
