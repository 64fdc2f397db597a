// The tag field with the best completions beneath it as one-tap chips.
import type { ReactElement } from 'react';
import { CONTROL_HEIGHT } from '../../constants/layout';
import type { TagCompletion } from '../../core/tags/tagCompletions';
import { useUnmountEffect } from '../../hooks/useLeaveEffect';
import { usePinnedOrder } from '../../hooks/usePinnedOrder';
import { showToast } from '../../hooks/useToast';
import { Column, Row } from '../Stack';
import { Chip, CHIP_GAP, ChipStrip } from './Chip';
import { TagInput, type TagInputProps } from './TagInput';

const COMPLETIONS_PER_LINE = 8;
/** One fewer than usually fit, so that the best tag to go with a tapped one comes into view. */
const PINNED_COMPLETIONS_PER_LINE = 3;

interface TagEditorProps extends TagInputProps {
  /** Completions fill this many lines column by column, so that the best ones are all at the start. */
  lineCount?: number;
  /** True keeps the height of all lines, so that nothing moves under the thumb. */
  hasFixedHeight?: boolean;
}

function CompletionChip({
  tag: { name, color, coverage },
  onPress,
}: {
  tag: TagCompletion;
  onPress: () => unknown;
}): ReactElement {
  const propsByCoverage = {
    none: { appearance: 'plain', icon: 'add', 'aria-label': `Add tag ${name}` },
    some: { appearance: color, icon: 'contrast', 'aria-label': `Add tag ${name} to all` },
    all: { appearance: 'selected', icon: 'checkmark', role: 'checkbox', 'aria-checked': true },
  } as const;
  return <Chip label={name} onPress={onPress} {...propsByCoverage[coverage]} />;
}

export function TagEditor({ lineCount = 1, hasFixedHeight, ...inputProps }: TagEditorProps): ReactElement {
  const { editor } = inputProps;
  useUnmountEffect(() => void editor.submitText().then((message) => message && showToast(message)));
  const { tags, toggleTag } = usePinnedOrder(
    editor,
    editor.matchingTags.filter(({ coverage }) => coverage !== 'all'),
    PINNED_COMPLETIONS_PER_LINE * lineCount,
  );

  const chips = tags
    .slice(0, COMPLETIONS_PER_LINE * lineCount)
    .map((tag) => <CompletionChip key={tag.id} tag={tag} onPress={() => toggleTag(tag)} />);
  if (editor.newTagName !== null) {
    // Second, so that an existing tag is preferred and creating is still in view.
    chips.splice(
      1,
      0,
      <Chip
        key="new"
        label={`Create “${editor.newTagName}”`}
        appearance="action"
        icon="add"
        onPress={editor.submitText}
      />,
    );
  }
  const usedLineCount = Math.min(lineCount, Math.ceil(chips.length / PINNED_COMPLETIONS_PER_LINE));
  return (
    <Column gap={2}>
      <TagInput {...inputProps} />
      <Column minHeight={hasFixedHeight ? lineCount * CONTROL_HEIGHT : 6}>
        <ChipStrip key={editor.text}>
          <Column>
            {Array.from({ length: usedLineCount }, (_, lineIndex) => (
              <Row key={lineIndex} gap={CHIP_GAP}>
                {chips.filter((_, index) => index % usedLineCount === lineIndex)}
              </Row>
            ))}
          </Column>
        </ChipStrip>
      </Column>
    </Column>
  );
}
