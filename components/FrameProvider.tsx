// Makes `useSafeAreaFrame` report the app's own size. In a browser the library reports the page's size at load.
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaFrameContext, useSafeAreaFrame } from 'react-native-safe-area-context';
import { FLEX_FILL } from '../constants/layout';

export function FrameProvider({ children }: PropsWithChildren): ReactElement {
  const [frame, setFrame] = useState(useSafeAreaFrame());
  return (
    <View
      style={FLEX_FILL}
      // A change of height alone is the keyboard, for which previews must not resize.
      onLayout={({ nativeEvent: { layout } }) =>
        Math.abs(layout.width - frame.width) >= 1 && setFrame(layout)
      }
    >
      <SafeAreaFrameContext value={frame}>{children}</SafeAreaFrameContext>
    </View>
  );
}
