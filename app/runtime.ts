// The one open core of the process, shared by the screens, the share listener and the background task.
import { openCore } from '../core/context';
import { createJobRunner } from '../core/jobs/jobRunner';
import type { Services } from '../core/services';
import type { Runtime } from '../hooks/useRuntime';

const runtimes = new WeakMap<Services, Promise<Runtime>>();

async function openRuntime(services: Services): Promise<Runtime> {
  try {
    const context = await openCore(services);
    return { context, services, jobRunner: createJobRunner(context) };
  } catch (error) {
    runtimes.delete(services);
    throw error;
  }
}

/** After a failure, the next call tries again. */
export function getRuntime(services: Services): Promise<Runtime> {
  const runtime = runtimes.get(services) ?? openRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
