// Gives equal files and texts the same content key. Hashing is slow on Hermes, so only items of equal size are
// hashed.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CoreContext } from '../context';
import { getStoredFileUri } from '../files/locations';
import { runWithReader } from '../files/readRange';
import type { JobHandler, JobInput } from '../jobs/jobHandler';
import { createYieldPoint } from '../scheduling';
import type { RangeReader } from '../services';
import { readItemText } from './itemText';

const HASH_CHUNK_BYTES = 32 * 1024;
const CANCELLATION_INTERVAL_BYTES = 16 * HASH_CHUNK_BYTES;

interface Candidate {
  rowId: number;
  uuid: string;
  uri: string;
}

async function hashContent(
  reader: Omit<RangeReader, 'close'>,
  { checkCancellation }: JobInput,
): Promise<string> {
  const hash = sha256.create();
  const yieldIfDue = createYieldPoint();
  for (let offset = 0; offset < reader.sizeBytes; offset += HASH_CHUNK_BYTES) {
    if (offset % CANCELLATION_INTERVAL_BYTES === 0) await checkCancellation();
    hash.update(await reader.readRange(offset, HASH_CHUNK_BYTES));
    await yieldIfDue();
  }
  return bytesToHex(hash.digest());
}

async function computeContentKey(
  { database, services }: CoreContext,
  { rowId, uri }: Candidate,
  input: JobInput,
): Promise<string | null> {
  if (uri !== '') {
    const fileUri = getStoredFileUri(services.files, uri);
    if ((await services.files.getFileSize(fileUri)) === null) return null;
    return `file:${await runWithReader(services.files, fileUri, (reader) => hashContent(reader, input))}`;
  }
  const bytes = utf8ToBytes((await database.runRead((sql) => readItemText(sql, rowId)))?.body ?? '');
  const readRange = async (offset: number, length: number): Promise<Uint8Array> =>
    bytes.subarray(offset, offset + length);
  return `text:${await hashContent({ sizeBytes: bytes.length, readRange }, input)}`;
}

export const duplicateJob: JobHandler = {
  async runJob(context, input) {
    const { item } = input;
    // Empty files are not duplicates of each other: their names are all that they hold.
    const candidates = await context.database.runRead((sql) =>
      sql.queryRows<Candidate>(
        `SELECT id AS rowId, uuid, uri FROM item
         WHERE size_bytes = ?1 AND ?1 > 0 AND kind = ?2 AND content_key IS NULL
           AND EXISTS (SELECT 1 FROM item WHERE size_bytes = ?1 AND kind = ?2 AND uuid <> ?3)`,
        item.sizeBytes,
        item.kind,
        item.id,
      ),
    );
    for (const candidate of candidates) {
      const contentKey = await computeContentKey(context, candidate, input);
      await context.database.runWrite((sql) =>
        sql.runStatement('UPDATE item SET content_key = ? WHERE uuid = ?', contentKey, candidate.uuid),
      );
    }
    // A new key can make this item the original of another one.
    return { affectsOtherRows: candidates.length > 0 };
  },
};
