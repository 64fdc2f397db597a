import { expect, getButton, test } from './support';
import { expectRowTitles, getEntryRow, seedLibrary } from './support/entries';

test('a database from a newer version gets a screen that says so, at every start', async ({ app, page }) => {
  await app.queryRows('PRAGMA user_version = 99');
  for (let startCount = 0; startCount < 2; startCount++) {
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Update Tagnook' })).toBeVisible();
  }
});

test('a database that cannot be opened gets a screen that says so', async ({ app, page }) => {
  // The first migration then fails on the tables that already exist.
  await app.queryRows('PRAGMA user_version = 0');
  await page.reload();
  await getButton(page, 'Try again').tap();
  await expect(page.getByRole('heading', { name: 'Your library couldn’t be opened' })).toBeVisible();
  await expect(page.getByText('already exists')).toBeVisible();
});

test('a render error gets a recovery screen', async ({ app, page, browserErrors }) => {
  const restoreFormatting = await page.evaluateHandle(() => {
    const { getFullYear } = Date.prototype;
    const throwError = () => {
      throw new Error('Injected render error');
    };
    Object.assign(Date.prototype, { getFullYear: throwError });
    return () => void Object.assign(Date.prototype, { getFullYear });
  });
  await seedLibrary(app, { Kept: [] });
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await restoreFormatting.evaluate((restore) => restore());
  await getButton(page, 'Try again').tap();
  await expectRowTitles(page, ['Kept']);
  expect(browserErrors.splice(0).filter((error) => !error.includes('Injected render error'))).toEqual([]);
});

test('a failed save is shown, and the typed text is saved on retry', async ({ app, page }) => {
  await seedLibrary(app, { Draft: [] });
  await app.waitForJobs();
  await getEntryRow(page, 'Draft').tap();
  await page.evaluate(async () => {
    const { database } = (await window.tagnook.getRuntime()).context;
    const { runWrite } = database;
    database.runWrite = () => {
      database.runWrite = runWrite;
      return Promise.reject(new Error('database or disk is full'));
    };
  });
  await page.getByRole('textbox', { name: 'Note' }).fill('Important');
  await expect(page.getByRole('alert')).toContainText('Not saved. Your phone is out of storage.');
  await getButton(page, 'Back').tap();
  await expect.poll(() => app.queryRows('SELECT note FROM item')).toEqual([{ note: 'Important' }]);
});
