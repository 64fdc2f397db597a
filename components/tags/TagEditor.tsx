// The tag field with the best completions beneath it as one-tap chips.
import type { ReactElement } from 'react';
import { CONTROL_HEIGHT } from '../../constants/layout';
import { useLeaveEffect } from '../../hooks/useLeaveEffect';
import { showToast } from '../../hooks/useToast';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { Column, Row } from '../Stack';
import { Chip, CHIP_GAP, ChipStrip } from './Chip';
import { TagInput, type TagInputProps } from './TagInput';

const COMPLETIONS_PER_LINE = 10;

interface TagEditorProps extends TagInputProps {
  /** The completions are dealt over this many lines, so that the best ones are all at the start. */
  lineCount?: number;
  /** True keeps the height of all lines, so that nothing moves under the thumb. */
  hasFixedHeight?: boolean;
}

export function TagEditor({ lineCount = 1, hasFixedHeight, ...inputProps }: TagEditorProps): ReactElement {
  const { editor } = inputProps;
  useLeaveEffect(() => void editor.submitText().then((message) => message && showToast(message)));

  const chips = editor.matchingTags
    .filter(({ coverage }) => coverage !== 'all')
    .slice(0, COMPLETIONS_PER_LINE * lineCount)
    .map((tag) => (
      <Chip
        key={tag.id}
        label={tag.name}
        aria-label={tag.coverage === 'some' ? `Add tag ${tag.name} to all` : `Add tag ${tag.name}`}
        appearance={tag.coverage === 'some' ? tag.color : 'plain'}
        icon={tag.coverage === 'some' ? 'contrast' : 'add'}
        onPress={() => editor.toggleTag(tag)}
      />
    ));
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
  const usedLineCount = Math.min(lineCount, Math.ceil(chips.length / 3));
  return (
    <Column gap={2}>
      <TagInput {...inputProps} />
      <DoubleTapGuard
        key={editor.chosenTags.length}
        isEnabled={editor.chosenTags.length > 0}
        style={{ minHeight: hasFixedHeight ? lineCount * CONTROL_HEIGHT : 6 }}
      >
        <ChipStrip key={editor.text}>
          <Column>
            {Array.from({ length: usedLineCount }, (_, lineIndex) => (
              <Row key={lineIndex} gap={CHIP_GAP}>
                {chips.filter((_, index) => index % usedLineCount === lineIndex)}
              </Row>
            ))}
          </Column>
        </ChipStrip>
      </DoubleTapGuard>
    </Column>
  );
}
