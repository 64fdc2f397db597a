// The base of every control. While an async `onPress` runs, further presses are ignored; if it rejects, a toast
// says so.
import { createContext, type ReactElement, useContext, useRef } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT } from '../constants/layout';
import { showError } from '../hooks/useToast';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewStyle;
  onPress: () => unknown;
}

/** True inside a row that is being swiped. With a mouse, the end of a swipe is also a press. */
export const PressSuppressionContext = createContext(false);

const LONG_PRESS_DELAY_MS = 350;
const BASE_STYLE: ViewStyle = {
  minWidth: CONTROL_HEIGHT,
  minHeight: CONTROL_HEIGHT,
  justifyContent: 'center',
};

export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const isRunning = useRef(false);
  const isSuppressed = useContext(PressSuppressionContext);

  async function handlePress(): Promise<void> {
    if (isRunning.current || isSuppressed) return;
    isRunning.current = true;
    try {
      await onPress();
    } catch (error) {
      showError(error);
    }
    isRunning.current = false;
  }

  return (
    <Pressable
      role="button"
      delayLongPress={LONG_PRESS_DELAY_MS}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [
        BASE_STYLE,
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.4 },
      ]}
    />
  );
}
