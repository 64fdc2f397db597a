// Touch gestures, sent as the browser's own input events.
import type { Locator } from '@playwright/test';

const SWIPE_STEP_COUNT = 12;
/** A release at speed starts a fling, during which Chromium discards the next tap. */
const SWIPE_HOLD_DURATION_MS = 150;
const LONG_PRESS_DURATION_MS = 900;

/** Touches `target` at the first fraction of its width, moves through the others, holds, and releases. */
async function dispatchTouchPath(target: Locator, widthFractions: number[], holdDurationMs = 0) {
  const page = target.page();
  // Waits until the target is visible, stable and uncovered.
  await target.hover({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (const [index, fraction] of widthFractions.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * fraction, y: y + Math.min(height / 2, 24) }],
    });
  }
  // A timer in the page fires after the app's shorter one, however loaded the machine is.
  await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), holdDurationMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** `distance` is a fraction of the row's width. */
export function swipeRow(row: Locator, direction: 'left' | 'right', distance = 0.7) {
  const fractions = Array.from(
    { length: SWIPE_STEP_COUNT + 1 },
    (_, step) => 0.15 + (distance * step) / SWIPE_STEP_COUNT,
  );
  return dispatchTouchPath(
    row,
    direction === 'right' ? fractions : fractions.map((fraction) => 1 - fraction),
    SWIPE_HOLD_DURATION_MS,
  );
}

export function longPressElement(target: Locator) {
  return dispatchTouchPath(target, [0.5], LONG_PRESS_DURATION_MS);
}
