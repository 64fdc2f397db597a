// Visits every screen, sheet and state on the sample library, for the accessibility test and the screenshots.
import type { Page } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { getEntryRow } from './entries';
import { getButton, openTab, searchWorkspace } from './screens';

export async function visitEveryScreen(
  page: Page,
  app: AppDriver,
  inspectScreen: (name: string) => Promise<void>,
) {
  const findButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).first();
  const tapButton = (name: string | RegExp) => findButton(name).tap();
  /** Inspects the screen once it shows `readyText`, then taps `exitButton` if one is named. */
  async function visitScreen(name: string, readyText: string | RegExp, exitButton?: string) {
    await page.getByText(readyText).and(page.locator(':not([inert] *)')).first().waitFor();
    await page.waitForFunction(
      () =>
        !document.querySelector('[data-testid=double-tap-guard]') &&
        [...document.images].every((image) => image.complete || image.loading === 'lazy'),
    );
    await inspectScreen(name);
    if (exitButton) await tapButton(exitButton);
  }

  await app.setDeviceSettings({ isHandleHidden: true, isScreenReaderEnabled: true });
  await visitScreen('workspace-empty', 'Nothing saved yet', 'Add');
  await visitScreen('add-sheet', 'Pick images', 'Close');
  await openTab(page, 'Queue');
  await visitScreen('queue-empty', 'Queue clear');
  await openTab(page, 'Workspace');

  await app.loadSampleLibrary();
  await app.runJobs();
  await visitScreen('workspace', /^\d\d items$/);
  await tapButton(/^Sort/);
  await visitScreen('sort-sheet', 'Sort by', 'Close');
  await tapButton(/^Filter by travel/);
  await visitScreen('workspace-filtered', /^7 items$/, 'Filter');
  await visitScreen('filter-sheet', 'Untagged', 'Close');
  await getEntryRow(page, 'Lisbon trip').tap();
  await visitScreen('bundle', 'Guesthouse booking', 'Back');
  await tapButton('Clear filters');
  await searchWorkspace(page, 'zzzz');
  await visitScreen('no-matches', 'No matches');
  await searchWorkspace(page, 'lisbon');
  await visitScreen('search', 'more in queue');

  await getEntryRow(page, 'Boarding pass to Lisbon').tap();
  await visitScreen('item', 'travel', 'Show code');
  await page.getByTestId('barcode').waitFor();
  await visitScreen('barcode', 'Boarding pass to Lisbon', 'Back');
  await tapButton('View full screen');
  await visitScreen('picture', 'Boarding pass to Lisbon', 'Back');
  await getButton(page, 'Read all').scrollIntoViewIfNeeded();
  await visitScreen('item-end', 'Text inside', 'Read all');
  await visitScreen('item-text', 'Terminal', 'Back');
  await tapButton('Delete');
  await visitScreen('confirmation', 'Delete this item?', 'Cancel');
  await tapButton('Back');
  await getEntryRow(page, 'Three days in Lisbon').tap();
  await visitScreen('item-link', 'travel', 'Back');

  await openTab(page, 'Queue');
  await visitScreen('queue', 'Swipe right', 'Review');
  await visitScreen('review', 'receipts', 'Back');
  await tapButton('Select');
  for (const title of ['Cafe receipt', 'Train to York']) await getEntryRow(page, title).tap();
  await visitScreen('selection', '2 selected', 'Tags');
  await visitScreen('batch-tags', 'Some', 'Close');
  await tapButton('Cancel selection');

  await openTab(page, 'Settings');
  await visitScreen('settings', /used$/);
  await page.getByText('Pictures are read on the phone').scrollIntoViewIfNeeded();
  await visitScreen('settings-end', 'Version');
  await tapButton(/^Manage tags/);
  await visitScreen('tags', 'baking');
  await tapButton(/^baking/);
  await visitScreen('edit-tag', 'Colour', 'Merge');
  await visitScreen('merge-tags', 'bike', 'Close');
  await tapButton('Close');

  await app.shareText('https://slowmiles.example/porto');
  await visitScreen('overlay', 'travel', 'Done');
  await app.sendShare({ text: 'Gate changed to B14', unreadableNames: ['Seat map.pdf'] });
  await visitScreen('overlay-failure', 'Seat map.pdf', 'Done');
}
