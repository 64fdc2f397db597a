// Wraps the file and database services, with the handles that they return, so that a chosen call fails.
import { writeFileSync } from 'node:fs';
import type { CoreServices } from '../../core/services';

export const FAULT_MODES = [
  // The call has no effect, or a partial one, and rejects. Later calls work.
  'failure',
  // The call has its whole effect and still rejects, as when the sync after a commit fails.
  'late failure',
  // Neither the call nor any later one has an effect, so no error handler can clean up.
  'process death',
] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

export function createFaultInjector({ files, sqlite }: CoreServices, mode: FaultMode) {
  const openHandles: { close(): Promise<void> }[] = [];
  let remainingCallCount = Infinity;
  let failedCall: string | null = null;

  async function runMethod(target: object, name: string, parameters: unknown[]) {
    const error = new Error(`Injected fault in method=${name}`);
    if (failedCall !== null && mode === 'process death') throw error;
    const shouldFail = remainingCallCount-- === 0;
    if (shouldFail) failedCall = `${name}(${String(parameters[0]).slice(0, 120)})`;
    if (shouldFail && mode !== 'late failure') {
      if (name === 'copyFile') writeFileSync(new URL(parameters[1] as string), 'partial');
      throw error;
    }
    const result = await target[name](...parameters);
    const isHandle = name.startsWith('open');
    if (isHandle) openHandles.push(result);
    if (shouldFail) throw error;
    return isHandle ? wrapMethods(result) : result;
  }

  function wrapMethods<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, value]) => [
      name,
      typeof value === 'function' ? (...parameters: unknown[]) => runMethod(target, name, parameters) : value,
    ]);
    return Object.fromEntries(entries);
  }

  return {
    services: { files: wrapMethods(files), sqlite: wrapMethods(sqlite) },
    /** Fails call number `callIndex` of the operation. `failedCall` is null when it made fewer calls. */
    async runWithFault<Result>(callIndex: number, runOperation: () => Promise<Result>) {
      remainingCallCount = callIndex;
      const [outcome] = await Promise.allSettled([runOperation()]);
      remainingCallCount = Infinity;
      return { outcome, failedCall };
    },
    /** Closes what the operating system would. An open transaction is lost. */
    async exitProcess() {
      for (const handle of openHandles) await handle.close();
    },
  };
}
