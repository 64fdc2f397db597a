// Runs an Expo CLI command without a request to an outside host.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { buildVendorFiles } from './buildVendorFiles';

const EXPO_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // The root tsconfig.json covers dev/.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Skips the download of the native debugger and the Bonjour announcement.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Rejects when the command exits with a non-zero code. */
export async function runExpoInProject(
  projectDirectory: string,
  cliArguments: string[],
  variables: Record<string, string> = {},
): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_VARIABLES, ...variables },
    stdio: 'inherit',
  });
  const forwardSignal = (signal: NodeJS.Signals): boolean => child.kill(signal);
  process.on('SIGINT', forwardSignal).on('SIGTERM', forwardSignal);
  await once(child, 'exit');
  process.off('SIGINT', forwardSignal).off('SIGTERM', forwardSignal);
  if (child.exitCode)
    throw new Error(`expo ${cliArguments.join(' ')} failed with exitCode=${child.exitCode}`);
}

/** Runs the command on the dev project, after building its vendor files. */
export async function runExpo(cliArguments: string[], variables?: Record<string, string>): Promise<void> {
  await buildVendorFiles();
  await runExpoInProject(dirname(__dirname), cliArguments, variables);
}
