// Refuses a transfer that cannot fit, before anything is written.
import { UserFacingError } from '../errors';
import type { FileService } from '../services';
import { formatBytes } from '../text/byteSizes';

export async function assertFreeSpace(
  files: FileService,
  requiredBytes: number,
  operation: 'export' | 'restore',
): Promise<void> {
  const missingBytes = requiredBytes - (await files.getFreeBytes());
  if (missingBytes <= 0) return;
  throw new UserFacingError(
    `There isn’t enough storage on your phone for this ${operation}. Free up about ${formatBytes(missingBytes)} and try again.`,
  );
}
