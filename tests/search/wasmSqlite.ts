// An in-memory database on SQLite 3.50, the version that expo-sqlite ships. Jest cannot load the ES module, so it
// runs in a worker thread. Every number is bound as REAL.
import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { SqliteService } from '../../core/services';

export function createWasmSqlite(): SqliteService {
  return {
    async openConnection() {
      const worker = new Worker(join(__dirname, 'wasmSqliteWorker.mjs'));
      async function sendRequest(request: object) {
        worker.postMessage(request);
        const [{ rowsJson, errorMessage }] = await once(worker, 'message');
        if (errorMessage) throw new Error(errorMessage);
        return JSON.parse(rowsJson);
      }
      return {
        executeScript: (sql) => sendRequest({ sql }),
        query: (sql, parameters = []) => sendRequest({ sql, parameters }),
        close: async () => void (await worker.terminate()),
      };
    },
    deleteDatabase: async () => undefined,
  };
}
