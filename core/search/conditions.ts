// Translates a filter to conditions. Each has two equivalent forms: an index read, and a test of one item.
import type { SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import { bindValue, composeSql, joinFragments, type SqlFragment } from '../db/sqlFragment';
import type { EntryFilter } from '../models';
import { countCodePoints } from '../text/limits';
import { formatTermPattern } from './documentTerms';
import { MAX_EXPANSION_SIZE, type ResolvedTerm, resolveTerms } from './resolveTerms';

export interface Condition {
  /** The items that meet the condition are the union of this text_fts expression's matches and of `selects`. */
  textExpression?: string;
  /** Each selects row ids as `id`. */
  selects: SqlFragment[];
  /** An expression that is true when the item with the row id `candidate.id` meets the condition. */
  probe: SqlFragment;
  /** "eagerText" reads all of its matches before it gives the first; the others stream. */
  accessType: 'token' | 'text' | 'eagerText';
  /** True when the result holds the items that do not meet the condition. */
  isNegated?: boolean;
}

export interface ResolvedFilter {
  terms: ResolvedTerm[];
  conditions: Condition[];
}

/** The longest entry of text_fts's `prefix` option. */
const MAX_INDEXED_PREFIX_LENGTH = 3;

/** `tokens` are alternatives; see `indexItemTags`. */
function createTokenCondition(tokens: readonly string[], probe: SqlFragment): Condition {
  return {
    selects: [['SELECT rowid AS id FROM tag_fts(?)', tokens.join(' OR ')]],
    probe,
    accessType: 'token',
  };
}

function createTagCondition(tagRowIds: readonly number[]): Condition {
  return createTokenCondition(
    tagRowIds.map((rowId) => `t${rowId}`),
    // The "+" makes SQLite scan the item's few tags instead of seeking once per listed tag.
    [`EXISTS (SELECT 1 FROM item_tag WHERE item_id = candidate.id AND +tag_id IN (${tagRowIds.join()}))`],
  );
}

function createColumnCondition(column: 'kind' | 'status', values: readonly string[]): Condition {
  const valueList = joinFragments(values.map(bindValue), ',');
  return createTokenCondition(
    values,
    composeSql`(SELECT ${[column]} FROM item WHERE item.id = candidate.id) IN (${valueList})`,
  );
}

export const QUEUED_CONDITION = createColumnCondition('status', ['queued']);
const UNTAGGED_CONDITION = createTokenCondition(
  ['untagged'],
  ['NOT EXISTS (SELECT 1 FROM item_tag WHERE item_id = candidate.id)'],
);

/** A term holds no quote character, so it cannot end its quoted string. */
function createTextAccess({ term, isSubstring, expansion }: ResolvedTerm): Omit<Condition, 'probe'> {
  if (expansion && expansion.length > MAX_EXPANSION_SIZE) {
    // An OR expression visits each of its operands for each row.
    const statement = `SELECT DISTINCT text_fts.rowid AS id FROM json_each(?) CROSS JOIN text_fts('"' || value || '"')`;
    return { selects: [[statement, expansion]], accessType: 'eagerText' };
  }
  const hasPrefixIndex = !isSubstring && countCodePoints(term) <= MAX_INDEXED_PREFIX_LENGTH;
  // FTS5 streams exact terms, but collects all postings of a prefix that has no index.
  const isExpanded = !hasPrefixIndex && expansion !== null && expansion.length > 0;
  const textExpression = isExpanded ? `("${expansion.join('" OR "')}")` : `"${term}"*`;
  return {
    selects: [],
    accessType: hasPrefixIndex || isExpanded ? 'text' : 'eagerText',
    textExpression,
  };
}

function createTermCondition(term: ResolvedTerm): Condition {
  const probes = ['item_header', 'item_text'].map((table): SqlFragment => [
    `EXISTS (SELECT 1 FROM ${table} WHERE item_id = candidate.id AND terms GLOB ?)`,
    `*${formatTermPattern(term)}*`,
  ]);
  const textCondition = { ...createTextAccess(term), probe: joinFragments(probes, ' OR ') };
  if (term.tagRowIds.length === 0) return textCondition;
  const tagCondition = createTagCondition(term.tagRowIds);
  return {
    ...textCondition,
    selects: [...textCondition.selects, ...tagCondition.selects],
    probe: composeSql`${tagCondition.probe} OR ${textCondition.probe}`,
  };
}

/** A tag id that no longer exists is ignored. */
async function resolveTagConditions(sql: SqlSession, tagIds: readonly string[]): Promise<Condition[]> {
  if (tagIds.length === 0) return [];
  return (await findRowIds(sql, 'tag', tagIds)).map((rowId) => createTagCondition([rowId]));
}

const negateCondition = (condition: Condition): Condition => ({ ...condition, isNegated: true });

export async function resolveFilter(sql: SqlSession, filter: EntryFilter): Promise<ResolvedFilter> {
  const terms = await resolveTerms(sql, filter.text);
  const conditions = [
    ...terms.map(createTermCondition),
    ...(await resolveTagConditions(sql, filter.tagIds)),
    ...(await resolveTagConditions(sql, filter.excludedTagIds)).map(negateCondition),
  ];
  if (filter.isUntagged) conditions.push(UNTAGGED_CONDITION);
  if (filter.kinds.length > 0) conditions.push(createColumnCondition('kind', filter.kinds));
  if (filter.scope === 'queued') conditions.push(QUEUED_CONDITION);
  // The queue is the short posting list, so the library is "not queued".
  if (filter.scope === 'library') conditions.push(negateCondition(QUEUED_CONDITION));
  return { terms, conditions };
}
