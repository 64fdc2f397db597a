// The entrance of sheets and toasts: a short rise, or none when the user has reduced motion.
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { SHEET_DURATION_MS } from '../constants/layout';
import { useIsMotionReduced } from '../hooks/useAccessibility';

const START_OFFSET = 40;

export function SlideIn({ children }: PropsWithChildren): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const [offset] = useState(() => new Animated.Value(START_OFFSET));
  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: SHEET_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [offset]);
  return (
    <Animated.View style={{ flexShrink: 1, transform: isMotionReduced ? [] : [{ translateY: offset }] }}>
      {children}
    </Animated.View>
  );
}
