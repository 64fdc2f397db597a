// Maps the tags of an export or a bookmark file to stored tags: by id, which survives a rename, then by name.
// A stored tag is never changed.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { findOrCreateTag, insertTag } from '../tags/tagRows';
import type { ItemRecord, TagRecord } from './archiveFormat';

async function createTag(
  context: CoreContext,
  sql: SqlSession,
  name: string,
  tag?: TagRecord,
): Promise<number> {
  // A bookmark's tag has no record, nor has one that was created while the export ran.
  if (!tag) return (await findOrCreateTag(context, sql, name)).tagRowId;
  const rowId = await insertTag(sql, tag);
  await sql.runStatement('UPDATE tag SET used_at = ? WHERE id = ?', tag.usedAt, rowId);
  return rowId;
}

/** Creates the tags that are not stored. Returns a row id for each of `names`, which are as in the export. */
export async function restoreTags(
  context: CoreContext,
  sql: SqlSession,
  names: readonly string[],
  tagsByName: ReadonlyMap<string, TagRecord>,
): Promise<Map<string, number>> {
  const rows = await sql.queryRows<{ name: string; rowId: number | null }>(
    `SELECT value ->> 0 AS name,
       coalesce((SELECT id FROM tag WHERE uuid = value ->> 1), (SELECT id FROM tag WHERE tag.name = value ->> 0)) AS rowId
     FROM json_each(?)`,
    [...new Set(names)].map((name) => [name, tagsByName.get(name)?.id ?? null]),
  );
  const rowIdsByName = new Map<string, number>();
  for (const { name, rowId } of rows)
    rowIdsByName.set(name, rowId ?? (await createTag(context, sql, name, tagsByName.get(name))));
  return rowIdsByName;
}

/** Call before `insertItems`, which indexes the tags. A new item has room for every tag. */
export async function tagNewItems(
  context: CoreContext,
  sql: SqlSession,
  items: readonly { rowId: number; tags: ItemRecord['tags'] }[],
  tagsByName: ReadonlyMap<string, TagRecord> = new Map(),
): Promise<void> {
  const names = items.flatMap(({ tags }) => tags.map(({ name }) => name));
  const tagRowIdsByName = await restoreTags(context, sql, names, tagsByName);
  // SQLite checks the references at COMMIT, and then resets this pragma.
  await sql.runStatement('PRAGMA defer_foreign_keys = ON');
  await sql.runStatement(
    'INSERT OR IGNORE INTO item_tag (tag_id, item_id, origin) SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
    items.flatMap(({ rowId, tags }) =>
      tags.map(({ name, origin }) => [tagRowIdsByName.get(name), rowId, origin]),
    ),
  );
}
