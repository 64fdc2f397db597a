// Divides the library into self-contained parts, and each part into batches that are read at once.
import type { CoreContext } from '../context';
import { createFileNameAllocator } from '../files/fileNames';
import { getStoredFileUri } from '../files/locations';
import { hasStoredFile, type Item } from '../models';
import { scanItemRows } from '../storage/scanItemRows';
import { BATCH_BYTES, BATCH_ITEM_COUNT, type Transfer } from './transfer';

export interface PartLimits {
  maxBytes: number;
  maxFileCount: number;
}

/**
 * jszip writes no ZIP64, and holds a few kilobytes for each entry. The margin below 2 GB is for text that jobs
 * extract while the export runs.
 */
export const PART_LIMITS: PartLimits = { maxBytes: 1_950_000_000, maxFileCount: 10_000 };

export interface PlannedFile extends Pick<Item, 'id' | 'title' | 'createdAt'> {
  name: string;
  sourceUri: string;
  sizeBytes: number;
  /** True when the file does not fit a part. */
  isExternal: boolean;
}

export interface PlannedBatch {
  rowIds: number[];
  linkRowIds: number[];
  recordBytes: number;
}

export interface PlannedPart {
  batches: PlannedBatch[];
  files: PlannedFile[];
  sizeBytes: number;
}

interface ExportPlan {
  parts: PlannedPart[];
  /** An upper estimate, external files included. */
  sizeBytes: number;
}

type PlanRow = Pick<Item, 'id' | 'kind' | 'title' | 'uri' | 'createdAt'> & {
  rowId: number;
  recordBytes: number;
};

// recordBytes covers the item's record, bookmark and zip headers. The factors allow for escaping.
const SELECT_PLAN_ROWS_SQL = `
  SELECT item.id AS rowId, uuid AS id, kind, title, uri, created_at AS createdAt,
    1500 + 8 * (octet_length(title) + octet_length(note) + octet_length(uri))
      + 400 * (SELECT count(*) FROM item_tag WHERE item_tag.item_id = item.id)
      + octet_length(json_quote(body)) + coalesce(octet_length(barcodes), 0) AS recordBytes
  FROM item LEFT JOIN item_text ON item_id = item.id WHERE item.id > ? ORDER BY item.id LIMIT ${BATCH_ITEM_COUNT}`;

function addToBatches(batches: PlannedBatch[], { rowId, kind, recordBytes }: PlanRow): void {
  let batch = batches.at(-1);
  if (!batch || batch.rowIds.length === BATCH_ITEM_COUNT || batch.recordBytes + recordBytes > BATCH_BYTES)
    batches.push((batch = { rowIds: [], linkRowIds: [], recordBytes: 0 }));
  batch.rowIds.push(rowId);
  if (kind === 'link') batch.linkRowIds.push(rowId);
  batch.recordBytes += recordBytes;
}

export async function planExport(
  { database, services: { files } }: CoreContext,
  limits: PartLimits,
  transfer: Transfer,
): Promise<ExportPlan> {
  const allocateFileName = createFileNameAllocator();
  let part: PlannedPart = { batches: [], files: [], sizeBytes: 0 };
  const plan: ExportPlan = { parts: [part], sizeBytes: 0 };

  async function addItem(row: PlanRow): Promise<void> {
    await transfer.checkCancellation();
    const sourceUri = getStoredFileUri(files, row.uri);
    const fileBytes = hasStoredFile(row.kind) ? await files.getFileSize(sourceUri) : null;
    const itemBytes = row.recordBytes + (fileBytes ?? 0);
    const isExternal = itemBytes > limits.maxBytes;
    const archivedBytes = isExternal ? row.recordBytes : itemBytes;
    const isPartFull =
      part.sizeBytes + archivedBytes > limits.maxBytes ||
      (fileBytes !== null && part.files.length === limits.maxFileCount);
    if (isPartFull && part.sizeBytes > 0) plan.parts.push((part = { batches: [], files: [], sizeBytes: 0 }));
    addToBatches(part.batches, row);
    part.sizeBytes += archivedBytes;
    plan.sizeBytes += itemBytes;
    if (fileBytes === null) return;
    const { id, title, createdAt } = row;
    part.files.push({
      id,
      title,
      createdAt,
      name: allocateFileName(row),
      sourceUri,
      sizeBytes: fileBytes,
      isExternal,
    });
  }

  await scanItemRows(database, SELECT_PLAN_ROWS_SQL, addItem);
  return plan;
}
