import {
  createFile,
  expect,
  getButton,
  getEntryRows,
  longPressElement,
  openTab,
  swipeRow,
  test,
} from './support';
import {
  createNames,
  expectRowTitles,
  expectStoredTags,
  getEntryRow,
  getTagField,
  seedLibrary,
  tapSheetButton,
} from './support/entries';

test('a right swipe keeps an entry with Undo; a short or a cancelled swipe changes nothing', async ({
  app,
  page,
}) => {
  await app.seedItems([{ text: 'Alpha' }, { text: 'Beta' }]);
  await openTab(page, 'Queue');
  await swipeRow(getEntryRow(page, 'Alpha'), 'right', 0.12);
  await expect(page.getByTestId('swipe-right')).toBeHidden();
  await swipeRow(getEntryRow(page, 'Alpha'), 'left');
  await expect(page.getByTestId('swipe-left')).toHaveText(/Delete/);
  await tapSheetButton(page, 'Cancel');
  await expect(page.getByTestId('swipe-left')).toBeHidden();

  await swipeRow(getEntryRow(page, 'Beta'), 'right');
  await expectRowTitles(page, ['Alpha']);
  await expect(page.getByTestId('queue-badge')).toHaveText('1');
  await getButton(page, 'Undo').tap();
  await expectRowTitles(page, ['Beta', 'Alpha']);
});

test('a swipe with a mouse does not also open the entry', async ({ app, page }) => {
  await app.seedItems([{ text: 'Alpha' }]);
  await openTab(page, 'Queue');
  await getEntryRow(page, 'Alpha').hover({ position: { x: 100, y: 20 } });
  const { y } = await getEntryRow(page, 'Alpha').boundingBox();
  await page.mouse.down();
  await page.mouse.move(300, y + 20, { steps: 8 });
  await expect(page.getByTestId('swipe-right')).toHaveText(/Keep/);
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Queue clear' })).toBeVisible();
});

test('"Select all" covers rows that are not loaded, in the Queue and the Workspace', async ({
  app,
  page,
}) => {
  await app.seedItems(createNames('Item ', 70).map((text) => ({ text })));
  await openTab(page, 'Queue');
  await longPressElement(getEntryRows(page).first());
  await expect(page.getByText('1 selected')).toBeVisible();
  await getButton(page, 'Select all').tap();
  await expect(page.getByText('70 selected')).toBeVisible();
  await getButton(page, 'Move to library').tap();
  await expect(page.getByText('Moved 70 items to library')).toBeVisible();

  await openTab(page, 'Workspace');
  await getButton(page, 'Select').tap();
  await getButton(page, 'Select all').tap();
  await expect(page.getByText('70 selected')).toBeVisible();
  await getEntryRow(page, 'Item 068').tap();
  await getButton(page, 'Delete').tap();
  await getButton(page.getByRole('dialog', { name: 'Delete 69 items?' }), 'Delete').tap();
  await expectRowTitles(page, ['Item 068']);
});

test('Back ends a selection, and a batch is deleted from the Queue', async ({ app, page }) => {
  await app.seedItems([{ text: 'Alpha' }, { text: 'Beta' }, { text: 'Gamma' }]);
  await openTab(page, 'Queue');
  await longPressElement(getEntryRow(page, 'Gamma'));
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.keyboard.press('Escape');
  await getButton(page, 'Select').tap();
  for (const title of ['Alpha', 'Beta']) await getEntryRow(page, title).tap();
  await getButton(page, 'Delete').tap();
  await tapSheetButton(page, 'Delete');
  await expectRowTitles(page, ['Gamma']);
});

test('Review keeps, skips, deletes and undoes, one entry at a time', async ({ app, page }) => {
  await seedLibrary(app, { Old: ['travel'] });
  await app.seedItems([{ text: 'Gamma' }, { text: 'Beta' }, { text: 'Alpha' }]);
  await openTab(page, 'Queue');
  await getButton(page, 'Review').tap();
  async function expectStep(position: string, title: string) {
    await expect(page.getByRole('heading', { name: position })).toBeVisible();
    await expect(page.getByTestId('review-title')).toHaveText(title);
  }

  await expectStep('1 of 3', 'Alpha');
  await getButton(page, 'Add tag travel').tap();
  await expect(getButton(page, 'Remove tag travel')).toBeVisible();
  await getTagField(page).fill('typed');
  await getButton(page, 'Keep').tap();
  await expectStep('2 of 3', 'Beta');
  await getButton(page, 'Undo last step').tap();
  await expectStep('1 of 3', 'Alpha');
  await getButton(page, 'Keep').tap();
  await expectStep('2 of 3', 'Beta');
  await getButton(page, 'Skip').tap();
  await expectStep('3 of 3', 'Gamma');
  await getButton(page, 'Delete').tap();
  await tapSheetButton(page, 'Delete');
  await expect(page.getByText('1 entry is still in the Queue.')).toBeVisible();
  await getButton(page, 'Done').tap();
  await expectRowTitles(page, ['Beta']);
  await expectStoredTags(app, { Old: ['travel'], Alpha: ['travel', 'typed'] });
});

test('a duplicate is flagged, and "Merge" leaves one item with the tags and notes of both', async ({
  app,
  page,
}) => {
  await app.seedItems([
    { files: [createFile('first.txt', 'same bytes')], tags: ['one'], note: 'First note', status: 'library' },
    { files: [createFile('second.txt', 'same bytes')], tags: ['two'], note: 'Second note' },
  ]);
  await openTab(page, 'Queue');
  await getButton(page, 'Merge').tap();
  await tapSheetButton(page, 'Merge');
  await expect(page.getByRole('heading', { name: 'Queue clear' })).toBeVisible();
  await expectStoredTags(app, { 'first.txt': ['one', 'two'] });
  expect(await app.queryRows('SELECT note, status FROM item')).toEqual([
    { note: 'First note\n\nSecond note', status: 'library' },
  ]);
});
