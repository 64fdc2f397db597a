// Idle work on the index, in short transactions so that a capture never waits long for the mutex.
import type { CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { prepareItemText, readItemText, writeItemTexts } from '../items/itemText';
import { createYieldPoint } from '../scheduling';
import { NORMALIZER_VERSION } from '../text/terms';
import { formatTagTerms } from '../tags/tagRows';
import { indexItemText, scheduleIndexCompaction } from './searchIndex';
import { pruneVocabulary } from './vocabulary';

const MERGE_PAGE_COUNT = 200;

/** Returns false when nothing was left to merge, which FTS5 signals by changing fewer than two rows. */
async function mergeSegments(sql: SqlSession, table: string, isFirstStep: boolean): Promise<boolean> {
  const changeCount = await sql.queryNumber('SELECT total_changes()');
  // A negative count starts a merge of all segments; a positive one continues it.
  const pageCount = isFirstStep ? -MERGE_PAGE_COUNT : MERGE_PAGE_COUNT;
  await sql.runStatement(`INSERT INTO ${table} (${table}, rank) VALUES ('merge', ${pageCount})`);
  return (await sql.queryNumber('SELECT total_changes()')) - changeCount >= 2;
}

/** Removes deleted text from the index pages, the vocabulary and the write-ahead log. */
export async function compactIndex({ database }: CoreContext, signal?: AbortSignal): Promise<void> {
  const changeCount = await database.runRead((sql) =>
    sql.queryNumber('SELECT unmerged_change_count FROM index_state'),
  );
  if (changeCount === 0) return;
  const yieldIfDue = createYieldPoint();
  for (const table of ['text_fts', 'tag_fts']) {
    for (let stepIndex = 0; !signal?.aborted; stepIndex++) {
      if (!(await database.runWrite((sql) => mergeSegments(sql, table, stepIndex === 0)))) break;
      await yieldIfDue();
    }
  }
  for (let lastTerm: string | undefined = ''; lastTerm !== undefined && !signal?.aborted;) {
    const afterTerm: string = lastTerm;
    lastTerm = await database.runWrite((sql) => pruneVocabulary(sql, afterTerm));
    await yieldIfDue();
  }
  if (signal?.aborted) return;
  await database.runRead(async (sql) => {
    await sql.runStatement(
      'UPDATE index_state SET unmerged_change_count = max(0, unmerged_change_count - ?)',
      changeCount,
    );
    await sql.runStatement('PRAGMA wal_checkpoint(TRUNCATE)');
  });
}

/** Tokenizes everything again when the index was built by another version of the normalizer. */
export async function rebuildOutdatedIndex({ database, events }: CoreContext): Promise<void> {
  const storedVersion = await database.runRead((sql) =>
    sql.queryNumber('SELECT normalizer_version FROM index_state'),
  );
  if (storedVersion === NORMALIZER_VERSION) return;
  const yieldIfDue = createYieldPoint();
  for (const rowId of await database.runRead((sql) =>
    sql.queryColumn<number>('SELECT id FROM item ORDER BY id DESC'),
  )) {
    await database.runWrite(async (sql) => {
      const text = await readItemText(sql, rowId);
      if (text) await writeItemTexts(sql, [{ rowId, text: await prepareItemText(text) }]);
      await indexItemText(sql, [rowId]);
    });
    await yieldIfDue();
  }
  await database.runWrite(async (sql) => {
    for (const name of await sql.queryColumn<string>('SELECT name FROM tag')) {
      await sql.runStatement('UPDATE tag SET terms = ? WHERE name = ?', formatTagTerms(name), name);
    }
    await sql.runStatement('UPDATE index_state SET normalizer_version = ?', NORMALIZER_VERSION);
    await scheduleIndexCompaction(sql);
  });
  events.emitEvent({ type: 'changed' });
}
