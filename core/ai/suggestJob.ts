// Asks for a new capture's tags and, with auto-sort on, sorts it. A failed request leaves it unsuggested.
import type { JobHandler } from '../jobs/jobHandler';
import { readAiConfig } from './aiConfig';
import { readAiConnection } from './aiConnection';
import { readTagRequest, requestTags } from './requestTags';
import { sortItems } from './sortItems';
import { writeSuggestions } from './suggestions';

export const suggestJob: JobHandler = {
  async runJob(context, { item, itemRowId, checkCancellation, skipRetryDelays }) {
    const { database, services } = context;
    const connection = await database.runRead((sql) => readAiConnection(context, sql));
    const request = await database.runRead((sql) => readTagRequest(sql, item.id));
    if (!connection || !request) return {};
    const result = await requestTags(context, connection, request, {
      skipRetryDelays,
      canSendRequest: () => checkCancellation().then(() => true),
    });
    // A rejection while the device is offline keeps the job for the next connection.
    if (result.outcome === 'offline' && !(await services.network.isOnline()))
      throw new Error(`Device went offline during the request for itemId=${item.id}`);
    if (result.outcome !== 'suggestions') return {};
    const { autoSort } = await database.runRead(readAiConfig);
    return {
      affectsOtherRows: autoSort,
      async commitResult(sql) {
        await writeSuggestions(sql, itemRowId, result.suggestions);
        if (autoSort) await sortItems(context, sql, [itemRowId]);
      },
    };
  },
};
