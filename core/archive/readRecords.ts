// Reads stored items and tags as the records of an export.
import { groupByKey } from '../collections';
import type { SqlSession } from '../db/database';
import { getExtension } from '../files/fileNames';
import { type Barcode, hasStoredFile } from '../models';
import { TAG_COLUMNS_SQL } from '../tags/tagRows';
import type { ItemRecord, TagRecord } from './archiveFormat';

/** SQLite has no boolean type. */
type SqlRow<Value> = { [Key in keyof Value]: Value[Key] extends boolean ? number : Value[Key] };
type NestedField = 'url' | 'file' | 'fileExtension' | 'bundle' | 'tags' | 'suggestions' | 'barcodes';
type ItemRow = SqlRow<Omit<ItemRecord, NestedField>> & {
  uri: string;
  bundleRowId: number | null;
  barcodes: string | null;
};

async function queryGroups<Value>(
  sql: SqlSession,
  statement: string,
  rowIds: readonly number[],
): Promise<Map<number | null, SqlRow<Value>[]>> {
  const rows = await sql.queryRows<SqlRow<Value> & { rowId: number }>(statement, rowIds);
  return groupByKey(rows, ({ rowId }) => rowId);
}

/** In the order of `itemRowIds`, without deleted items. `file` is null in every record. */
export async function readItemRecords(
  sql: SqlSession,
  itemRowIds: readonly number[],
  { includeText }: { includeText: boolean },
): Promise<ItemRecord[]> {
  const rows = await sql.queryRows<ItemRow>(
    `SELECT uuid AS id, item.id AS sortKey, kind, status, title, is_title_edited AS isTitleEdited, note, uri,
       mime_type AS mimeType, size_bytes AS sizeBytes, source_app AS sourceApp, created_at AS createdAt,
       reviewed_at AS reviewedAt, extraction_state AS extractionState, extraction_reason AS extractionReason,
       bundle_id AS bundleRowId, barcodes, body AS text
     FROM json_each(?) CROSS JOIN item ON item.id = value LEFT JOIN item_text ON ? AND item_id = item.id`,
    itemRowIds,
    Number(includeText),
  );
  const bundlesByRowId = await queryGroups<NonNullable<ItemRecord['bundle']>>(
    sql,
    `SELECT bundle.id AS rowId, uuid AS id, title, is_title_edited AS isTitleEdited, status, created_at AS createdAt
     FROM bundle WHERE bundle.id IN (SELECT value FROM json_each(?))`,
    rows.flatMap(({ bundleRowId }) => bundleRowId ?? []),
  );
  const tagsByRowId = await queryGroups<ItemRecord['tags'][number]>(
    sql,
    `SELECT item_id AS rowId, name, origin
     FROM json_each(?) CROSS JOIN item_tag ON item_id = value CROSS JOIN tag ON tag.id = tag_id ORDER BY name`,
    itemRowIds,
  );
  const suggestionsByRowId = await queryGroups<ItemRecord['suggestions'][number]>(
    sql,
    `SELECT item_id AS rowId, name, confidence, is_pending AS isPending
     FROM json_each(?) CROSS JOIN tag_suggestion ON item_id = value`,
    itemRowIds,
  );
  return rows.map(({ uri, bundleRowId, barcodes, text, ...row }) => {
    const [bundle] = bundlesByRowId.get(bundleRowId) ?? [];
    return {
      ...row,
      isTitleEdited: row.isTitleEdited === 1,
      url: row.kind === 'link' ? uri : null,
      file: null,
      fileExtension: hasStoredFile(row.kind) ? getExtension(uri) : null,
      bundle: bundle
        ? {
            id: bundle.id,
            title: bundle.title,
            isTitleEdited: bundle.isTitleEdited === 1,
            status: bundle.status,
            createdAt: bundle.createdAt,
          }
        : null,
      tags: (tagsByRowId.get(row.sortKey) ?? []).map(({ name, origin }) => ({ name, origin })),
      suggestions: (suggestionsByRowId.get(row.sortKey) ?? []).map(({ name, confidence, isPending }) => ({
        name,
        confidence,
        isPending: isPending === 1,
      })),
      barcodes: JSON.parse(barcodes ?? '[]') as Barcode[],
      text,
    };
  });
}

export async function readTagRecords(sql: SqlSession): Promise<TagRecord[]> {
  const rows = await sql.queryRows<SqlRow<TagRecord>>(
    `SELECT ${TAG_COLUMNS_SQL}, used_at AS usedAt, NOT EXISTS (SELECT 1 FROM item_tag WHERE tag_id = tag.id) AS isUnused
     FROM tag ORDER BY name`,
  );
  return rows.map((row) => ({ ...row, isUnused: row.isUnused === 1 }));
}
