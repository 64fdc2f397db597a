// Commits all of a callback's statements, or none.
import type { SqlConnection } from '../services';

export async function runTransaction<Result>(
  connection: SqlConnection,
  runStatements: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await runStatements();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
