// Briefly covers its parent, so that content which a tap has just put under the finger ignores the second tap of
// a double tap. Render it last; change its `key` to guard again.
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { ABSOLUTE_FILL } from '../constants/layout';

const DOUBLE_TAP_INTERVAL_MS = 250;

export function DoubleTapGuard(): ReactElement | null {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarding ? <View testID="double-tap-guard" collapsable={false} style={ABSOLUTE_FILL} /> : null;
}
