// Reads bundles with what they derive from their members.
import { groupByKey } from '../collections';
import type { SqlSession } from '../db/database';
import { readItems } from '../items/readItems';
import { type Bundle, type Item, LIMITS, type Tag, type TagSuggestion } from '../models';

const PREVIEW_MEMBER_COUNT = 3;

function getSharedTags(members: readonly Item[]): Tag[] {
  return (members[0]?.tags ?? [])
    .filter((tag) => members.every((member) => member.tags.some(({ id }) => id === tag.id)))
    .map(({ id, name, color, createdAt }) => ({ id, name, color, createdAt }));
}

function getCommonSuggestions(members: readonly Item[]): TagSuggestion[] {
  return [
    ...groupByKey(
      members.flatMap(({ suggestions }) => suggestions),
      ({ name }) => name,
    ),
  ]
    .map(([name, group]) => ({
      name,
      memberCount: group.length,
      confidence: Math.max(...group.map(({ confidence }) => confidence)),
    }))
    .sort((first, second) => second.memberCount - first.memberCount || second.confidence - first.confidence)
    .slice(0, LIMITS.suggestionsPerItem)
    .map(({ name, confidence }) => ({ name, confidence }));
}

/** Keyed by row id. */
export async function readBundles(
  sql: SqlSession,
  bundleRowIds: readonly number[],
): Promise<Map<number, Bundle>> {
  if (bundleRowIds.length === 0) return new Map();
  const rows = await sql.queryRows<Pick<Bundle, 'id' | 'title' | 'status' | 'createdAt'> & { rowId: number }>(
    `SELECT id AS rowId, uuid AS id, title, status, created_at AS createdAt
     FROM bundle WHERE bundle.id IN (SELECT value FROM json_each(?))`,
    bundleRowIds,
  );
  const memberRowIds = await sql.queryColumn<number>(
    'SELECT item.id FROM json_each(?) CROSS JOIN item ON bundle_id = value ORDER BY 1',
    bundleRowIds,
  );
  const membersByBundleId = groupByKey(
    [...(await readItems(sql, memberRowIds)).values()],
    ({ bundleId }) => bundleId,
  );
  return new Map(
    rows.map(({ rowId, ...row }) => {
      const members = membersByBundleId.get(row.id) ?? [];
      const bundle: Bundle = {
        ...row,
        memberIds: members.map(({ id }) => id),
        previewMembers: members.slice(0, PREVIEW_MEMBER_COUNT),
        sharedTags: getSharedTags(members),
        suggestions: getCommonSuggestions(members),
        duplicateMemberIds: members.flatMap(({ id, duplicateOfId }) => (duplicateOfId === null ? [] : id)),
      };
      return [rowId, bundle];
    }),
  );
}
