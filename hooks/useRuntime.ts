// The open core and the device's services, as the root provides them.
import { createContext, useContext } from 'react';
import type { CoreContext } from '../core/context';
import type { JobRunner } from '../core/jobs/jobRunner';
import type { Services } from '../core/services';

export interface Runtime {
  context: CoreContext;
  jobRunner: JobRunner;
  services: Services;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}
