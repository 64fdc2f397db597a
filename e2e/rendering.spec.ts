// What the lists render and load, counted with the benchmark's probe.
import { installProbe } from '../bench/screens/installProbe';
import { recordJobRenders, recordSelectionRenders } from '../bench/screens/recordRenders';
import { createImageFile, expect, getEntryRows, openTab, searchWorkspace, test } from './support';

const LISTS = [
  { tabName: 'Workspace', status: 'library' },
  { tabName: 'Queue', status: 'queued' },
] as const;

const createNotes = (count: number, status: 'library' | 'queued') =>
  Array.from({ length: count }, (_, index) => ({ text: `Note ${index + 1}`, status }));

test.beforeEach(({ context }) => installProbe(context));

for (const { tabName, status } of LISTS) {
  test(`${tabName}: a selection or a finished job re-renders its row, not the list`, async ({
    app,
    page,
  }) => {
    await app.seedItems(createNotes(4, status));
    await openTab(page, tabName);
    await expect(getEntryRows(page)).toHaveCount(4);
    expect(await recordSelectionRenders(page)).toEqual({ rowTitles: ['Note 3'], listRenderCount: 0 });

    const jobRenders = await recordJobRenders(page, status);
    const [{ title }] = await app.queryRows(`SELECT title FROM item WHERE kind = 'link'`);
    expect(jobRenders).toEqual({ rowTitles: [title], listRenderCount: 0 });
  });
}

test('the probe reports a render of the whole list', async ({ app, page }) => {
  await app.seedItems(createNotes(2, 'library'));
  await expect(getEntryRows(page)).toHaveCount(2);
  await page.evaluate(() => window.probe.startRecording());
  await page.getByRole('button', { name: 'Select', exact: true }).tap();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  const { rowTitles, listRenderCount } = await page.evaluate(() => window.probe.stopRecording());
  expect(rowTitles.sort()).toEqual(['Note 1', 'Note 2']);
  expect(listRenderCount).toBeGreaterThan(0);
});

test('scrolling recycles rows and loads thumbnails, not originals', async ({ app, page }) => {
  const imageNames = new Set();
  page.on('request', (request) => {
    if (request.resourceType() === 'image') imageNames.add(request.url().split('/').at(-1));
  });
  const notes = createNotes(75, 'library');
  await app.seedItems(notes.toSpliced(15, 0, { files: [createImageFile('photo.png')], status: 'library' }));
  await app.waitForJobs();
  await expect(getEntryRows(page).first()).toBeVisible();
  const { maxMountedRowCount } = await page.evaluate(() => window.probe.scrollRows(55, 50));
  expect(maxMountedRowCount).toBeLessThan(50);
  await expect.poll(() => [...imageNames]).toEqual(['thumbnail.jpg']);
});

test('a long title with highlighted matches stays on one line', async ({ app, page }) => {
  await app.seedItems([{ text: 'Note', title: 'Sunday soup '.repeat(12), status: 'library' }]);
  await searchWorkspace(page, 'so');
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await expect(page.getByTestId('entry-title')).toHaveCSS('height', '21px');
});
