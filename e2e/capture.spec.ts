import type { Page } from '@playwright/test';
import { createFile, createImageFile, expect, getButton, openTab, recordOverlayText, test } from './support';
import {
  createNames,
  expectRowTitles,
  expectStoredTags,
  getEntryRow,
  getTagField,
  seedLibrary,
} from './support/entries';

const getOverlay = (page: Page) => page.getByTestId('capture-overlay');

/** A timer in the page fires after the overlay's shorter one, however loaded the machine is. */
const waitPastDismissDelay = (page: Page) =>
  page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 2000)));

test('focusing the tag field stops the timer, and text left in it is saved on dismissal', async ({
  app,
  page,
}) => {
  await seedLibrary(app, { Old: ['recent'] });
  // The page itself focuses the field, because a step from the test could come after the 1.2 s.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const field = document.querySelector<HTMLElement>('[data-testid=capture-overlay] textarea');
      field?.focus();
      if (field) observer.disconnect();
    });
    observer.observe(document, { childList: true, subtree: true });
  });
  await app.shareText('Shared');
  await expect(getOverlay(page)).toContainText('Saved to queue');
  await waitPastDismissDelay(page);
  await getButton(page, 'Add tag recent').tap();
  await expect(getButton(page, 'Remove tag recent')).toBeVisible();
  await getTagField(page).fill('left over');
  await page.getByTestId('backdrop').tap({ position: { x: 100, y: 100 } });
  await expect(getOverlay(page)).toBeHidden();
  await expectStoredTags(app, { Old: ['recent'], Shared: ['left over', 'recent'] });
  expect(await app.getDeviceActivity()).toMatchObject({ returnCount: 1 });
});

test('the overlay waits for a screen-reader user, and a cold share mounts no screen and runs no job', async ({
  app,
  page,
}) => {
  await app.setDeviceSettings({ isScreenReaderEnabled: true });
  await app.launchWithShare({ text: 'https://example.com/cold' });
  await expect(getOverlay(page).getByRole('status')).toHaveText('Saved to queue1 item');
  await waitPastDismissDelay(page);
  await expect(page.getByTestId('queue-badge')).toHaveCount(0);
  expect(await app.listRequests()).toEqual([]);
  await getButton(page, 'Done').tap();
  await expect(page.getByTestId('queue-badge')).toHaveText('1');
});

test('an unreadable entry fails by name while the others are saved, and the overlay stays', async ({
  app,
  page,
}) => {
  await app.sendShare({ files: [createFile('good.txt', 'content')], unreadableNames: ['broken.pdf'] });
  await expect(getOverlay(page).getByRole('alert')).toContainText('broken.pdf: couldn’t be read');
  await waitPastDismissDelay(page);
  await getButton(page, 'Done').tap();
  await openTab(page, 'Queue');
  await expectRowTitles(page, ['good.txt']);
});

test('an empty share and one past the limit save nothing and say why', async ({ app, page }) => {
  await app.shareText('  ');
  await expect(getOverlay(page)).toContainText('Nothing to save');
  await getButton(page, 'Close').tap();
  await app.shareText(createNames('https://example.com/', 501).join('\n'));
  await expect(getOverlay(page)).toContainText(/Not saved.*501 items/);
  expect(await app.queryRows('SELECT * FROM item')).toEqual([]);
});

test('two shares into a running app are both kept, and leave its screen and typed text as they were', async ({
  app,
  page,
}) => {
  await seedLibrary(app, { Open: [] });
  await getEntryRow(page, 'Open').tap();
  await getTagField(page).fill('half typ');
  await recordOverlayText(page, async () => {
    await app.shareText('First');
    await app.shareText('Second');
  });
  await expect
    .poll(() => app.queryRows(`SELECT title FROM item WHERE status = 'queued' ORDER BY id`))
    .toEqual([{ title: 'First' }, { title: 'Second' }]);
  await expect(getTagField(page)).toHaveValue('half typ');
});

test('"+" adds picked images, a picked file and a pasted link', async ({ app, page }) => {
  await app.setDeviceSettings({ isOffline: true });
  await page.evaluate(() => navigator.clipboard.writeText(' https://example.com/pasted\n'));
  const tapOption = (name: string) => page.getByRole('button', { name }).tap();
  for (const addContent of [
    () =>
      app.pickFiles(
        () => tapOption('Pick images'),
        createImageFile('one.png'),
        createImageFile('two.png', 'Two'),
      ),
    () => app.pickFiles(() => tapOption('Pick files'), createFile('notes.txt', 'content')),
    () => tapOption('Paste a link'),
  ]) {
    await getButton(page, 'Add').tap();
    expect(await recordOverlayText(page, addContent)).toContain('Saved to queue');
  }
  await openTab(page, 'Queue');
  await expectRowTitles(page, ['https://example.com/pasted', 'notes.txt', 'one.png +1']);
  expect(await app.getDeviceActivity()).toMatchObject({ returnCount: 0 });
});

test('denied photo access shows a note with a link to settings', async ({ app, page }) => {
  await app.setDeviceSettings({ isPhotoAccessDenied: true });
  await getButton(page, 'Add').tap();
  await page.getByRole('button', { name: 'Pick images' }).tap();
  await expect(page.getByText('Tagnook isn’t allowed to see your photos.')).toBeVisible();
  await getButton(page, 'Open settings').tap();
  await expect(page.getByRole('dialog', { name: /settings/i })).toBeVisible();
});

test('with "Read saved links" off, a link makes no request', async ({ app, page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Read saved links' }).tap();
  await recordOverlayText(page, () => app.shareText('https://example.com/private'));
  await app.waitForJobs();
  expect(await app.listRequests()).toEqual([]);
});
