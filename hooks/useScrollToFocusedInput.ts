// Keeps a focused input, and the line of completions or the error beneath it, above the keyboard.
import { useEffect, useEffectEvent } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SCREEN_PADDING, TOP_BAR_HEIGHT } from '../constants/layout';
import { useAppNavigation } from './useAppNavigation';

/** On Android the root makes room for the keyboard only after it has shown. */
const LAYOUT_DELAY_MS = 80;

/** The scroll view must start directly below the screen's top bar. */
export function useScrollToFocusedInput(getScrollView: () => ScrollView | null | undefined): void {
  const navigation = useAppNavigation();
  // React Native computes the offset as if the scroll view started at the top of the window.
  const extraOffset = useSafeAreaInsets().top + TOP_BAR_HEIGHT + CONTROL_HEIGHT + SCREEN_PADDING;
  const scrollToInput = useEffectEvent(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (input && navigation.isFocused())
      getScrollView()?.scrollResponderScrollNativeHandleToKeyboard(input, extraOffset, true);
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      setTimeout(() => scrollToInput(), LAYOUT_DELAY_MS),
    );
    return () => subscription.remove();
  }, []);
}
