// The acceptance checks that need no AI provider, with touch input, real SQLite and real extraction.
import {
  createImageFile,
  createPdfFile,
  expect,
  getButton,
  getEntryRows,
  longPressElement,
  openTab,
  recordOverlayText,
  searchWorkspace,
  swipeRow,
  test,
} from './support';

const LINK_URL = 'https://ferries.example/timetable';

test('acceptance check 1: First launch', async ({ app, page }) => {
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await expect(page.getByTestId('queue-badge')).toHaveText('0');
  await expect(page.getByText(/sign.?in|log.?in|password/i)).toHaveCount(0);
  expect(await app.listStoredFiles()).toEqual([]);
  expect(await app.listRequests()).toEqual([]);
});

// The benchmark measures the two-second limit; tests are not timed.
test('acceptance check 2: Single capture', async ({ app, page }) => {
  const overlayText = await recordOverlayText(page, () =>
    app.launchWithShare({ text: LINK_URL, sourceApp: 'Browser' }),
  );
  expect(overlayText).toMatch(/Saved to queue\s+1 item/);
  expect(await app.getDeviceActivity()).toMatchObject({ returnCount: 1 });

  await openTab(page, 'Queue');
  await expect(getEntryRows(page)).toHaveText([/ferries\.example/]);
  await expect(page.getByTestId('queue-badge')).toHaveText('1');
  expect(await app.queryRows('SELECT kind, uri, status FROM item')).toEqual([
    { kind: 'link', uri: LINK_URL, status: 'queued' },
  ]);
});

test('acceptance check 3: Bundling', async ({ app, page }) => {
  const images = ['beach', 'castle', 'harbour'].map((word) => createImageFile(`${word}.png`, word));
  const overlayText = await recordOverlayText(page, () =>
    app.shareFiles(createPdfFile('plan.pdf', 'Itinerary'), ...images),
  );
  expect(overlayText).toMatch(/Saved to queue\s+4 items/);

  await openTab(page, 'Queue');
  await expect(getEntryRows(page)).toHaveText([/plan\.pdf \+3/]);
  await expect(page.getByTestId('queue-badge')).toHaveText('1');
  await getEntryRows(page).tap();
  await expect(page.getByTestId('member-row')).toHaveText([
    /plan\.pdf/,
    /beach\.png/,
    /castle\.png/,
    /harbour\.png/,
  ]);
});

test('acceptance check 4: Triage', async ({ app, page }) => {
  await app.seedItems([{ text: 'Ferry times' }, { text: LINK_URL }, { files: [createImageFile('map.png')] }]);
  await openTab(page, 'Queue');
  const rows = getEntryRows(page);
  await expect(rows).toHaveCount(3);
  await longPressElement(rows.first());
  await rows.nth(1).tap();
  await rows.nth(2).tap();
  await expect(page.getByText('3 selected')).toBeVisible();

  await getButton(page, 'Tags').tap();
  const tagSheet = page.getByRole('dialog', { name: 'Tag 3 items' });
  await tagSheet.getByLabel('Add tags').fill('travel');
  await tagSheet.getByLabel('Add tags').press('Enter');
  await getButton(tagSheet, 'Move to library').tap();

  await expect(page.getByText('Queue clear')).toBeVisible();
  await expect(page.getByTestId('queue-badge')).toHaveText('0');
  await openTab(page, 'Workspace');
  await expect(rows).toHaveText([/travel/, /travel/, /travel/]);
});

test('acceptance check 5: Swipe delete', async ({ app, page }) => {
  const [itemId] = await app.seedItems([{ files: [createImageFile('blurry.png', 'Out of focus')] }]);
  await app.waitForJobs();
  expect(await app.listStoredFiles()).toContain(`documents/items/${itemId}/original.png`);

  await openTab(page, 'Queue');
  await swipeRow(getEntryRows(page), 'left');
  await getButton(page.getByRole('dialog'), 'Delete').tap();

  await expect(page.getByText('Queue clear')).toBeVisible();
  await expect.poll(app.listStoredFiles).toEqual([]);
  expect(await app.queryRows('SELECT title FROM item')).toEqual([]);
});

test('acceptance check 6: Text search', async ({ app, page }) => {
  await app.seedItems([
    { status: 'library', files: [createPdfFile('plumber.pdf', 'Please pay invoice 4471 within two weeks.')] },
    { status: 'library', files: [createPdfFile('roofer.pdf', 'Please pay invoice 9820 within two weeks.')] },
  ]);
  await app.waitForJobs();
  await expect(getEntryRows(page)).toHaveCount(2);
  await searchWorkspace(page, '4471');
  await expect(getEntryRows(page)).toHaveText([/plumber\.pdf.*invoice 4471/]);
});

test('acceptance check 7: OCR search', async ({ app, page }) => {
  await app.seedItems([
    { status: 'library', files: [createImageFile('Screenshot 1.png', 'Now boarding at gate 12')] },
    { status: 'library', files: [createImageFile('Screenshot 2.png', 'Your parcel has arrived')] },
  ]);
  await app.waitForJobs();
  await expect(getEntryRows(page)).toHaveCount(2);
  await searchWorkspace(page, 'board');
  await expect(getEntryRows(page)).toHaveText([/Screenshot 1\.png.*boarding/]);
});

test('acceptance check 8: AI off', async ({ app, page }) => {
  await recordOverlayText(page, () =>
    app.shareFiles(createPdfFile('invoice.pdf', 'Invoice for a hotel stay')),
  );
  await app.waitForJobs();

  await openTab(page, 'Queue');
  await expect(getEntryRows(page)).toHaveText([/invoice\.pdf/]);
  await expect(page.getByRole('button', { name: /suggested tag|Auto-sort/ })).toHaveCount(0);
  expect(await app.listRequests()).toEqual([]);
});

test('acceptance check 11: Share out', async ({ app, page }) => {
  const image = await createImageFile('Café receipt #2.png', 'Total 12.50');
  await app.seedItems([{ status: 'library', files: [image] }]);
  await getEntryRows(page).tap();
  await getButton(page, 'Share').tap();

  await expect(page.getByRole('dialog', { name: 'Share sheet' }).getByRole('listitem')).toHaveText([
    /Café receipt #2\.png.*image\/png/,
  ]);
  expect((await app.downloadAttachment()).buffer.equals(image.buffer)).toBe(true);
});

test('acceptance check 12: Offline', async ({ app, page }) => {
  await app.setDeviceSettings({ isOffline: true });
  expect(await recordOverlayText(page, () => app.shareText(LINK_URL))).toContain('Saved to queue');
  await app.runJobs();

  await searchWorkspace(page, 'timetable');
  await getButton(page, '1 more in queue').tap();
  await expect(getEntryRows(page)).toContainText([LINK_URL]);
  expect(await app.queryRows('SELECT title FROM item')).toEqual([{ title: LINK_URL }]);
  expect(await app.listRequests()).toEqual([]);
});
