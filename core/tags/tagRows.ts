// Creates and lists rows of the tag table.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { type CountedTag, type Tag, TAG_COLORS, type TagColor } from '../models';
import { getIndexTerms } from '../text/terms';

export const TAG_COLUMNS_SQL = 'tag.uuid AS id, tag.name, tag.color, tag.created_at AS createdAt';

/** The value of tag.terms. */
export function formatTagTerms(name: string): string {
  return getIndexTerms(name)
    .map((term) => ` ${term}`)
    .join('');
}

/** Returns the row id. The name must be normalized and unused. */
export function insertTag(sql: SqlSession, tag: Tag): Promise<number> {
  return sql.queryNumber(
    'INSERT INTO tag (uuid, name, terms, color, created_at, used_at) VALUES (?1, ?2, ?3, ?4, ?5, ?5) RETURNING id',
    tag.id,
    tag.name,
    formatTagTerms(tag.name),
    tag.color,
    tag.createdAt,
  );
}

/** Returns the row id. New tags take the colours in rotation. */
export async function findOrCreateTag(
  context: CoreContext,
  sql: SqlSession,
  name: string,
): Promise<{ tagRowId: number; isCreated: boolean }> {
  const existingRowId = await sql.queryNumber('SELECT id FROM tag WHERE name = ?', name);
  if (existingRowId) return { tagRowId: existingRowId, isCreated: false };
  const colorIndex = (await sql.queryNumber('SELECT max(id) FROM tag')) % TAG_COLORS.length;
  const color = TAG_COLORS[colorIndex] as TagColor;
  const tagRowId = await insertTag(sql, {
    id: context.services.createUuid(),
    name,
    color,
    createdAt: Date.now(),
  });
  return { tagRowId, isCreated: true };
}

export function deleteTagIfUnused(sql: SqlSession, tagRowId: number): Promise<void> {
  return sql.runStatement(
    'DELETE FROM tag WHERE id = ?1 AND NOT EXISTS (SELECT 1 FROM item_tag WHERE tag_id = ?1)',
    tagRowId,
  );
}

/** Every tag by name. The counts include queued items. */
export function listTags(context: CoreContext): Promise<CountedTag[]> {
  return context.database.runRead((sql) =>
    sql.queryRows(
      `SELECT ${TAG_COLUMNS_SQL}, (SELECT count(*) FROM item_tag WHERE tag_id = tag.id) AS itemCount FROM tag ORDER BY name`,
    ),
  );
}
