// Reads bundles with what they derive from their members. Only the preview members are read as items.
import type { SqlSession } from '../db/database';
import { DUPLICATE_OF_SQL, readItems, TAG_FIELDS_SQL } from '../items/readItems';
import { type Bundle, LIMITS } from '../models';

const PREVIEW_MEMBER_COUNT = 3;
const MEMBERS_SQL = 'item WHERE item.bundle_id = bundle.id';

// A shared tag is a tag of the first member that no member lacks.
const SELECT_BUNDLES_SQL = `
  SELECT json_group_array(json_object(
    'rowId', bundle.id, 'id', bundle.uuid, 'title', bundle.title, 'status', bundle.status, 'createdAt', bundle.created_at,
    'memberIds', json((SELECT json_group_array(item.uuid ORDER BY item.id) FROM ${MEMBERS_SQL})),
    'previewRowIds', json((
      SELECT json_group_array(id) FROM (SELECT item.id FROM ${MEMBERS_SQL} ORDER BY 1 LIMIT ${PREVIEW_MEMBER_COUNT})
    )),
    'sharedTags', json((
      SELECT json_group_array(json_object(${TAG_FIELDS_SQL}) ORDER BY tag.name)
      FROM item_tag CROSS JOIN tag ON tag.id = tag_id
      WHERE item_id = (SELECT min(item.id) FROM ${MEMBERS_SQL}) AND NOT EXISTS (
        SELECT 1 FROM ${MEMBERS_SQL} AND NOT EXISTS (SELECT 1 FROM item_tag WHERE tag_id = tag.id AND item_id = item.id)
      )
    )),
    'suggestions', json((
      SELECT json_group_array(json_object('name', name, 'confidence', confidence)) FROM (
        SELECT name, max(confidence) AS confidence FROM tag_suggestion
        WHERE is_pending AND item_id IN (SELECT item.id FROM ${MEMBERS_SQL})
        GROUP BY +name ORDER BY count(*) DESC, 2 DESC, name LIMIT ${LIMITS.suggestionsPerItem}
      )
    )),
    'duplicateMemberIds', json((
      SELECT json_group_array(item.uuid ORDER BY item.id) FROM ${MEMBERS_SQL} AND ${DUPLICATE_OF_SQL} IS NOT NULL
    ))
  )) FROM json_each(?) CROSS JOIN bundle ON bundle.id = value`;

type BundleRow = Omit<Bundle, 'previewMembers'> & { rowId: number; previewRowIds: number[] };

/** Keyed by row id. */
export async function readBundles(
  sql: SqlSession,
  bundleRowIds: readonly number[],
): Promise<Map<number, Bundle>> {
  if (bundleRowIds.length === 0) return new Map();
  const rows = await sql.queryJson<BundleRow[]>(SELECT_BUNDLES_SQL, bundleRowIds);
  const items = await readItems(
    sql,
    rows.flatMap(({ previewRowIds }) => previewRowIds),
  );
  return new Map(
    rows.map(({ rowId, previewRowIds, ...bundle }) => [
      rowId,
      { ...bundle, previewMembers: previewRowIds.flatMap((itemRowId) => items.get(itemRowId) ?? []) },
    ]),
  );
}
