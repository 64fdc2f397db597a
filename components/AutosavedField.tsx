// A title or a note: it grows with its text and saves without a button.
import type { ReactElement } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { FONT_FAMILIES } from '../constants/fonts';
import { ABSOLUTE_FILL, CONTROL_HEIGHT } from '../constants/layout';
import { LIMITS } from '../core/models';
import { useAutosavedText } from '../hooks/useAutosavedText';
import { Column } from './Stack';
import { FieldError, Input } from './TextField';

const FIELD_TYPES = {
  title: {
    label: 'Title',
    placeholder: 'Title',
    maxLength: LIMITS.titleLength,
    style: { fontFamily: FONT_FAMILIES.semibold, fontSize: 19, lineHeight: 26, paddingVertical: 9 },
  },
  note: {
    label: 'Note',
    placeholder: 'Add a note',
    maxLength: LIMITS.noteLength,
    style: { fontFamily: FONT_FAMILIES.body, fontSize: 15, lineHeight: 21, paddingVertical: 12 },
  },
} satisfies Record<string, { label: string; placeholder: string; maxLength: number; style: TextStyle }>;

interface AutosavedFieldProps {
  type: keyof typeof FIELD_TYPES;
  storedText: string;
  saveText: (text: string) => Promise<void>;
}

export function AutosavedField({ type, storedText, saveText }: AutosavedFieldProps): ReactElement {
  const { label, placeholder, maxLength, style } = FIELD_TYPES[type];
  const isTitle = type === 'title';
  const { errorMessage, ...inputProps } = useAutosavedText({
    storedText,
    maxLength,
    saveText,
    isRequired: isTitle,
  });
  return (
    <Column paddingBottom={errorMessage ? 8 : 0}>
      <Column minHeight={CONTROL_HEIGHT}>
        {/* An invisible copy of the text gives the input its height. */}
        <NativeText aria-hidden style={[style, { opacity: 0 }]}>{`${inputProps.value}\u200b`}</NativeText>
        <Input
          multiline
          aria-label={label}
          placeholder={placeholder}
          scrollEnabled={false}
          textAlignVertical="top"
          blurOnSubmit={isTitle}
          onSubmitEditing={isTitle ? inputProps.onBlur : undefined}
          enterKeyHint={isTitle ? 'done' : 'enter'}
          style={[ABSOLUTE_FILL, style, { overflow: 'hidden' }]}
          {...inputProps}
        />
      </Column>
      <FieldError message={errorMessage} />
    </Column>
  );
}
