// The SQLite service: a connection to the SQLite worker.
import { wrap } from 'comlink';
import { UserFacingError } from '../../core/errors';
import type { SqliteService, SqlValue } from '../../core/services';
import type { SqliteWorker } from '../workers/sqliteWorker';
import { acquireTabLock } from './tabLock';

declare global {
  interface Window {
    /** Started by dev/public/index.html. */
    sqliteWorker: Worker;
  }
}

/** No connection opens before `fileSystemReady` resolves, so the app never renders an unloadable file URI. */
export function createBrowserSqlite(fileSystemReady: Promise<void>): SqliteService {
  const worker = wrap<SqliteWorker>(window.sqliteWorker);
  let hasTabLock = false;
  return {
    async openConnection() {
      hasTabLock ||= await acquireTabLock();
      if (!hasTabLock)
        throw new UserFacingError('Tagnook is open in another tab. Close that tab, then try again.');
      await Promise.all([worker.openDatabase(), fileSystemReady]);
      return {
        executeScript: (sql) => worker.executeScript(sql),
        query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
          worker.queryRows(sql, parameters) as Promise<Row[]>,
        close: () => worker.closeDatabase(),
      };
    },
    deleteDatabase: () => worker.deleteDatabase(),
  };
}
