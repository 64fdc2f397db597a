// The database on expo-sqlite.
import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { FileService, SqliteService } from '../core/services';
import { getDirectoryUri } from './files';

export function createSqliteService(files: FileService): SqliteService {
  const directory = getDirectoryUri(new Directory(Paths.document, 'SQLite'));
  return {
    async openConnection() {
      const database = await openDatabaseAsync(
        'tagnook.db',
        // The default finalizes FTS5's own statements a second time, which crashes on close.
        { finalizeUnusedStatementsBeforeClosing: false },
        directory,
      );
      return {
        executeScript: (sql) => database.execAsync(sql),
        query: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
        close: () => database.closeAsync(),
      };
    },
    // deleteDatabaseAsync would leave the -wal, -shm and -journal files.
    deleteDatabase: () => files.deletePath(directory),
  };
}
