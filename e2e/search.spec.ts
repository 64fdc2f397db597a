import { expect, getButton, getEntryRows, searchWorkspace, test } from './support';
import { createNames, expectRowTitles, getEntryRow, seedLibrary } from './support/entries';

test('a hit deep inside a text shows a snippet, is highlighted in the detail, and can be copied', async ({
  app,
  page,
}) => {
  const text = `Lease\n${'Filler sentence about nothing.\n'.repeat(300)}The deposit for Straße 9 is due.`;
  await app.seedItems([{ text, status: 'library' }]);
  await searchWorkspace(page, 'strasse');
  await expect(getEntryRows(page).getByTestId('search-match')).toHaveText('Straße');
  await getEntryRows(page).tap();
  await expect(page.getByTestId('extracted-text').getByTestId('search-match')).toHaveText('Straße');
  await getButton(page, 'Read all').tap();
  await expect(page.getByTestId('search-match').last()).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Lease' })).toBeVisible();
  await getButton(page, 'Copy text').tap();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
});

test('says when it searched for a substring or corrected a typo', async ({ app, page }) => {
  await seedLibrary(app, { Stromrechnung: [], 'Boarding pass': [] });
  await searchWorkspace(page, 'rechnung');
  await expect(page.getByText('Searched for words containing “rechnung”')).toBeVisible();
  await expectRowTitles(page, ['Stromrechnung']);
  await searchWorkspace(page, 'baording');
  await expect(page.getByText('Searched for “boarding” instead of “baording”')).toBeVisible();
  await expectRowTitles(page, ['Boarding pass']);
  await searchWorkspace(page, '"pass* (');
  await expect(page.getByText(/^Searched for/)).toBeHidden();
  await expectRowTitles(page, ['Boarding pass']);
});

test('"N more in queue" includes the queue; that and the sort order survive a restart', async ({
  app,
  page,
}) => {
  await seedLibrary(app, { 'Bill b': [], 'Bill c': [] });
  await app.seedItems([{ text: 'Bill a' }]);
  await searchWorkspace(page, 'bill');
  await getButton(page, '1 more in queue').tap();
  await expectRowTitles(page, ['Bill a', 'Bill c', 'Bill b']);
  for (const [name, titles] of [
    ['Oldest first', ['Bill b', 'Bill c', 'Bill a']],
    ['Title, A to Z', ['Bill a', 'Bill b', 'Bill c']],
  ] as [string, string[]][]) {
    await page.getByRole('button', { name: /^Sort/ }).tap();
    await page.getByRole('radio', { name }).tap();
    await expectRowTitles(page, titles);
  }
  await app.openApp();
  await expectRowTitles(page, ['Bill a', 'Bill b', 'Bill c']);
});

test('an empty result names the filters, the queue and the items still being read', async ({ app, page }) => {
  await app.setDeviceSettings({ isOffline: true });
  await seedLibrary(app, { Other: ['home'] });
  await app.seedItems([{ text: 'https://example.com/voucher' }]);
  await getButton(page, 'Filter by home, 1 item').tap();
  await searchWorkspace(page, 'voucher');
  await expect(
    page.getByText('Nothing in your library matches “voucher” with your 1 active filter.'),
  ).toBeVisible();
  await expect(page.getByText('1 item is still being read.')).toBeVisible();
  await getButton(page, 'Search without filters').tap();
  await getButton(page, '1 more in queue').tap();
  await expectRowTitles(page, ['https://example.com/voucher']);
});

test('the previous rows stay during a slow query, whose result never replaces a later one', async ({
  app,
  page,
}) => {
  await seedLibrary(app, { Alpha: [], Beta: [] });
  await expectRowTitles(page, ['Beta', 'Alpha']);
  await app.waitForJobs();
  const delayedRead = await page.evaluateHandle(async () => {
    const { database } = (await window.tagnook.getRuntime()).context;
    const { runRead } = database;
    const state = { releaseResult: null };
    database.runRead = async (callback) => {
      const result = await runRead(callback);
      if (result?.terms?.[0]?.term === 'alpha')
        await new Promise((resolve) => (state.releaseResult = resolve));
      return result;
    };
    return state;
  });
  await searchWorkspace(page, 'alpha');
  await expect.poll(() => delayedRead.evaluate((state) => state.releaseResult !== null)).toBe(true);
  await expectRowTitles(page, ['Beta', 'Alpha']);
  await searchWorkspace(page, 'beta');
  await expectRowTitles(page, ['Beta']);
  await delayedRead.evaluate((state) => state.releaseResult());
  await expect(page.getByText('1 item', { exact: true })).toBeVisible();
  await expectRowTitles(page, ['Beta']);
});

test('scrolling loads every page and keeps few rows mounted', async ({ app, page }) => {
  await seedLibrary(app, Object.fromEntries(createNames('Item ', 130).map((title) => [title, []])));
  await getEntryRow(page, 'Item 125').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getEntryRow(page, 'Item 000')).toBeVisible({ timeout: 300 });
  }).toPass();
  expect(await getEntryRows(page).count()).toBeLessThan(50);
});
