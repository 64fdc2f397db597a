// Maps the tags of an export to stored tags: by id, which survives a rename, then by name. A stored tag is
// never changed.
import { groupByKey } from '../collections';
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { TAG_ORIGINS } from '../models';
import { insertItemTags } from '../tags/tagItems';
import { findOrCreateTag, insertTag } from '../tags/tagRows';
import type { ItemRecord, TagRecord } from './archiveFormat';

/** Returns the row id. */
export async function restoreTag(sql: SqlSession, tag: TagRecord): Promise<number> {
  const storedRowId = await sql.queryNumber(
    'SELECT id FROM tag WHERE uuid = ?1 OR name = ?2 ORDER BY uuid <> ?1',
    tag.id,
    tag.name,
  );
  if (storedRowId) return storedRowId;
  const rowId = await insertTag(sql, tag);
  await sql.runStatement('UPDATE tag SET used_at = ? WHERE id = ?', tag.usedAt, rowId);
  return rowId;
}

/** Creates only the tags that these items have. Call `indexItemTags` afterwards. */
export async function restoreItemTags(
  context: CoreContext,
  sql: SqlSession,
  items: readonly { rowId: number; tags: ItemRecord['tags'] }[],
  tagsByName: ReadonlyMap<string, TagRecord>,
): Promise<void> {
  const itemTags = items.flatMap(({ rowId, tags }) => tags.map((tag) => ({ ...tag, rowId })));
  for (const [name, group] of groupByKey(itemTags, (tag) => tag.name)) {
    // The manifest lacks a tag that was created while the export ran.
    const tag = tagsByName.get(name);
    const tagRowId = tag ? await restoreTag(sql, tag) : (await findOrCreateTag(context, sql, name)).tagRowId;
    for (const origin of TAG_ORIGINS) {
      const rowIds = group.flatMap((itemTag) => (itemTag.origin === origin ? itemTag.rowId : []));
      if (rowIds.length > 0) await insertItemTags(sql, tagRowId, rowIds, origin);
    }
  }
}
