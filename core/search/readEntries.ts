// Reads what the rows of one page show.
import { readBundles } from '../bundles/readBundles';
import type { SqlSession } from '../db/database';
import { readItems } from '../items/readItems';
import type { Entry } from '../models';
import type { HighlightTerm } from '../text/highlight';
import { readSnippets } from './snippets';

/** A row to show: the bundle when `bundleRowId` is set, otherwise the item. */
export interface EntryKey {
  rowId: number;
  bundleRowId: number | null;
}

export async function readEntries(
  sql: SqlSession,
  keys: readonly EntryKey[],
  terms: readonly HighlightTerm[],
): Promise<Entry[]> {
  const items = await readItems(
    sql,
    keys.flatMap(({ rowId, bundleRowId }) => (bundleRowId === null ? rowId : [])),
  );
  const bundles = await readBundles(
    sql,
    keys.flatMap(({ bundleRowId }) => bundleRowId ?? []),
  );
  const snippets = await readSnippets(sql, items, terms);
  return keys.flatMap(({ rowId, bundleRowId }): Entry[] => {
    const bundle = bundleRowId === null ? undefined : bundles.get(bundleRowId);
    if (bundle) return [{ type: 'bundle', id: bundle.id, itemIds: bundle.memberIds, bundle }];
    const item = items.get(rowId);
    return item
      ? [{ type: 'item', id: item.id, itemIds: [item.id], item, snippet: snippets.get(rowId) ?? null }]
      : [];
  });
}
