// The job table: what is enqueued for an item, and how much is left.
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import type { Item, ItemKind } from '../models';
import type { JobType } from './jobHandler';

/** The jobs that an item needs when it is captured or restored, apart from AI. */
export function getRequiredJobTypes({
  kind,
  extractionState,
}: Pick<Item, 'kind' | 'extractionState'>): JobType[] {
  const types: JobType[] = [];
  // A link has its content key from the start.
  if (kind !== 'link') types.push('duplicate');
  if (kind === 'image' || kind === 'pdf') types.push('thumbnail');
  if (extractionState === 'pending') types.push(kind === 'link' ? 'page' : 'extract');
  return types;
}

export function enqueueJobs(
  sql: SqlSession,
  jobs: readonly { itemRowId: number; type: JobType }[],
): Promise<void> {
  return sql.runStatement(
    `INSERT OR IGNORE INTO job (item_id, type) SELECT value ->> 'itemRowId', value ->> 'type' FROM json_each(?)`,
    jobs,
  );
}

/** Enqueues nothing unless a provider is chosen and its key is set and not rejected. */
export function enqueueSuggestionJobs(sql: SqlSession, itemRowIds: readonly number[]): Promise<void> {
  return sql.runStatement(
    `INSERT OR IGNORE INTO job (item_id, type)
     SELECT value, 'suggest' FROM ai_config CROSS JOIN json_each(?) WHERE provider <> 'off' AND key_state = 'present'`,
    itemRowIds,
  );
}

/** "Try again": reads the file or the page once more, with a new attempt count. */
export function retryExtraction(context: CoreContext, itemId: string): Promise<void> {
  return commitChange(context, async (sql) => {
    const row = await sql.queryRow<{ id: number; kind: ItemKind }>(
      `UPDATE item SET extraction_state = 'pending', extraction_reason = NULL
       WHERE uuid = ? AND extraction_state IN ('failed', 'n/a') RETURNING id, kind`,
      itemId,
    );
    if (!row) return;
    const types = getRequiredJobTypes({ kind: row.kind, extractionState: 'pending' });
    await enqueueJobs(
      sql,
      types.map((type) => ({ itemRowId: row.id, type })),
    );
  });
}

export interface ExtractionBacklog {
  fileCount: number;
  /** These wait while the device is offline. */
  linkCount: number;
}

export function getExtractionBacklog(context: CoreContext): Promise<ExtractionBacklog> {
  return context.database.runRead(async (sql) => {
    const countJobs = (type: JobType): Promise<number> =>
      sql.queryNumber('SELECT count(*) FROM job WHERE type = ?', type);
    return { fileCount: await countJobs('extract'), linkCount: await countJobs('page') };
  });
}
