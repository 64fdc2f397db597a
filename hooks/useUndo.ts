// Reverts a move or a tag change, at once or from a toast.
import { useMemo } from 'react';
import { undoChanges } from '../core/undo/undoChanges';
import type { UndoStep } from '../core/undo/undoSteps';
import { useRuntime } from './useRuntime';
import { showToast } from './useToast';

export interface UndoableChange {
  /** What happened, in the user's words. */
  message: string;
  undoSteps: readonly UndoStep[];
}

interface UndoActions {
  revertSteps(undoSteps: readonly UndoStep[]): Promise<void>;
  offerUndo(change: UndoableChange): void;
}

export function useUndo(): UndoActions {
  const { context } = useRuntime();
  return useMemo(() => {
    const revertSteps = (undoSteps: readonly UndoStep[]): Promise<void> => undoChanges(context, undoSteps);
    return {
      revertSteps,
      offerUndo: ({ message, undoSteps }) =>
        showToast(message, { label: 'Undo', onPress: () => revertSteps(undoSteps) }),
    };
  }, [context]);
}
