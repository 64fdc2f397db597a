// Measures the space that the app's data takes, by item kind.
import type { CoreContext } from '../context';
import { getFirstPageUri, getThumbnailUri, joinUri } from '../files/locations';
import { hasStoredFile, ITEM_KINDS, type ItemKind } from '../models';
import { createYieldPoint } from '../scheduling';
import type { FileService } from '../services';
import { scanItemRows } from './scanItemRows';

const BATCH_ITEM_COUNT = 1000;

export interface KindUsage {
  kind: ItemKind;
  itemCount: number;
  /** Original files with their thumbnails; for links and shared text, the stored text. */
  sizeBytes: number;
}

export interface StorageUsage {
  kinds: KindUsage[];
  /** The rest of the database: the index, extracted text and tags. */
  indexBytes: number;
  /** The last export and the copies that were handed to other apps. */
  cacheBytes: number;
  totalBytes: number;
}

interface UsageRow {
  rowId: number;
  id: string;
  kind: ItemKind;
  hasThumbnail: number;
  sizeBytes: number;
}

const SELECT_USAGE_ROWS_SQL = `
  SELECT item.id AS rowId, uuid AS id, kind, has_thumbnail AS hasThumbnail,
    coalesce(size_bytes, octet_length(title || uri || note) +
      coalesce((SELECT octet_length(body) FROM item_text WHERE item_id = item.id), 0)) AS sizeBytes
  FROM item WHERE item.id > ? ORDER BY item.id LIMIT ${BATCH_ITEM_COUNT}`;

async function measurePreviews(files: FileService, { id, kind }: UsageRow): Promise<number> {
  const pageBytes = kind === 'pdf' ? await files.getFileSize(getFirstPageUri(files, id)) : null;
  return (pageBytes ?? 0) + ((await files.getFileSize(getThumbnailUri(files, id))) ?? 0);
}

async function measureDirectory(
  files: FileService,
  directory: string,
  checkCancellation: () => Promise<void>,
): Promise<number> {
  let sizeBytes = 0;
  for (const { name, isDirectory } of await files.listDirectory(directory)) {
    const uri = joinUri(directory, name);
    sizeBytes +=
      (await (isDirectory ? measureDirectory(files, uri, checkCancellation) : files.getFileSize(uri))) ?? 0;
    await checkCancellation();
  }
  return sizeBytes;
}

const sumSizes = (kinds: readonly KindUsage[]): number =>
  kinds.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

/** It reads the size of every thumbnail, so call it only while the result is on screen. Rejects after an abort. */
export async function measureStorageUsage(
  { database, services: { files } }: CoreContext,
  signal?: AbortSignal,
): Promise<StorageUsage> {
  const yieldIfDue = createYieldPoint();
  const checkCancellation = (): Promise<void> =>
    signal?.aborted ? Promise.reject(new Error('Storage measurement signal was aborted')) : yieldIfDue();

  const kinds = ITEM_KINDS.map((kind): KindUsage => ({ kind, itemCount: 0, sizeBytes: 0 }));
  await scanItemRows<UsageRow>(database, SELECT_USAGE_ROWS_SQL, async (row) => {
    const usage = kinds[ITEM_KINDS.indexOf(row.kind)] as KindUsage;
    usage.itemCount++;
    usage.sizeBytes += row.sizeBytes + (row.hasThumbnail ? await measurePreviews(files, row) : 0);
    await checkCancellation();
  });
  const databaseBytes = await database.runRead((sql) =>
    sql.queryNumber('SELECT page_count * page_size FROM pragma_page_count, pragma_page_size'),
  );
  const indexBytes = Math.max(0, databaseBytes - sumSizes(kinds.filter(({ kind }) => !hasStoredFile(kind))));
  const cacheBytes = await measureDirectory(files, files.cacheDirectory, checkCancellation);
  return { kinds, indexBytes, cacheBytes, totalBytes: sumSizes(kinds) + indexBytes + cacheBytes };
}
