// SQLite in a file, on better-sqlite3.
import { rm } from 'node:fs/promises';
import BetterSqlite from 'better-sqlite3';
import type { SqliteService, SqlValue } from '../../core/services';

export function createNodeSqlite(databasePath: string): SqliteService {
  return {
    async openConnection() {
      const database = new BetterSqlite(databasePath);
      return {
        executeScript: async (sql) => void database.exec(sql),
        async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
          const statement = database.prepare<unknown[], Row>(sql);
          // better-sqlite3 treats ?1 as a parameter named "1".
          const bindings = /\?\d/.test(sql)
            ? Object.fromEntries(parameters.map((value, index) => [index + 1, value]))
            : parameters;
          if (statement.reader) return statement.all(bindings);
          statement.run(bindings);
          return [];
        },
        close: async () => void database.close(),
      };
    },
    async deleteDatabase() {
      for (const suffix of ['', '-wal', '-shm', '-journal']) await rm(databasePath + suffix, { force: true });
    },
  };
}
