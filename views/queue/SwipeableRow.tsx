// A row that is dragged right to keep or left to delete. A haptic marks the point at which letting go acts.
import { type PropsWithChildren, type ReactElement, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PressSuppressionContext } from '../../components/Touchable';
import { ABSOLUTE_FILL, SHEET_DURATION_MS } from '../../constants/layout';
import { usePalette } from '../../hooks/usePalette';
import { useRuntime } from '../../hooks/useRuntime';

const ACTIVATION_DISTANCE = 12;
const THRESHOLD_DISTANCE = 88;
const TIMING = { duration: SHEET_DURATION_MS };
/** Time for the list to drop a row whose action succeeded, before the row would slide back. */
const RETURN_DELAY_MS = 200;

const SWIPE_APPEARANCES = {
  right: {
    label: 'Keep',
    icon: 'checkmark-circle',
    fill: '$confirm',
    color: 'confirmText',
    flexDirection: 'row',
  },
  left: {
    label: 'Delete',
    icon: 'trash',
    fill: '$destructive',
    color: 'destructiveText',
    flexDirection: 'row-reverse',
  },
} as const;

interface SwipeState {
  direction: keyof typeof SWIPE_APPEARANCES;
  isPastThreshold: boolean;
}

interface SwipeableRowProps extends PropsWithChildren {
  /** The list recycles rows; a new id puts this one back at rest. */
  rowId: string;
  isEnabled: boolean;
  onSwipeRight: () => Promise<unknown>;
  onSwipeLeft: () => Promise<unknown>;
}

function SwipeBackground({ direction, isPastThreshold }: SwipeState): ReactElement {
  const { label, icon, fill, color, flexDirection } = SWIPE_APPEARANCES[direction];
  return (
    <Row
      {...ABSOLUTE_FILL}
      testID={`swipe-${direction}`}
      flexDirection={flexDirection}
      gap={6}
      paddingHorizontal={14}
      backgroundColor={fill}
      aria-hidden
    >
      <Icon name={isPastThreshold ? icon : `${icon}-outline`} size={22} color={color} />
      <Text variant="strong" color={`$${color}`}>
        {label}
      </Text>
    </Row>
  );
}

export function SwipeableRow({
  rowId,
  isEnabled,
  onSwipeRight,
  onSwipeLeft,
  children,
}: SwipeableRowProps): ReactElement {
  const { hardware } = useRuntime().services;
  const { surface } = usePalette();
  const { width } = useSafeAreaFrame();
  const offset = useSharedValue(0);
  const [swipe, setSwipe] = useState<(SwipeState & { rowId: string }) | null>(null);
  if (swipe && swipe.rowId !== rowId) setSwipe(null);
  useLayoutEffect(() => offset.set(0), [offset, rowId]);

  function updateSwipe(distance: number): void {
    const isPastThreshold = Math.abs(distance) >= THRESHOLD_DISTANCE;
    if (isPastThreshold) hardware.playHaptic('impact');
    setSwipe({ rowId, direction: distance > 0 ? 'right' : 'left', isPastThreshold });
  }

  async function finishSwipe(distance: number): Promise<void> {
    const isPastThreshold = Math.abs(distance) >= THRESHOLD_DISTANCE;
    if (isPastThreshold) {
      offset.set(withTiming(Math.sign(distance) * width, TIMING));
      await (distance > 0 ? onSwipeRight() : onSwipeLeft());
    }
    const returnAnimation = withTiming(0, TIMING, (isFinished) => {
      if (isFinished) scheduleOnRN(setSwipe, null);
    });
    offset.set(withDelay(isPastThreshold ? RETURN_DELAY_MS : 0, returnAnimation));
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const getZone = (distance: number): number =>
        Math.sign(distance) * (Math.abs(distance) >= THRESHOLD_DISTANCE ? 2 : 1);
      if (getZone(translationX) !== getZone(offset.get())) scheduleOnRN(updateSwipe, translationX);
      offset.set(translationX);
    })
    .onEnd(({ translationX }, isCompleted) => {
      scheduleOnRN(finishSwipe, isCompleted ? translationX : 0);
    });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ overflow: 'hidden' }}>
        {swipe && <SwipeBackground {...swipe} />}
        <Animated.View style={[{ backgroundColor: surface }, animatedStyle]}>
          <PressSuppressionContext value={swipe !== null}>{children}</PressSuppressionContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
