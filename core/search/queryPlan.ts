// Decides which conditions are read from the index and which are tested per candidate. A condition that many
// items meet has a long posting list, but few candidates need to be tested before a page is full.
import type { SqlSession } from '../db/database';
import { composeSql, joinFragments, type SqlFragment } from '../db/sqlFragment';
import type { SortOrder } from '../models';
import type { Condition } from './conditions';

/** In both lists the most selective condition is first. */
export interface QueryPlan {
  /** Their index reads give the candidates. */
  mergedConditions: Condition[];
  probedConditions: Condition[];
  /** After this many candidates, probing has cost as much as merging every condition would. */
  candidateLimit: number;
}

interface Estimates {
  itemCount: number;
  /** Ascending. */
  passRates: { condition: Condition; passRate: number }[];
}

const SAMPLE_SIZE = 32;
const MAX_PLANNED_CONDITION_COUNT = 16;
const EXCLUSION_LIMIT_FACTOR = 5;
/** Measured microseconds per candidate, and per posting. Only their ratios matter. */
const PROBE_COSTS = { token: 3, text: 7, eagerText: 7 };
const POSTING_COSTS = { merged: 0.25, skipped: 0.03, collected: 0.5 };

export function buildProbe({ probe, isNegated }: Condition): SqlFragment {
  return isNegated ? composeSql`NOT (${probe})` : composeSql`(${probe})`;
}

/** True when a merge in date order has no long posting list to skip through or to collect. */
function isMergeCheap(conditions: readonly Condition[]): boolean {
  const required = conditions.filter(({ isNegated }) => !isNegated);
  if (required.some(({ accessType }) => accessType === 'eagerText')) return false;
  return required.length === 1 || required.every(isTextOnly);
}

async function estimateFromSample(sql: SqlSession, conditions: readonly Condition[]): Promise<Estimates> {
  const totals = conditions.map((condition) => composeSql`total(${buildProbe(condition)})`);
  // UUIDs are random, so the lowest ones are a uniform sample. It rarely changes, so its pages stay cached.
  const [sampleSize, highestUuid, passCounts] = await sql.queryJson<[number, string, number[]]>(
    ...composeSql`SELECT json_array(count(*), max(uuid), json_array(${joinFragments(totals, ', ')}))
      FROM (SELECT id, uuid FROM item ORDER BY uuid LIMIT ${SAMPLE_SIZE}) AS candidate`,
  );
  // The sample covers the same fraction of all items as of the UUID range.
  const sampledFraction = sampleSize < SAMPLE_SIZE ? 1 : parseInt(highestUuid.slice(0, 8), 16) / 2 ** 32 || 1;
  return {
    itemCount: sampleSize / sampledFraction,
    passRates: conditions
      // A condition that no sampled item meets is taken to be rare, not empty.
      .map((condition, index) => ({ condition, passRate: (passCounts[index] || 0.25) / (sampleSize || 1) }))
      .sort((first, second) => first.passRate - second.passRate),
  };
}

const isTextOnly = ({ selects }: Condition): boolean => selects.length === 0;
const isUnion = ({ selects, textExpression }: Condition): boolean =>
  selects.length + Number(!!textExpression) > 1;

/** The cost per posting of merging `condition` too: before the first row, and as the merge passes the posting. */
function getPostingCosts(
  condition: Condition,
  merged: readonly Condition[],
): { initialCost: number; scanCost: number } {
  const isCollected = condition.accessType === 'eagerText' || (isUnion(condition) && merged.some(isUnion));
  const isSkipped = isTextOnly(condition) && merged.some(isTextOnly);
  return {
    initialCost: isCollected ? POSTING_COSTS.collected : 0,
    scanCost: isSkipped ? POSTING_COSTS.skipped : POSTING_COSTS.merged,
  };
}

/** Plans a read of the first `maxCount` matches. The plan affects only speed: every plan gives the same rows. */
export async function planQuery(
  sql: SqlSession,
  conditions: readonly Condition[],
  sortOrder: SortOrder,
  maxCount: number,
): Promise<QueryPlan> {
  // Exclusions alone, as in the unfiltered library, usually let most items pass.
  if (conditions.every(({ isNegated }) => isNegated) && conditions.length <= MAX_PLANNED_CONDITION_COUNT) {
    return {
      mergedConditions: [],
      probedConditions: [...conditions],
      candidateLimit: EXCLUSION_LIMIT_FACTOR * maxCount,
    };
  }
  if (
    conditions.length > MAX_PLANNED_CONDITION_COUNT ||
    (sortOrder !== 'title' && isMergeCheap(conditions))
  ) {
    return { mergedConditions: [...conditions], probedConditions: [], candidateLimit: 0 };
  }
  const { itemCount, passRates } = await estimateFromSample(sql, conditions);
  const matchCount = passRates.reduce((count, { passRate }) => count * passRate, itemCount);
  const scannedFraction = Math.min(1, maxCount / matchCount);
  // The title order needs all merged matches before it has the first candidate.
  const mergedFraction = sortOrder === 'title' ? 1 : scannedFraction;

  const plan: QueryPlan = { mergedConditions: [], probedConditions: [], candidateLimit: 0 };
  let candidateCount = itemCount * scannedFraction;
  for (const { condition, passRate } of passRates) {
    const { accessType, isNegated } = condition;
    const { initialCost, scanCost } = getPostingCosts(condition, plan.mergedConditions);
    const postingCost = initialCost + mergedFraction * scanCost;
    const postingCount = itemCount * (isNegated ? 1 - passRate : passRate);
    const breakEvenCount = (postingCount * postingCost) / PROBE_COSTS[accessType];
    if (candidateCount < breakEvenCount || (isNegated && sortOrder === 'title')) {
      plan.probedConditions.push(condition);
      plan.candidateLimit += Math.ceil(breakEvenCount + 2 * Math.min(maxCount, itemCount));
    } else {
      plan.mergedConditions.push(condition);
    }
    candidateCount *= passRate;
  }
  return plan;
}
