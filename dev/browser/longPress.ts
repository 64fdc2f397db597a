// Chromium sends a click when a long touch ends, to whichever element is then under the finger. A phone does not.

const LONG_PRESS_THRESHOLD_MS = 500;

let touchStartTime = 0;

function handleTouchEnd(event: Event): void {
  if (event.cancelable && event.timeStamp - touchStartTime >= LONG_PRESS_THRESHOLD_MS) event.preventDefault();
}

function handleTouchStart({ target, timeStamp }: TouchEvent): void {
  touchStartTime = timeStamp;
  // The event does not reach the window when the long press has removed its target from the document.
  target?.addEventListener('touchend', handleTouchEnd, { once: true });
}

export function suppressClickAfterLongPress(): void {
  window.addEventListener('touchstart', handleTouchStart, { capture: true });
}
