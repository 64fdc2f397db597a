// Captures one file, runs its jobs and returns the stored result.
import type { CoreServices } from '../../core/services';
import { openTestCore } from '../support/testCore';

export async function extractFile(
  name: string,
  content: string | Uint8Array,
  overrides: Partial<CoreServices> = {},
) {
  const core = await openTestCore(overrides);
  const { id } = await core.captureFile(name, content);
  await core.runJobs();
  return { ...(await core.getItem(id)), core };
}
