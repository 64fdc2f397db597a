// One auto-sort run: its confirmation, progress, cancellation, result and Undo.
import { useEffect, useRef, useState } from 'react';
import { type AutoSortPlan, type AutoSortResult, planAutoSort, runAutoSort } from '../core/ai/autoSort';
import { useRuntime } from './useRuntime';
import { useUndo } from './useUndo';

export interface AutoSortProgress {
  completedCount: number;
  totalCount: number;
}

interface AutoSort {
  /** Null unless a run is active. */
  progress: AutoSortProgress | null;
  result: AutoSortResult | null;
  startRun(confirmPlan: (plan: AutoSortPlan) => Promise<boolean>): Promise<void>;
  cancelRun(): void;
  undoRun(): Promise<void>;
  dismissResult(): void;
}

export function useAiAutoSort(): AutoSort {
  const { context } = useRuntime();
  const { revertSteps } = useUndo();
  const [progress, setProgress] = useState<AutoSortProgress | null>(null);
  const [result, setResult] = useState<AutoSortResult | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    progress,
    result,
    async startRun(confirmPlan) {
      const plan = await planAutoSort(context);
      if (!(await confirmPlan(plan))) return;
      const onProgress = (completedCount: number): void =>
        setProgress({ completedCount, totalCount: plan.unsentIds.length });
      controller.current = new AbortController();
      setResult(null);
      onProgress(0);
      try {
        setResult(await runAutoSort(context, plan, { signal: controller.current.signal, onProgress }));
      } finally {
        setProgress(null);
      }
    },
    cancelRun: () => controller.current?.abort(),
    async undoRun() {
      await revertSteps(result?.undoSteps ?? []);
      setResult(null);
    },
    dismissResult: () => setResult(null),
  };
}
