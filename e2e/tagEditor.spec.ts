import { expect, getButton, openTab, test } from './support';
import {
  createNames,
  expectRowTitles,
  expectStoredTags,
  getEntryRow,
  getTagField,
  seedLibrary,
  tapSheetButton,
} from './support/entries';

test('adds tags by comma, Enter and a pasted list, and removes them by backspace with Undo', async ({
  app,
  page,
}) => {
  await seedLibrary(app, { Sample: [] });
  await getEntryRow(page, 'Sample').tap();
  await getTagField(page).pressSequentially('#Day  Trip,C++');
  await getTagField(page).press('Enter');
  await page.evaluate(() => navigator.clipboard.writeText('旅行\n🧾 bills, سفر'));
  await getTagField(page).press('ControlOrMeta+v');
  const allNames = ['c++', 'day trip', 'سفر', '旅行', '🧾 bills'];
  await expectStoredTags(app, { Sample: allNames });
  await expect(getButton(page, 'Remove tag سفر')).toBeVisible();

  await getTagField(page).press('Backspace');
  await expectStoredTags(app, { Sample: allNames.filter((name) => name !== 'سفر') });
  await getButton(page, 'Undo').tap();
  await expectStoredTags(app, { Sample: allNames });

  await getButton(page, 'Show items tagged c++').tap();
  await expect(getButton(page, 'Remove filter c++')).toBeVisible();
  await expectRowTitles(page, ['Sample']);
});

test('ranks completions by the text and the chosen tags, and matches them without accents', async ({
  app,
  page,
}) => {
  await seedLibrary(app, {
    First: ['café', 'expenses'],
    Second: ['garden'],
    Third: ['music'],
    'Cafe bill': [],
  });
  await getEntryRow(page, 'Cafe bill').tap();
  const completions = page.getByRole('button', { name: /^Add tag / });
  await expect(completions).toContainText(['café', 'music', 'garden', 'expenses']);
  await getTagField(page).fill('CAFE');
  await expect(completions).toHaveCount(1);
  await getButton(page, 'Add tag café').tap();
  await expect(completions.first()).toHaveAccessibleName('Add tag expenses');
  await expectStoredTags(app, {
    First: ['café', 'expenses'],
    Second: ['garden'],
    Third: ['music'],
    'Cafe bill': ['café'],
  });
});

test('refuses the 41st character and the 21st tag with a message', async ({ app, page }) => {
  await seedLibrary(app, { Full: createNames('tag', 20) });
  await getEntryRow(page, 'Full').tap();
  await getTagField(page).fill('a'.repeat(40));
  await getTagField(page).press('b');
  await expect(page.getByRole('alert')).toHaveText('A tag can be up to 40 characters.');
  await expect(getTagField(page)).toHaveValue('a'.repeat(40));
  await getTagField(page).fill('extra,');
  await expect(page.getByRole('alert')).toHaveText('An item holds up to 20 tags. Left out: “extra”.');
  await expectStoredTags(app, { Full: createNames('tag', 20) });
});

test('a batch shows all, some or none per tag, toggles it for all, and is undone as one change', async ({
  app,
  page,
}) => {
  const initialTags = { Alpha: ['both', 'one'], Beta: ['both'], Queued: ['neither'] };
  await seedLibrary(app, { Alpha: initialTags.Alpha, Beta: initialTags.Beta });
  await app.seedItems([{ text: 'Queued', tags: ['neither'] }]);
  await getButton(page, 'Select').tap();
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Tags').tap();
  const getTagRow = (name: string) => page.getByRole('checkbox', { name });
  await expect(getTagRow('both')).toHaveAttribute('aria-checked', 'true');
  await expect(getTagRow('one')).toHaveAttribute('aria-checked', 'mixed');
  await expect(getTagRow('neither')).toHaveAttribute('aria-checked', 'false');

  await getTagRow('one').tap();
  await expect(getTagRow('one')).toHaveAttribute('aria-checked', 'true');
  await getTagRow('both').tap();
  await expect(getTagRow('both')).toHaveAttribute('aria-checked', 'false');
  await getTagField(page).fill('typed');
  await tapSheetButton(page, 'Close');
  await expectStoredTags(app, { ...initialTags, Alpha: ['one', 'typed'], Beta: ['one', 'typed'] });
  await getButton(page, 'Undo').tap();
  await expectStoredTags(app, initialTags);
});

test('a batch that meets the tag limit reports what it left out', async ({ app, page }) => {
  await app.seedItems([{ text: 'Full', tags: createNames('tag', 20) }, { text: 'Empty' }]);
  await openTab(page, 'Queue');
  await getButton(page, 'Select').tap();
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Tags').tap();
  await getTagField(page).fill('extra');
  await getButton(page, 'Create “extra”').tap();
  await expect(page.getByRole('alert')).toHaveText(
    'An item holds up to 20 tags. Left out of 1 item: “extra”.',
  );
  await expectStoredTags(app, { Full: createNames('tag', 20), Empty: ['extra'] });
});

test('a held Backspace stops at the start of the typed text', async ({ app, page }) => {
  await seedLibrary(app, { Sample: ['kept'] });
  await getEntryRow(page, 'Sample').tap();
  await expect(getButton(page, 'Remove tag kept')).toBeVisible();
  await getTagField(page).fill('ab');
  await page.clock.setFixedTime(Date.now());
  for (let repeatCount = 0; repeatCount < 5; repeatCount++) await page.keyboard.down('Backspace');
  await getTagField(page).fill('next,');
  await expectStoredTags(app, { Sample: ['kept', 'next'] });
});

test('completions in view stay where they are after a tap, and a second tap removes the tag', async ({
  app,
  page,
}) => {
  await seedLibrary(app, { First: ['oldest', 'newest'], Second: ['middle'], Third: ['newest'], Sample: [] });
  await getEntryRow(page, 'Sample').tap();
  const getOffset = async (name: string) =>
    Math.round((await getButton(page, `Add tag ${name}`).boundingBox()).x);
  const initialOffsets = [await getOffset('middle'), await getOffset('oldest')];
  await getButton(page, 'Add tag newest').tap();
  await expect(page.getByRole('checkbox', { name: 'newest' })).toBeChecked();
  expect([await getOffset('middle'), await getOffset('oldest')]).toEqual(initialOffsets);
  await page.getByRole('checkbox', { name: 'newest' }).tap();
  await expect(getButton(page, 'Add tag newest')).toBeVisible();
});
