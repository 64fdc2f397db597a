// A search input with a clear button.
import type { ReactElement } from 'react';
import { LIMITS } from '../core/models';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton = props.value !== '' && (
    <Touchable
      aria-label="Clear search"
      onPress={() => props.onChangeText('')}
      style={{ alignItems: 'center' }}
    >
      <Icon name="close-circle" size={18} color="secondaryText" />
    </Touchable>
  );
  return (
    <TextField
      icon="search"
      role="searchbox"
      enterKeyHint="search"
      maxLength={LIMITS.queryLength}
      placeholder={props.label}
      trailing={clearButton}
      {...props}
    />
  );
}
