// SQLite with FTS5 on the OPFS access handle pool, which only a worker can use.
import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../core/services';
import { ignoreMissingEntry, STAGED_DATABASE_NAME } from '../browser/opfs';

const POOL_DIRECTORY_NAME = 'sqlite';
const DATABASE_PATH = '/tagnook.db';
const UNLOCK_POLL_INTERVAL_MS = 25;

/** Resolves when no other worker has an access handle on a file under `entry`. */
async function waitUntilUnlocked(entry: FileSystemHandle): Promise<void> {
  if (entry instanceof FileSystemDirectoryHandle) {
    await Promise.all((await Array.fromAsync(entry.values())).map(waitUntilUnlocked));
    return;
  }
  try {
    (await (entry as FileSystemFileHandle).createSyncAccessHandle()).close();
  } catch (error) {
    if (!(error instanceof DOMException) || error.name !== 'NoModificationAllowedError') throw error;
    await new Promise((resolve) => setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS));
    await waitUntilUnlocked(entry);
  }
}

async function installPool(): Promise<SAHPoolUtil> {
  const root = await navigator.storage.getDirectory();
  // After a reload the previous worker can outlive its page. Installing the pool would then fail, and a failed
  // installation deletes the pool's directory.
  const [sqlite] = await Promise.all([
    sqliteModule,
    root.getDirectoryHandle(POOL_DIRECTORY_NAME, { create: true }).then(waitUntilUnlocked),
  ]);
  const installedPool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY_NAME });
  const stagedFile = await root.getFileHandle(STAGED_DATABASE_NAME).catch(ignoreMissingEntry);
  if (stagedFile) {
    await installedPool.wipeFiles();
    await installedPool.importDb(DATABASE_PATH, await (await stagedFile.getFile()).arrayBuffer());
    await root.removeEntry(STAGED_DATABASE_NAME);
  }
  return installedPool;
}

// The library warns that its other OPFS file system, which is not used here, lacks cross-origin isolation.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const sqliteModule = initializeSqlite();
let pool: SAHPoolUtil | undefined;
let database: Database;

const sqliteWorker = {
  async openDatabase(): Promise<void> {
    pool ??= await installPool();
    database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
    // The pool has no shared memory, so WAL mode needs the exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
  },
  executeScript: (sql: string): void => void database.exec(sql),
  queryRows: (sql: string, parameters: readonly SqlValue[]): unknown[] =>
    database.selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  closeDatabase: (): void => database.close(),
  deleteDatabase: async (): Promise<void> => pool?.wipeFiles(),
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
