// A picture that fills its parent. Pinch or double-tap to zoom, drag to move; a button zooms without gestures.
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '../../components/Button';
import { ABSOLUTE_FILL, FLEX_FILL, SHEET_DURATION_MS } from '../../constants/layout';
import { usePalette } from '../../hooks/usePalette';

const MAX_SCALE = 10;
const STEP_SCALE = 2.5;
const CENTERED_FILL = { flex: 1, alignItems: 'center', justifyContent: 'center' } as const;

export function ZoomablePicture({ uri, label }: { uri: string; label: string }): ReactElement {
  const { paper } = usePalette();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [frameHeight, setFrameHeight] = useState(0);
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the picture covering the frame. */
  function constrainView(scale: number, x: number, y: number): { scale: number; x: number; y: number } {
    'worklet';
    const maxX = (frame.get().width * (scale - 1)) / 2;
    const maxY = (frame.get().height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** The view at `scale` in which the frame's point (focalX, focalY) shows the same part of the picture. */
  function getZoomedView(scale: number, focalX: number, focalY: number): ReturnType<typeof constrainView> {
    'worklet';
    const current = view.get();
    const ratio = scale / current.scale;
    const x = focalX - frame.get().width / 2;
    const y = focalY - frame.get().height / 2;
    return constrainView(scale, x - (x - current.x) * ratio, y - (y - current.y) * ratio);
  }

  function toggleZoom(focalX: number, focalY: number): void {
    'worklet';
    view.set(
      withTiming(getZoomedView(view.get().scale > 1 ? 1 : STEP_SCALE, focalX, focalY), {
        duration: SHEET_DURATION_MS,
      }),
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      view.set(getZoomedView(clamp(view.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = view.get();
        view.set(constrainView(scale, x + changeX, y + changeY));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(({ x, y }) => toggleZoom(x, y)),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={FLEX_FILL}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={{ flex: 1, overflow: 'hidden' }}
          onLayout={({ nativeEvent: { layout } }) => {
            frame.set({ width: layout.width, height: layout.height });
            setFrameHeight(layout.height);
          }}
        >
          <Animated.View testID="zoomable-picture" style={[CENTERED_FILL, animatedStyle]}>
            <Image
              source={{ uri }}
              accessibilityLabel={label}
              accessible
              cachePolicy="none"
              // "fill" decodes at the highest resolution that the device can draw; "contain" only at the view's.
              contentFit="fill"
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={
                aspectRatio === null
                  ? { ...ABSOLUTE_FILL, opacity: 0 }
                  : {
                      width: '100%',
                      maxWidth: frameHeight * aspectRatio,
                      aspectRatio,
                      backgroundColor: paper,
                    }
              }
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        label="Zoom in or out"
        icon="search"
        tone="neutral"
        style={{ position: 'absolute', right: 12, bottom: 12 }}
        onPress={() => toggleZoom(frame.get().width / 2, frame.get().height / 2)}
      />
    </View>
  );
}
