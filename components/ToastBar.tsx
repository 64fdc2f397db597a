// Shows the message of `showToast` above the bottom bar.
import { type ReactElement, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../constants/layout';
import { useIsScreenReaderEnabled } from '../hooks/useAccessibility';
import { hideToast, type Toast, useToast } from '../hooks/useToast';
import { SlideIn } from './SlideIn';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 6000;
const SCREEN_READER_DURATION_MS = 30_000;
const BOTTOM_BAR_CLEARANCE = 68;

function ToastContent({ toast }: { toast: Toast }): ReactElement {
  const { message, action } = toast;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  useEffect(() => {
    const timer = setTimeout(hideToast, isScreenReaderEnabled ? SCREEN_READER_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isScreenReaderEnabled]);

  function runAction(): unknown {
    hideToast();
    return action?.onPress();
  }

  return (
    <Row role="status" borderRadius={12} backgroundColor="$toast">
      <Touchable
        accessibilityHint="Dismisses this message"
        style={{ flex: 1, paddingHorizontal: 14, paddingVertical: 12 }}
        onPress={hideToast}
      >
        <Text color="$toastText">{message}</Text>
      </Touchable>
      {action && (
        <Touchable style={{ paddingHorizontal: 14 }} onPress={runAction}>
          <Text variant="strong" color="$toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export function ToastBar(): ReactElement | null {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <Column
      position="absolute"
      left={insets.left + SCREEN_PADDING}
      right={insets.right + SCREEN_PADDING}
      bottom={insets.bottom + BOTTOM_BAR_CLEARANCE}
    >
      <SlideIn>
        <ToastContent toast={toast} />
      </SlideIn>
    </Column>
  );
}
