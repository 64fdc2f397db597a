import { createFile, expect, getButton, openTab, test } from './support';
import {
  expectRowTitles,
  expectStoredTags,
  getEntryRow,
  getTagField,
  tapSheetButton,
} from './support/entries';

test.beforeEach(async ({ app, page }) => {
  await app.seedItems([
    { files: ['a', 'b', 'c'].map((name) => createFile(`${name}.txt`, `Content of ${name}`)) },
  ]);
  await openTab(page, 'Queue');
  await getEntryRow(page, 'a.txt +2').tap();
});

test('is renamed, tagged, shared and moved with all its members', async ({ app, page }) => {
  await page.getByRole('textbox', { name: 'Title' }).fill('Tax year');
  await getTagField(page).fill('tax,');
  await expectStoredTags(app, { 'a.txt': ['tax'], 'b.txt': ['tax'], 'c.txt': ['tax'] });
  await getButton(page, 'Share all').tap();
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(/a\.txt.*b\.txt.*c\.txt/);
  await page.keyboard.press('Escape');
  await getButton(page, 'Move to library').tap();
  await expect(page.getByText('Moved 3 items to library')).toBeVisible();
  await openTab(page, 'Workspace');
  await expectRowTitles(page, ['Tax year']);
});

test('its title follows its members, and it goes with the last one', async ({ app, page }) => {
  await getButton(page, 'Remove a.txt from bundle').tap();
  await tapSheetButton(page, 'Remove');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('b.txt +1');
  await page.getByRole('button', { name: /^b\.txt/ }).tap();
  await getButton(page, 'Remove from bundle').tap();
  await tapSheetButton(page, 'Remove');
  await getButton(page, 'Back').tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('c.txt');
  await page.getByRole('button', { name: /^c\.txt/ }).tap();
  await expect(getButton(page, 'Open')).toBeVisible();
  await getButton(page, 'Delete').tap();
  await tapSheetButton(page, 'Delete');
  await expectRowTitles(page, ['b.txt', 'a.txt']);
  expect(await app.queryRows('SELECT * FROM bundle')).toEqual([]);
});

test('is ungrouped into its items', async ({ page }) => {
  await getButton(page, 'Ungroup').tap();
  await tapSheetButton(page, 'Ungroup');
  await expectRowTitles(page, ['c.txt', 'b.txt', 'a.txt']);
  await expect(page.getByTestId('queue-badge')).toHaveText('3');
});

test('is deleted with its members and their files', async ({ app, page }) => {
  await getButton(page, 'Delete').tap();
  await getButton(page.getByRole('dialog', { name: 'Delete 3 items?' }), 'Delete').tap();
  await expect(page.getByRole('heading', { name: 'Queue clear' })).toBeVisible();
  await expect.poll(app.listStoredFiles).toEqual([]);
});
