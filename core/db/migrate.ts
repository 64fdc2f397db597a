// Brings a database to the current version, one transaction per numbered migration.
import { NewerDatabaseError } from '../errors';
import type { SqlConnection } from '../services';
import { INITIAL_SCHEMA } from './migrations/001_initialSchema';
import { runTransaction } from './transaction';

/** The script at index N leads from user_version N to N + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export async function migrateDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, () =>
      connection.executeScript(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
