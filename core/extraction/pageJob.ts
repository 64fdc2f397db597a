// Fetches a link's title and text. A link is requested once: only going offline leads to another attempt.
import type { CoreContext } from '../context';
import type { JobHandler } from '../jobs/jobHandler';
import { getPreference } from '../preferences';
import { type ExtractionResult, prepareJobResult, writeExtractionState } from './extractionResult';
import { fetchPage } from './pages/fetchPage';
import { readPage } from './pages/readPage';

async function extractPage(
  context: CoreContext,
  linkUrl: string,
  checkCancellation: () => Promise<void>,
): Promise<ExtractionResult> {
  if (!getPreference(context, 'fetchPageTitles')) return { reason: 'page_fetch_off' };
  const { network } = context.services;
  const response = await fetchPage(network, linkUrl).catch(() => null);
  if (!response?.isComplete && !(await network.isOnline()))
    throw new Error('The device went offline during the request');
  await checkCancellation();
  return response ? readPage(response, linkUrl) : { reason: 'page_unavailable' };
}

export const pageJob: JobHandler = {
  runJob: async (context, { item, itemRowId, checkCancellation }) =>
    prepareJobResult(itemRowId, await extractPage(context, item.uri, checkCancellation)),
  commitFailure: (sql, itemRowId) => writeExtractionState(sql, itemRowId, 'page_unavailable'),
};
