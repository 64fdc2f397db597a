// The headless driver: one JSON command per line on standard input, one JSON result per line on standard output.
import { Console } from 'node:console';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { openCore } from '../../core/context';
import { runStartupMaintenance } from '../../core/startupMaintenance';
import { createNodeServices } from '../node/services';
import { createCommandRunner } from './commands';

const getErrorMessage = (error: unknown): string =>
  (error instanceof Error && error.message) || String(error);

async function runDriver(dataDirectory: string | undefined): Promise<void> {
  if (!dataDirectory) throw new Error('Usage: npm run -s cli -- DATA_DIRECTORY');
  const services = createNodeServices(resolve(dataDirectory));
  const context = await openCore(services);
  await runStartupMaintenance(context);
  const runCommand = createCommandRunner(context, services.network);
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    const result = await runCommand(line).catch((error: unknown) => ({ error: getErrorMessage(error) }));
    process.stdout.write(`${JSON.stringify(result)}\n`);
  }
  await context.database.close();
}

// Standard output carries only results, so libraries log to standard error.
globalThis.console = new Console(process.stderr);
runDriver(process.argv[2]).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
