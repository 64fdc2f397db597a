// Everything that a restore must bring back, read straight from the tables and files. It selects `*`, so a new
// column fails the round-trip tests until it is exported or listed here as derived.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import type { CoreContext } from '../../core/context';
import { getStoredFileUri } from '../../core/files/locations';
import { hasStoredFile } from '../../core/models';

const DERIVED_COLUMNS = ['id', 'item_id', 'tag_id', 'bundle_id', 'has_thumbnail', 'content_key'];

const STATEMENTS = {
  items: 'SELECT *, (SELECT uuid FROM bundle WHERE id = bundle_id) AS bundle_uuid FROM item ORDER BY id',
  texts: 'SELECT uuid, item_text.* FROM item_text JOIN item ON id = item_id ORDER BY id',
  bundles: 'SELECT * FROM bundle ORDER BY uuid',
  tags: 'SELECT * FROM tag ORDER BY name',
  itemTags: `SELECT item.uuid, name, item_tag.* FROM item_tag
    JOIN item ON item.id = item_id JOIN tag ON tag.id = tag_id ORDER BY item.id, name`,
  suggestions:
    'SELECT uuid, tag_suggestion.* FROM tag_suggestion JOIN item ON id = item_id ORDER BY id, name',
};

export function readLibrarySnapshot({ database, services }: CoreContext) {
  return database.runRead(async (sql) => {
    const snapshot = {};
    for (const [name, statement] of Object.entries(STATEMENTS)) {
      snapshot[name] = (await sql.queryRows(statement)).map((row) =>
        Object.fromEntries(Object.entries(row).filter(([column]) => !DERIVED_COLUMNS.includes(column))),
      );
    }
    // A row without text or barcodes is equivalent to no row.
    snapshot.texts = snapshot.texts.filter(({ body, barcodes }) => body !== null || barcodes !== '[]');
    for (const item of snapshot.items.filter(({ kind }) => hasStoredFile(kind))) {
      const url = new URL(getStoredFileUri(services.files, item.uri));
      item.sha256 = existsSync(url) ? createHash('sha256').update(readFileSync(url)).digest('hex') : null;
    }
    return snapshot;
  });
}
