// The one path from the app's data to a provider. The client, with axios and zod, loads on first use.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import type { AiRequestOptions } from './aiClient';
import type { AiResult } from './aiResults';
import { isKeyCurrent, recordKeyState } from './aiConnection';
import { MAX_SENT_TEXT_LENGTH } from './prompt';
import type { AiConnection } from './providers';

/** Everything that leaves the device. */
export interface TagRequest {
  title: string;
  text: string;
  existingTags: string[];
}

/** Null unless the item is in the queue. */
export async function readTagRequest(sql: SqlSession, itemId: string): Promise<TagRequest | null> {
  const row = await sql.queryRow<Pick<TagRequest, 'title' | 'text'>>(
    `SELECT title, ifnull(substr(body, 1, ${MAX_SENT_TEXT_LENGTH}), '') AS text
     FROM item LEFT JOIN item_text ON item_id = id WHERE uuid = ? AND status = 'queued'`,
    itemId,
  );
  if (!row) return null;
  return { ...row, existingTags: await sql.queryColumn('SELECT name FROM tag ORDER BY used_at DESC, name') };
}

/** Records a rejected key. No retry is sent once AI is off or the key has changed. */
export async function requestTags(
  context: CoreContext,
  connection: AiConnection,
  { title, text, existingTags }: TagRequest,
  options: AiRequestOptions,
): Promise<AiResult> {
  const { createAiClient } = await import('./aiClient');
  const client = createAiClient(context.services.network, connection, {
    ...options,
    canSendRequest: async () =>
      ((await options.canSendRequest?.()) ?? true) &&
      context.database.runRead((sql) => isKeyCurrent(context, sql, connection)),
  });
  const result = await client.suggestTags(title, text, existingTags);
  if (result.outcome === 'key_rejected') await recordKeyState(context, connection, 'rejected');
  return result;
}
