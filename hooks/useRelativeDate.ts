// A relative date that stays current. A phone keeps the process, and so its rendered rows, for days.
import { useSyncExternalStore } from 'react';
import { formatRelativeDate } from '../utils/formatDate';

const UPDATE_INTERVAL_MS = 60_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** An interval that fell due while the app was suspended fires when it resumes. */
function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((notify) => notify()), UPDATE_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The caller re-renders only when the text changes. */
export function useRelativeDate(time: number): string {
  return useSyncExternalStore(subscribeToClock, () => formatRelativeDate(time));
}
