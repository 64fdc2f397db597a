import {
  createBarcodeFile,
  createFile,
  createImageFile,
  expect,
  getButton,
  getEntryRows,
  searchWorkspace,
  test,
} from './support';
import { expectRowTitles, getEntryRow, seedLibrary, tapSheetButton } from './support/entries';

test('title and note save without a button, also when the screen is left mid-edit', async ({ app, page }) => {
  await seedLibrary(app, { Draft: [] });
  await getEntryRow(page, 'Draft').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Final title');
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Line one\nLine two');
  await getButton(page, 'Back').tap();
  await expectRowTitles(page, ['Final title']);
  await expect.poll(() => app.queryRows('SELECT note FROM item')).toEqual([{ note: 'Line one\nLine two' }]);
});

test('the limits of title and note never split an emoji', async ({ app, page }) => {
  await seedLibrary(app, { Draft: [] });
  await getEntryRow(page, 'Draft').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(`${'a'.repeat(198)}👨‍👩‍👧`);
  await page.getByRole('textbox', { name: 'Note' }).fill(`${'b'.repeat(1999)}🧾🧾`);
  await expect(page.getByRole('alert')).toHaveText([
    'That’s the limit: 200 characters.',
    'That’s the limit: 2,000 characters.',
  ]);
  await expect
    .poll(() => app.queryRows('SELECT title, note FROM item'))
    .toEqual([{ title: 'a'.repeat(198), note: `${'b'.repeat(1999)}🧾` }]);
});

test('a missing file shows "File unavailable" and offers delete', async ({ app, page }) => {
  await app.seedItems([{ files: [createFile('lost.txt', 'content')], status: 'library' }]);
  await app.waitForJobs();
  await getEntryRow(page, 'lost.txt').tap();
  await expect(getButton(page, 'Open')).toBeEnabled();
  await app.deleteStoredFile((await app.listStoredFiles())[0]);
  await getButton(page, 'Open').tap();
  await expect(page.getByText('File unavailable').first()).toBeVisible();
  await getButton(page, 'Delete item').tap();
  await tapSheetButton(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Nothing saved yet' })).toBeVisible();
});

test('a page that could not be read says so, and "Try again" reads it', async ({ app, page }) => {
  await app.setDeviceSettings({ pageMode: 'timeout' });
  await seedLibrary(app, { 'https://example.com/slow': [] });
  await getEntryRows(page).tap();
  await expect(page.getByText('The page couldn’t be read. The link itself is saved.')).toBeVisible();
  await page.evaluate(() =>
    window.tagnook.deviceSettings.setState(window.tagnook.deviceSettings.getInitialState()),
  );
  await getButton(page, 'Try again').tap();
  await expect(page.getByTestId('extracted-text')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).not.toHaveValue('https://example.com/slow');
});

test('a picture opens full screen and zooms with a pinch', async ({ app, page }) => {
  await app.seedItems([{ files: [createImageFile('photo.png', 'Zoom')], status: 'library' }]);
  await getEntryRows(page).tap();
  await getButton(page, 'View full screen').tap();
  const picture = page.getByTestId('zoomable-picture');
  await picture.hover({ trial: true });
  const session = await page.context().newCDPSession(page);
  for (let distance = 20; distance <= 140; distance += 10) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + side * distance, y: 450 }));
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  const getWidth = async () => (await picture.boundingBox()).width;
  await expect.poll(getWidth).toBeGreaterThan(700);
  await getButton(page, 'Zoom in or out').tap();
  await expect.poll(getWidth).toBe(390);
});

test('a few letters and two taps put a scannable barcode on the screen, at full brightness', async ({
  app,
  page,
}) => {
  const barcode = { format: 'ean13', payload: '4006381333931' } as const;
  await app.seedItems([
    { files: [createBarcodeFile('Grocer card.png', barcode)], status: 'library' },
    { text: 'Other', status: 'library' },
  ]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await searchWorkspace(page, 'gro');
  await expectRowTitles(page, ['Grocer card.png']);
  await getEntryRows(page).tap();
  await app.waitForJobs();
  await getButton(page, 'Show code').tap();
  await expect(page.getByTestId('barcode')).toBeVisible();
  const screenshotUri = `data:image/png;base64,${(await page.screenshot()).toString('base64')}`;
  const decodedBarcodes = await page.evaluate(
    async (uri) =>
      window.tagnook.services.images.decodeBarcodes(URL.createObjectURL(await (await fetch(uri)).blob())),
    screenshotUri,
  );
  expect(decodedBarcodes).toMatchObject([barcode]);
  expect(await app.getDeviceActivity()).toMatchObject({ isFullBrightness: true });
  await getButton(page, 'Back').tap();
  await expect.poll(app.getDeviceActivity).toMatchObject({ isFullBrightness: false });
});
