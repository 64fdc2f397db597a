// What "Delete all data" would remove.
import type { CoreContext } from '../context';

export interface DataCounts {
  itemCount: number;
  fileCount: number;
  tagCount: number;
  hasApiKey: boolean;
}

export function getDataCounts({ database }: CoreContext): Promise<DataCounts> {
  return database.runRead(async (sql) => ({
    itemCount: await sql.queryNumber('SELECT count(*) FROM item'),
    fileCount: await sql.queryNumber(
      `SELECT count(*) FROM item WHERE size_bytes IS NOT NULL AND kind <> 'text'`,
    ),
    tagCount: await sql.queryNumber('SELECT count(*) FROM tag'),
    hasApiKey: (await sql.queryNumber(`SELECT key_state <> 'missing' FROM ai_config`)) === 1,
  }));
}
