// Runs a callback at the last moment at which typed text can still be saved.
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onLeave` on unmount, and when the app goes to the background, where the system may end it. */
export function useLeaveEffect(onLeave: () => void): void {
  const handleLeave = useEffectEvent(onLeave);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') handleLeave();
    });
    return () => {
      subscription.remove();
      handleLeave();
    };
  }, []);
}
