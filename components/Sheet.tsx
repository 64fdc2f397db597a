// A bottom sheet. It is open while it is mounted; the backdrop, the close button and Back call `onClose`.
import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { hideToast } from '../hooks/useToast';
import { Backdrop } from './Backdrop';
import { IconButton } from './Button';
import { Portal } from './Portal';
import { SlideIn } from './SlideIn';
import { Column, Row } from './Stack';
import { Text } from './Text';

export const SHEET_PADDING = 16;
const LIST_SHEET_HEIGHT = 660;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** True gives the sheet a fixed height and no padding, for content with a list of its own. */
  hasList?: boolean;
}

export function Sheet({ title, onClose, hasList, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);
  return (
    <Portal>
      <Column
        flex={1}
        justifyContent="flex-end"
        paddingTop={insets.top + 16}
        backgroundColor="$scrim"
        overflow="hidden"
      >
        <Backdrop onPress={onClose} />
        <SlideIn>
          <Column
            role="dialog"
            aria-modal
            aria-label={title}
            flexShrink={1}
            height={hasList ? LIST_SHEET_HEIGHT : undefined}
            paddingBottom={insets.bottom}
            paddingLeft={insets.left}
            paddingRight={insets.right}
            borderTopLeftRadius={18}
            borderTopRightRadius={18}
            backgroundColor="$surface"
          >
            <Row paddingLeft={SHEET_PADDING} paddingRight={8} paddingVertical={8} gap={8}>
              <Text variant="title" role="heading" aria-level={2} flex={1} numberOfLines={3}>
                {title}
              </Text>
              <IconButton label="Close" icon="close" tone="input" onPress={onClose} />
            </Row>
            {hasList ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ padding: SHEET_PADDING, paddingTop: 0, gap: 12 }}
              >
                {children}
              </ScrollView>
            )}
          </Column>
        </SlideIn>
      </Column>
    </Portal>
  );
}

/** The buttons beneath a sheet's list. */
export function SheetFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <Row
      gap={8}
      paddingHorizontal={SHEET_PADDING}
      paddingVertical={8}
      borderTopWidth={1}
      borderColor="$separator"
    >
      {children}
    </Row>
  );
}
