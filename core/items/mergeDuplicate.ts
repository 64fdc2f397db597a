// Merges a flagged duplicate into its original. The original is in the library if either of them is.
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { UserFacingError } from '../errors';
import { removeAbandonedFiles } from '../files/journal';
import { getItemDirectory, getStoredFileUri, joinUri } from '../files/locations';
import { runWithTemporaryDirectory } from '../files/temporaryDirectory';
import { enqueueJobs, getRequiredJobTypes } from '../jobs/jobQueue';
import { hasStoredFile, type Item, LIMITS } from '../models';
import { indexItemTags, indexItemText } from '../search/searchIndex';
import { countCodePoints, normalizeTitle } from '../text/limits';
import { deleteItemRows } from './deleteItems';
import { findItem } from './readItems';
import { writeItemTitle } from './updateItem';

const containsLines = (text: string, lines: string): boolean => `\n${text}\n`.includes(`\n${lines}\n`);

/** Joins the texts, leaving out one that another contains as whole lines. */
function joinNotes(notes: readonly string[]): string {
  return notes
    .map((note) => note.trim())
    .reduce((joined, note) => {
      if (containsLines(joined, note)) return joined;
      return containsLines(note, joined) ? note : `${joined}\n\n${note}`.trim();
    });
}

function assertWithinLimits(tagCount: number, note: string): void {
  if (tagCount > LIMITS.tagsPerItem) {
    throw new UserFacingError(
      `Not merged. Together they have ${tagCount} tags, and an item holds ${LIMITS.tagsPerItem}. Remove some and try again.`,
    );
  }
  if (countCodePoints(note) > LIMITS.noteLength) {
    throw new UserFacingError(
      'Not merged. Together their notes are longer than 2,000 characters. Shorten one and try again.',
    );
  }
}

/** Returns true when the original's file was missing and the duplicate's has replaced it. */
async function replaceMissingFile(context: CoreContext, original: Item, duplicate: Item): Promise<boolean> {
  if (!hasStoredFile(original.kind)) return false;
  const { files } = context.services;
  const targetUri = getStoredFileUri(files, original.uri);
  const sourceUri = getStoredFileUri(files, duplicate.uri);
  if (
    (await files.getFileSize(targetUri)) === original.sizeBytes ||
    (await files.getFileSize(sourceUri)) === null
  ) {
    return false;
  }
  await runWithTemporaryDirectory(context, async (createDirectory) => {
    const copyUri = joinUri(await createDirectory(), 'copy');
    await files.copyFile(sourceUri, copyUri);
    await files.createDirectory(getItemDirectory(files, original.id));
    await files.moveFile(copyUri, targetUri);
  });
  return true;
}

async function copyExtractedText(sql: SqlSession, sourceRowId: number, targetRowId: number): Promise<void> {
  await sql.runStatement(
    `INSERT OR REPLACE INTO item_text (item_id, barcodes, body, terms)
     SELECT ?2, barcodes, body, terms FROM item_text WHERE item_id = ?1`,
    sourceRowId,
    targetRowId,
  );
  await sql.runStatement(
    `UPDATE item SET (extraction_state, extraction_reason) =
       (SELECT extraction_state, extraction_reason FROM item WHERE id = ?) WHERE id = ?`,
    sourceRowId,
    targetRowId,
  );
  await sql.runStatement(`DELETE FROM job WHERE item_id = ? AND type IN ('extract', 'page')`, targetRowId);
}

/** Returns the id of the item that remains, or null when `itemId` is not a duplicate any more. */
export async function mergeDuplicate(context: CoreContext, itemId: string): Promise<string | null> {
  const remainingId = await commitChange(context, async (sql) => {
    const duplicate = await findItem(sql, itemId);
    const original = duplicate?.item.duplicateOfId ? await findItem(sql, duplicate.item.duplicateOfId) : null;
    if (!duplicate || !original) return null;

    // When both titles were edited, the second one is kept in the note.
    const [editedTitle, secondTitle = ''] = await sql.queryColumn<string>(
      'SELECT DISTINCT title FROM item WHERE id IN (?1, ?2) AND is_title_edited ORDER BY id = ?2',
      original.rowId,
      duplicate.rowId,
    );
    const note = joinNotes([original.item.note, secondTitle, duplicate.item.note]);
    assertWithinLimits(
      new Set([...original.item.tags, ...duplicate.item.tags].map(({ id }) => id)).size,
      note,
    );

    if (await replaceMissingFile(context, original.item, duplicate.item)) {
      const jobTypes = getRequiredJobTypes({ kind: original.item.kind, extractionState: 'pending' });
      await enqueueJobs(
        sql,
        jobTypes.map((type) => ({ itemRowId: original.rowId, type })),
      );
    }
    if (original.item.extractionState !== 'done' && duplicate.item.extractionState === 'done') {
      await copyExtractedText(sql, duplicate.rowId, original.rowId);
      if (original.item.kind === 'link' && duplicate.item.title !== normalizeTitle(duplicate.item.uri))
        await writeItemTitle(sql, original.rowId, duplicate.item.title, 'page');
    }
    if (editedTitle !== undefined) await writeItemTitle(sql, original.rowId, editedTitle, 'user');
    await sql.runStatement('UPDATE item SET note = ? WHERE id = ?', note, original.rowId);
    await sql.runStatement(
      'UPDATE OR IGNORE item_tag SET item_id = ? WHERE item_id = ?',
      original.rowId,
      duplicate.rowId,
    );
    await sql.runStatement(
      'UPDATE tag_suggestion SET is_pending = 0 WHERE item_id = ? AND name IN (SELECT value FROM json_each(?))',
      original.rowId,
      duplicate.item.tags.map(({ name }) => name),
    );
    await deleteItemRows(sql, [duplicate.rowId]);
    await indexItemText(sql, [original.rowId]);
    await indexItemTags(sql, [original.rowId]);
    return original.item.id;
  });
  await removeAbandonedFiles(context);
  return remainingId;
}
