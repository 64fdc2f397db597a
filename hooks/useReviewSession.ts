// Steps through the queue as it was when Review opened, and remembers each step so that it can be undone.
import { useState } from 'react';
import type { EntryReference } from '../core/models';
import type { UndoStep } from '../core/undo/undoSteps';
import { useUndo } from './useUndo';

export interface ReviewSession {
  /** Undefined when every entry was kept, skipped or deleted. */
  currentEntry: EntryReference | undefined;
  doneCount: number;
  totalCount: number;
  canUndo: boolean;
  recordChange(change: { undoSteps: readonly UndoStep[] }): void;
  skipEntry(entryId: string): void;
  undoLastStep(): Promise<void>;
  restartSession(): void;
}

type ReviewStep = { undoSteps: readonly UndoStep[] } | { skippedId: string };

export function useReviewSession(queue: readonly EntryReference[]): ReviewSession {
  const { revertSteps } = useUndo();
  const listQueueIds = (): Set<string> => new Set(queue.map(({ id }) => id));
  const [sessionIds, setSessionIds] = useState(listQueueIds);
  const [steps, setSteps] = useState<readonly ReviewStep[]>([]);
  const skippedIds = new Set(steps.flatMap((step) => ('skippedId' in step ? step.skippedId : [])));
  const remainingEntries = queue.filter(({ id }) => sessionIds.has(id) && !skippedIds.has(id));
  const addStep = (step: ReviewStep): void => setSteps((previousSteps) => [...previousSteps, step]);
  return {
    currentEntry: remainingEntries[0],
    doneCount: sessionIds.size - remainingEntries.length,
    totalCount: sessionIds.size,
    canUndo: steps.length > 0,
    recordChange: addStep,
    skipEntry: (skippedId) => addStep({ skippedId }),
    async undoLastStep() {
      const lastStep = steps.at(-1);
      if (lastStep && 'undoSteps' in lastStep) await revertSteps(lastStep.undoSteps);
      setSteps((previousSteps) => previousSteps.filter((step) => step !== lastStep));
    },
    restartSession() {
      setSessionIds(listQueueIds());
      setSteps([]);
    },
  };
}
