// Lets a sheet, an overlay or a mode take Android's Back before the navigator does.
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from './useRuntime';

export function useBackButton(onPress: () => void): void {
  const { hardware } = useRuntime().services;
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () =>
      hardware.subscribeToBackButton(() => {
        handlePress();
        return true;
      }),
    [hardware],
  );
}
