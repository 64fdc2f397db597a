// "Test key": the normal request with a fixed sample, because listing models succeeds without credit.
import type { CoreContext } from '../context';
import type { AiRequestOptions } from './aiClient';
import { AI_FAILURES, type AiResult } from './aiResults';
import { readAiConnection, recordKeyState } from './aiConnection';
import { requestTags, type TagRequest } from './requestTags';

const SAMPLE_REQUEST: TagRequest = {
  title: 'Train ticket',
  text: 'Lisbon to Porto, coach 4, seat 21',
  existingTags: ['travel'],
};

/** Outcome "suggestions" is a pass, and lets automatic requests resume after a rejection. */
export async function testAiKey(context: CoreContext, options: AiRequestOptions = {}): Promise<AiResult> {
  const connection = await context.database.runRead((sql) => readAiConnection(context, sql));
  if (!connection) return AI_FAILURES.notConfigured;
  const result = await requestTags(context, connection, SAMPLE_REQUEST, options);
  if (result.outcome === 'suggestions') await recordKeyState(context, connection, 'present');
  return result;
}
