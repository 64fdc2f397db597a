import { expect, getButton, getEntryRows, longPressElement, searchWorkspace, test } from './support';
import { createNames, expectRowTitles, seedLibrary, tapSheetButton } from './support/entries';

const TAGS_BY_TITLE = {
  'Hotel bill': ['travel', 'receipts'],
  'Train pass': ['travel'],
  'Water bill': ['receipts', 'home'],
  Loose: [],
};

test('tags combine with AND and with text, narrow the strip, and clear with one tap', async ({
  app,
  page,
}) => {
  await seedLibrary(app, TAGS_BY_TITLE);
  await getButton(page, 'Filter by travel, 2 items').tap();
  await expectRowTitles(page, ['Train pass', 'Hotel bill']);
  await expect(page.getByRole('button', { name: /^(Remove filter|Filter by)/ })).toHaveText([
    /travel$/,
    'receipts1',
  ]);
  await searchWorkspace(page, 'pass');
  await expectRowTitles(page, ['Train pass']);
  await getButton(page, 'Clear search').tap();
  await getButton(page, 'Filter by receipts, 1 item').tap();
  await expectRowTitles(page, ['Hotel bill']);
  await getButton(page, 'Clear filters').tap();
  await expect(getEntryRows(page)).toHaveCount(4);
});

test('a long press excludes a tag', async ({ app, page }) => {
  await seedLibrary(app, TAGS_BY_TITLE);
  await longPressElement(getButton(page, 'Filter by travel, 2 items'));
  await expectRowTitles(page, ['Loose', 'Water bill']);
  await getButton(page, 'Stop excluding travel').tap();
  await expect(getEntryRows(page)).toHaveCount(4);
});

test('the sheet filters by "Untagged" and by kind', async ({ app, page }) => {
  await app.setDeviceSettings({ isOffline: true });
  await seedLibrary(app, { ...TAGS_BY_TITLE, 'https://example.com/page': [] });
  await getButton(page, 'Filter').tap();
  await page.getByRole('checkbox', { name: 'Untagged' }).tap();
  await expect(getButton(page, 'Show 2 items')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Links' }).tap();
  await tapSheetButton(page, 'Show 1 item');
  await expectRowTitles(page, ['https://example.com/page']);
});

test('the sheet finds one of 300 tags, to require or to exclude', async ({ app, page }) => {
  const titles = createNames('Item ', 15);
  await seedLibrary(
    app,
    Object.fromEntries(titles.map((title, index) => [title, createNames(`group${index}-`, 20)])),
  );
  await getButton(page, '288 more').tap();
  await page.getByRole('searchbox', { name: 'Search tags' }).fill('group7-019');
  await page.getByRole('checkbox', { name: 'Exclude group7-019' }).tap();
  await expect(getButton(page, 'Show 14 items')).toBeVisible();
  await page.getByRole('checkbox', { name: 'group7-019, Excluded' }).tap();
  await tapSheetButton(page, 'Show 1 item');
  await expectRowTitles(page, ['Item 007']);
  await expect(getEntryRows(page)).toContainText(/\+\d+$/);
});

test('at least nine rows fit the screen', async ({ app, page }) => {
  await seedLibrary(app, Object.fromEntries(createNames('Item ', 12).map((title) => [title, ['tag']])));
  await expect(getEntryRows(page).nth(8)).toBeInViewport({ ratio: 1 });
});

test('deleting a filtered selection warns that whole bundles go', async ({ app, page }) => {
  await app.seedItems([
    { text: 'https://example.com/a\nhttps://example.com/b', tags: ['junk'], status: 'library' },
  ]);
  await getButton(page, 'Filter by junk, 2 items').tap();
  for (const name of ['Select', 'Select all', 'Delete']) await getButton(page, name).tap();
  await expect(page.getByRole('dialog')).toContainText(
    'everything in 1 bundle, also the items that don’t match your filters',
  );
});
