// Edits an item's title and note.
import { findBundleRowIds, refreshBundles } from '../bundles/refreshBundles';
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { LIMITS } from '../models';
import { indexItemText, scheduleIndexCompaction } from '../search/searchIndex';
import { normalizeTitle, sanitizeText, truncateText } from '../text/limits';
import { foldText } from '../text/terms';
import { findItem } from './readItems';

/** Call `indexItemText` afterwards. A fetched title never replaces one that the user edited. */
export async function writeItemTitle(
  sql: SqlSession,
  itemRowId: number,
  title: string,
  source: 'user' | 'page',
): Promise<void> {
  await sql.runStatement(
    `UPDATE item SET title = ?1, sort_title = ?2, entry_sort_title = ?2, is_title_edited = ?3
     WHERE id = ?4 AND is_title_edited <= ?3`,
    title,
    foldText(title),
    Number(source === 'user'),
    itemRowId,
  );
  await refreshBundles(sql, await findBundleRowIds(sql, [itemRowId]));
}

/** Text past a limit is cut at a grapheme boundary. A blank title leaves the title as it is. */
export function updateItem(
  context: CoreContext,
  itemId: string,
  changes: { title?: string; note?: string },
): Promise<void> {
  return commitChange(context, async (sql) => {
    const found = await findItem(sql, itemId);
    if (!found) return;
    const { rowId, item } = found;
    const title = normalizeTitle(changes.title ?? '') || item.title;
    const note = truncateText(sanitizeText(changes.note ?? item.note), LIMITS.noteLength);
    if (title === item.title && note === item.note) return;
    if (title !== item.title) await writeItemTitle(sql, rowId, title, 'user');
    await sql.runStatement('UPDATE item SET note = ? WHERE id = ?', note, rowId);
    await indexItemText(sql, [rowId]);
    await scheduleIndexCompaction(sql);
  });
}
