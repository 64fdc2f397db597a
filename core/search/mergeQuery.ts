// Combines the index reads of conditions in a compound SELECT, which SQLite merges in id order and stops at LIMIT.
import { composeSql, joinFragments, type SqlFragment } from '../db/sqlFragment';
import type { Condition } from './conditions';

function selectTextMatches(expressions: readonly string[]): SqlFragment {
  return ['SELECT rowid AS id FROM text_fts(?)', expressions.join(' AND ')];
}

/** Their intersection is the items that meet all `conditions`. The last condition with two reads comes first. */
function listUnions(conditions: readonly Condition[]): SqlFragment[][] {
  // Within one expression FTS5 skips ahead, which a merge cannot. So text-only conditions narrow every text read.
  const sharedExpressions = conditions.flatMap(({ selects, textExpression }) =>
    textExpression && selects.length === 0 ? textExpression : [],
  );
  const unions = conditions
    .filter(({ selects }) => selects.length > 0)
    .map(({ selects, textExpression }) =>
      textExpression ? [selectTextMatches([...sharedExpressions, textExpression]), ...selects] : selects,
    )
    .reverse()
    .sort((first, second) => second.length - first.length);
  if (sharedExpressions.length > 0) unions.push([selectTextMatches(sharedExpressions)]);
  return unions.length > 0 ? unions : [[['SELECT id FROM item']]];
}

/** An ordered SELECT of `id`, without LIMIT. It starts after `afterRowId` when that is given. */
export function buildMergeQuery(
  conditions: readonly Condition[],
  direction: 'ASC' | 'DESC' = 'ASC',
  afterRowId?: number,
): SqlFragment {
  const applyBound = (select: SqlFragment): SqlFragment =>
    afterRowId === undefined
      ? select
      : composeSql`SELECT id FROM (${select}) WHERE id ${[direction === 'ASC' ? '>' : '<']} ${afterRowId}`;
  const unions = listUnions(conditions.filter(({ isNegated }) => !isNegated));
  const operands = unions.map((selects, index) => {
    const union = joinFragments(selects.map(applyBound), ' UNION ');
    // Compound operators group from the left, so only the first UNION streams; SQLite sorts the others.
    return index === 0 || selects.length === 1 ? union : composeSql`SELECT id FROM (${union})`;
  });
  const exclusions = conditions.flatMap(({ isNegated, selects }) =>
    isNegated ? selects.map(applyBound) : [],
  );
  return composeSql`${joinFragments([joinFragments(operands, ' INTERSECT '), ...exclusions], ' EXCEPT ')} ORDER BY 1 ${[direction]}`;
}
