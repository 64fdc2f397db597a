// Export, restore, import, storage used and "Delete all data", from Settings.
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { createFile, expect, getButton, openTab, searchWorkspace, test } from './support';

const getActionRow = (page: Page, name: string) => page.getByRole('button', { name });
const getShareSheet = (page: Page) => page.getByRole('dialog', { name: 'Share sheet' });

async function exportArchive({ app, page }) {
  await getActionRow(page, 'Export all data').click();
  const archive = await app.downloadAttachment();
  await getShareSheet(page).getByRole('button', { name: 'Close' }).click();
  return archive;
}

const importFiles = ({ app, page }, ...files) =>
  app.pickFiles(() => getActionRow(page, 'Restore or import').click(), ...files);

/** Blocks file writes after the first megabyte, until the returned function is called. */
async function blockWrites(page: Page) {
  const resumeWrites = await page.evaluateHandle(() => {
    const { files } = window.tagnook.services;
    const { openWriter } = files;
    const { promise, resolve } = Promise.withResolvers<void>();
    let writtenBytes = 0;
    files.openWriter = async (uri) => {
      const writer = await openWriter(uri);
      return {
        close: () => writer.close(),
        async writeChunk(bytes) {
          if ((writtenBytes += bytes.length) > 1_000_000) await promise;
          await writer.writeChunk(bytes);
        },
      };
    };
    return resolve;
  });
  return () => resumeWrites.evaluate((resolve) => resolve());
}

test('export, delete all and restore bring back a searchable library', async ({ app, page }) => {
  await app.seedItems([
    { files: [createFile('Invoice.txt', 'invoice 4471')], tags: ['bills'], status: 'library' },
    { text: 'Gate code 1234', tags: ['home'], status: 'queued' },
  ]);
  await app.waitForJobs();
  await openTab(page, 'Settings');
  await expect(page.getByText('Never exported')).toBeVisible();
  await expect(page.getByText('only an export survives a lost phone')).toBeVisible();
  const storageRows = page.getByRole('list', { name: 'Storage by kind' }).getByRole('listitem');
  await expect(storageRows).toHaveText([/Other files · 1\s*12 B/, /Text · 1\s*14 B/, /Search index/]);

  const archive = await exportArchive({ app, page });
  expect(strFromU8(unzipSync(archive.buffer)['files/Invoice.txt'])).toBe('invoice 4471');
  await expect(page.getByText('Exported 2 items')).toBeVisible();
  await expect(page.getByText('Last export:')).toBeVisible();
  await expect(storageRows.last()).toContainText('Temporary copies');

  await getActionRow(page, 'Delete all data').click();
  await expect(page.getByText('2 items (with 1 file), 2 tags and your settings')).toBeVisible();
  await getButton(page, 'Cancel').click();
  expect(await app.queryRows('SELECT id FROM item')).toHaveLength(2);
  await getActionRow(page, 'Delete all data').click();
  await getButton(page, 'Delete all').click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Workspace', selected: true })).toBeVisible();
  expect(await app.queryRows('SELECT id FROM item')).toEqual([]);
  expect(await app.listStoredFiles()).toEqual([]);

  await openTab(page, 'Settings');
  await expect(page.getByText('Never exported')).toBeVisible();
  await importFiles({ app, page }, archive);
  await expect(page.getByText('Added 2 items.')).toBeVisible();
  await importFiles({ app, page }, archive);
  await expect(page.getByText('No items were added. Skipped 2 (already here).')).toBeVisible();
  await openTab(page, 'Workspace');
  await searchWorkspace(page, '4471');
  await expect(page.getByText('invoice 4471')).toBeVisible();
});

test('a missing file is reported by the export, and an earlier export brings it back', async ({
  app,
  page,
}) => {
  await app.seedItems([{ files: [createFile('Ticket.txt', 'seat 12')] }]);
  await app.waitForJobs();
  const [path] = await app.listStoredFiles();
  await openTab(page, 'Settings');
  const earlierArchive = await exportArchive({ app, page });
  await app.deleteStoredFile(path);

  await exportArchive({ app, page });
  await expect(page.getByText('No file was found for “Ticket.txt”.')).toBeVisible();
  await getButton(page, 'Share').click();
  await getShareSheet(page).getByRole('button', { name: 'Close' }).click();

  await importFiles({ app, page }, earlierArchive);
  await expect(page.getByText('Brought back 1 missing file.')).toBeVisible();
  expect(await app.listStoredFiles()).toEqual([expect.stringMatching(/^cache\/outgoing\/export\//), path]);
});

test('several bookmark files import at once, and a truncated zip is refused', async ({ app, page }) => {
  await openTab(page, 'Settings');
  const archive = await exportArchive({ app, page });
  await importFiles({ app, page }, createFile('backup.zip', archive.buffer.subarray(0, 300)));
  await expect(page.getByText('“backup.zip” is incomplete or damaged.')).toBeVisible();

  await importFiles(
    { app, page },
    createFile('pocket.csv', 'title,url\nLentil soup,https://example.com/soup\n'),
    createFile(
      'bookmarks.html',
      '<DL><DT><A HREF="https://example.com/soup">Soup</A><DT><A HREF="https://example.com/bread">Rye bread</A></DL>',
    ),
  );
  await expect(page.getByText('Added 2 items. Skipped 1')).toBeVisible();
  await openTab(page, 'Workspace');
  await expect(page.getByText('Lentil soup')).toBeVisible();
  expect(await app.listRequests()).toEqual([]);
});

test('an export and a restore show progress, and leave no file when cancelled', async ({ app, page }) => {
  await app.seedItems([{ files: [createFile('Video.mp4', Buffer.alloc(3_000_000), 'video/mp4')] }]);
  await app.waitForJobs();
  const [path] = await app.listStoredFiles();
  await openTab(page, 'Settings');
  const archive = await exportArchive({ app, page });

  async function cancelTransfer(label: string, startTransfer: () => Promise<void>) {
    const resumeWrites = await blockWrites(page);
    await startTransfer();
    await expect(page.getByRole('progressbar', { name: label })).toHaveAttribute(
      'aria-valuenow',
      /^[1-9]\d$/,
    );
    await expect(getActionRow(page, 'Delete all data')).toBeDisabled();
    await getButton(page, 'Cancel').click();
    await resumeWrites();
  }

  await cancelTransfer('Exporting', () => getActionRow(page, 'Export all data').click());
  await expect(page.getByText('Cancelled.')).toBeVisible();
  expect(await app.listStoredFiles()).toEqual([path]);

  await app.deleteStoredFile(path);
  await cancelTransfer('Importing', () => importFiles({ app, page }, archive));
  await expect(page.getByText('Stopped. No items were added.')).toBeVisible();
  expect(await app.listStoredFiles()).toEqual([]);
});
