// The tag editor for a selection. Each tag shows whether all, some or none of the items have it.
import { type ReactElement, useRef } from 'react';
import { FLEX_FILL } from '../../constants/layout';
import type { UndoStep } from '../../core/undo/undoSteps';
import { usePinnedOrder } from '../../hooks/usePinnedOrder';
import { useTagEditor } from '../../hooks/useTagEditor';
import { showToast } from '../../hooks/useToast';
import { formatCount } from '../../utils/formatCount';
import { Button } from '../Button';
import { Sheet, SHEET_PADDING, SheetFooter } from '../Sheet';
import { Column } from '../Stack';
import { TagInput } from '../tags/TagInput';
import { TagList, TagRow } from '../tags/TagList';

const PINNED_ROW_COUNT = 8;
const COVERAGE_APPEARANCES = {
  all: { rank: 0, checkState: true, detail: 'All' },
  some: { rank: 0, checkState: 'mixed', detail: 'Some' },
  none: { rank: 1, checkState: false, detail: undefined },
} as const;

interface BatchTagSheetProps {
  itemIds: readonly string[];
  /** Receives every change that was made in the sheet. */
  onClose: (undoSteps: readonly UndoStep[]) => void;
  onMove?: () => Promise<void>;
}

export function BatchTagSheet({ itemIds, onClose, onMove }: BatchTagSheetProps): ReactElement {
  const undoSteps = useRef<UndoStep[]>([]);
  const editor = useTagEditor(itemIds, (change) => undoSteps.current.push(...change.undoSteps));
  const rankedTags =
    editor.text === ''
      ? [...editor.matchingTags].sort(
          (first, second) =>
            COVERAGE_APPEARANCES[first.coverage].rank - COVERAGE_APPEARANCES[second.coverage].rank,
        )
      : editor.matchingTags;
  const { tags, toggleTag } = usePinnedOrder(editor, rankedTags, PINNED_ROW_COUNT);
  const closeSheet = (): void => onClose(undoSteps.current);

  async function submitAndClose(): Promise<void> {
    const message = await editor.submitText();
    closeSheet();
    if (message !== null) showToast(message);
  }

  /** A refusal keeps the sheet open, with its message. */
  async function submitAndRun(callback: () => unknown): Promise<void> {
    if ((await editor.submitText()) === null) await callback();
  }

  return (
    <Sheet title={`Tag ${formatCount(itemIds.length, 'item')}`} hasList onClose={submitAndClose}>
      <Column gap={8} paddingHorizontal={SHEET_PADDING} paddingBottom={8}>
        <TagInput editor={editor} maxLineCount={1} />
        {editor.newTagName !== null && (
          <Button
            label={`Create “${editor.newTagName}”`}
            icon="add"
            tone={tags.length > 0 ? 'plain' : 'neutral'}
            onPress={editor.submitText}
          />
        )}
      </Column>
      <TagList
        resultKey={editor.text}
        tags={tags}
        emptyMessage={
          editor.text === '' ? 'No tags yet. Type a name to create the first.' : 'No tag has that name yet.'
        }
        renderTag={(tag) => {
          const { checkState, detail } = COVERAGE_APPEARANCES[tag.coverage];
          return <TagRow tag={tag} checkState={checkState} detail={detail} onPress={() => toggleTag(tag)} />;
        }}
      />
      <SheetFooter>
        <Button
          label="Done"
          tone={onMove ? 'input' : 'prominent'}
          style={FLEX_FILL}
          onPress={() => submitAndRun(closeSheet)}
        />
        {onMove && (
          <Button
            label="Move to library"
            icon="checkmark"
            tone="confirm"
            style={{ flex: 2 }}
            onPress={() => submitAndRun(onMove)}
          />
        )}
      </SheetFooter>
    </Sheet>
  );
}
