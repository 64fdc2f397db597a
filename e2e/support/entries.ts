// Steps and assertions on list rows, tags and sheets.
import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { getButton, getEntryRows } from './screens';

export function getEntryRow(page: Page, title: string) {
  return getEntryRows(page).filter({ hasText: title });
}

export function getTagField(page: Page) {
  return page.getByRole('textbox', { name: 'Add tags' });
}

/** From top to bottom on the screen. The list recycles its rows, so the DOM order can differ. */
export function expectRowTitles(page: Page, titles: string[]) {
  const readTitles = () =>
    getEntryRows(page).evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.querySelector('[data-testid=entry-title]').textContent),
    );
  return expect.poll(readTitles).toEqual(titles);
}

/** `expectedTags` maps the title of every tagged item to its sorted tag names. */
export function expectStoredTags(app: AppDriver, expectedTags: Record<string, string[]>) {
  const readTags = async () => {
    const rows = await app.queryRows<{ title: string; names: string }>(
      `SELECT title, json_group_array(name) AS names
       FROM item JOIN item_tag ON item_id = item.id JOIN tag ON tag.id = tag_id GROUP BY item.id`,
    );
    return Object.fromEntries(rows.map(({ title, names }) => [title, JSON.parse(names).sort()]));
  };
  return expect.poll(readTags).toEqual(expectedTags);
}

export function tapSheetButton(page: Page, name: string) {
  return getButton(page.getByRole('dialog'), name).tap();
}

/** One library text item per title, oldest first. */
export function seedLibrary(app: AppDriver, tagsByTitle: Record<string, string[]>) {
  return app.seedItems(
    Object.entries(tagsByTitle).map(([text, tags]) => ({ text, tags, status: 'library' })),
  );
}

export function createNames(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}${String(index).padStart(3, '0')}`);
}
