// The one database connection, behind a mutex.
import { Mutex } from 'async-mutex';
import type { SqlConnection, SqliteService, SqlValue } from '../services';
import { migrateDatabase } from './migrate';
import { runTransaction } from './transaction';

/** An array is bound as JSON text, for `json_each(?)`. */
export type SqlParameter = SqlValue | readonly unknown[];

export interface SqlSession {
  queryRows<Row>(statement: string, ...parameters: SqlParameter[]): Promise<Row[]>;
  queryRow<Row>(statement: string, ...parameters: SqlParameter[]): Promise<Row | undefined>;
  /** The first column of every row. */
  queryColumn<Value extends SqlValue>(statement: string, ...parameters: SqlParameter[]): Promise<Value[]>;
  /** The first column of the first row; 0 for NULL or no row. */
  queryNumber(statement: string, ...parameters: SqlParameter[]): Promise<number>;
  /** Parses the JSON text in the first column of the first row, which must exist. */
  queryJson<Value>(statement: string, ...parameters: SqlParameter[]): Promise<Value>;
  runStatement(statement: string, ...parameters: SqlParameter[]): Promise<void>;
}

/** Each callback holds the mutex, so it must not call the Database again. */
export interface Database {
  runRead<Result>(callback: (sql: SqlSession) => Promise<Result>): Promise<Result>;
  /** Runs the callback in one transaction. */
  runWrite<Result>(callback: (sql: SqlSession) => Promise<Result>): Promise<Result>;
  /** Deletes the database, calls `deleteOtherData`, and opens an empty database. */
  recreateDatabase(deleteOtherData: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
`;

async function openMigratedConnection(sqlite: SqliteService): Promise<SqlConnection> {
  const connection = await sqlite.openConnection();
  try {
    // Migration comes first: it refuses a newer database before a pragma can write to it.
    await migrateDatabase(connection);
    await connection.executeScript(CONNECTION_PRAGMAS);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

function createSession(getConnection: () => SqlConnection): SqlSession {
  const queryRows = <Row>(statement: string, ...parameters: SqlParameter[]): Promise<Row[]> =>
    getConnection().query<Row>(
      statement,
      parameters.map((value) =>
        typeof value === 'object' && value !== null ? JSON.stringify(value) : value,
      ),
    );
  const queryColumn = async <Value>(statement: string, ...parameters: SqlParameter[]): Promise<Value[]> =>
    (await queryRows<object>(statement, ...parameters)).map((row) => Object.values(row)[0] as Value);
  return {
    queryRows,
    queryColumn,
    queryRow: async <Row>(statement: string, ...parameters: SqlParameter[]) =>
      (await queryRows<Row>(statement, ...parameters))[0],
    queryNumber: async (statement, ...parameters) =>
      (await queryColumn<number>(statement, ...parameters))[0] ?? 0,
    queryJson: async <Value>(statement: string, ...parameters: SqlParameter[]) =>
      JSON.parse(String((await queryColumn(statement, ...parameters))[0])) as Value,
    runStatement: async (statement, ...parameters) => void (await queryRows(statement, ...parameters)),
  };
}

export async function openDatabase(sqlite: SqliteService): Promise<Database> {
  const mutex = new Mutex();
  let connection = await openMigratedConnection(sqlite);
  const session = createSession(() => connection);
  return {
    runRead: (callback) => mutex.runExclusive(() => callback(session)),
    runWrite: (callback) => mutex.runExclusive(() => runTransaction(connection, () => callback(session))),
    recreateDatabase: (deleteOtherData) =>
      mutex.runExclusive(async () => {
        await connection.close();
        try {
          await sqlite.deleteDatabase();
          await deleteOtherData();
        } finally {
          connection = await openMigratedConnection(sqlite);
        }
      }),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
