import type { Page } from '@playwright/test';
import { expect, getButton, openTab, searchWorkspace, test } from './support';
import {
  expectRowTitles,
  expectStoredTags,
  getEntryRow,
  seedLibrary,
  tapSheetButton,
} from './support/entries';

const getTagRows = (page: Page) => page.getByRole('button', { name: /^\w+, \d+ items?$/ });

async function openTagManagement(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Manage tags' }).tap();
}

async function returnToWorkspace(page: Page) {
  await getButton(page, 'Back').tap();
  await openTab(page, 'Workspace');
}

async function saveTagName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tapSheetButton(page, 'Save');
}

test.beforeEach(async ({ app, page }) => {
  await seedLibrary(app, { Alpha: ['trip', 'travel'], Beta: ['trip'], Gamma: ['journey'] });
  await getButton(page, 'Filter by trip, 2 items').tap();
});

test('lists tags with counts, sorted and searchable', async ({ page }) => {
  await openTagManagement(page);
  await expect(getTagRows(page)).toContainText(['journey1 item', 'travel1 item', 'trip2 items']);
  await page.getByRole('button', { name: /^Sort/ }).tap();
  await page.getByRole('radio', { name: 'Most used' }).tap();
  const getTop = async (name: string) => (await page.getByRole('button', { name }).boundingBox()).y;
  await expect.poll(async () => (await getTop('trip, 2')) < (await getTop('journey, 1'))).toBe(true);
  await page.getByRole('searchbox', { name: 'Search tags' }).fill('jou');
  await expect(getTagRows(page)).toHaveCount(1);
});

test('the active filter and the search follow a rename, and the colour is stored', async ({ app, page }) => {
  await openTagManagement(page);
  await getButton(page, 'trip, 2 items').tap();
  await page.getByRole('radio', { name: 'purple' }).tap();
  await saveTagName(page, 'a, b');
  await expect(page.getByRole('alert')).toContainText('comma');
  await saveTagName(page, 'Holiday');
  await returnToWorkspace(page);
  await getButton(page, 'Remove filter holiday').tap();
  await expectRowTitles(page, ['Gamma', 'Beta', 'Alpha']);
  await searchWorkspace(page, 'holi');
  await expectRowTitles(page, ['Beta', 'Alpha']);
  expect(await app.queryRows(`SELECT color FROM tag WHERE name = 'holiday'`)).toEqual([{ color: 'purple' }]);
});

test('renaming onto an existing name merges after confirmation', async ({ app, page }) => {
  await openTagManagement(page);
  await getButton(page, 'trip, 2 items').tap();
  await saveTagName(page, 'Travel');
  await getButton(page.getByRole('dialog', { name: 'Merge into “travel”?' }), 'Merge').tap();
  await expectStoredTags(app, { Alpha: ['travel'], Beta: ['travel'], Gamma: ['journey'] });
});

test('merges several tags into one, and the active filter follows', async ({ page }) => {
  await openTagManagement(page);
  await getButton(page, 'Select').tap();
  for (const name of ['journey', 'travel', 'trip']) await page.getByRole('checkbox', { name }).tap();
  await getButton(page, 'Merge').tap();
  await tapSheetButton(page, 'travel, 1 item');
  await tapSheetButton(page, 'Merge');
  await expect(getTagRows(page)).toHaveText([/travel3 items$/]);
  await returnToWorkspace(page);
  await expect(getButton(page, 'Remove filter travel')).toBeVisible();
  await expectRowTitles(page, ['Gamma', 'Beta', 'Alpha']);
});

test('deleting tags states the number of items, and drops the filter', async ({ app, page }) => {
  await openTagManagement(page);
  await getButton(page, 'Select').tap();
  for (const name of ['travel', 'trip']) await page.getByRole('checkbox', { name }).tap();
  await getButton(page, 'Delete').tap();
  await expect(page.getByRole('dialog')).toContainText('will be taken off 2 items');
  await tapSheetButton(page, 'Delete');
  await expectStoredTags(app, { Gamma: ['journey'] });
  await returnToWorkspace(page);
  await expectRowTitles(page, ['Gamma', 'Beta', 'Alpha']);
  await expect(getButton(page, 'Clear filters')).toBeHidden();
});

test('removes unused tags', async ({ page }) => {
  await getEntryRow(page, 'Alpha').tap();
  await getButton(page, 'Remove tag travel').tap();
  await getButton(page, 'Back').tap();
  await openTagManagement(page);
  await getButton(page, 'Remove unused').tap();
  await tapSheetButton(page, 'Remove');
  await expect(getTagRows(page)).toHaveText([/journey/, /trip/]);
});
