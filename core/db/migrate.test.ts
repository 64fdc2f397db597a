import { readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createNodeSqlite } from '../../dev/node/sqlite';
import { createTemporaryDirectory } from '../../tests/support/testCore';
import { NewerDatabaseError } from '../errors';
import type { SqlConnection } from '../services';
import { openDatabase } from './database';
import { migrateDatabase, MIGRATIONS } from './migrate';

let databasePath: string;
beforeEach(() => {
  databasePath = join(createTemporaryDirectory(), 'tagnook.db');
});

async function runWithConnection(callback: (connection: SqlConnection) => Promise<unknown>) {
  const connection = await createNodeSqlite(databasePath).openConnection();
  return callback(connection).finally(() => connection.close());
}

const queryRows = (statement: string) => runWithConnection((connection) => connection.query(statement));
const runMigrations = (scripts?: string[]) =>
  runWithConnection((connection) => migrateDatabase(connection, scripts));

async function expectRefusedAndUntouched(expectedError: object) {
  const bytes = readFileSync(databasePath);
  await expect(openDatabase(createNodeSqlite(databasePath))).rejects.toEqual(expectedError);
  expect(readFileSync(databasePath).equals(bytes)).toBe(true);
  expect(readdirSync(dirname(databasePath))).toEqual(['tagnook.db']);
}

test('a new database gets the current version, and a second start runs no script again', async () => {
  await runMigrations();
  await runMigrations();
  expect(await queryRows('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('a failed migration rolls back whole, and a later start continues from it', async () => {
  const firstScript = 'CREATE TABLE sample (value); INSERT INTO sample VALUES (1)';
  const secondScript = 'ALTER TABLE sample ADD COLUMN extra; UPDATE sample SET value = value + 1';
  await expect(runMigrations([firstScript, `${secondScript}; DROP TABLE absent`])).rejects.toMatchObject({
    message: 'no such table: absent',
  });
  expect(await queryRows('SELECT * FROM sample, pragma_user_version')).toEqual([
    { value: 1, user_version: 1 },
  ]);
  await runMigrations([firstScript, secondScript]);
  expect(await queryRows('SELECT * FROM sample, pragma_user_version')).toEqual([
    { value: 2, extra: null, user_version: 2 },
  ]);
});

test.each(['WAL', 'DELETE'])('a newer database in journal mode %s is refused and untouched', async (mode) => {
  await runMigrations([...MIGRATIONS, 'CREATE TABLE future (value)']);
  await queryRows(`PRAGMA journal_mode = ${mode}`);
  await expectRefusedAndUntouched(expect.any(NewerDatabaseError));
});

test('a file that is no database is refused and untouched', async () => {
  writeFileSync(databasePath, 'not a database '.repeat(500));
  await expectRefusedAndUntouched(expect.objectContaining({ code: 'SQLITE_NOTADB' }));
});

test.each([
  ['truncated', () => truncateSync(databasePath, 5000)],
  [
    'overwritten after its header',
    () => writeFileSync(databasePath, readFileSync(databasePath).fill(0xff, 100)),
  ],
])('a database that is %s is refused and untouched', async (_, damageFile) => {
  await (await openDatabase(createNodeSqlite(databasePath))).close();
  damageFile();
  await expectRefusedAndUntouched(expect.objectContaining({ code: 'SQLITE_CORRUPT' }));
});
