// Text inputs: the bare input, the filled frame around it, and the two together with a label and an error.
import { type ReactElement, type ReactNode, type Ref, useLayoutEffect, useState } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { FONT_FAMILIES } from '../constants/fonts';
import { CONTROL_HEIGHT, CONTROL_RADIUS } from '../constants/layout';
import { usePalette } from '../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

const INPUT_STYLE: TextStyle = {
  fontFamily: FONT_FAMILIES.body,
  fontSize: 15,
  minHeight: CONTROL_HEIGHT,
  padding: 0,
};

export function Input({ style, value, onChangeText, ...props }: InputProps): ReactElement {
  const palette = usePalette();
  // Inside a Portal, `value` arrives one commit late. Showing the typed text for that commit keeps React Native
  // from writing the old text back to the native field, which would end an IME composition.
  const [typedText, setTypedText] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The state is meant to last exactly one commit.
  useLayoutEffect(() => setTypedText(null), [typedText]);
  return (
    <TextInput
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.accent}
      {...props}
      value={typedText ?? value}
      onChangeText={(text) => {
        setTypedText(text);
        onChangeText?.(text);
      }}
      style={[INPUT_STYLE, { color: palette.text }, style]}
    />
  );
}

export function FieldError({ message }: { message: string | null | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text variant="meta" color="$destructiveText" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}

export interface TextFieldProps extends InputProps {
  /** The accessible name, shown above the field unless there is an icon. */
  label: string;
  icon?: IconName;
  errorMessage?: string | null;
  /** A control at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  icon,
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={4}>
      {!icon && <Text variant="meta">{label}</Text>}
      <Row
        gap={7}
        paddingLeft={10}
        paddingRight={trailing ? 0 : 10}
        borderRadius={CONTROL_RADIUS}
        backgroundColor="$input"
        borderWidth={1}
        borderColor={isFocused ? '$accent' : '$input'}
      >
        {icon && <Icon name={icon} size={17} color="secondaryText" />}
        <Input
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          {...props}
          style={{ flex: 1, minWidth: 0, marginVertical: -1 }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing && <Row marginVertical={-1}>{trailing}</Row>}
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}
