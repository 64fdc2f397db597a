// Lets the independent parts of a file be read although one of them fails.
import { ExtractionStopError } from './contentCollector';

export type Step = () => Promise<void>;

/** Runs every step in order, then rejects with the first error. An ExtractionStopError ends the run at once. */
export async function runSteps(
  steps: Iterable<Step>,
  checkCancellation?: () => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    await checkCancellation?.();
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
      if (error instanceof ExtractionStopError) break;
    }
  }
  if (errors.length > 0) throw errors[0];
}
