// The rows of the Workspace and the Queue. Without query text a bundle is one row; with it, each matching
// member is.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import type { Entry, EntryFilter, EntryReference, SortOrder } from '../models';
import type { HighlightTerm } from '../text/highlight';
import { resolveFilter, type ResolvedFilter } from './conditions';
import { type EntryKey, readEntries } from './readEntries';
import { type MatchRow, scanMatches } from './scanMatches';

export const PAGE_SIZE = 50;

export interface EntryCursor {
  lastMatch: MatchRow;
  /** Bundles that earlier pages listed. Their other members can lie beyond `lastMatch`. */
  listedBundleRowIds: number[];
}

/** A fallback was used when `isSubstring` is true or `term` differs from `typedTerm`. */
export interface SearchTerm extends HighlightTerm {
  typedTerm: string;
}

interface EntryPage {
  entries: Entry[];
  terms: SearchTerm[];
  nextCursor: EntryCursor | null;
}

async function scanEntryKeys(
  sql: SqlSession,
  filter: ResolvedFilter,
  sortOrder: SortOrder,
  cursor: EntryCursor | null,
  maxCount: number,
): Promise<{ keys: EntryKey[]; nextCursor: EntryCursor | null }> {
  const keys: EntryKey[] = [];
  const listedBundleRowIds = new Set(cursor?.listedBundleRowIds);
  const isCollapsed = filter.terms.length === 0;
  let lastMatch = cursor?.lastMatch ?? null;
  for (let scanCount = isCollapsed ? maxCount * 2 : maxCount + 1; ; scanCount *= 4) {
    const matches = await scanMatches(sql, filter, sortOrder, lastMatch, scanCount);
    for (const match of matches) {
      const bundleRowId = isCollapsed ? match.bundleRowId : null;
      if (bundleRowId === null || !listedBundleRowIds.has(bundleRowId)) {
        if (lastMatch && keys.length === maxCount) {
          return { keys, nextCursor: { lastMatch, listedBundleRowIds: [...listedBundleRowIds] } };
        }
        keys.push({ rowId: match.rowId, bundleRowId });
        if (bundleRowId !== null) listedBundleRowIds.add(bundleRowId);
      }
      lastMatch = match;
    }
    if (matches.length < scanCount) return { keys, nextCursor: null };
  }
}

export function listEntries(
  context: CoreContext,
  filter: EntryFilter,
  sortOrder: SortOrder,
  cursor: EntryCursor | null = null,
  pageSize = PAGE_SIZE,
): Promise<EntryPage> {
  return context.database.runRead(async (sql) => {
    const resolvedFilter = await resolveFilter(sql, filter);
    const terms = resolvedFilter.terms.map(({ term, typedTerm, isSubstring }) => ({
      term,
      typedTerm,
      isSubstring,
    }));
    const { keys, nextCursor } = await scanEntryKeys(sql, resolvedFilter, sortOrder, cursor, pageSize);
    return { entries: await readEntries(sql, keys, terms), terms, nextCursor };
  });
}

/** Every row of the result in list order, for "Select all" and Review. */
export function listEntryReferences(
  context: CoreContext,
  filter: EntryFilter,
  sortOrder: SortOrder,
): Promise<EntryReference[]> {
  return context.database.runRead(async (sql) => {
    const { keys } = await scanEntryKeys(sql, await resolveFilter(sql, filter), sortOrder, null, 2 ** 31);
    const rows = await sql.queryRows<{ id: string; memberIds: string | null }>(
      `SELECT coalesce(bundle.uuid, item.uuid) AS id,
         (SELECT group_concat(uuid ORDER BY member.id) FROM item AS member WHERE member.bundle_id = bundle.id) AS memberIds
       FROM json_each(?) CROSS JOIN item ON item.id = value ->> 0 LEFT JOIN bundle ON bundle.id = value ->> 1
       ORDER BY key`,
      keys.map(({ rowId, bundleRowId }) => [rowId, bundleRowId]),
    );
    return rows.map(({ id, memberIds }) => ({ id, itemIds: memberIds?.split(',') ?? [id] }));
  });
}

/** The row of one item or bundle, or null when it is gone. */
export function getEntry(
  context: CoreContext,
  entryId: string,
  terms: readonly HighlightTerm[] = [],
): Promise<Entry | null> {
  return context.database.runRead(async (sql) => {
    const [rowId = -1] = await findRowIds(sql, 'item', [entryId]);
    const [bundleRowId = null] = await findRowIds(sql, 'bundle', [entryId]);
    return (await readEntries(sql, [{ rowId, bundleRowId }], terms))[0] ?? null;
  });
}

/** One row per member, in capture order. */
export function listBundleMembers(context: CoreContext, bundleId: string): Promise<Entry[]> {
  return context.database.runRead(async (sql) => {
    const keys = await sql.queryRows<EntryKey>(
      'SELECT id AS rowId, NULL AS bundleRowId FROM item WHERE bundle_id = (SELECT id FROM bundle WHERE uuid = ?) ORDER BY id',
      bundleId,
    );
    return readEntries(sql, keys, []);
  });
}
