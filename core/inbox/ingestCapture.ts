// Stores one committed inbox capture, at most once.
import { captureShare } from '../capture/captureShare';
import type { CaptureFailure } from '../capture/itemDrafts';
import type { CoreContext } from '../context';
import { joinUri } from '../files/locations';
import { hasStoredFile, type Share, type SharedFile } from '../models';
import { MANIFEST_FILE_NAME, manifestSchema, readJsonFile } from './inboxFormat';
import { createManifestShares, listManifestFiles } from './manifestShares';
import { getReceiptId, hasReceipt, insertReceipt } from './receipts';

export interface IngestionResult {
  /** False when the capture must stay in the inbox for a later run. */
  isStored: boolean;
  failures: CaptureFailure[];
}

/** Stores every file of `share` or rejects, because the inbox holds the only copy of each. */
async function storeShare(context: CoreContext, share: Share, receiptId: string, createdAt: number) {
  if (await hasReceipt(context, receiptId)) return;
  const copyError = new Error(`Not every file of receiptId=${receiptId} was copied`);
  const { failures } = await captureShare(context, share, {
    createdAt,
    async onInsert(sql, items) {
      if (items.filter(({ kind }) => hasStoredFile(kind)).length < (share.files?.length ?? 0))
        throw copyError;
      await insertReceipt(
        sql,
        receiptId,
        items.map(({ id }) => id),
      );
    },
  });
  if (failures.length > 0) throw copyError;
}

/** Rejects when the manifest cannot be read. */
export async function ingestCapture(
  context: CoreContext,
  captureId: string,
  captureDirectory: string,
): Promise<IngestionResult> {
  if (await hasReceipt(context, captureId)) return { isStored: true, failures: [] };
  const { files } = context.services;
  const manifest = await readJsonFile(files, joinUri(captureDirectory, MANIFEST_FILE_NAME), manifestSchema);
  const lostNames = manifest.entries
    .filter((entry) => 'error' in entry)
    .map((entry) => entry.displayName ?? null);
  const presentFiles: SharedFile[] = [];
  let totalBytes = 0;
  for (const file of listManifestFiles(manifest, captureDirectory)) {
    const sizeBytes = await files.getFileSize(file.uri);
    if (sizeBytes === null) lostNames.push(file.name);
    else presentFiles.push(file);
    totalBytes += sizeBytes ?? 0;
  }
  try {
    const shares = createManifestShares(manifest, presentFiles);
    for (const [index, share] of shares.entries())
      await storeShare(context, share, getReceiptId(captureId, index, shares.length), manifest.createdAt);
    return { isStored: true, failures: lostNames.map((name) => ({ name, reason: 'unreadable' })) };
  } catch {
    const reason = (await files.getFreeBytes()) < totalBytes ? 'disk_full' : 'unreadable';
    return { isStored: false, failures: presentFiles.map(({ name }) => ({ name, reason })) };
  }
}
