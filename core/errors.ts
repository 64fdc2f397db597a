// Errors that screens tell apart.

/** A refusal whose message is written for the app's users and is shown as it is. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
}

/** The database was written by a later release. It is left untouched. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version=${storedVersion} exceeds supportedVersion=${supportedVersion}`);
  }
}

// The wording of POSIX, SQLite, Foundation and the browser's storage manager.
const DISK_FULL_PATTERN = /ENOSPC|no space left|disk is full|enough space|out of space|quota/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}
