// A tap target that fills its parent. Screen readers and keyboards use the sheet's own button instead.
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ABSOLUTE_FILL } from '../constants/layout';

export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable testID="backdrop" accessible={false} tabIndex={-1} style={ABSOLUTE_FILL} onPress={onPress} />
  );
}
