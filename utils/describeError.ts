// What the user is told when an action fails.
import { isDiskFullError, UserFacingError } from '../core/errors';

export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isDiskFullError(error)) return 'Your phone is out of storage. Free some space and try again.';
  return 'That didn’t work. Please try again.';
}
