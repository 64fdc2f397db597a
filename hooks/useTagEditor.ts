// The state and rules of the tag editor, for one item or many. Every change is saved at once.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { LIMITS, type Tag } from '../core/models';
import { listTagCompletions, type TagCompletion } from '../core/tags/tagCompletions';
import { addTags, removeTags } from '../core/tags/tagItems';
import {
  filterTagsByText,
  isTagNameTooLong,
  normalizeTagName,
  parseTagNames,
  TAG_LENGTH_MESSAGE,
  TAG_SEPARATOR_PATTERN,
} from '../core/text/tagNames';
import { describeError } from '../utils/describeError';
import { describeTagLimits } from '../utils/describeTagLimits';
import { quoteNames } from '../utils/quoteNames';
import { useRuntime } from './useRuntime';
import type { UndoableChange } from './useUndo';

// A held Backspace must stop at the start of the text. Keyboards repeat after a delay, then at a shorter interval.
const KEY_REPEAT_DELAY_MS = 600;
const KEY_REPEAT_INTERVAL_MS = 200;

export interface TagEditorState {
  text: string;
  /** A refusal or a failed save. */
  errorMessage: string | null;
  /** The tags that all the items have, those added here last. */
  chosenTags: TagCompletion[];
  /** Every tag that matches `text`, best first. */
  matchingTags: TagCompletion[];
  /** The tag that `text` would create, if it names none that exists. */
  newTagName: string | null;
  changeText(text: string): void;
  /** Adds the typed text as tags. Returns the message when some of it was refused. */
  submitText(): Promise<string | null>;
  /** Removes a tag that all the items have; otherwise adds it to all. */
  toggleTag(tag: TagCompletion): Promise<unknown>;
  removeLastTag(): void;
}

export function useTagEditor(
  itemIds: readonly string[],
  onChange?: (change: UndoableChange) => void,
): TagEditorState {
  const { context, services } = useRuntime();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [addedNames, setAddedNames] = useState<readonly string[]>([]);
  const keyRepeatDeadline = useRef(0);
  const { data: tags = [] } = useQuery({
    // With the first item's id second in the key, the ranking is read again when that item's text arrives.
    queryKey: ['tagCompletions', ...itemIds],
    queryFn: () => listTagCompletions(context, itemIds),
    // Without items the capture is still being saved, and must not wait for this read.
    enabled: itemIds.length > 0,
    placeholderData: keepPreviousData,
  });
  const chosenTags = tags
    .filter(({ coverage }) => coverage === 'all')
    .sort(
      (first, second) =>
        addedNames.lastIndexOf(first.name) - addedNames.lastIndexOf(second.name) ||
        (first.name < second.name ? -1 : 1),
    );

  async function runChange(applyChange: () => Promise<string | null>): Promise<string | null> {
    const message = await applyChange().catch((error: unknown) => {
      setText(text);
      return describeError(error);
    });
    setErrorMessage(message);
    services.hardware.playHaptic(message === null ? 'selection' : 'warning');
    return message;
  }

  async function addNames(names: readonly string[]): Promise<string | null> {
    setText('');
    if (names.length === 0) return null;
    setAddedNames((previousNames) => [...previousNames, ...names]);
    return runChange(async () => {
      const result = await addTags(context, itemIds, names);
      const appliedNames = result.undoSteps.flatMap((step) => (step.type === 'tagAdded' ? step.name : []));
      if (appliedNames.length > 0)
        onChange?.({ message: `Added ${quoteNames(appliedNames)}`, undoSteps: result.undoSteps });
      return describeTagLimits(result, itemIds.length);
    });
  }

  const removeTag = (tag: Tag): Promise<string | null> =>
    runChange(async () => {
      const { undoSteps, changedItemCount } = await removeTags(context, itemIds, [tag.id]);
      if (changedItemCount > 0) onChange?.({ message: `Removed “${tag.name}”`, undoSteps });
      return null;
    });

  function changeText(nextText: string): void {
    if (nextText.length < text.length) keyRepeatDeadline.current = Date.now() + KEY_REPEAT_DELAY_MS;
    if (TAG_SEPARATOR_PATTERN.test(nextText)) return void addNames(parseTagNames(nextText));
    const isTooLong = parseTagNames(nextText).some(isTagNameTooLong);
    setErrorMessage(isTooLong ? TAG_LENGTH_MESSAGE : null);
    // A typed 41st character is refused. Pasted text stays, so that the user can shorten it.
    const isOneMoreCharacter = text.length >= LIMITS.tagNameLength && nextText.length > text.length;
    if (!isTooLong || !isOneMoreCharacter) setText(nextText);
  }

  const typedName = normalizeTagName(text);
  const isNewName =
    typedName !== '' && !isTagNameTooLong(typedName) && !tags.some(({ name }) => name === typedName);
  return {
    text,
    errorMessage,
    chosenTags,
    matchingTags: typedName === '' ? tags : filterTagsByText(tags, text),
    newTagName: isNewName ? typedName : null,
    changeText,
    submitText: () => addNames(parseTagNames(text)),
    toggleTag: (tag) => (tag.coverage === 'all' ? removeTag(tag) : addNames([tag.name])),
    removeLastTag() {
      const lastTag = chosenTags.at(-1);
      const isKeyRepeat = Date.now() < keyRepeatDeadline.current;
      keyRepeatDeadline.current = Math.max(keyRepeatDeadline.current, Date.now() + KEY_REPEAT_INTERVAL_MS);
      if (text === '' && lastTag && !isKeyRepeat) void removeTag(lastTag);
    },
  };
}
