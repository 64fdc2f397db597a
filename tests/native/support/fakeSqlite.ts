// expo-sqlite's native module on better-sqlite3.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createNodeSqlite } from '../../../dev/node/sqlite';

class NativeDatabase {
  constructor(uri, options) {
    Object.assign(this, { uri, options });
  }
  async initAsync() {
    this.connection = await createNodeSqlite(fileURLToPath(this.uri)).openConnection();
  }
  execAsync(sql) {
    return this.connection.executeScript(sql);
  }
  async prepareAsync(statement, sql) {
    statement.sql = sql;
  }
  async closeAsync() {
    if (this.options.finalizeUnusedStatementsBeforeClosing !== false)
      throw new Error('FTS5 statements were finalized twice');
    await this.connection.close();
  }
}

class NativeStatement {
  async runAsync(database, parameters) {
    this.rows = await database.connection.query(this.sql, Object.values(parameters));
    return { firstRowValues: Object.values(this.rows[0] ?? {}) };
  }
  async getColumnNamesAsync() {
    return Object.keys(this.rows[0] ?? {});
  }
  async getAllAsync() {
    return this.rows.slice(1).map(Object.values);
  }
  async finalizeAsync() {}
}

export const fakeSqlite = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async (uri) => mkdirSync(dirname(fileURLToPath(uri)), { recursive: true }),
};
