// Locators and steps that many tests share.
import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

/** The rows of the list that is in front. */
export function getEntryRows(page: Page) {
  return page.getByRole('button').or(page.getByRole('checkbox')).and(page.getByTestId('entry-row'));
}

export async function openTab(page: Page, name: 'Workspace' | 'Queue' | 'Settings') {
  await page.getByRole('tab', { name }).tap();
  await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
}

export function searchWorkspace(page: Page, text: string) {
  return page.getByRole('searchbox', { name: 'Search', exact: true }).fill(text);
}

/**
 * Calls `sendShare`, waits until the capture overlay has dismissed itself, and returns its last text. The page
 * records that text, because polling can miss an overlay that shows for 1.2 s.
 */
export async function recordOverlayText(page: Page, sendShare: () => Promise<unknown>) {
  const observeOverlay = () => {
    delete document.documentElement?.dataset.overlayText;
    let lastText: string | undefined;
    const observer = new MutationObserver(() => {
      const overlay = document.querySelector<HTMLElement>('[data-testid=capture-overlay]');
      if (overlay) lastText = overlay.innerText;
      else if (lastText !== undefined) {
        document.documentElement.dataset.overlayText = lastText;
        observer.disconnect();
      }
    });
    observer.observe(document, { childList: true, characterData: true, subtree: true });
  };
  // A cold start loads a new document.
  await page.addInitScript(observeOverlay);
  await page.evaluate(observeOverlay);
  await sendShare();
  return page.locator('html[data-overlay-text]').getAttribute('data-overlay-text');
}
