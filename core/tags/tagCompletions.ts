// Orders all tags by how likely the user is to want each one on the given items.
import type { CoreContext } from '../context';
import type { SqlParameter, SqlSession } from '../db/database';
import { findRowIds } from '../db/rowIds';
import { hasStoredFile, type ItemKind, type Tag } from '../models';
import { getQueryTerms } from '../text/terms';
import { parseWebUrl } from '../text/urls';
import { TAG_COLUMNS_SQL } from './tagRows';

export interface TagCompletion extends Tag {
  /** How many of the given items have the tag. */
  coverage: 'all' | 'some' | 'none';
}

/**
 * All weights but `text` multiply the fraction of related items that have the tag. A source that was used with
 * many tags, such as a photo gallery, therefore counts for less than a word in the text. Recency breaks ties.
 */
const SIGNAL_WEIGHTS = { chosenTag: 8, domain: 5, sourceApp: 3, text: 2, kind: 1 };
const SAMPLE_ITEM_COUNT = 10;
const SAMPLE_TERMS_LENGTH = 20_000;
const RELATED_ITEM_COUNT = 200;

type TagRow = Tag & { rowId: number; itemCount: number };

interface SampleItem {
  terms: string;
  kind: ItemKind;
  uri: string;
  sourceApp: string | null;
}

/** A set of other items whose tags are evidence. `statement` selects their row ids as `id`. */
interface RelatedItems {
  weight: number;
  statement: string;
  parameter: SqlParameter;
}

function listRelatedItemSets(chosenTags: readonly TagRow[], samples: readonly SampleItem[]): RelatedItems[] {
  const createSets = (weight: number, statement: string, parameters: SqlParameter[]): RelatedItems[] => {
    const distinctParameters = [...new Set(parameters)].slice(0, SAMPLE_ITEM_COUNT);
    return distinctParameters.map((parameter) => ({
      weight: weight / distinctParameters.length,
      statement,
      parameter,
    }));
  };
  return [
    ...createSets(
      SIGNAL_WEIGHTS.chosenTag,
      'SELECT item_id AS id FROM item_tag WHERE tag_id = ?1 ORDER BY 1 DESC',
      chosenTags.map(({ rowId }) => rowId),
    ),
    ...createSets(
      SIGNAL_WEIGHTS.domain,
      // "0" is the character after "/", so the range holds every canonical URL of the origin.
      `SELECT id FROM item WHERE content_key >= ?1 || '/' AND content_key < ?1 || '0'`,
      samples.flatMap(({ uri }) => parseWebUrl(uri)?.origin ?? []),
    ),
    ...createSets(
      SIGNAL_WEIGHTS.sourceApp,
      'SELECT id FROM item WHERE source_app = ?1 ORDER BY 1 DESC',
      samples.flatMap(({ sourceApp }) => sourceApp ?? []),
    ),
    // iOS and the pickers name no source app, so the newest tagged files of the same kind stand for it.
    ...createSets(
      SIGNAL_WEIGHTS.kind,
      'SELECT rowid AS id FROM tag_fts WHERE tag_fts MATCH ?1 ORDER BY 1 DESC',
      samples.flatMap(({ kind, sourceApp }) =>
        sourceApp === null && hasStoredFile(kind) ? `${kind} NOT untagged` : [],
      ),
    ),
  ];
}

async function scoreRelatedTags(
  sql: SqlSession,
  itemRowIds: readonly number[],
  relatedSets: readonly RelatedItems[],
): Promise<Map<number, number>> {
  const scores = new Map<number, number>();
  for (const { weight, statement, parameter } of relatedSets) {
    const fractions = await sql.queryRows<{ tagRowId: number; fraction: number }>(
      `WITH related AS MATERIALIZED (
         SELECT id FROM (${statement} LIMIT ${RELATED_ITEM_COUNT + itemRowIds.length}) AS candidate
         WHERE id NOT IN (SELECT value FROM json_each(?2)) AND EXISTS (SELECT 1 FROM item_tag WHERE item_id = candidate.id)
       )
       SELECT tag_id AS tagRowId, count(*) * 1.0 / (SELECT count(*) FROM related) AS fraction
       FROM related CROSS JOIN item_tag ON item_id = related.id GROUP BY 1`,
      parameter,
      itemRowIds,
    );
    for (const { tagRowId, fraction } of fractions)
      scores.set(tagRowId, (scores.get(tagRowId) ?? 0) + weight * fraction);
  }
  return scores;
}

function createTextMatcher(samples: readonly SampleItem[]): (tagName: string) => boolean {
  const itemTerms = new Set(samples.flatMap(({ terms }) => terms.split(' ')));
  // Tags are often the plural of a word in the text, or the reverse.
  const hasTerm = (term: string): boolean =>
    itemTerms.has(term) ||
    (term.length > 3 && (itemTerms.has(`${term}s`) || itemTerms.has(term.replace(/s$/, ''))));
  return (tagName) => {
    const terms = getQueryTerms(tagName);
    return terms.length > 0 && terms.every(hasTerm);
  };
}

/** With no items, the order is recency alone. Narrow the result with `filterTagsByText`. */
export function listTagCompletions(
  context: CoreContext,
  itemIds: readonly string[],
): Promise<TagCompletion[]> {
  return context.database.runRead(async (sql) => {
    const itemRowIds = await findRowIds(sql, 'item', itemIds);
    const tags = await sql.queryRows<TagRow>(
      `SELECT tag.id AS rowId, ${TAG_COLUMNS_SQL}, coalesce(itemCount, 0) AS itemCount FROM tag LEFT JOIN (
         SELECT tag_id, count(*) AS itemCount FROM json_each(?) CROSS JOIN item_tag ON item_id = value GROUP BY 1
       ) ON tag_id = tag.id ORDER BY used_at DESC, tag.id DESC`,
      itemRowIds,
    );
    if (tags.length === 0) return [];
    const samples = await sql.queryRows<SampleItem>(
      `SELECT lower(concat_ws(' ', item_header.terms, substr(item_text.terms, 1, ${SAMPLE_TERMS_LENGTH}))) AS terms,
         kind, uri, source_app AS sourceApp
       FROM item JOIN item_header ON item_header.item_id = id LEFT JOIN item_text ON item_text.item_id = id
       WHERE id IN (SELECT value FROM json_each(?))`,
      itemRowIds.slice(0, SAMPLE_ITEM_COUNT),
    );
    const chosenTags = tags.filter(({ itemCount }) => itemCount > 0);
    const relatedScores = await scoreRelatedTags(sql, itemRowIds, listRelatedItemSets(chosenTags, samples));
    const isInText = createTextMatcher(samples);
    return tags
      .map(({ rowId, itemCount, ...tag }) => ({
        completion: { ...tag, coverage: getCoverage(itemCount, itemRowIds.length) },
        score: (relatedScores.get(rowId) ?? 0) + (isInText(tag.name) ? SIGNAL_WEIGHTS.text : 0),
      }))
      .sort((first, second) => second.score - first.score)
      .map(({ completion }) => completion);
  });
}

function getCoverage(taggedCount: number, itemCount: number): TagCompletion['coverage'] {
  if (taggedCount === 0) return 'none';
  return taggedCount === itemCount ? 'all' : 'some';
}
