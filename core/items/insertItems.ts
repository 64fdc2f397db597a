// The one path by which items enter the database: capture, import and restore.
import type { SqlSession } from '../db/database';
import type { Item } from '../models';
import { indexItemTags, indexItemText } from '../search/searchIndex';
import { foldText } from '../text/terms';
import { getCanonicalUrl } from '../text/urls';
import { type PreparedItemText, writeItemTexts } from './itemText';

type DerivedField = 'bundleId' | 'bundleTitle' | 'hasThumbnail' | 'tags' | 'suggestions' | 'duplicateOfId';

/** Title and note are already within their limits. */
export interface NewItem extends Omit<Item, DerivedField> {
  /** From allocateRowIds.ts. */
  rowId: number;
  /** When set, call `refreshBundles` afterwards. */
  bundleRowId: number | null;
  /** True keeps a fetched page title from replacing it. */
  isTitleEdited: boolean;
  text: PreparedItemText | null;
}

export async function insertItems(sql: SqlSession, items: readonly NewItem[]): Promise<void> {
  const rows = items.map((item) => {
    const sortTitle = foldText(item.title);
    return {
      id: item.rowId,
      uuid: item.id,
      kind: item.kind,
      status: item.status,
      bundle_id: item.bundleRowId,
      sort_title: sortTitle,
      entry_sort_title: sortTitle,
      title: item.title,
      is_title_edited: item.isTitleEdited,
      source_app: item.sourceApp,
      uri: item.uri,
      mime_type: item.mimeType,
      size_bytes: item.sizeBytes,
      content_key: item.kind === 'link' ? getCanonicalUrl(item.uri) : null,
      extraction_state: item.extractionState,
      extraction_reason: item.extractionReason,
      created_at: item.createdAt,
      reviewed_at: item.reviewedAt,
      note: item.note,
    };
  });
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await sql.runStatement(
    `INSERT INTO item (${columns.join()}) SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`,
    rows.map((row) => Object.values(row)),
  );
  await writeItemTexts(
    sql,
    items.flatMap(({ rowId, text }) => (text ? { rowId, text } : [])),
  );
  const rowIds = items.map(({ rowId }) => rowId);
  await indexItemText(sql, rowIds);
  await indexItemTags(sql, rowIds);
}
