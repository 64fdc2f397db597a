// Content that a tap has just put under the finger ignores the second tap of a double tap. Change its `key` to
// guard again.
import { type ReactElement, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { ABSOLUTE_FILL } from '../constants/layout';

const DOUBLE_TAP_INTERVAL_MS = 250;

export function DoubleTapGuard({
  isEnabled = true,
  children,
  ...props
}: ViewProps & { isEnabled?: boolean }): ReactElement {
  const [isGuarding, setIsGuarding] = useState(isEnabled);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View {...props}>
      {children}
      {isGuarding && <View testID="double-tap-guard" collapsable={false} style={ABSOLUTE_FILL} />}
    </View>
  );
}
