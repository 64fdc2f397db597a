// A share whose save takes long, simulated by holding the database's mutex.
import type { Page } from '@playwright/test';
import { expect, test } from './support';

/** Returns a function that releases the mutex. */
async function lockDatabase(page: Page) {
  const handle = await page.evaluateHandle(async () => {
    const { database } = (await window.tagnook.getRuntime()).context;
    return new Promise((resolve) => void database.runRead(() => new Promise(resolve)));
  });
  return () => handle.evaluate((releaseMutex) => releaseMutex());
}

test('a slow save shows "Saving…", and Back leaves only after the commit', async ({ app, page }) => {
  const unlockDatabase = await lockDatabase(page);
  await app.shareText('Gate code 4821');
  await expect(page.getByTestId('capture-overlay')).toContainText('Saving…');
  await page.keyboard.press('Escape');
  expect(await app.getDeviceActivity()).toMatchObject({ returnCount: 0 });
  await unlockDatabase();
  await expect(page.getByRole('tab', { name: 'Queue, 1' })).toBeVisible();
  expect(await app.getDeviceActivity()).toMatchObject({ returnCount: 1 });
});

test('after Home during a save, the overlay leaves without a return to the source app', async ({
  app,
  page,
}) => {
  const unlockDatabase = await lockDatabase(page);
  await app.shareText('Gate code 4821');
  await page.getByText('Saving…').hover();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await unlockDatabase();
  await expect(page.getByRole('tab', { name: 'Queue, 1' })).toBeVisible();
  expect(await app.getDeviceActivity()).toMatchObject({ returnCount: 0 });
});
