// The dev panel, the frame around the app and the sample library.
import { FAKE_AI_KEY } from '../dev/fakeAi';
import {
  createFile,
  expect,
  getButton,
  getEntryRows,
  openTab,
  recordOverlayText,
  searchWorkspace,
  test,
} from './support';

test.beforeEach(async ({ app: _app, page }) => {
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('at phone width the app fills the window and the handle covers no control', async ({ page }) => {
  expect(await page.getByTestId('phone').boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  const handle = getButton(page, 'Open dev panel');
  const handleBox = await handle.boundingBox();
  const searchBox = await page.getByRole('searchbox').boundingBox();
  expect(handleBox.y + handleBox.height).toBeLessThanOrEqual(searchBox.y);

  await handle.click();
  await page.getByLabel('Hide panel handle').check();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('complementary').or(handle)).toHaveCount(0);
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  function shareTypedText(page, text) {
    return recordOverlayText(page, async () => {
      await page.getByLabel('Text or link').fill(text);
      await getButton(page, 'Share text or link').click();
    });
  }

  test('the app keeps its state when the frame collapses', async ({ page }) => {
    expect(await page.getByTestId('phone').boundingBox()).toMatchObject({ width: 390, height: 844 });
    await getButton(page, 'Add').click();
    await page.setViewportSize({ width: 400, height: 800 });
    await expect(getButton(page, 'Open dev panel')).toBeVisible();
    await expect(page.getByRole('dialog', { name: 'Add to Tagnook' })).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('a link that is shared offline is fetched and listed after reconnecting', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Offline' }).check();
    await shareTypedText(page, 'https://ferries.example/');
    await openTab(page, 'Queue');
    await expect(getEntryRows(page)).toContainText(['https://ferries.example/']);
    await page.getByRole('checkbox', { name: 'Offline' }).uncheck();
    await expect(getEntryRows(page)).toContainText(['Stand-in page of ferries.example']);
    await expect(page.getByRole('list', { name: 'Requests' }).locator('summary')).toHaveText([
      'GET https://ferries.example/',
    ]);
  });

  test('a page that times out leaves the URL as the title', async ({ app, page }) => {
    await page.getByLabel('Web pages').selectOption('Time out');
    await shareTypedText(page, 'https://ferries.example/');
    await app.runJobs();
    expect(await app.queryRows('SELECT title, extraction_state AS state FROM item')).toEqual([
      { title: 'https://ferries.example/', state: 'failed' },
    ]);
  });

  test('the fake AI accepts the shown key until it is set to refuse', async ({ page }) => {
    await expect(page.getByLabel('AI test key')).toHaveValue(FAKE_AI_KEY);
    const requestStatus = () =>
      page.evaluate(async (key) => {
        const content = JSON.stringify({ title: 'Invoice', text: '', existingTags: [] });
        const response = await window.tagnook.services.network.fetch('https://ai.example/chat/completions', {
          method: 'POST',
          headers: { authorization: `Bearer ${key}` },
          body: JSON.stringify({ messages: [{ content }] }),
        });
        return response.status;
      }, FAKE_AI_KEY);
    expect(await requestStatus()).toBe(200);
    await page.getByLabel('Fake AI').selectOption('Refuse');
    expect(await requestStatus()).toBe(401);
  });

  test('chosen files survive a cold start and leave no cached copy', async ({ app, page }) => {
    await page.getByLabel('Cold start').check();
    const openPicker = () => page.getByRole('button', { name: 'Share files' }).click();
    const overlayText = await recordOverlayText(page, () =>
      app.pickFiles(openPicker, createFile('a.txt', 'alpha'), createFile('b.txt', 'beta')),
    );
    expect(overlayText).toMatch(/Saved to queue\s+2 items/);
    expect(await page.evaluate(() => performance.getEntriesByType('navigation')[0].type)).toBe('reload');
    await expect(page.getByRole('tab', { name: 'Queue, 1' })).toBeVisible();
    expect(await app.listStoredFiles()).toEqual(Array(2).fill(expect.stringMatching(/^documents\/.*\.txt$/)));
  });

  test('a dropped file is shared, and a screen reader keeps the overlay open', async ({ page }) => {
    await page.getByLabel('Screen reader').check();
    await page.clock.install();
    const dataTransfer = await page.evaluateHandle(() => {
      const transfer = new DataTransfer();
      transfer.items.add(new File(['alpha'], 'dropped.txt'));
      return transfer;
    });
    await page.getByTestId('phone').dispatchEvent('drop', { dataTransfer });
    await expect(page.getByTestId('capture-overlay')).toContainText('Saved to queue');
    await page.clock.runFor(5000);
    await getButton(page, 'Done').click();
    await openTab(page, 'Queue');
    await expect(getEntryRows(page)).toHaveText([/dropped\.txt/]);
  });

  test('denied photo access leads to the system settings', async ({ page }) => {
    await page.getByLabel('Deny photo access').check();
    await getButton(page, 'Add').click();
    await page.getByRole('button', { name: 'Pick images' }).click();
    await getButton(page, 'Open settings').click();
    await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
  });

  test('the sample library loads once, with readable text and barcodes', async ({ app, page }) => {
    test.slow();
    await getButton(page, 'Load sample library').click();
    await expect(page.getByTestId('queue-badge')).toHaveText('10');
    await getButton(page, 'Load sample library').click();
    await expect(getButton(page, 'Already loaded')).toBeVisible();

    await app.runJobs();
    expect(
      await app.queryRows('SELECT extraction_state AS state, count(*) AS count FROM item GROUP BY 1'),
    ).toEqual([{ state: 'done', count: 40 }]);
    expect(await app.queryRows(`SELECT 1 FROM item_text WHERE barcodes <> '[]'`)).toHaveLength(13);
    await searchWorkspace(page, 'merino');
    await expect(getEntryRows(page)).toHaveText([/Walking boots receipt/]);
    await openTab(page, 'Queue');
    await expect(page.getByRole('button', { name: 'Merge' })).toHaveCount(1);
  });
});
