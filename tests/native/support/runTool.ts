// Runs one of the project's command-line tools without network access.
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = join(__dirname, '../../..');

export async function runTool(name, toolArguments, workingDirectory = PROJECT_ROOT) {
  const { stdout } = await promisify(execFile)(join(PROJECT_ROOT, 'node_modules/.bin', name), toolArguments, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}
