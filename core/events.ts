// Tells screens and the job runner that stored data changed.
import type { Unsubscribe } from './services';

export type CoreEvent =
  /** Any item, tag, bundle or setting may differ. */
  | { type: 'changed' }
  /** A job changed this item's thumbnail, text, title, suggestions or duplicate flag. */
  | { type: 'itemProcessed'; itemId: string; bundleId: string | null }
  /** All data was deleted. */
  | { type: 'reset' };

export interface EventBus {
  emitEvent(event: CoreEvent): void;
  subscribe(listener: (event: CoreEvent) => void): Unsubscribe;
}

export function createEventBus(): EventBus {
  const listeners = new Set<(event: CoreEvent) => void>();
  return {
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
