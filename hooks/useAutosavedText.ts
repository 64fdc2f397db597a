// A text field's draft, saved after a pause in typing and whenever the field or the screen is left.
import { useRef, useState } from 'react';
import { describeError } from '../utils/describeError';
import { formatNumber } from '../utils/formatCount';
import { limitTextEdit } from '../utils/limitTextEdit';
import { useLeaveEffect } from './useLeaveEffect';
import { showToast } from './useToast';

const SAVE_DELAY_MS = 400;

interface AutosavedText {
  value: string;
  errorMessage: string | null;
  onChangeText(text: string): void;
  onBlur(): void;
}

interface AutosaveOptions {
  storedText: string;
  maxLength: number;
  /** True when a blank draft is not stored as blank, so the stored text returns on blur. */
  isRequired?: boolean;
  saveText(text: string): Promise<void>;
}

export function useAutosavedText({
  storedText,
  maxLength,
  isRequired,
  saveText,
}: AutosaveOptions): AutosavedText {
  const [draft, setDraft] = useState({ text: storedText, storedText });
  const [isEditing, setIsEditing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const unsavedText = useRef<string | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A change from elsewhere, such as a fetched page title, shows unless the user is editing.
  if (draft.storedText !== storedText && !isEditing) setDraft({ text: storedText, storedText });

  function flushDraft(): void {
    clearTimeout(timer.current);
    const text = unsavedText.current;
    if (text === null) return;
    unsavedText.current = null;
    saveText(text).catch((error: unknown) => {
      unsavedText.current ??= text;
      const message = `Not saved. ${describeError(error)}`;
      setErrorMessage(message);
      showToast(message, { label: 'Try again', onPress: flushDraft });
    });
  }
  useLeaveEffect(flushDraft);

  return {
    value: draft.text,
    errorMessage,
    onChangeText(editedText) {
      const text = limitTextEdit(draft.text, editedText, maxLength);
      setErrorMessage(
        text === editedText ? null : `That’s the limit: ${formatNumber(maxLength)} characters.`,
      );
      setIsEditing(true);
      setDraft({ text, storedText });
      unsavedText.current = text;
      clearTimeout(timer.current);
      timer.current = setTimeout(flushDraft, SAVE_DELAY_MS);
    },
    onBlur() {
      flushDraft();
      setIsEditing(false);
      setDraft({ text: isRequired && draft.text.trim() === '' ? storedText : draft.text, storedText });
    },
  };
}
