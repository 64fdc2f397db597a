// What reading a file or a page produced, and how that is stored.
import type { SqlSession } from '../db/database';
import { prepareItemText, writeItemTexts } from '../items/itemText';
import { writeItemTitle } from '../items/updateItem';
import type { JobResult } from '../jobs/jobHandler';
import type { Barcode, ExtractionReason, ExtractionState } from '../models';
import { indexItemText } from '../search/searchIndex';

export interface ExtractionResult {
  /** Null when everything was read. */
  reason: ExtractionReason | null;
  text?: string;
  barcodes?: Barcode[];
  pageTitle?: string;
}

const STATE_BY_REASON: Record<ExtractionReason, ExtractionState> = {
  character_limit: 'done',
  ocr_page_limit: 'done',
  unzip_limit: 'done',
  file_too_large: 'n/a',
  unsupported_type: 'n/a',
  empty_file: 'n/a',
  locked: 'n/a',
  page_fetch_off: 'n/a',
  imported_link: 'n/a',
  unreadable: 'failed',
  file_missing: 'failed',
  page_unavailable: 'failed',
};

export function writeExtractionState(
  sql: SqlSession,
  itemRowId: number,
  reason: ExtractionReason | null,
): Promise<void> {
  return sql.runStatement(
    'UPDATE item SET extraction_state = ?, extraction_reason = ? WHERE id = ?',
    reason === null ? 'done' : STATE_BY_REASON[reason],
    reason,
    itemRowId,
  );
}

/** A result without content leaves the text of an earlier attempt in place. */
export async function prepareJobResult(
  itemRowId: number,
  { reason, text, barcodes = [], pageTitle }: ExtractionResult,
): Promise<JobResult> {
  const itemText =
    text || barcodes.length > 0 ? await prepareItemText({ body: text || null, barcodes }) : null;
  return {
    async commitResult(sql) {
      await writeExtractionState(sql, itemRowId, reason);
      if (pageTitle) await writeItemTitle(sql, itemRowId, pageTitle, 'page');
      if (itemText) await writeItemTexts(sql, [{ rowId: itemRowId, text: itemText }]);
      if (itemText || pageTitle) await indexItemText(sql, [itemRowId]);
    },
  };
}
