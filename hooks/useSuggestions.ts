// Accepts and dismisses the tags that AI suggested.
import { acceptSuggestions, dismissSuggestion } from '../core/ai/suggestions';
import { describeTagLimits } from '../utils/describeTagLimits';
import { quoteNames } from '../utils/quoteNames';
import { useRuntime } from './useRuntime';
import { showToast } from './useToast';
import type { UndoableChange } from './useUndo';

interface SuggestionActions {
  acceptNames(names: readonly string[]): Promise<void>;
  dismissName(name: string): Promise<void>;
}

export function useSuggestions(
  itemIds: readonly string[],
  onChange: (change: UndoableChange) => void,
): SuggestionActions {
  const { context } = useRuntime();
  return {
    async acceptNames(names) {
      const result = await acceptSuggestions(context, itemIds, names);
      if (result.changedItemCount > 0)
        onChange({ message: `Added ${quoteNames(names)}`, undoSteps: result.undoSteps });
      const limitMessage = describeTagLimits(result, itemIds.length);
      if (limitMessage) showToast(limitMessage);
    },
    dismissName: (name) => dismissSuggestion(context, itemIds, name),
  };
}
