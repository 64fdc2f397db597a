// One tag's name and colour, and the ways to merge or delete it.
import { type ReactElement, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet, SHEET_PADDING } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { CONTROL_HEIGHT, FLEX_FILL } from '../../constants/layout';
import { type CountedTag, TAG_COLORS } from '../../core/models';
import { isTagNameTooLong, normalizeTagName, TAG_LENGTH_MESSAGE } from '../../core/text/tagNames';
import { requestConfirmation } from '../../hooks/useConfirmation';
import { useTagColors } from '../../hooks/usePalette';
import { useTagActions } from '../../hooks/useTags';
import { describeError } from '../../utils/describeError';
import { MergeTargetSheet } from './MergeTargetSheet';

function ColorPicker({ tag }: { tag: CountedTag }): ReactElement {
  const { setTagColor } = useTagActions();
  const tagColors = useTagColors();
  const isOneLine = useSafeAreaFrame().width - 2 * SHEET_PADDING >= TAG_COLORS.length * CONTROL_HEIGHT;
  return (
    <Column>
      <Text variant="meta">Colour</Text>
      <Row role="radiogroup" aria-label="Colour" flexWrap="wrap">
        {TAG_COLORS.map((color) => {
          const isSelected = color === tag.color;
          const { fill, text } = tagColors[color];
          return (
            <Touchable
              key={color}
              style={{ flexGrow: 1, flexBasis: isOneLine ? 0 : '25%', alignItems: 'center' }}
              role="radio"
              aria-label={color}
              aria-checked={isSelected}
              onPress={() => setTagColor(tag, color)}
            >
              <Row
                width={38}
                height={38}
                justifyContent="center"
                borderRadius={19}
                borderWidth={2}
                borderColor={isSelected ? text : fill}
                backgroundColor={fill}
              >
                <Icon name={isSelected ? 'checkmark' : 'pricetag'} size={isSelected ? 20 : 13} tint={text} />
              </Row>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

interface EditTagSheetProps {
  tag: CountedTag;
  allTags: readonly CountedTag[];
  onClose: () => void;
}

export function EditTagSheet({ tag, allTags, onClose }: EditTagSheetProps): ReactElement {
  const { renameTag, confirmDeletion } = useTagActions();
  const [name, setName] = useState(tag.name);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isMerging, setIsMerging] = useState(false);

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(isTagNameTooLong(normalizeTagName(text)) ? TAG_LENGTH_MESSAGE : null);
  }

  async function saveName(): Promise<void> {
    try {
      if (await renameTag(tag, name)) onClose();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  async function confirmClosing(): Promise<void> {
    const question = {
      title: 'Discard the new name?',
      message: `The tag stays “${tag.name}”.`,
      confirmLabel: 'Discard',
    };
    if (normalizeTagName(name) === tag.name || (await requestConfirmation(question))) onClose();
  }

  return (
    <>
      <Sheet title="Edit tag" onClose={confirmClosing}>
        <TextField
          label="Name"
          value={name}
          errorMessage={errorMessage}
          enterKeyHint="done"
          onChangeText={changeName}
          onSubmitEditing={saveName}
        />
        <ColorPicker tag={tag} />
        <Row gap={8}>
          <Button
            label="Delete"
            icon="trash-outline"
            tone="destructive"
            style={FLEX_FILL}
            onPress={() => confirmDeletion([tag])}
          />
          <Button
            label="Merge"
            icon="git-merge-outline"
            disabled={allTags.length < 2}
            style={FLEX_FILL}
            onPress={() => setIsMerging(true)}
          />
        </Row>
        <Button label="Save" tone="prominent" onPress={saveName} />
      </Sheet>
      {isMerging && (
        <MergeTargetSheet
          sourceTags={[tag]}
          candidates={allTags.filter(({ id }) => id !== tag.id)}
          onMerge={onClose}
          onClose={() => setIsMerging(false)}
        />
      )}
    </>
  );
}
