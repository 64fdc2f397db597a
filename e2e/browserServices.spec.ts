// The browser's stand-in services (SQLite, files, PDF rendering) and the harness's own error check.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase } from '../core/db/database';
import { createNodeSqlite } from '../dev/node/sqlite';
import { stageDataDirectory } from '../dev/server/stageData';
import {
  createFile,
  createImageFile,
  createPdfFile,
  expect,
  getButton,
  getEntryRows,
  longPressElement,
  test,
} from './support';

test('rows and files survive rapid reloads and a forced reload', async ({ app, page, context }) => {
  await app.seedItems([{ status: 'library', files: [createImageFile('kept.png')] }]);
  for (let reloadCount = 0; reloadCount < 3; reloadCount++) {
    await page.reload();
    await app.openApp();
  }
  // A forced reload bypasses the service worker.
  const session = await context.newCDPSession(page);
  await Promise.all([page.waitForEvent('load'), session.send('Page.reload', { ignoreCache: true })]);
  await expect(getEntryRows(page)).toHaveText([/kept\.png/]);
  await expect(getEntryRows(page).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a second tab gets a message, and the library once the first is closed', async ({
  app,
  page,
  context,
}) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Tagnook is open in another tab.')).toBeVisible();
  await app.seedItems([{ text: 'Saved in the first tab', status: 'library' }]);
  await page.close();
  await getButton(secondPage, 'Try again').click();
  await expect(getEntryRows(secondPage)).toHaveText([/Saved in the first tab/]);
});

test('a stored HTML file runs no script and has an opaque origin', async ({ app, page, browserErrors }) => {
  const html = '<title>Inert</title><script>document.title = "Executed"</script>';
  const [itemId] = await app.seedItems([{ files: [createFile('page.html', html, 'text/html')] }]);
  await app.waitForJobs();
  await page.goto(`/files/documents/items/${itemId}/original.html`);
  await expect.poll(() => browserErrors.splice(0).join()).toContain('sandboxed');
  expect(await page.evaluate(() => [document.title, window.origin])).toEqual(['Inert', 'null']);
});

test('the file service replaces targets, reads ranges and tolerates absent paths', async ({ app, page }) => {
  const results = await page.evaluate(async () => {
    const { files } = window.tagnook.services;
    const [sourceUri, targetUri, absentUri] = ['a%20%23%25', 'b', 'c/d'].map(
      (path) => `${files.cacheDirectory}/${path}`,
    );
    await files.copyFile(URL.createObjectURL(new Blob(['previous content'])), targetUri);
    const writer = await files.openWriter(sourceUri);
    await writer.writeChunk(Uint8Array.of(0, 1, 2).subarray(1));
    await writer.writeChunk(Uint8Array.of(3));
    await writer.close();
    await files.moveFile(sourceUri, targetUri);
    await files.deletePath(absentUri);
    return {
      range: [...(await (await files.openReader(targetUri)).readRange(1, 10))],
      sizes: await Promise.all([targetUri, absentUri, files.cacheDirectory].map(files.getFileSize)),
      absentEntries: await files.listDirectory(absentUri),
    };
  });
  expect(results).toEqual({ range: [2, 3], sizes: [3, null, null], absentEntries: [] });
  expect(await app.listStoredFiles()).toEqual(['cache/b']);
});

test('a data directory from Node replaces the database', async ({ app, page, baseURL }, testInfo) => {
  await app.seedItems([{ text: 'Replaced' }]);
  await app.waitForJobs();
  const dataDirectory = testInfo.outputPath('data');
  await mkdir(join(dataDirectory, 'documents/items/1'), { recursive: true });
  await writeFile(join(dataDirectory, 'documents/items/1/original.txt'), 'staged');
  const database = await openDatabase(createNodeSqlite(join(dataDirectory, 'tagnook.db')));
  await database.runWrite((sql) => sql.runStatement(`CREATE TABLE marker AS SELECT 'Staged' AS title`));
  await database.close();

  await stageDataDirectory(page, baseURL, dataDirectory);
  await app.openApp();
  expect(await app.queryRows('SELECT title FROM marker UNION SELECT title FROM item')).toEqual([
    { title: 'Staged' },
  ]);
  expect(await app.listStoredFiles()).toEqual(['documents/items/1/original.txt']);
});

test('a recreated database is empty and keeps new rows over a reload', async ({ app, page }) => {
  await app.seedItems([{ text: 'Deleted' }]);
  await app.waitForJobs();
  await page.evaluate(async () =>
    (await window.tagnook.getRuntime()).context.database.recreateDatabase(async () => undefined),
  );
  await app.seedItems([{ text: 'Kept' }]);
  await app.openApp();
  expect(await app.queryRows('SELECT title FROM item')).toEqual([{ title: 'Kept' }]);
});

test('the rendered first page of a PDF is legible', async ({ app, page }) => {
  const [itemId] = await app.seedItems([
    { files: [createPdfFile('lease.pdf', 'The deposit is refundable')] },
  ]);
  await app.waitForJobs();
  const text = await page.evaluate((id) => {
    const { files, images } = window.tagnook.services;
    return images.recognizeText(`${files.documentDirectory}/items/${id}/first-page.jpg`);
  }, itemId);
  expect(text).toContain('The deposit is refundable');
});

test('warnings, uncaught errors and requests to another origin are recorded', async ({
  page,
  baseURL,
  browserErrors,
}) => {
  await page.goto('/staging.html');
  // The test server itself, under another host name.
  const otherOriginUrl = `http://localhost:${new URL(baseURL).port}/`;
  await page.evaluate(async (url) => {
    console.warn('sample warning');
    void Promise.reject(new Error('sample rejection'));
    await fetch(url, { mode: 'no-cors' });
  }, otherOriginUrl);
  await expect.poll(() => browserErrors.length).toBe(3);
  expect(browserErrors.splice(0).sort()).toEqual(
    [otherOriginUrl, 'sample rejection', 'sample warning'].map((text) => expect.stringContaining(text)),
  );
});

test('a long press ends without a click', async ({ app: _app, page }) => {
  const heading = page.getByText('Nothing saved yet');
  const clicks = await page.evaluateHandle(() => {
    const events = [];
    window.addEventListener('click', (event) => events.push(event.type), { capture: true });
    return events;
  });
  await longPressElement(heading);
  await getButton(page, 'Add').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await clicks.jsonValue()).toEqual(['click']);
});
