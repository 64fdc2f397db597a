// Runs a callback at the last moments at which typed text can still be saved.
import { useEffect, useEffectEvent } from 'react';
import { useAppStateListener } from './useAppStateListener';

export function useUnmountEffect(onUnmount: () => void): void {
  const handleUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => handleUnmount(), []);
}

/** Calls `onLeave` on unmount, and when the app goes to the background, where the system may end it. */
export function useLeaveEffect(onLeave: () => void): void {
  useUnmountEffect(onLeave);
  useAppStateListener((state) => {
    if (state === 'background') onLeave();
  });
}
