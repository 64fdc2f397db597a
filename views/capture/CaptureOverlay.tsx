// The small sheet over the source app. It confirms only after the commit, and leaves only after it.
import { type ReactElement, useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '../../components/Backdrop';
import { SlideIn } from '../../components/SlideIn';
import { Column } from '../../components/Stack';
import { TagEditor } from '../../components/tags/TagEditor';
import { ABSOLUTE_FILL, OVERLAY_DISMISS_DELAY_MS, SCREEN_PADDING } from '../../constants/layout';
import { useIsScreenReaderEnabled } from '../../hooks/useAccessibility';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useBackButton } from '../../hooks/useBackButton';
import { type CaptureSession, dismissCapture, isFullySaved } from '../../hooks/useCaptures';
import { useRuntime } from '../../hooks/useRuntime';
import { useTagEditor } from '../../hooks/useTagEditor';
import { CaptureStatus, describeCapture } from './CaptureStatus';

export function CaptureOverlay({ session }: { session: CaptureSession }): ReactElement {
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const { outcome } = session;
  // The confirmation is rendered first, and the tag editor after it.
  const savedItems = useDeferredValue(outcome.type === 'finished' ? outcome.items : null, null);
  const itemIds = savedItems?.map(({ id }) => id) ?? [];
  const editor = useTagEditor(itemIds);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  // "immediate" follows a tap or Back during the save; "manual" follows any touch of the tag editor.
  const [dismissalMode, setDismissalMode] = useState<'timer' | 'immediate' | 'manual'>('timer');
  const stopTimer = (): void => setDismissalMode('manual');

  async function dismissOverlay(): Promise<void> {
    if (outcome.type === 'saving') setDismissalMode('immediate');
    else if ((await editor.submitText()) === null)
      dismissCapture(session.id, () => runtime.services.shareTarget.returnToSourceApp());
  }
  useBackButton(dismissOverlay);

  const handleTimeout = useEffectEvent(dismissOverlay);
  const isSaved = isFullySaved(session);
  useEffect(() => {
    if (
      !isSaved ||
      dismissalMode === 'manual' ||
      (dismissalMode === 'timer' && isScreenReaderEnabled !== false)
    )
      return;
    const timer = setTimeout(
      () => void handleTimeout(),
      dismissalMode === 'timer' ? OVERLAY_DISMISS_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isSaved, dismissalMode, isScreenReaderEnabled]);

  // After Home or Recents, the next launch must show the app and not this overlay.
  const [isInBackground, setIsInBackground] = useState(false);
  useAppStateListener((state) => setIsInBackground(state === 'background'));
  useEffect(() => {
    if (isSaved && isInBackground) dismissCapture(session.id);
  }, [isSaved, isInBackground, session.id]);

  useEffect(() => {
    Keyboard.dismiss();
    return runtime.jobRunner.pauseJobs();
  }, [runtime]);

  const { title, detail } = describeCapture(outcome);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`), [title, detail]);

  return (
    <Column
      {...ABSOLUTE_FILL}
      justifyContent="flex-end"
      paddingHorizontal={SCREEN_PADDING}
      paddingTop={insets.top + SCREEN_PADDING}
      paddingBottom={insets.bottom + SCREEN_PADDING}
      backgroundColor="$scrim"
      overflow="hidden"
    >
      <Backdrop onPress={dismissOverlay} />
      <SlideIn>
        <Column
          testID="capture-overlay"
          role="dialog"
          aria-modal
          aria-label="Save to Tagnook"
          flexShrink={1}
          width="100%"
          maxWidth={480}
          alignSelf="center"
          borderRadius={20}
          backgroundColor="$overlay"
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: 14, paddingBottom: itemIds.length > 0 ? 6 : 14, gap: 12 }}
          >
            <CaptureStatus outcome={outcome} onDismiss={dismissOverlay} />
            {itemIds.length > 0 && (
              <View onTouchStart={stopTimer} onPointerDown={stopTimer} onFocus={stopTimer}>
                <TagEditor editor={editor} onFocus={stopTimer} />
              </View>
            )}
          </ScrollView>
        </Column>
      </SlideIn>
    </Column>
  );
}
