// The frame of every screen: background, top bar, scrolling body and bottom bar, clear of the system's insets.
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING, TOP_BAR_HEIGHT } from '../constants/layout';
import type { ColorName } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { usePalette } from '../hooks/usePalette';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { IconButton } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { InertView } from './InertView';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function Screen({
  background = 'screen',
  children,
}: PropsWithChildren<{ background?: ColorName }>): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const backgroundColor = usePalette()[background];
  return (
    <InertView
      isInert={!useIsFocused()}
      style={{ flex: 1, backgroundColor, paddingLeft: left, paddingRight: right }}
    >
      {children}
      <DoubleTapGuard />
    </InertView>
  );
}

export function TopBar({ children }: PropsWithChildren): ReactElement {
  return (
    <Column
      paddingTop={useSafeAreaInsets().top}
      backgroundColor="$bar"
      borderBottomWidth={1}
      borderColor="$separator"
    >
      {children}
    </Column>
  );
}

/** The first line of a top bar. */
export function TopBarRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row minHeight={TOP_BAR_HEIGHT} flexWrap="wrap" alignContent="center" paddingHorizontal={6}>
      {children}
    </Row>
  );
}

/** The top bar of a tab. The children are its actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <TopBar>
      <TopBarRow>
        <Text variant="heading" role="heading" aria-level={1} flexGrow={1} marginLeft={8}>
          {title}
        </Text>
        <Row gap={6} marginRight={6}>
          {children}
        </Row>
      </TopBarRow>
    </TopBar>
  );
}

/** The top bar of a pushed screen. The children are its actions. */
export function StackHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <TopBar>
      <TopBarRow>
        <IconButton
          label="Back"
          icon="chevron-back"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
        <Text variant="title" role="heading" aria-level={1} flex={1} numberOfLines={1}>
          {title}
        </Text>
        {children}
      </TopBarRow>
    </TopBar>
  );
}

export function ScreenBody({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 32;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToFocusedInput(() => scrollRef.current);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: SCREEN_PADDING, paddingBottom, gap: 16 }}
    >
      {children}
    </ScrollView>
  );
}

export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : bottom;
  return (
    <Row
      gap={8}
      paddingHorizontal={SCREEN_PADDING}
      paddingTop={8}
      paddingBottom={bottomInset + 8}
      backgroundColor="$bar"
      borderTopWidth={1}
      borderColor="$separator"
    >
      {children}
    </Row>
  );
}
